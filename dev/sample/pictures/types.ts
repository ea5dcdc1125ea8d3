/**
 * Input data of the sample pictures. Each drawing function returns an SVG document:
 *
 * - `view/drawView.ts`: `drawView(scene)`, 800 x 800, and `drawCover(scene)`, 1600 x 1000
 * - `ancient/drawAncientScene.ts`: `drawAncientScene(environment, seed)`, 1280 x 720
 * - `section/drawCrossSection.ts`: `drawCrossSection(section)`, 1400 wide
 * - `organisms/drawOverlay.ts`: `drawOverlay(organism)`, transparent, 1000 wide
 * - `writePictures.ts`: `writePictures(jobs, onProgress)` rasterises the documents
 */

export type Season = 'spring' | 'summer' | 'autumn';
export type Light = 'morning' | 'midday' | 'overcast' | 'evening';
export type PathSurface = 'earth' | 'gravel' | 'grass' | 'lane';
export type Side = 'left' | 'right';

/** The land cover around the camera. `hilltop` is open turf; `heath` has heather and gorse. */
export const SETTINGS = [
  'pasture',
  'arable',
  'orchard',
  'hilltop',
  'heath',
  'wood',
  'village',
] as const;
export type Setting = (typeof SETTINGS)[number];

/** A structure across the route. `footbridge` includes its stream and `riverBridge` its river. */
export const CROSSING_KINDS = [
  'gate',
  'kissingGate',
  'stile',
  'footbridge',
  'riverBridge',
] as const;
export type CrossingKind = (typeof CROSSING_KINDS)[number];

/** A linear feature beside the route. `railway` includes a steam train. */
export const CORRIDOR_KINDS = ['river', 'canal', 'railway'] as const;
export type CorridorKind = (typeof CORRIDOR_KINDS)[number];

/** An object that stands beside the route. */
export const LANDMARK_KINDS = [
  'bench',
  'cafe',
  'carPark',
  'castle',
  'cathedral',
  'church',
  'farm',
  'headframe',
  'informationBoard',
  'limeKiln',
  'obelisk',
  'ramparts',
  'station',
  'toilets',
  'toposcope',
  'trigPoint',
  'viaduct',
  'waymarkPost',
] as const;
export type LandmarkKind = (typeof LANDMARK_KINDS)[number];

export type RockStructure = 'bedded' | 'crossBedded' | 'massive';

/** A scene takes at most one fork or crossing, and one other feature on each side. */
export type ViewFeature =
  /** A junction with a fingerpost. `side` is the side of the branch that the route ignores. */
  | { kind: 'fork'; side: Side; branchSurface: PathSurface }
  | { kind: CrossingKind }
  | { kind: CorridorKind | LandmarkKind; side: Side }
  /** `colorHex` is the natural colour of the stone, not its map colour. */
  | { kind: 'quarry' | 'outcrop'; side: Side; colorHex: string; structure: RockStructure };

export interface SkylineBand {
  /**
   * The highest terrain elevation angle within the band, in degrees above the horizontal
   * (negative below), at 24 to 48 evenly spaced bearings from the left edge of a 70° view to the
   * right edge. Pass true angles: the drawing applies its own vertical exaggeration.
   */
  anglesDeg: number[];
}

/** The smallest `bendDeg` that is drawn, and captioned, as a turn. */
export const MIN_TURN_DEG = 60;

export interface ViewScene {
  /** Distinct for each picture; selects the clouds, trees, flowers and livestock. */
  seed: number;
  season: Season;
  light: Light;
  /** About six distance bands, nearest first, from about 150 m to about 15 km. */
  skyline: SkylineBand[];
  /** The turn of the route ahead; positive to the right. */
  bendDeg: number;
  surface: PathSurface;
  setting: Setting;
  features: ViewFeature[];
}

/** An environment together with the age that determines its organisms. */
export const ANCIENT_ENVIRONMENTS = [
  'volcanicArc', // Cryogenian: a magma chamber below volcanoes

  'seaFloorLava', // Ediacaran: pillow lava and fronds

  'cambrianShore',

  'cambrianSea',

  'stagnantSea', // Late Cambrian: black mud and trilobites

  'graptoliteSea', // Ordovician

  'silurianShore',

  'silurianSea', // A shallow shelf with shell banks

  'silurianReef',

  'muddyShelf', // Silurian

  'coastalMudflat', // Latest Silurian: Cooksonia and sea scorpions

  'devonianRiver',

  'coalSwamp',

  'drainedFloodplain', // Carboniferous: plants only

  'carboniferousRiverPlain', // With amphibian footprints

  'flashFloodFans', // Permian

  'desertDunes', // Permian

  'braidedRiver', // Early Triassic

  'triassicRiverPlain', // Middle Triassic: reptiles, conifers and horsetails

  'saltLake', // Late Triassic

  'rhaetianSea', // Latest Triassic: no ammonites

  'jurassicSea',

  'iceAgeRiver',
] as const;
export type AncientEnvironment = (typeof ANCIENT_ENVIRONMENTS)[number];

export const ORGANISMS = [
  'charnia', // Ediacaran

  'anomalocaris', // Cambrian

  'trilobite', // Cambrian to Silurian

  'nautiloid', // Ordovician and Silurian

  'meganeura', // Carboniferous

  'dimetrodon', // Permian

  'rhynchosaur', // Triassic

  'ammonite', // Jurassic

  'mammoth', // Quaternary
] as const;
export type Organism = (typeof ORGANISMS)[number];

/** `[x, y]` in percent of the section: x from left (0) to right, y from the base (0) upwards. */
export type SectionPoint = [x: number, y: number];

export type Lithology =
  'igneous' | 'lava' | 'sandstone' | 'conglomerate' | 'limestone' | 'mudstone' | 'coal';

export interface SectionUnit {
  /** Shown in the key; at most about 26 characters. Units with equal names share one entry. */
  name: string;
  /** Second line of the key entry, such as "Silurian · 427 million years". */
  detail?: string;
  colorHex: string;
  lithology: Lithology;
  /** A polygon. It may extend beyond the frame and above `surface`, where it is clipped. */
  outline: SectionPoint[];
  /** Rotation of the lithology pattern; positive dips to the right. */
  dipDeg?: number;
}

/** A label in the sky, with a leader line down to `target`. */
export interface SectionLabel {
  text: string;
  target: SectionPoint;
}

export interface CrossSection {
  title: string;
  /** Compass names of the two ends, such as "West" and "East". */
  leftEnd: string;
  rightEnd: string;
  /** The ground profile from x = 0 to x = 100, drawn as a smooth curve; y from 30 to 100. */
  surface: SectionPoint[];
  /** In painting order: a later unit covers an earlier one. At most 8 distinct names. */
  units: SectionUnit[];
  /** Polylines. A fault is a solid red line; an unconformity is a dashed dark line. */
  boundaries?: { kind: 'fault' | 'unconformity'; points: SectionPoint[] }[];
  /** Mine shafts, each with a headframe, from the surface down to `bottomY`. */
  shafts?: { x: number; bottomY: number }[];
  /** Small symbols on the surface. */
  symbols?: { kind: 'trees' | 'village' | 'river'; x: number }[];
  /** Place names and structures; at most 6, each of at most about 22 characters. */
  labels: SectionLabel[];
}

export interface PictureJob {
  /** Called only when the job starts, which overlaps drawing with rasterising. */
  drawSvg: () => string;
  /** Ends in `.jpg` or `.png`. Use `.png` for overlays and cross-sections. */
  outputPath: string;
}
