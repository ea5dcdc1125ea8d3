import type { TileClass } from '@/utils/walkPackage/tileSchema';

import { DARK_COLORS } from './darkColors';
import { LIGHT_COLORS } from './lightColors';
import type { ColorScheme } from './types';

export interface MapColorTokens {
  land: string;
  landCover: Record<TileClass<'land'>, string>;
  woodEdge: string;
  water: string;
  waterway: string;
  building: string;
  hillShadow: string;
  hillHighlight: string;
  contour: string;
  contourLabel: string;
  hedge: string;
  fence: string;
  path: string;
  rail: string;
  road: string;
  secondaryRoad: string;
  mainRoad: string;
  roadCasing: string;
  label: string;
  minorLabel: string;
  woodLabel: string;
  waterLabel: string;
  labelHalo: string;
  history: string;
  historyFill: string;
  rockEdge: string;
  selection: string;
  route: string;
  /** Separates the route and the track from the map below. */
  casing: string;
  walker: string;
  staleWalker: string;
  walkerRing: string;
  /** A gradient that keeps the status bar legible over the map. */
  statusBarScrim: [string, string];
}

const LIGHT_MAP_COLORS: MapColorTokens = {
  land: '#f3f1e4',
  landCover: {
    wood: '#cfe2b8',
    heath: '#e9e6c6',
    grass: '#e4edcf',
    orchard: '#dde9c2',
    wetland: '#d7e8dc',
    rock: '#e0dcd3',
    quarry: '#ddd4c6',
    builtUp: '#e9e2d8',
  },
  woodEdge: '#b3cc98',
  water: '#a9d3ea',
  waterway: '#7fbbdd',
  building: '#cfc3b4',
  hillShadow: 'rgba(62, 58, 40, 0.5)',
  hillHighlight: 'rgba(255, 255, 245, 0.4)',
  contour: '#b9936a',
  contourLabel: '#86603a',
  hedge: '#a5bd88',
  fence: '#b9b2a2',
  path: '#6d5f50',
  rail: '#58534d',
  road: '#ffffff',
  secondaryRoad: '#fdefc3',
  mainRoad: '#fbd98a',
  roadCasing: '#b5aa98',
  label: '#2c2824',
  minorLabel: '#564f47',
  woodLabel: '#3f6131',
  waterLabel: '#23628a',
  labelHalo: 'rgba(250, 249, 241, 0.9)',
  history: '#7a5230',
  historyFill: '#c9a77c',
  rockEdge: '#3d3833',
  selection: LIGHT_COLORS.text,
  route: LIGHT_COLORS.route,
  casing: LIGHT_COLORS.background,
  walker: LIGHT_COLORS.walker,
  staleWalker: '#7d7872',
  walkerRing: '#ffffff',
  statusBarScrim: ['rgba(250, 249, 241, 0.9)', 'rgba(250, 249, 241, 0)'],
};

const DARK_MAP_COLORS: MapColorTokens = {
  land: '#1f231f',
  landCover: {
    wood: '#24352a',
    heath: '#292a21',
    grass: '#222b22',
    orchard: '#253024',
    wetland: '#203030',
    rock: '#2f2e2b',
    quarry: '#332e28',
    builtUp: '#2a2926',
  },
  woodEdge: '#2f4636',
  water: '#1e3c50',
  waterway: '#2f607f',
  building: '#423e38',
  hillShadow: 'rgba(0, 0, 0, 0.7)',
  hillHighlight: 'rgba(214, 226, 204, 0.17)',
  contour: '#7d6a50',
  contourLabel: '#b59d7a',
  hedge: '#39503b',
  fence: '#48463f',
  path: '#a69a8a',
  rail: '#8d8880',
  road: '#4a4741',
  secondaryRoad: '#5f573f',
  mainRoad: '#75643a',
  roadCasing: '#131211',
  label: '#f0ece4',
  minorLabel: '#c9c2b6',
  woodLabel: '#a3c795',
  waterLabel: '#8ec3e4',
  labelHalo: 'rgba(19, 18, 17, 0.85)',
  history: '#d2a872',
  historyFill: '#7a5a34',
  rockEdge: '#0c0b0a',
  selection: DARK_COLORS.text,
  route: DARK_COLORS.route,
  casing: DARK_COLORS.background,
  walker: DARK_COLORS.walker,
  staleWalker: '#8d8880',
  walkerRing: '#ffffff',
  statusBarScrim: ['rgba(19, 18, 17, 0.9)', 'rgba(19, 18, 17, 0)'],
};

export const MAP_COLORS: Record<ColorScheme, MapColorTokens> = {
  light: LIGHT_MAP_COLORS,
  dark: DARK_MAP_COLORS,
};

/** The colours of the marker icons, which are the same in both schemes. */
export const MARKER_COLORS = {
  ring: '#ffffff',
  glyph: '#ffffff',
  shadow: '#000000',
  crossing: '#46403a',
  facility: '#0f6674',
  interest: LIGHT_COLORS.success,
  history: LIGHT_MAP_COLORS.history,
  selfie: '#6d3fb0',
  photo: LIGHT_COLORS.accent,
  problem: LIGHT_COLORS.danger,
  start: LIGHT_COLORS.route,
  finish: LIGHT_COLORS.text,
} as const;
