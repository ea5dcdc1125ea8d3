export type IntervalRank = 'eon' | 'era' | 'period' | 'epoch';

export interface TimeInterval {
  /** The name in lower case. */
  id: IntervalId;
  name: string;
  rank: IntervalRank;
  parentId: string | null;
  /** The older bound. */
  startMa: number;
  /** The younger bound. */
  endMa: number;
  colorHex: string;
}

type IntervalRow = [
  name: string,
  rank: IntervalRank,
  parentId: string | null,
  startMa: number,
  endMa: number,
  colorHex: string,
];

/**
 * International Chronostratigraphic Chart 2026-06, © International Commission on Stratigraphy,
 * CC BY 4.0. The chart starts the Hadean at 4,567 Ma; here it starts at 4,600 Ma.
 */
const INTERVAL_ROWS = [
  ['Hadean', 'eon', null, 4600, 4031, '#ae027e'],
  ['Archean', 'eon', null, 4031, 2500, '#f0047f'],
  ['Eoarchean', 'era', 'archean', 4031, 3600, '#da037f'],
  ['Paleoarchean', 'era', 'archean', 3600, 3200, '#f4449f'],
  ['Mesoarchean', 'era', 'archean', 3200, 2800, '#f768a9'],
  ['Neoarchean', 'era', 'archean', 2800, 2500, '#f99bc1'],
  ['Proterozoic', 'eon', null, 2500, 538.8, '#f73563'],
  ['Paleoproterozoic', 'era', 'proterozoic', 2500, 1600, '#f74370'],
  ['Siderian', 'period', 'paleoproterozoic', 2500, 2300, '#f74f7c'],
  ['Rhyacian', 'period', 'paleoproterozoic', 2300, 2050, '#f75b89'],
  ['Orosirian', 'period', 'paleoproterozoic', 2050, 1800, '#f76898'],
  ['Statherian', 'period', 'paleoproterozoic', 1800, 1600, '#f875a7'],
  ['Mesoproterozoic', 'era', 'proterozoic', 1600, 1000, '#fdb462'],
  ['Calymmian', 'period', 'mesoproterozoic', 1600, 1400, '#fdc07a'],
  ['Ectasian', 'period', 'mesoproterozoic', 1400, 1200, '#fdcc8a'],
  ['Stenian', 'period', 'mesoproterozoic', 1200, 1000, '#fed99a'],
  ['Neoproterozoic', 'era', 'proterozoic', 1000, 538.8, '#feb342'],
  ['Tonian', 'period', 'neoproterozoic', 1000, 720, '#febf4e'],
  ['Cryogenian', 'period', 'neoproterozoic', 720, 635, '#fecc5c'],
  ['Ediacaran', 'period', 'neoproterozoic', 635, 538.8, '#fed96a'],
  ['Phanerozoic', 'eon', null, 538.8, 0, '#9ad9dd'],
  ['Paleozoic', 'era', 'phanerozoic', 538.8, 251.902, '#99c08d'],
  ['Cambrian', 'period', 'paleozoic', 538.8, 486.85, '#7fa056'],
  ['Ordovician', 'period', 'paleozoic', 486.85, 443.1, '#009270'],
  ['Silurian', 'period', 'paleozoic', 443.1, 419.62, '#b3e1b6'],
  ['Devonian', 'period', 'paleozoic', 419.62, 358.86, '#cb8c37'],
  ['Carboniferous', 'period', 'paleozoic', 358.86, 298.9, '#67a599'],
  ['Permian', 'period', 'paleozoic', 298.9, 251.902, '#f04028'],
  ['Mesozoic', 'era', 'phanerozoic', 251.902, 66, '#67c5ca'],
  ['Triassic', 'period', 'mesozoic', 251.902, 201.4, '#812b92'],
  ['Jurassic', 'period', 'mesozoic', 201.4, 143.1, '#34b2c9'],
  ['Cretaceous', 'period', 'mesozoic', 143.1, 66, '#7fc64e'],
  ['Cenozoic', 'era', 'phanerozoic', 66, 0, '#f2f91d'],
  ['Paleogene', 'period', 'cenozoic', 66, 23.04, '#fd9a52'],
  ['Neogene', 'period', 'cenozoic', 23.04, 2.58, '#ffe619'],
  ['Quaternary', 'period', 'cenozoic', 2.58, 0, '#f9f97f'],
] as const satisfies IntervalRow[];

export type IntervalId = Lowercase<(typeof INTERVAL_ROWS)[number][0]>;

/** Oldest first, each parent before its children. */
export const TIME_INTERVALS: TimeInterval[] = INTERVAL_ROWS.map(
  ([name, rank, parentId, startMa, endMa, colorHex]) => ({
    id: name.toLowerCase() as IntervalId,
    name,
    rank,
    parentId,
    startMa,
    endMa,
    colorHex,
  }),
);

export const EARTH_AGE_MA = TIME_INTERVALS[0].startMa;
