import type { RockSummary } from '@/utils/walkPackage/contentSchemas';

export const PATTERN_SIZE = 44;

function drawRepeated(origins: [x: number, y: number][], relativePath: string): string {
  return origins.map(([x, y]) => `M${x} ${y}${relativePath}`).join('');
}

/** Five staggered rows of origins. */
const GRID = [8, 15, 22, 29, 36].flatMap((y, rowIndex) =>
  (rowIndex % 2 === 0 ? [8, 17.3, 26.7, 36] : [12.7, 22, 31.3]).map((x): [number, number] => [
    x,
    y,
  ]),
);

const QUINCUNX: [number, number][] = [
  [11, 11],
  [33, 11],
  [22, 22],
  [11, 33],
  [33, 33],
];

/** The conventional ornaments of geological sections, as stroked SVG paths. */
export const LITHOLOGY_PATTERNS = {
  sandstone: drawRepeated(GRID, 'm-.5 0a.5.5 0 1 0 1 0a.5.5 0 1 0-1 0'),
  mudstone: drawRepeated(GRID, 'm-2.5 0h5'),
  limestone: 'M0 11h44M0 22h44M0 33h44M14 0v11M31 0v11M22 11v11M14 22v11M31 22v11M22 33v11',
  conglomerate: drawRepeated(QUINCUNX, 'm-5 1a5 3.6-15 1 0 10-2a5 3.6-15 1 0-10 2'),
  volcanic: drawRepeated(QUINCUNX, 'm-4-3l4 7l4-7'),
  intrusive: drawRepeated(QUINCUNX, 'm-4 0h8m-4-4v8'),
  metamorphic:
    'M0 9q7-6 15 0t15 0t15 0M0 18q7-6 15 0t15 0t15 0M0 27q7-6 15 0t15 0t15 0M0 36q7-6 15 0t15 0t15 0',
  bedded: 'M0 13l44-5M0 21l44-5M0 32l44-5M0 38l44-5',
};

export type LithologyClass = keyof typeof LITHOLOGY_PATTERNS;

/** The lookaheads skip adjectives: a muddy limestone is a limestone. */
const KEYWORDS: [LithologyClass, RegExp][] = [
  ['sandstone', /sand(?!y)|grit(?!ty)|quartzite/i],
  ['mudstone', /mud(?!dy)|shale(?!y)|silt(?!y)|clay(?!ey)|marl(?!y)/i],
  ['limestone', /limestone|oolit|chalk|dolomit/i],
  ['conglomerate', /conglomerate|breccia|gravel/i],
  ['volcanic', /lava|basalt|tuff|rhyolite|andesite|extrusive/i],
  ['intrusive', /granit|diorite|dolerite|gabbro|tonalite|igneous/i],
  ['metamorphic', /gneiss|schist|slate|marble/i],
];

/** Uses the first rock type in `lithology`, which by convention is the dominant one, then `name`. */
export function classifyLithology(rock: Pick<RockSummary, 'lithology' | 'name'>): LithologyClass {
  const description = `${rock.lithology} ${rock.name}`;
  const [firstMatch] = KEYWORDS.map(([lithologyClass, keywords]) => ({
    lithologyClass,
    index: description.search(keywords),
  }))
    .filter(({ index }) => index >= 0)
    .sort((first, second) => first.index - second.index);
  return firstMatch?.lithologyClass ?? 'bedded';
}
