import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { createTestWalk, getTestPosition, TEST_START } from '@/test/fixtures/testWalk';
import { FONT_STACKS } from '@/utils/walkPackage/packageLayout';

import { createBaseStyle, createPlainStyle } from '../base/baseStyle';
import { createFeature } from '../geoJson';
import { createMarkers } from '../markers';
import { createHistoryOverlay } from '../overlays/historyOverlay';
import { createMarkerOverlay, createMarkerRingOverlay } from '../overlays/markerOverlay';
import { createPinOverlay } from '../overlays/pinOverlay';
import { createRockOutlineOverlay, createRocksOverlay } from '../overlays/rockOverlays';
import { createRouteEndsOverlay, createRouteOverlay } from '../overlays/routeOverlays';
import { createTrackOverlayFactory } from '../overlays/trackOverlay';
import { createWalkerLayers, createWalkerOverlay } from '../overlays/walkerOverlay';

const DIRECTORY_URI = 'file:///documents/walks/beacon-ridge-1';
const walk = createTestWalk();

function createOverlays(scheme) {
  const chunk = createFeature({
    type: 'MultiLineString',
    coordinates: [
      [
        [-2, 52],
        [-2, 52.1],
      ],
    ],
  });
  const wayBack = { distanceM: 80, bearingDeg: 270 };
  return [
    createRocksOverlay(walk.rockUnits, scheme),
    createRockOutlineOverlay(walk.rockUnits[0], scheme),
    createHistoryOverlay(walk.historyFeatures, ['canal'], scheme),
    createRouteOverlay(walk, scheme),
    createRouteEndsOverlay(walk, scheme),
    ...createTrackOverlayFactory(scheme)([chunk, chunk]),
    createMarkerOverlay(createMarkers(walk), ['gate']),
    createMarkerRingOverlay(TEST_START, scheme),
    createWalkerOverlay({ ...TEST_START, accM: 5 }, wayBack, createWalkerLayers(scheme, false)),
    createPinOverlay({ position: getTestPosition(100), kind: 'photo' }),
  ];
}

function addOverlays(baseStyle, overlays) {
  const overlaySources = overlays.map(({ id, data }) => [id, { type: 'geojson', data }]);
  const overlayLayers = overlays.flatMap(({ id, layers }) =>
    layers.map((layer) => ({ ...layer, source: id })),
  );
  return {
    ...baseStyle,
    sources: { ...baseStyle.sources, ...Object.fromEntries(overlaySources) },
    layers: [...baseStyle.layers, ...overlayLayers],
  };
}

function createWalkStyle(scheme, variant, map = walk.manifest.map) {
  return createBaseStyle({ directoryUri: DIRECTORY_URI, map, scheme, variant });
}

describe.each(['light', 'dark'])('the %s scheme', (scheme) => {
  const overlays = createOverlays(scheme);

  describe.each([
    ['walking', createWalkStyle(scheme, 'walking')],
    ['geology', createWalkStyle(scheme, 'geology')],
    ['flat', createWalkStyle(scheme, 'walking', { ...walk.manifest.map, terrainTiles: null })],
    ['plain', createPlainStyle(scheme)],
  ])('the %s style with every overlay', (_, baseStyle) => {
    const style = addOverlays(baseStyle, overlays);

    it('is valid against the style spec', () => {
      expect(validateStyleMin(style)).toEqual([]);
    });

    it('holds no http or https URL', () => {
      expect(JSON.stringify(style)).not.toMatch(/https?:/);
    });

    it('has the anchor layer of every overlay', () => {
      expect(baseStyle.layers.map(({ id }) => id)).toEqual(
        expect.arrayContaining(overlays.map(({ beforeLayerId }) => beforeLayerId)),
      );
    });
  });

  it.each(['walking', 'geology'])(
    'names a packaged font in every text layer of the %s style',
    (variant) => {
      const fontStacks = createWalkStyle(scheme, variant)
        .layers.filter(({ layout }) => layout?.['text-field'])
        .map(({ layout }) => String(layout['text-font']));

      expect(new Set(fontStacks)).toEqual(new Set(Object.values(FONT_STACKS)));
    },
  );

  it('has no text in overlays, so that a missing glyph range cannot hide them', () => {
    expect(JSON.stringify(overlays)).not.toContain('text-field');
  });

  it('has a PNG file for every icon that an overlay names', () => {
    const iconNames = overlays
      .flatMap(({ layers, data }) => [
        ...layers.map(({ layout }) => layout?.['icon-image']),
        ...data.features.map(({ properties }) => properties.icon),
      ])
      .filter((name) => typeof name === 'string');
    const hasFile = (name) => existsSync(join(__dirname, '../../../assets/map', `${name}.png`));

    expect(iconNames).toEqual(expect.arrayContaining(['stile', 'kiln', 'start', 'finish']));
    expect(iconNames.filter((name) => !hasFile(name))).toEqual([]);
  });
});

it("reads tiles and glyphs from the walk's directory, with unencoded braces", () => {
  const { sources, glyphs } = createWalkStyle('light', 'walking');

  expect([...Object.values(sources).flatMap(({ tiles }) => tiles), glyphs]).toEqual([
    `${DIRECTORY_URI}/tiles/vector/{z}/{x}/{y}.pbf`,
    `${DIRECTORY_URI}/tiles/terrain/{z}/{x}/{y}.png`,
    `${DIRECTORY_URI}/glyphs/{fontstack}/{range}.pbf`,
  ]);
});

it('draws the rocks below the relief and the roads', () => {
  const layerIds = createWalkStyle('light', 'geology').layers.map(({ id }) => id);
  const rockIndex = layerIds.indexOf(createRocksOverlay([], 'light').beforeLayerId);

  expect(layerIds.slice(rockIndex)).toEqual(expect.arrayContaining(['hillshade', 'road-main']));
});
