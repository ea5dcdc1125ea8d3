import type { TileClass, TileLayerName } from '@/utils/walkPackage/tileSchema';

export type OsmTags = Record<string, unknown>;

export interface Classification {
  layer: TileLayerName;
  class: TileClass<TileLayerName>;
  /** The lowest zoom at which such a feature is drawn. */
  minZoom: number;
}

type Rule = {
  [Layer in TileLayerName]: [
    tagKey: string,
    tagValues: string,
    layer: Layer,
    tileClass: TileClass<Layer>,
    minZoom: number,
  ];
}[TileLayerName];

/** In each table the first matching rule wins. `*` matches any value but `no`. */
const AREA_RULES: Rule[] = [
  ['building', '*', 'building', 'building', 13],
  ['natural', 'water', 'water', 'water', 0],
  ['waterway', 'riverbank dock', 'water', 'water', 0],
  ['landuse', 'reservoir basin', 'water', 'water', 0],
  ['natural', 'wood', 'land', 'wood', 0],
  ['landuse', 'forest', 'land', 'wood', 0],
  ['landuse', 'quarry', 'land', 'quarry', 10],
  ['natural', 'heath scrub moor fell', 'land', 'heath', 0],
  ['natural', 'wetland mud', 'land', 'wetland', 0],
  ['natural', 'bare_rock scree shingle sand beach', 'land', 'rock', 10],
  ['landuse', 'orchard vineyard allotments', 'land', 'orchard', 11],
  ['natural', 'grassland', 'land', 'grass', 10],
  ['landuse', 'grass meadow village_green recreation_ground cemetery', 'land', 'grass', 11],
  ['leisure', 'park common golf_course pitch', 'land', 'grass', 11],
  ['landuse', 'residential commercial industrial retail farmyard', 'land', 'builtUp', 0],
];

const LINE_RULES: Rule[] = [
  ['highway', 'motorway trunk', 'road', 'main', 0],
  ['highway', 'primary', 'road', 'main', 7],
  ['highway', 'motorway_link trunk_link primary_link', 'road', 'main', 11],
  ['highway', 'secondary', 'road', 'secondary', 9],
  ['highway', 'secondary_link', 'road', 'secondary', 11],
  ['highway', 'tertiary', 'road', 'minor', 10],
  ['highway', 'tertiary_link unclassified road', 'road', 'minor', 11],
  ['highway', 'residential living_street pedestrian', 'road', 'minor', 12],
  ['highway', 'service', 'road', 'service', 13],
  ['highway', 'track byway', 'road', 'track', 12],
  ['highway', 'path footway bridleway cycleway steps', 'road', 'path', 12],
  ['railway', 'rail', 'road', 'rail', 8],
  ['railway', 'preserved narrow_gauge light_rail tram funicular', 'road', 'rail', 10],
  ['waterway', 'river', 'waterway', 'river', 0],
  ['natural', 'coastline', 'waterway', 'river', 0],
  ['waterway', 'canal', 'waterway', 'canal', 9],
  ['waterway', 'stream', 'waterway', 'stream', 11],
  ['waterway', 'ditch drain', 'waterway', 'stream', 14],
  ['natural', 'cliff', 'barrier', 'cliff', 12],
  ['barrier', 'hedge', 'barrier', 'hedge', 13],
  ['natural', 'tree_row', 'barrier', 'hedge', 13],
  ['barrier', 'fence wall retaining_wall', 'barrier', 'fence', 14],
];

const POINT_RULES: Rule[] = [
  ['place', 'city', 'label', 'town', 0],
  ['place', 'town', 'label', 'town', 7],
  ['place', 'village', 'label', 'village', 9],
  ['place', 'hamlet suburb', 'label', 'hamlet', 11],
  ['place', 'locality neighbourhood farm isolated_dwelling', 'label', 'locality', 13],
  ['natural', 'peak hill', 'label', 'peak', 10],
  ['railway', 'station halt', 'label', 'station', 12],
  ['natural', 'wood', 'label', 'wood', 13],
  ['natural', 'water spring', 'label', 'water', 14],
];

function createClassifier(rules: Rule[]): (tags: OsmTags) => Classification | undefined {
  const matchers = rules.map(([tagKey, tagValues, layer, tileClass, minZoom]) => ({
    tagKey,
    values: tagValues === '*' ? null : new Set<unknown>(tagValues.split(' ')),
    classification: { layer, class: tileClass, minZoom },
  }));
  return (tags) =>
    matchers.find(({ tagKey, values }) =>
      values ? values.has(tags[tagKey]) : isTagSet(tags[tagKey]),
    )?.classification;
}

function isTagSet(value: unknown): boolean {
  return value !== undefined && value !== 'no';
}

const matchLineRule = createClassifier(LINE_RULES);

/**
 * `osmium export` writes a closed way twice, as a line and as an area. Each table knows only its
 * own tags, so one copy is kept.
 */
export const classifyArea = createClassifier(AREA_RULES);
export const classifyPoint = createClassifier(POINT_RULES);

export function classifyLine(tags: OsmTags): Classification | undefined {
  const classification = matchLineRule(tags);
  const isUnderground = isTagSet(tags.tunnel) && tags.highway === undefined;
  const isPavement = tags.footway === 'sidewalk' || tags.footway === 'crossing';
  const isClosedPath =
    classification?.class === 'path' &&
    ['no', 'private'].includes(String(tags.foot ?? tags.access));
  return isUnderground || isPavement || isClosedPath ? undefined : classification;
}
