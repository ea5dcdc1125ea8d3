import type { LandmarkKind } from '../pictures/types';
import type { LocationText } from './gazetteer';

export type LandmarkAppearance = LandmarkKind | 'quarry' | 'outcrop' | 'canal';

type LandmarkRow = [
  title: string,
  appearance: LandmarkAppearance,
  text: string,
  location?: LocationText,
];

/** Each becomes a point of interest on the walks that pass it. The location defaults to the title. */
export const LANDMARK_ROWS: LandmarkRow[] = [
  [
    'Bridgnorth Castle',
    'castle',
    'The leaning keep stands on a cliff of red dune sandstone, high above the Severn.',
    '52.5322,-2.4185',
  ],
  [
    'Quatford cliffs',
    'outcrop',
    'The sweeping lines in the rock are the slopes of Permian sand dunes.',
    'Quatford',
  ],
  [
    'Alveley church',
    'church',
    'It is built of the local red sandstone, which has yielded amphibian footprints.',
    'Alveley',
  ],
  [
    'Alveley Colliery',
    'headframe',
    'The last coal came up in January 1969. The spoil heaps are now a country park.',
  ],
  [
    'Highley station',
    'station',
    'Coal and building stone left from here. Steam trains still call.',
  ],
  [
    'Highley Colliery',
    'headframe',
    'An incline lowered its coal to the railway. In 1937 the pit employed 670 people.',
  ],
  [
    'Kinlet Colliery',
    'headframe',
    'The shaft met coal at 296 yards, but basalt had baked much of the seam.',
  ],
  [
    'Dowles Brook cutting',
    'outcrop',
    'Mottled mudstone shows where a Carboniferous river plain dried out between floods.',
    '52.3868,-2.3743',
  ],
  [
    'Dowles Bridge',
    'viaduct',
    'The railway to Tenbury crossed the Severn here from 1864 until the 1960s.',
    '52.3835,-2.3275',
  ],
  [
    'Blackstone Rock',
    'outcrop',
    'Desert dunes form the foot of the cliff, and the pebbles of a Triassic river cap it.',
  ],
  [
    'Hartlebury Common',
    'informationBoard',
    'Winds at the end of the Ice Age heaped up the loose sand that the heather grows on.',
    '52.3327,-2.2605',
  ],
  [
    'Stourport basins',
    'canal',
    'A town grew up here after Brindley’s canal reached the Severn in 1771.',
  ],
  [
    'Redstone Rock',
    'outcrop',
    'This Triassic sandstone is so soft that people carved rooms into it.',
  ],
  [
    'Shavers End Quarry',
    'quarry',
    'Folding has turned these beds upside down. Stay on the path and out of the lake, where swimmers have died.',
  ],
  [
    'Abberley lime kiln',
    'limeKiln',
    'Kilns like this turned the ridge’s limestone into lime for fields and mortar.',
    '52.3062,-2.3505',
  ],
  [
    'Abberley Hill',
    'trigPoint',
    'The summit, at 283 m, is capped by rubble from Permian flash floods.',
  ],
  ['Woodbury Hill', 'ramparts', 'The banks of a hillfort ring this 275 m summit.'],
  [
    'Penny Hill Quarry',
    'quarry',
    'Look along the path for corals and shells from a Silurian reef.',
  ],
  [
    'Martley Rock',
    'outcrop',
    'Faults have brought rocks of five periods together. The land is private, but open to walkers.',
  ],
  ['Ankerdine Hill', 'bench', 'A ridge of Silurian sandstone forces the Teme to swing around it.'],
  [
    'Knapp and Papermill',
    'informationBoard',
    'The Leigh Brook cuts through the Silurian ridges in this nature reserve.',
  ],
  [
    'Whitman’s Hill Quarry',
    'quarry',
    'Small reefs stand in the face. The quarry is private: do not go in unless you have arranged a visit.',
  ],
  [
    'Tank Quarry',
    'quarry',
    'Veins of pink granite cut dark diorite in faces about 100 m high. Keep well back from them.',
  ],
  [
    'North Quarry',
    'quarry',
    'The East Malvern Fault passes here, and sets ancient diorite against Triassic mudstone.',
  ],
  [
    'St Ann’s Well',
    'cafe',
    'Rain runs quickly through cracks in the hard rock and comes out as very pure spring water.',
  ],
  [
    'North Hill',
    'bench',
    'At 397 m, this is the second summit of the range. The Severn plain lies far below.',
  ],
  [
    'Worcestershire Beacon',
    'toposcope',
    'At 425 m this is the top of the Malverns, made of rock that cooled miles underground.',
  ],
  [
    'Earnslaw Quarry',
    'quarry',
    'Roadstone was dug here. Keep back from the faces, and out of the deep pool.',
  ],
  [
    'Wyche Cutting',
    'outcrop',
    'The road slices through the ridge and shows its sheared, crystalline core.',
  ],
  [
    'Park Wood lime kiln',
    'limeKiln',
    'Limestone and coal went in at the top, and quicklime was raked out below.',
    '52.0985,-2.3545',
  ],
  [
    'Mathon church',
    'church',
    'The village sits on red mudstone, close to the gravels of a river that has vanished.',
    'Mathon',
  ],
  ['Oyster Hill', 'trigPoint', 'The “oysters” in this limestone are really Silurian brachiopods.'],
  [
    'British Camp',
    'ramparts',
    'Iron Age ramparts circle the Herefordshire Beacon, 338 m up.',
    'Herefordshire Beacon',
  ],
  [
    'Clutter’s Cave',
    'outcrop',
    'The rounded lumps by the entrance are pillows of lava that erupted under the sea.',
  ],
  [
    'Swinyard Hill',
    'bench',
    'The ridge is narrow here, with Silurian woods to the west and Triassic plain to the east.',
  ],
  [
    'Gullet Quarry',
    'quarry',
    'A Silurian beach rests on rock some 240 million years older. Stay out of the deep, cold water.',
  ],
  [
    'Midsummer Hill',
    'ramparts',
    'A hillfort crowns this 284 m summit, above the Cambrian rocks of Hollybush.',
  ],
  [
    'Eastnor Obelisk',
    'obelisk',
    'The monument stands on sandstone from the shore of the Silurian sea.',
  ],
  [
    'Ridgeway lime kiln',
    'limeKiln',
    'It was built into the bank so that carts could tip limestone straight into the pot.',
    '52.0535,-2.3668',
  ],
  [
    'Eastnor Castle',
    'castle',
    'It looks medieval, but it was built in the 19th century.',
    'Eastnor',
  ],
  [
    'Chase End Hill',
    'trigPoint',
    'This is the southern tip of the Malverns. Black Cambrian shale lies at its foot.',
  ],
  [
    'Oxenhall canal',
    'canal',
    'Boats passed here from 1798 until a railway took over the line in the 1880s.',
    '51.9395,-2.419',
  ],
  [
    'May Hill',
    'trigPoint',
    'The 296 m summit is the top of a dome, with younger rocks dipping away from it.',
  ],
  [
    'Longhope lime kiln',
    'limeKiln',
    'One firing took several days and made lime to sweeten sour fields.',
    '51.8765,-2.4515',
  ],
  [
    'Hobbs Quarry',
    'quarry',
    'Thin beds of limestone drape over the mounds of small Silurian reefs.',
  ],
  [
    'Huntley Quarry',
    'quarry',
    'The Blaisdon Fault runs through this reserve and has crumpled the beds beside it.',
  ],
  [
    'Gloucester Cathedral',
    'cathedral',
    'The trail ends on Jurassic clay, beneath a tower of Jurassic limestone.',
  ],
];
