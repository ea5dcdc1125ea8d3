import {
  mdiAlert,
  mdiCamera,
  mdiCameraAccount,
  mdiCoffee,
  mdiFlagCheckered,
  mdiHiking,
  mdiHumanMaleFemale,
  mdiParking,
  mdiPickaxe,
  mdiStar,
  mdiTrain,
} from '@mdi/js';

import { MAP_COLORS, MARKER_COLORS } from '@/constants/colors/mapColors';
import type { ColorScheme } from '@/constants/colors/types';
import { ICON_PIXEL_RATIO } from '@/constants/map';
import type { MapIconName } from '@/utils/mapStyle/mapFeatures';

import { CUSTOM_GLYPHS, fillPath, GLYPH_SIZE } from './markerGlyphs';

const SHADOW_FILTER = `<filter id="shadow" x="-30%" y="-30%" width="160%" height="160%"><feDropShadow dx="0" dy="0.6" stdDeviation="0.8" flood-color="${MARKER_COLORS.shadow}" flood-opacity="0.4"/></filter>`;

/** `width` and `height` are in screen points. */
function drawSvg(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width * ICON_PIXEL_RATIO}" height="${height * ICON_PIXEL_RATIO}" viewBox="0 0 ${width} ${height}">${SHADOW_FILTER}${content}</svg>`;
}

function drawGlyphAt(glyph: string, x: number, y: number, size: number): string {
  return `<g color="${MARKER_COLORS.glyph}" transform="translate(${x - size / 2} ${y - size / 2}) scale(${size / GLYPH_SIZE})">${glyph}</g>`;
}

/** Waypoints are round and history is square, so that they differ by more than colour. */
function drawBadge(glyph: string, color: string, cornerRadius = 14): string {
  return drawSvg(
    34,
    34,
    `<rect x="3" y="3" width="28" height="28" rx="${cornerRadius}" fill="${color}" stroke="${MARKER_COLORS.ring}" stroke-width="2" filter="url(#shadow)"/>` +
      drawGlyphAt(glyph, 17, 17, 17),
  );
}

function drawHistoryBadge(glyph: string): string {
  return drawBadge(glyph, MARKER_COLORS.history, 8);
}

/** The tip is at the middle of the bottom edge. */
function drawPin(glyph: string, color: string): string {
  return drawSvg(
    36,
    46,
    `<path d="M18 44C15.5 36 3 29.5 3 18A15 15 0 0 1 33 18C33 29.5 20.5 36 18 44Z" fill="${color}" stroke="${MARKER_COLORS.ring}" stroke-width="2" stroke-linejoin="round" filter="url(#shadow)"/>` +
      drawGlyphAt(glyph, 18, 18, 19),
  );
}

/** Points along the x axis, which the map aligns with the direction of the route. */
function drawChevron(scheme: ColorScheme): string {
  const { route, casing } = MAP_COLORS[scheme];
  const drawStroke = (color: string, width: number): string =>
    `<path d="M7 4.5L12.8 10L7 15.5" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
  return drawSvg(20, 20, drawStroke(route, 6.5) + drawStroke(casing, 2.7));
}

export function drawMapIcons(): Record<MapIconName, string> {
  const { crossing, facility, interest, selfie, photo, problem, start, finish } = MARKER_COLORS;
  return {
    stile: drawBadge(CUSTOM_GLYPHS.stile, crossing),
    gate: drawBadge(CUSTOM_GLYPHS.gate, crossing),
    footbridge: drawBadge(CUSTOM_GLYPHS.footbridge, crossing),
    parking: drawBadge(fillPath(mdiParking), facility),
    toilet: drawBadge(fillPath(mdiHumanMaleFemale), facility),
    cafe: drawBadge(fillPath(mdiCoffee), facility),
    pointOfInterest: drawBadge(fillPath(mdiStar), interest),
    selfie: drawBadge(fillPath(mdiCameraAccount), selfie),
    railway: drawHistoryBadge(fillPath(mdiTrain)),
    canal: drawHistoryBadge(CUSTOM_GLYPHS.canal),
    mine: drawHistoryBadge(CUSTOM_GLYPHS.mine),
    quarry: drawHistoryBadge(fillPath(mdiPickaxe)),
    kiln: drawHistoryBadge(CUSTOM_GLYPHS.kiln),
    start: drawPin(fillPath(mdiHiking), start),
    finish: drawPin(fillPath(mdiFlagCheckered), finish),
    'photo-pin': drawPin(fillPath(mdiCamera), photo),
    'problem-pin': drawPin(fillPath(mdiAlert), problem),
    'chevron-light': drawChevron('light'),
    'chevron-dark': drawChevron('dark'),
  };
}
