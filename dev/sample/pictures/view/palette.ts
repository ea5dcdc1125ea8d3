import { mixColors } from '@/utils/color/mixColors';

import type { Light, Season, Setting, ViewScene } from '../types';

interface LightColors {
  /** From the zenith to the horizon. */
  sky: string[];
  haze: string;
  sun: string;
  cloud: string;
  cloudShade: string;
  water: string;
  /** Mixed into the vegetation colours. */
  tint: string;
}

interface SeasonColors {
  grass: string;
  crop: string;
  heather: string;
  bracken: string;
  foliage: string[];
  fields: string[];
  flowers: string[];
}

export type Palette = LightColors & SeasonColors & { ground: string };

export const SHADOW_COLOR = '#12261c30';

const LIGHT_COLORS: Record<Light, LightColors> = {
  morning: {
    sky: ['#6fa9d8', '#b4d5e6', '#fbeccd'],
    haze: '#c5d6dc',
    sun: '#fff6d8',
    cloud: '#fffaf0',
    cloudShade: '#f1e6e0',
    water: '#6fb0cc',
    tint: '#e8e2a0',
  },
  midday: {
    sky: ['#3f8fd6', '#8cc4ea', '#e0f1f4'],
    haze: '#a9cbe0',
    sun: '#fffdf0',
    cloud: '#ffffff',
    cloudShade: '#dcebf6',
    water: '#4c9fcf',
    tint: '#8fc060',
  },
  overcast: {
    sky: ['#7f9bb5', '#b5c6d2', '#ecece2'],
    haze: '#b9c8cf',
    sun: '#f6f4e8',
    cloud: '#eef1f2',
    cloudShade: '#c9d4dd',
    water: '#7ba3b6',
    tint: '#5f8478',
  },
  evening: {
    sky: ['#5f7fb8', '#d9b3b0', '#ffdc9c'],
    haze: '#d3b3b0',
    sun: '#fff0b8',
    cloud: '#ffe6c8',
    cloudShade: '#eab8a6',
    water: '#7f9cc0',
    tint: '#d8903c',
  },
};

const SEASON_COLORS: Record<Season, SeasonColors> = {
  spring: {
    grass: '#7fb650',
    crop: '#e6cf3c',
    heather: '#8c7468',
    bracken: '#6fa440',
    foliage: ['#5c9e48', '#78b048', '#468c4c'],
    fields: ['#9cc85c', '#6faa50', '#e8d84c', '#8abd62', '#b5d174', '#b98a64'],
    flowers: ['#fffdf2', '#ffd93b', '#fbe98a'],
  },
  summer: {
    grass: '#74a648',
    crop: '#dfb95a',
    heather: '#a565a4',
    bracken: '#4c8a3c',
    foliage: ['#3a7a44', '#4e8c40', '#2f6c48'],
    fields: ['#8fb854', '#5f9a4c', '#e2c56a', '#a9c464', '#d0c070', '#7aae58'],
    flowers: ['#fffdf2', '#e8483a', '#ffd93b', '#c078cc'],
  },
  autumn: {
    grass: '#97a24a',
    crop: '#cfa85e',
    heather: '#96606a',
    bracken: '#b8682c',
    foliage: ['#cf7a2c', '#dba432', '#b04e2a', '#6c8238'],
    fields: ['#b0b058', '#849c4c', '#d6b468', '#a8704e', '#9cac58', '#c49a58'],
    flowers: ['#f2c24a', '#f7ecd0'],
  },
};

function getGroundColor(setting: Setting, { grass, bracken }: SeasonColors): string {
  if (setting === 'heath') return mixColors(grass, '#b09a60', 0.55);
  if (setting === 'hilltop') return mixColors(grass, '#c4bc66', 0.35);
  if (setting === 'wood') return mixColors(mixColors(grass, bracken, 0.55), '#3c5230', 0.25);
  return grass;
}

export function createPalette({ light, season, setting }: ViewScene): Palette {
  const lightColors = LIGHT_COLORS[light];
  const seasonColors = SEASON_COLORS[season];
  const tintColor = (color: string): string => mixColors(color, lightColors.tint, 0.15);
  return {
    ...lightColors,
    ...seasonColors,
    grass: tintColor(seasonColors.grass),
    foliage: seasonColors.foliage.map(tintColor),
    fields: seasonColors.fields.map(tintColor),
    ground: tintColor(getGroundColor(setting, seasonColors)),
  };
}
