import type { LocationText } from './gazetteer';
import type { RockUnitId } from './rockUnits';
import { SEVERN_COURSE, TEME_COURSE } from './waters';

/** Concentric bands of rock around one or more axes, as an eroded fold or basin shows them. */
export interface Outcrop {
  /** Values are radii in metres. A negative radius leaves out the innermost bands. */
  axes: LocationText[];
  /** Each unit with the distance of its outer edge beyond the radius, outermost first. */
  bands: [rockUnitId: RockUnitId, offsetM: number][];
  /** The amplitude of the noise on the edges of the bands. */
  roughnessM: number;
  /** Limits the outcrop to `WORCESTER_BASIN`. */
  isInBasin?: boolean;
}

export const BACKGROUND_ROCK_UNIT_ID: RockUnitId = 'moor-cliffs';
export const BASIN_ROCK_UNIT_ID: RockUnitId = 'mercia-mudstone';

/** The western edge follows the East Malvern and Blaisdon faults. */
export const WORCESTER_BASIN: LocationText = `52.6,-2.43; 52.545,-2.44; 52.52,-2.42; 52.5,-2.388;
  52.488,-2.355; 52.47,-2.32; 52.44,-2.28; 52.41,-2.282; 52.39,-2.308; 52.376,-2.321; 52.36,-2.312;
  52.335,-2.315; 52.312,-2.325; 52.298,-2.345; 52.285,-2.36; 52.265,-2.357; 52.248,-2.357;
  52.238,-2.37; 52.222,-2.369; 52.2,-2.378; 52.185,-2.374; 52.173,-2.37; 52.16,-2.353;
  52.135,-2.342; 52.12,-2.338; 52.105,-2.336; 52.09,-2.337; 52.075,-2.338; 52.06,-2.345;
  52.045,-2.347; 52.03,-2.349; 52.016,-2.349; 52.01,-2.36; 52.008,-2.385; 51.998,-2.408;
  51.975,-2.405; 51.945,-2.425; 51.92,-2.425; 51.9,-2.418; 51.875,-2.42; 51.85,-2.43; 51.79,-2.45;
  51.79,-2.1; 52.6,-2.1`;

/** Later outcrops cover earlier ones. The basin is filled after all of these. */
export const PALAEOZOIC_OUTCROPS: Outcrop[] = [
  {
    axes: [
      '52.29,-2.51=4200; 52.25,-2.46=3600; 52.2,-2.475=4000; 52.13,-2.45=2700',
      '52.52,-2.54=3200; 52.44,-2.53=3000',
      '51.93,-2.52=2200; 51.85,-2.52=2600',
    ],
    bands: [['freshwater-west', 0]],
    roughnessM: 750,
  },
  {
    axes: [
      '52.046,-2.356=520; 52.036,-2.363=850; 52.02,-2.366=700',
      '52.068,-2.401=-480; 52.056,-2.408=-300; 52.042,-2.407=-120; 52.026,-2.413=-380',
      `52.072,-2.343=-250; 52.09,-2.341=120; 52.11,-2.346=380; 52.128,-2.35=560;
        52.15,-2.363=680; 52.168,-2.373=600; 52.188,-2.38=100; Ankerdine Hill=280`,
      `52.245,-2.36=-480; 52.252,-2.362=-380; 52.27,-2.368=-500; 52.29,-2.369=-400;
        52.301,-2.358=-540; 52.306,-2.335=-520`,
      '51.897,-2.446=480; May Hill=760; 51.877,-2.431=720',
    ],
    bands: [
      ['upper-ludlow', 1400],
      ['aymestry', 1080],
      ['lower-ludlow', 860],
      ['much-wenlock', 630],
      ['coalbrookdale', 420],
      ['woolhope', 120],
      ['may-hill', 0],
    ],
    roughnessM: 230,
  },
  {
    axes: ['52.033,-2.353=-260; 52.03,-2.353=120; 52.02,-2.353=130'],
    bands: [
      ['bronsil', 900],
      ['white-leaved-oak', 590],
      ['hollybush', 390],
      ['malvern-quartzite', 190],
    ],
    roughnessM: 120,
  },
  {
    axes: [
      '52.6,-2.42=3200; 52.5,-2.395=3000; 52.44,-2.375=3400; 52.39,-2.375=4000; 52.355,-2.37=2900',
    ],
    bands: [
      ['coal-measures', 1300],
      ['etruria', 0],
    ],
    roughnessM: 750,
  },
  {
    axes: [
      '52.58,-2.44=1900; 52.5,-2.4=2200; 52.455,-2.37=2200; 52.425,-2.352=1300',
      '52.345,-2.45=1200; 52.331,-2.385=1300; 52.333,-2.33=1100',
    ],
    bands: [['halesowen', 0]],
    roughnessM: 600,
  },
  {
    axes: ['52.525,-2.415=1000; 52.487,-2.372=1500; 52.458,-2.346=1500; 52.434,-2.338=850'],
    bands: [['salop', 0]],
    roughnessM: 420,
  },
  {
    axes: ['52.456,-2.41=260; 52.442,-2.398=340; 52.434,-2.381=330'],
    bands: [['coal-measures', 0]],
    roughnessM: 200,
  },
  {
    axes: ['52.402,-2.307=650; 52.425,-2.29=600'],
    bands: [['freshwater-west', 0]],
    roughnessM: 420,
  },
];

