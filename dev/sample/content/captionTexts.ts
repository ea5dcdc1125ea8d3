import type { CompassPoint } from '@/utils/geodesy/bearing';

import type { Setting } from '../pictures/types';

export const COMPASS_NAMES: Record<CompassPoint, string> = {
  north: 'north',
  northEast: 'north-east',
  east: 'east',
  southEast: 'south-east',
  south: 'south',
  southWest: 'south-west',
  west: 'west',
  northWest: 'north-west',
};

/** Each completes an instruction such as "Climb …" or "Carry on …". */
export const SETTING_PHRASES: Record<Setting, string[]> = {
  pasture: ['across the pasture', 'through the meadow', 'across the field', 'over the grass'],
  arable: ['beside the crop', 'through the farmland', 'across the big field'],
  orchard: ['through the orchard', 'between the fruit trees'],
  hilltop: ['over the open hill', 'across the short turf', 'along the hill path'],
  heath: ['across the common', 'through the gorse', 'over the heath'],
  wood: ['through the wood', 'under the trees', 'along the woodland path'],
  village: ['past the houses', 'between the cottages'],
};

export const SLOPE_VERBS = {
  uphill: ['Climb', 'Head uphill', 'Keep climbing'],
  downhill: ['Descend', 'Head downhill', 'Drop down'],
  level: ['Carry on', 'Continue', 'Keep ahead', 'Walk on'],
};

export const SETTING_REMARKS: Record<Setting, string[]> = {
  pasture: [
    'Keep dogs on a lead near livestock.',
    'Molehills bring up chips of the rock below.',
    'Buzzards often circle over these fields.',
  ],
  arable: [
    'Keep to the path to spare the crop.',
    'After ploughing, the soil shows the colour of the rock.',
  ],
  orchard: [
    'Apples and perry pears do well on these soils.',
    'Look for mistletoe in the older trees.',
  ],
  hilltop: [
    'The soil is thin here, and bare rock shows in the path.',
    'There is no shelter from the wind up here.',
    'Listen for skylarks overhead.',
  ],
  heath: ['Gorse thrives on this poor, dry soil.', 'Grazing keeps the common open.'],
  wood: [
    'Watch for roots across the path.',
    'Fallen trees often have fresh rock in their roots.',
    'The path stays damp in the shade.',
  ],
  village: [
    'Old walls are a good guide to the local stone.',
    'Watch for traffic between the houses.',
  ],
};
