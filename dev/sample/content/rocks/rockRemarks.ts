import type { RockUnitId } from '../rockUnits';

/** Caption sentences about how each rock shows itself to a walker. */
export const ROCK_REMARKS: Record<RockUnitId, string[]> = {
  'malverns-complex': [
    'In a loose stone, the pink crystals are feldspar and the dark ones hornblende.',
    'This rock is so hard that it has outlasted everything around it.',
    'Rain soaks into cracks in this rock and feeds the springs at the foot of the hills.',
  ],
  'warren-house': [
    'These lavas chilled too fast to grow crystals that you can see.',
    'Crystals in the ash hold uranium, which dates the eruptions to 566 million years ago.',
  ],
  'malvern-quartzite': ['Its sand grains are cemented by quartz, which makes a very tough stone.'],
  hollybush: ['A freshly broken piece is green, and glints with flakes of mica.'],
  'white-leaved-oak': [
    'The shale owes its blackness to the remains of plankton that never rotted.',
  ],
  bronsil: ['This soft shale wears away easily, so it makes low, damp ground.'],
  'may-hill': [
    'Shell-shaped hollows in loose blocks show where brachiopods have dissolved away.',
    'The sandstone gives a dry, acid soil that suits bracken and birch.',
    'Some of its pebbles were worn from the Malvern rocks by Silurian waves.',
  ],
  woolhope: ['This thin limestone makes only a low step in the hillside.'],
  coalbrookdale: [
    'The mudstone weathers to a sticky clay, so expect mud after rain.',
    'Being soft, this rock has been hollowed into a vale between the ridges.',
  ],
  'much-wenlock': [
    'Little discs like beads in the stone are pieces of sea lily stem.',
    'This was the best stone for lime, and old diggings follow it along the ridge.',
  ],
  'lower-ludlow': ['These soft beds form the hollow between two limestone ridges.'],
  aymestry: [
    'The limestone weathers into knobbly lumps, often with shells on their faces.',
    'It resists the weather better than the shales on either side, and stands as a ridge.',
  ],
  'upper-ludlow': ['Loose slabs are often covered with the prints of small shells.'],
  'moor-cliffs': ['Rusted iron in the mudstone turns the soil red.'],
  'freshwater-west': ['Its lumps of limestone, called cornstone, grew in sun-baked soils.'],
  'coal-measures': [
    'Orange stains in the streams come from iron in the coal-bearing beds.',
    'Each seam of coal began as a bed of peat about ten times as thick.',
  ],
  etruria: [
    'This clay fires to a very hard brick.',
    'Its red and grey blotches are the marks of ancient soils.',
  ],
  halesowen: [
    'Flakes of mica make this sandstone sparkle in the sun.',
    'Miners sank their shafts through these beds to reach the thick coals below.',
    'The sandstone cuts into good blocks, which barges once carried down the Severn.',
  ],
  salop: [
    'The change from grey rock to red records a climate that was drying out.',
    'This red sandstone is the building stone of Alveley.',
  ],
  haffield: ['Its fragments still have sharp corners, so they cannot have travelled far.'],
  bridgnorth: ['Desert winds rounded its grains until they looked like millet seed.'],
  chester: ['The smooth pebbles in the soil have weathered out of the rock beneath.'],
  wildmoor: ['Foundries prized this fine sand for making moulds.'],
  helsby: ['Many churches near here are built of this sandstone.'],
  'mercia-mudstone': ['This soft mudstone has worn down into a broad plain of heavy red soil.'],
  penarth: ['These thin beds mark the change from red desert rocks to grey marine ones.'],
  lias: ['Curled oyster shells from this clay are known as devil’s toenails.'],
  'river-terraces': [
    'The level ground is an old bed of the river, left behind as it cut down.',
    'The gravel drains freely, which makes for dry walking.',
  ],
};
