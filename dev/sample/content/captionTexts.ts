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
  uphill: ['Climb', 'Press on'],
  downhill: ['Descend', 'Drop'],
  level: ['Carry on', 'Continue', 'Head', 'Walk'],
};

export const LANE_REMARKS = [
  'There is no pavement, so face the oncoming traffic.',
  'Step onto the verge to let tractors pass.',
  'Old lanes wear down into the rock, so look at the banks as you go.',
];

export const SETTING_REMARKS: Record<Setting, string[]> = {
  pasture: [
    'Keep dogs on a lead near livestock.',
    'Molehills bring up chips of the rock below.',
    'Buzzards often circle over these fields.',
    'Rushes in the grass betray a spring, where water meets a bed of clay.',
    'A hedge with many kinds of shrub is usually an old one.',
    'Give cattle plenty of room, above all when they have calves.',
    'Ground too heavy or steep to plough has long been left to grass.',
  ],
  arable: [
    'Keep to the path to spare the crop.',
    'After ploughing, the soil shows the colour of the rock.',
    'Stones cleared to the field edge make a ready-made rock collection.',
    'Hares lie low in the furrows until you are almost on them.',
  ],
  orchard: [
    'Apples and perry pears do well on these soils.',
    'Look for mistletoe in the older trees.',
    'Growers plant where cold air can drain away from the blossom.',
  ],
  hilltop: [
    'The soil is thin here, and bare rock shows in the path.',
    'There is no shelter from the wind up here.',
    'Listen for skylarks overhead.',
    'Keep to the worn path, as the turf is slow to heal.',
    'Without grazing, scrub would soon cover these slopes.',
    'Ravens tumble in the air that rises off the hill.',
    'Ice Age frosts shattered the rock into the rubble beneath this turf.',
  ],
  heath: [
    'Gorse thrives on this poor, dry soil.',
    'Grazing keeps the common open.',
    'Heather is a sure sign of acid ground.',
    'Stonechats call from the gorse, like two pebbles tapped together.',
    'Adders bask on warm mornings, so keep dogs to the path.',
  ],
  wood: [
    'Watch for roots across the path.',
    'Fallen trees often have fresh rock in their roots.',
    'The path stays damp in the shade.',
    'Woods survive where the ground was too steep or stony to farm.',
    'Trees with many stems were once coppiced for poles and charcoal.',
    'Hollows among the trees are often small, forgotten quarries.',
    'Badgers throw out clean pieces of bedrock when they dig.',
    'Listen for woodpeckers in the older trees.',
  ],
  village: [
    'Old walls are a good guide to the local stone.',
    'Watch for traffic between the houses.',
    'Brick took over from stone once canals and railways made it cheap.',
  ],
};
