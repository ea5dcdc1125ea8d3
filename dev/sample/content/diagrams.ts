import type { CrossSection } from '../pictures/types';
import type { RockUnitId } from './rockUnits';

/** `x,y` pairs separated by spaces, in the coordinates of `SectionPoint`. */
export type PointsText = string;

export interface DiagramDefinition extends Pick<
  CrossSection,
  'title' | 'leftEnd' | 'rightEnd' | 'shafts' | 'symbols'
> {
  caption: string;
  surface: PointsText;
  /** In painting order. Each unit fills the section below and to the right of its top edge. */
  units: [rockUnitId: RockUnitId, topEdge: PointsText, dipDeg?: number][];
  boundaries: [kind: 'fault' | 'unconformity', points: PointsText][];
  labels: [text: string, target: PointsText][];
}

const DEFINITIONS = {
  'malvern-ridge': {
    title: 'Why the Malverns stand so high',
    caption:
      'Faults pushed up a slice of hard, ancient rock and tilted the Silurian beds against it. To the east the land sank, and filled with soft Triassic mud.',
    leftEnd: 'West',
    rightEnd: 'East',
    surface: '0,50 8,58 15,52 24,62 32,56 42,68 50,84 56,95 62,82 70,54 80,44 100,40',
    units: [
      ['aymestry', '0,110 100,110', -50],
      ['lower-ludlow', '0,26 36,110', -50],
      ['much-wenlock', '0,8 44,110', -50],
      ['coalbrookdale', '3,0 50,110', -50],
      ['may-hill', '14,0 59,110 100,110', -50],
      ['malverns-complex', '29,0 45,66 52,110 100,110'],
      ['mercia-mudstone', '80,0 58,110 100,110'],
      ['helsby', '80,0 77,15 100,18'],
    ],
    boundaries: [
      ['fault', '67,66 80,0'],
      ['unconformity', '29,0 45,66 46,75'],
    ],
    symbols: [
      { kind: 'trees', x: 8 },
      { kind: 'trees', x: 24 },
      { kind: 'village', x: 80 },
    ],
    labels: [
      ['Limestone ridges', '24,62'],
      ['Malvern ridge', '56,95'],
      ['East Malvern Fault', '69,56'],
      ['Severn plain', '92,41'],
    ],
  },
  'gullet-unconformity': {
    title: 'A gap in time at the Gullet',
    caption:
      'Silurian pebbles and sand lie directly on the Malverns Complex. The surface between them stands for some 240 million years, and has since been tilted steeply.',
    leftEnd: 'West',
    rightEnd: 'East',
    surface: '0,66 14,70 30,80 46,90 58,88 66,66 72,46 82,42 90,46 100,50',
    units: [
      ['coalbrookdale', '0,110 100,110', -55],
      ['woolhope', '0,36 24,110', -55],
      ['may-hill', '0,14 31,110 100,110', -55],
      ['malverns-complex', '20,0 30,34 37,52 46,88 52,110 100,110'],
    ],
    boundaries: [['unconformity', '20,0 30,34 37,52 46,88']],
    symbols: [
      { kind: 'trees', x: 10 },
      { kind: 'trees', x: 24 },
      { kind: 'river', x: 82 },
    ],
    labels: [
      ['Silurian beach', '36,70'],
      ['Unconformity', '46,88'],
      ['Quarry face', '66,66'],
      ['Flooded pit', '82,42'],
    ],
  },
  'silurian-scarps': {
    title: 'Ridges and vales',
    caption:
      'Tilted beds wear away at different rates. Hard limestone stands up as wooded ridges, and the soft mudstone between is hollowed into vales.',
    leftEnd: 'West',
    rightEnd: 'East',
    surface: '0,50 12,56 25,74 36,58 50,78 62,56 72,58 80,70 90,82 100,90',
    units: [
      ['moor-cliffs', '0,110 100,110', -35],
      ['upper-ludlow', '0,42 44,110', -35],
      ['aymestry', '0,30 50,110', -35],
      ['lower-ludlow', '0,16 58,110', -35],
      ['much-wenlock', '2,0 66,110', -35],
      ['coalbrookdale', '12,0 76,110', -35],
      ['woolhope', '36,0 100,110', -35],
      ['may-hill', '42,0 100,102', -35],
    ],
    boundaries: [],
    symbols: [
      { kind: 'trees', x: 25 },
      { kind: 'trees', x: 50 },
      { kind: 'river', x: 65 },
    ],
    labels: [
      ['Aymestry ridge', '25,74'],
      ['Wenlock ridge', '50,78'],
      ['Mudstone vale', '68,56'],
      ['Sandstone hill', '94,85'],
    ],
  },
  'wyre-coalfield': {
    title: 'Coal beneath the Severn',
    caption:
      'The coal seams dip gently eastwards under younger sandstone, so the pit across the river needed the deepest shaft.',
    leftEnd: 'West',
    rightEnd: 'East',
    surface: '0,80 12,72 24,84 36,88 48,74 58,60 68,72 82,84 100,88',
    units: [
      ['salop', '0,110 100,110', 8],
      ['halesowen', '0,110 40,96 68,72 100,62', 8],
      ['etruria', '0,96 24,66 60,46 100,38', 10],
      ['coal-measures', '0,82 24,54 60,34 100,26', 10],
      ['freshwater-west', '0,42 24,28 60,14 100,8', 4],
    ],
    boundaries: [['unconformity', '0,42 24,28 60,14 100,8']],
    shafts: [
      { x: 20, bottomY: 42 },
      { x: 46, bottomY: 28 },
      { x: 74, bottomY: 20 },
    ],
    symbols: [
      { kind: 'village', x: 34 },
      { kind: 'river', x: 58 },
      { kind: 'trees', x: 90 },
    ],
    labels: [
      ['Kinlet Colliery', '20,80'],
      ['Highley Colliery', '46,77'],
      ['River Severn', '58,60'],
      ['Alveley Colliery', '74,78'],
    ],
  },
  'severn-terraces': {
    title: 'The Severn’s staircase',
    caption:
      'In each cold spell the river spread gravel across its valley, then cut down again. The highest terrace is the oldest.',
    leftEnd: 'West',
    rightEnd: 'East',
    surface: '0,90 10,86 18,68 24,46 31,40 38,47 48,48 54,62 66,63 72,77 84,78 91,88 100,92',
    units: [
      ['river-terraces', '0,110 100,110'],
      [
        'halesowen',
        '0,110 14,110 22,42 30,33 48,39 53,60 56,55 66,55 71,76 74,70 84,70 90,110 100,110',
        4,
      ],
      ['etruria', '0,32 100,20', 4],
      ['coal-measures', '0,20 100,9', 4],
    ],
    boundaries: [],
    symbols: [
      { kind: 'trees', x: 8 },
      { kind: 'river', x: 31 },
      { kind: 'village', x: 78 },
    ],
    labels: [
      ['River Severn', '31,40'],
      ['Youngest terrace', '44,47'],
      ['Main Terrace', '61,62'],
      ['Oldest terrace', '82,78'],
    ],
  },
  'may-hill-dome': {
    title: 'Inside May Hill',
    caption:
      'The beds were arched into a dome and its top has worn away, so the oldest rock is at the summit. The Blaisdon Fault cuts off the eastern side.',
    leftEnd: 'West',
    rightEnd: 'East',
    surface: '0,48 7,52 14,64 22,58 32,72 42,88 50,93 60,84 70,66 79,52 88,44 100,42',
    units: [
      ['lower-ludlow', '0,110 100,110', -40],
      ['much-wenlock', '0,40 12,66 34,110', -40],
      ['coalbrookdale', '0,26 17,62 40,110', -40],
      ['woolhope', '0,4 27,64 40,98 52,110 66,96 82,52 100,0', -40],
      ['may-hill', '3,0 31,64 42,92 52,102 63,90 78,50 96,0'],
      ['mercia-mudstone', '84,0 68.5,110 100,110'],
      ['helsby', '84,0 75.5,60 100,26', 20],
    ],
    boundaries: [['fault', '76,57 84,0']],
    symbols: [
      { kind: 'village', x: 4 },
      { kind: 'trees', x: 50 },
      { kind: 'village', x: 90 },
    ],
    labels: [
      ['Hobbs Quarry', '14,64'],
      ['May Hill', '50,93'],
      ['Blaisdon Fault', '76,57'],
      ['Huntley', '92,43'],
    ],
  },
} satisfies Record<string, DiagramDefinition>;

export type DiagramId = keyof typeof DEFINITIONS;

export const DIAGRAMS: Record<DiagramId, DiagramDefinition> = DEFINITIONS;
