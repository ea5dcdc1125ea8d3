import type { RockUnitId } from '../rockUnits';

/** Caption sentences about how each rock shows itself to a walker. */
export const ROCK_REMARKS: Record<RockUnitId, string[]> = {
  'malverns-complex': [
    'In a loose stone, the pink crystals are feldspar and the dark ones hornblende.',
    'The Malvern rock is so hard that it has outlasted everything around it.',
    'Rain soaks into cracks in the rock here and feeds the springs at the foot of the hills.',
  ],
  'warren-house': [
    'The lavas here chilled too fast to grow crystals that you can see.',
    'Crystals in the volcanic ash hold uranium, which dates the eruptions to 566 million years ago.',
  ],
  'malvern-quartzite': ['Quartz cements the grains of the rock below into a very tough stone.'],
  hollybush: ['A fresh chip of the sandstone is green, and glints with flakes of mica.'],
  'white-leaved-oak': [
    'The shale below owes its blackness to the remains of plankton that never rotted.',
  ],
  bronsil: ['The soft shale here wears away easily, so it makes low, damp ground.'],
  'may-hill': [
    'Shell-shaped hollows in loose blocks show where brachiopods have dissolved away.',
    'The sandstone gives a dry, acid soil that suits bracken and birch.',
    'Pebbles in the sandstone here were worn from the Malvern rocks by Silurian waves.',
  ],
  woolhope: ['The thin limestone here makes only a low step in the hillside.'],
  coalbrookdale: [
    'The mudstone weathers to a sticky clay, so expect mud after rain.',
    'The soft rock here has been hollowed into a vale between the ridges.',
  ],
  'much-wenlock': [
    'Little discs like beads in the stone are pieces of sea lily stem.',
    'The rock here made the best lime, and old diggings follow it along the ridge.',
  ],
  'lower-ludlow': ['The soft beds here form the hollow between two limestone ridges.'],
  aymestry: [
    'The limestone weathers into knobbly lumps, often with shells on their faces.',
    'The limestone resists the weather better than the shales on either side, and stands as a ridge.',
  ],
  'upper-ludlow': ['Loose slabs are often covered with the prints of small shells.'],
  'moor-cliffs': ['Rusted iron in the mudstone turns the soil red.'],
  'freshwater-west': ['Limy lumps in the rock below, called cornstone, grew in sun-baked soils.'],
  'coal-measures': [
    'Orange stains in the streams come from iron in the coal-bearing beds.',
    'Each seam of coal began as a bed of peat about ten times as thick.',
  ],
  etruria: [
    'The clay underfoot fires to a very hard brick.',
    'Red and grey blotches in the clay are the marks of ancient soils.',
  ],
  halesowen: [
    'Flakes of mica make the local sandstone sparkle in the sun.',
    'Miners sank their shafts through the sandstone here to reach the thick coals below.',
    'The sandstone cuts into good blocks, which barges once carried down the Severn.',
  ],
  salop: [
    'The change from grey rock to red records a climate that was drying out.',
    'The red sandstone below is the building stone of Alveley.',
  ],
  haffield: [
    'Fragments in the rock below still have sharp corners, so they cannot have travelled far.',
  ],
  bridgnorth: ['Desert winds rounded the sand grains here until they looked like millet seed.'],
  chester: ['The smooth pebbles in the soil have weathered out of the rock beneath.'],
  wildmoor: ['Foundries prized the fine local sand for making moulds.'],
  helsby: ['Many churches near here are built of the sandstone below.'],
  'mercia-mudstone': ['The soft mudstone here has worn down into a broad plain of heavy red soil.'],
  penarth: ['The thin beds below mark the change from red desert rocks to grey marine ones.'],
  lias: ['Curled oyster shells from the clay here are known as devil’s toenails.'],
  'river-terraces': [
    'The level ground is an old bed of the river, left behind as it cut down.',
    'The gravel drains freely, which makes for dry walking.',
  ],
};
