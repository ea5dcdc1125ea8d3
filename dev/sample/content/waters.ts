import type { LocationText } from './gazetteer';

export interface RiverDefinition {
  name: string;
  /** From source to mouth. A tributary follows the river that it joins in `RIVERS`. */
  course: LocationText;
  sourceHeightM: number;
  mouthHeightM: number;
  widthM: number;
  valleyWidthM: number;
}

export interface LakeDefinition {
  name?: string;
  /** The value is the radius in metres. */
  centre: LocationText;
}

export const SEVERN_COURSE: LocationText = `52.59,-2.405; 52.56,-2.414; 52.546,-2.411;
  52.5345,-2.4145; 52.526,-2.412; 52.519,-2.399; 52.512,-2.3915; 52.503,-2.393; 52.495,-2.388;
  52.485,-2.379; 52.4745,-2.3755; 52.464,-2.3735; 52.454,-2.3715; 52.4448,-2.3668; 52.435,-2.369;
  52.428,-2.366; 52.4215,-2.356; 52.4188,-2.346; 52.41,-2.341; 52.402,-2.33; 52.394,-2.324;
  52.3855,-2.3249; 52.3775,-2.312; 52.369,-2.307; 52.363,-2.306; 52.354,-2.3; 52.345,-2.294;
  52.337,-2.284; 52.333,-2.273; 52.326,-2.27; 52.316,-2.268; 52.305,-2.277; 52.29,-2.281;
  52.275,-2.277; 52.268,-2.255; 52.25,-2.24; 52.22,-2.243; 52.19,-2.226; 52.165,-2.222;
  52.13,-2.225; 52.1,-2.232; 52.08,-2.215; 52.04,-2.195; 52,-2.19; 51.97,-2.21; 51.945,-2.24;
  51.925,-2.265; 51.905,-2.252; 51.888,-2.263; 51.874,-2.268; 51.862,-2.273; 51.858,-2.293;
  51.846,-2.305; 51.8475,-2.33; 51.845,-2.352; 51.83,-2.355; 51.795,-2.36`;

export const TEME_COURSE: LocationText = `52.318,-2.535; 52.31,-2.49; 52.318,-2.46; 52.3,-2.435;
  52.286,-2.42; 52.272,-2.408; 52.26,-2.398; 52.25,-2.387; 52.24,-2.383; 52.231,-2.388;
  52.218,-2.392; 52.208,-2.399; 52.2,-2.392; 52.197,-2.378; 52.19,-2.36; 52.188,-2.34;
  52.18,-2.315; 52.176,-2.29; 52.168,-2.26; 52.165,-2.222`;

export const RIVERS: RiverDefinition[] = [
  {
    name: 'River Severn',
    course: SEVERN_COURSE,
    sourceHeightM: 34,
    mouthHeightM: 5,
    widthM: 52,
    valleyWidthM: 950,
  },
  {
    name: 'River Teme',
    course: TEME_COURSE,
    sourceHeightM: 48,
    mouthHeightM: 19,
    widthM: 24,
    valleyWidthM: 850,
  },
  {
    name: 'River Stour',
    course: '52.43,-2.225; 52.4,-2.25; 52.375,-2.255; 52.355,-2.264; 52.343,-2.267; 52.333,-2.273',
    sourceHeightM: 42,
    mouthHeightM: 24,
    widthM: 12,
    valleyWidthM: 500,
  },
  {
    name: 'River Leadon',
    course: `52.1,-2.455; 52.06,-2.447; 52.03,-2.443; 52,-2.44; 51.984,-2.43; 51.975,-2.4;
      51.966,-2.372; 51.955,-2.35; 51.935,-2.335; 51.91,-2.322; 51.892,-2.295; 51.878,-2.267`,
    sourceHeightM: 70,
    mouthHeightM: 8,
    widthM: 10,
    valleyWidthM: 520,
  },
  {
    name: 'Borle Brook',
    course: `52.495,-2.45; 52.475,-2.42; 52.455,-2.409; 52.442,-2.398; 52.4365,-2.386;
      52.433,-2.376; 52.432,-2.368`,
    sourceHeightM: 125,
    mouthHeightM: 28,
    widthM: 4,
    valleyWidthM: 520,
  },
  {
    name: 'Dowles Brook',
    course:
      '52.398,-2.43; 52.386,-2.4; 52.3854,-2.3743; 52.387,-2.35; 52.384,-2.335; 52.3845,-2.324',
    sourceHeightM: 115,
    mouthHeightM: 26,
    widthM: 4,
    valleyWidthM: 560,
  },
  {
    name: 'Dick Brook',
    course: '52.35,-2.385; 52.33,-2.35; 52.316,-2.325; 52.303,-2.317; 52.297,-2.298; 52.297,-2.28',
    sourceHeightM: 120,
    mouthHeightM: 23,
    widthM: 4,
    valleyWidthM: 420,
  },
  {
    name: 'Leigh Brook',
    course: `52.076,-2.378; 52.095,-2.388; 52.112,-2.394; 52.128,-2.394; 52.145,-2.384;
      52.158,-2.377; 52.166,-2.364; 52.17,-2.345; 52.18,-2.315`,
    sourceHeightM: 118,
    mouthHeightM: 24,
    widthM: 4,
    valleyWidthM: 400,
  },
  {
    name: 'Glynch Brook',
    course: `52.05,-2.381; 52.035,-2.383; 52.018,-2.385; 52.003,-2.37; 51.988,-2.345;
      51.965,-2.322; 51.935,-2.335`,
    sourceHeightM: 125,
    mouthHeightM: 20,
    widthM: 3,
    valleyWidthM: 380,
  },
];

export const LAKES: LakeDefinition[] = [
  { name: 'Big Pool', centre: '52.4945,-2.3785=130' },
  { name: 'Chelmarsh Reservoir', centre: '52.483,-2.394=230' },
  { name: 'Trimpley Reservoir', centre: '52.409,-2.334=190' },
  { name: 'British Camp Reservoir', centre: '52.0574,-2.3424=95' },
  { name: 'Eastnor Lake', centre: '52.029,-2.384=150' },
  { name: 'Newent Lake', centre: '51.9345,-2.4035=80' },
  { centre: '52.0408,-2.3443=42' },
  { centre: '52.3114,-2.3366=45' },
  { centre: '52.0958,-2.3316=32' },
  { centre: '52.4565,-2.3668=38' },
];
