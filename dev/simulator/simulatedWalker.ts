import { createStore, type StoreApi } from 'zustand/vanilla';

import { readStoredFile } from '@/dev/standIns/browserFileStore';
import type { SimulatedLocationSource } from '@/dev/standIns/simulatedLocationSource';
import { calculateDestination } from '@/utils/geodesy/distance';
import type { LatLon, LocationFix } from '@/utils/geodesy/types';
import {
  createRouteIndex,
  findNearestRoutePoint,
  getRoutePointAt,
  type RouteIndex,
} from '@/utils/route/routeIndex';
import { DATA_FILES } from '@/utils/walkPackage/packageLayout';
import type { PackageData } from '@/utils/walkPackage/packageSchema';

const WALKING_SPEED_M_PER_S = 1.3;
const FIX_INTERVAL_MS = 1000;
const FAST_FIX_INTERVAL_MS = 100;
const MAX_STEP_M = 30;
const APPROXIMATE_ACCURACY_M = 2000;

interface ReplayedWalk extends Pick<PackageData, 'manifest' | 'rockProfile' | 'selfieSpots'> {
  routeIndex: RouteIndex;
}

export interface WalkerState {
  walk: ReplayedWalk | null;
  distanceAlongM: number;
  /** To the right of the route. */
  offsetM: number;
  /** When set, the walker stands here and not on the route. */
  fixedPosition: LatLon | null;
  /** A multiple of walking speed; 0 stands still. */
  speed: number;
  accuracyM: number;
  hasSignal: boolean;
}

export interface SimulatedWalker extends StoreApi<WalkerState> {
  /** Moves the walker to the start of the walk in `directory`, unless it is already on that walk. */
  openWalk(directory: string): Promise<void>;
  jumpAlongRoute(distanceAlongM: number): void;
  jumpToSelfieSpot(spotIndex: number): void;
}

async function readDataFile<Key extends keyof PackageData>(
  directory: string,
  key: Key,
): Promise<PackageData[Key] | null> {
  const bytes = await readStoredFile(`${directory}/${DATA_FILES[key]}`);
  return bytes && JSON.parse(new TextDecoder().decode(bytes));
}

async function readWalk(directory: string): Promise<ReplayedWalk | null> {
  const [manifest, routeLines, rockProfile, selfieSpots] = await Promise.all([
    readDataFile(directory, 'manifest'),
    readDataFile(directory, 'routeLines'),
    readDataFile(directory, 'rockProfile'),
    readDataFile(directory, 'selfieSpots'),
  ]);
  if (!manifest || !routeLines || !rockProfile || !selfieSpots) return null;
  return { manifest, rockProfile, selfieSpots, routeIndex: createRouteIndex(routeLines) };
}

function getPositionAndAltitude(
  state: WalkerState,
): Pick<LocationFix, 'lat' | 'lon' | 'altM'> | null {
  const { walk, distanceAlongM, offsetM, fixedPosition } = state;
  if (fixedPosition) return { ...fixedPosition, altM: null };
  if (!walk) return null;
  const routePoint = getRoutePointAt(walk.routeIndex, distanceAlongM);
  const { elevationsM } = walk.rockProfile;
  return {
    ...calculateDestination(routePoint, routePoint.bearingDeg + 90, offsetM),
    altM: elevationsM[
      Math.round((distanceAlongM / walk.routeIndex.lengthM) * (elevationsM.length - 1))
    ],
  };
}

/** Emits a fix once a second, and whenever its state changes. */
export function startSimulatedWalker(locationSource: SimulatedLocationSource): SimulatedWalker {
  const store = createStore<WalkerState>(() => ({
    walk: null,
    distanceAlongM: 0,
    offsetM: 0,
    fixedPosition: null,
    speed: 0,
    accuracyM: 5,
    hasSignal: true,
  }));

  async function emitFix(state: WalkerState): Promise<void> {
    const position = getPositionAndAltitude(state);
    if (!position || !state.hasSignal) return;
    const t = new Date().toISOString();
    const { isPrecise } = await locationSource.getAccess();
    await locationSource.emitFix({
      ...position,
      t,
      accM: isPrecise ? state.accuracyM : APPROXIMATE_ACCURACY_M,
    });
  }

  /** The step follows the elapsed time, so that a slow browser does not slow the replay. */
  function takeStep(previousStepAtMs: number): void {
    const { walk, distanceAlongM, speed } = store.getState();
    const nowMs = performance.now();
    const stepM = Math.min(
      MAX_STEP_M,
      (speed * WALKING_SPEED_M_PER_S * (nowMs - previousStepAtMs)) / 1000,
    );
    store.setState({
      distanceAlongM: Math.min(distanceAlongM + stepM, walk?.routeIndex.lengthM ?? 0),
    });
    setTimeout(() => takeStep(nowMs), speed > 1 ? FAST_FIX_INTERVAL_MS : FIX_INTERVAL_MS);
  }

  function jumpAlongRoute(distanceAlongM: number): void {
    store.setState({ distanceAlongM, offsetM: 0, fixedPosition: null });
  }

  store.subscribe(emitFix);
  takeStep(performance.now());

  return {
    ...store,
    jumpAlongRoute,
    async openWalk(directory) {
      const walk = await readWalk(directory);
      if (!walk || walk.manifest.details.walkId === store.getState().walk?.manifest.details.walkId)
        return;
      store.setState({ walk, distanceAlongM: 0 });
    },
    jumpToSelfieSpot(spotIndex) {
      const { walk } = store.getState();
      if (walk)
        jumpAlongRoute(
          findNearestRoutePoint(walk.routeIndex, walk.selfieSpots[spotIndex]).distanceAlongM,
        );
    },
  };
}