/** Later outcrops cover earlier ones, and all of them cover the basin. */
export const COVERING_OUTCROPS: Outcrop[] = [
  {
    axes: [
      `52.59,-2.44=2500; 52.52,-2.41=2500; 52.48,-2.35=1200; 52.42,-2.29=1100; 52.372,-2.312=1300;
        52.35,-2.315=200; 52.32,-2.33=-2500; 52.28,-2.365=-3500; 52.235,-2.37=-3700`,
    ],
    bands: [
      ['helsby', 5000],
      ['wildmoor', 3400],
      ['chester', 1200],
      ['bridgnorth', 0],
    ],
    roughnessM: 650,
    isInBasin: true,
  },
  {
    axes: [
      '52.002,-2.372=900; 51.99,-2.385=650; 51.965,-2.395=-400; 51.93,-2.41=-600; 51.878,-2.425=-1400',
    ],
    bands: [
      ['helsby', 2400],
      ['bridgnorth', 0],
    ],
    roughnessM: 600,
    isInBasin: true,
  },
  {
    axes: ['51.79,-2.28=4200; 51.87,-2.25=4300; 51.95,-2.19=3500'],
    bands: [
      ['penarth', 380],
      ['lias', 0],
    ],
    roughnessM: 750,
  },
  {
    axes: [
      'Haffield=260; 52.009,-2.386=240; 52.011,-2.362=170',
      'Abberley Hill=210; 52.303,-2.357=130',
      'Woodbury Hill=300; 52.2785,-2.367=220',
      'Berrow Hill=260',
    ],
    bands: [['haffield', 0]],
    roughnessM: 120,
  },
  {
    axes: [
      `52.1198,-2.339=430; North Hill=540; Worcestershire Beacon=560; Wyche Cutting=420;
        Pinnacle Hill=400; Wynds Point=360; 52.057,-2.349=480; Swinyard Hill=390;
        52.04,-2.348=370; 52.0356,-2.35=330; 52.03,-2.3495=190; 52.0257,-2.3505=240; Chase End Hill=230`,
      'Martley Rock=130',
    ],
    bands: [['malverns-complex', 0]],
    roughnessM: 90,
  },
  {
    axes: ['52.057,-2.342=230; 52.052,-2.344=380; 52.0475,-2.3425=160'],
    bands: [['warren-house', 0]],
    roughnessM: 90,
  },
  { axes: [SEVERN_COURSE, TEME_COURSE], bands: [['river-terraces', 170]], roughnessM: 190 },
  {
    axes: ['52.355,-2.2606=380; 52.3327,-2.2619=520', '51.88,-2.265=600; 51.855,-2.29=750'],
    bands: [['river-terraces', 0]],
    roughnessM: 420,
  },
];

/** How far resistant units stand above the land around them, in metres. */
export const RELIEF_BY_ROCK_UNIT: Partial<Record<RockUnitId, number>> = {
  'may-hill': 22,
  woolhope: 14,
  'much-wenlock': 42,
  'lower-ludlow': 12,
  aymestry: 44,
  'upper-ludlow': 16,
  'freshwater-west': 24,
  chester: 20,
  helsby: 8,
  penarth: 14,
};
