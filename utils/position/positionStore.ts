import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { LocationAccess } from '@/services/LocationSource';
import type { Unsubscribe } from '@/services/types';
import { formatGridReference } from '@/utils/geodesy/gridReference';
import type { LocationFix } from '@/utils/geodesy/types';
import { findRockUnit } from '@/utils/geology/rockIndex';
import type { RockUnit } from '@/utils/walkPackage/contentSchemas';
import type { PackageData } from '@/utils/walkPackage/packageSchema';

import { getLocationStatus, STALE_FIX_AGE_S } from './locationStatus';
import {
  createLocationWatcher,
  type LocationServices,
  type LocationWatcher,
} from './locationWatcher';
import { resolveWalkPosition } from './resolveWalkPosition';
import type { CurrentRock, PositionState, WalkPosition } from './types';
import { getWalkSpatialIndex } from './walkSpatialIndex';

/**
 * The active walk is the newest `open` one, or else the `recording` one. With neither, `nearby`
 * walks supply the rock underfoot.
 */
export type WalkRole = 'open' | 'recording' | 'nearby';

export interface PositionStore extends LocationWatcher {
  stateStore: StoreApi<PositionState>;
  registerWalk(walk: PackageData, role: WalkRole): Unsubscribe;
  setVirtualRock(virtualRock: CurrentRock | null): void;
}

const INITIAL_STATE: PositionState = {
  access: null,
  status: 'checking',
  isWatching: false,
  fix: null,
  fixAgeS: 0,
  gridReference: null,
  activeWalkId: null,
  walkPosition: null,
  locatedRock: null,
  virtualRock: null,
};

export function createPositionStore(services: LocationServices): PositionStore {
  const stateStore = createStore<PositionState>(() => INITIAL_STATE);
  /** Newest first. */
  let registrations: { walk: PackageData; role: WalkRole }[] = [];
  let activeWalk: PackageData | undefined;
  let fixReceivedAtMs = 0;

  /** Measured from receipt, because the GPS clock and the device clock can differ. */
  function getFixAgeS(fix: LocationFix | null): number {
    return fix ? Math.max(0, Math.floor((Date.now() - fixReceivedAtMs) / 1000)) : 0;
  }

  function getWalks(role: WalkRole): PackageData[] {
    return registrations.filter((entry) => entry.role === role).map(({ walk }) => walk);
  }

  /** Applies `change` and the fields derived from it as one notification, if anything differs. */
  function update(change: Partial<PositionState>): void {
    const next = { ...stateStore.getState(), ...change };
    next.fixAgeS = getFixAgeS(next.fix);
    next.status = getLocationStatus(next.access, next.fix, next.fixAgeS);
    const freshFix = next.fixAgeS < STALE_FIX_AGE_S ? next.fix : null;
    if (!freshFix && next.walkPosition?.selfieSpot) {
      next.walkPosition = { ...next.walkPosition, selfieSpot: null };
    }
    const rockUnderfoot = freshFix && findRockUnderfoot(freshFix, next.walkPosition);
    next.locatedRock = updateLocatedRock(next.locatedRock, rockUnderfoot);
    if (!shallow(next, stateStore.getState())) stateStore.setState(next);
  }

  function findRockUnderfoot(fix: LocationFix, walkPosition: WalkPosition | null): RockUnit | null {
    if (activeWalk) return walkPosition?.rockUnit ?? null;
    const rockUnits = getWalks('nearby').map((walk) =>
      findRockUnit(getWalkSpatialIndex(walk).rockIndex, fix),
    );
    return rockUnits.find((rockUnit) => rockUnit !== null) ?? null;
  }

  function resolveOnActiveWalk(
    fix: LocationFix,
    previous: WalkPosition | null,
  ): WalkPosition | null {
    return activeWalk ? resolveWalkPosition(getWalkSpatialIndex(activeWalk), fix, previous) : null;
  }

  function handleFix(fix: LocationFix): void {
    fixReceivedAtMs = Date.now();
    update({
      fix,
      gridReference: formatGridReference(fix),
      walkPosition: resolveOnActiveWalk(fix, stateStore.getState().walkPosition),
    });
  }

  function handleAccess(access: LocationAccess): void {
    if (shallow(access, stateStore.getState().access)) return;
    if (access.permission === 'granted') update({ access });
    else update({ access, fix: null, gridReference: null, walkPosition: null });
  }

  function handleRegistrationsChange(): void {
    const previousWalk = activeWalk;
    activeWalk = getWalks('open').at(0) ?? getWalks('recording').at(0);
    if (activeWalk === previousWalk) {
      update({});
      return;
    }
    // A stale fix must not count as joining the route, or the next fixes could raise an alert.
    const { fix } = stateStore.getState();
    const isFixFresh = fix !== null && getFixAgeS(fix) < STALE_FIX_AGE_S;
    update({
      activeWalkId: activeWalk?.manifest.details.walkId ?? null,
      walkPosition: isFixFresh ? resolveOnActiveWalk(fix, null) : null,
    });
  }

  return {
    ...createLocationWatcher(services, {
      onAccess: handleAccess,
      onFix: handleFix,
      onWatchingChange: (isWatching) => update({ isWatching }),
      onTick: () => update({}),
    }),
    stateStore,
    registerWalk(walk, role) {
      const registration = { walk, role };
      registrations = [registration, ...registrations];
      handleRegistrationsChange();
      return () => {
        registrations = registrations.filter((entry) => entry !== registration);
        handleRegistrationsChange();
      };
    },
    setVirtualRock: (virtualRock) => update({ virtualRock }),
  };
}

/** Returns `previous` itself unless the rock or its source has changed. */
function updateLocatedRock(
  previous: CurrentRock | null,
  rockUnderfoot: RockUnit | null,
): CurrentRock | null {
  const rockUnit = rockUnderfoot ?? previous?.rockUnit;
  if (!rockUnit) return null;
  const next: CurrentRock = { rockUnit, source: rockUnderfoot ? 'underfoot' : 'last' };
  return shallow(next, previous) ? previous : next;
}
