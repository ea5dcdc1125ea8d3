import { act } from '@testing-library/react-native';

import { getMapProps } from '@/test/fakes/FakeMapRenderer';
import { createTestWalk } from '@/test/fixtures/testWalk';
import type { LatLon } from '@/utils/geodesy/types';

import { advanceTime, emitFix } from './appDriver';
import type { TestPhone } from './testPhone';

export function findOverlay(overlayId: string) {
  return getMapProps().overlays.find(({ id }) => id === overlayId);
}

/** The distinct visibilities of the layers whose id contains `category`. */
export function getVisibilities(category: string) {
  const layers = getMapProps()
    .overlays.flatMap((overlay) => overlay.layers)
    .filter(({ id }) => id.includes(`-${category}`));
  return [...new Set(layers.map(({ layout }) => layout?.visibility))];
}

export async function pressMap(position: LatLon) {
  act(() => getMapProps().onPress?.(position, []));
  await advanceTime();
}

export async function pressMarker(markerId: string) {
  const feature = findOverlay('markers')!.data.features.find(
    ({ properties }) => properties?.id === markerId,
  )!;
  const [lon, lat] = (feature.geometry as GeoJSON.Point).coordinates;
  act(() => getMapProps().onPress?.({ lat, lon }, [feature]));
  await advanceTime();
}

export function panMap() {
  act(() => getMapProps().onUserPan?.());
}

export async function emitRepeatedFix(phone: TestPhone, position: LatLon, fixCount: number) {
  for (let index = 0; index < fixCount; index++) await emitFix(phone, position);
}

/** The test walk in two stages, which meet at 800 m. */
export function createStagedTestWalk() {
  const stages = [
    { title: 'Village to ridge', startM: 0, endM: 800, ascentM: 10, estHours: 0.5 },
    { title: 'Ridge to common', startM: 800, endM: 2000, ascentM: 10, estHours: 0.5 },
  ];
  const walk = createTestWalk({ stages });
  const [line] = walk.routeLines;
  const routeLines = [line.coords.slice(0, 9), line.coords.slice(8)].map((coords, index) => ({
    ...line,
    segmentOrder: index,
    title: stages[index].title,
    coords,
  }));
  return { ...walk, routeLines };
}
