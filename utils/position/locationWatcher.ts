import type { AppLifecycle } from '@/services/AppLifecycle';
import type { LocationAccess, LocationSource } from '@/services/LocationSource';
import type { Unsubscribe } from '@/services/types';
import { createTaskQueue } from '@/utils/async/taskQueue';
import type { LocationFix } from '@/utils/geodesy/types';

export interface LocationServices {
  locationSource: LocationSource;
  appLifecycle: Pick<AppLifecycle, 'isForeground' | 'subscribe'>;
}

interface LocationListener {
  onAccess(access: LocationAccess): void;
  onFix(fix: LocationFix): void;
  onWatchingChange(isWatching: boolean): void;
  /** Called once a second while watching. */
  onTick(): void;
}

export interface LocationWatcher {
  /** Reads the access now and on each return to the foreground, until unsubscribed. */
  start(): Unsubscribe;
  /** Keeps the GPS on in the foreground until released. Holds are reference-counted. */
  acquireWatch(): Unsubscribe;
  refreshAccess(): Promise<LocationAccess>;
}

const TICK_INTERVAL_MS = 1000;
/** The platforms raise no event for the location switch, so access is polled while fixes stop. */
const ACCESS_POLL_TICK_COUNT = 3;

/** Subscribes to fixes only while a watch is held, in the foreground, with access to location. */
export function createLocationWatcher(
  { locationSource, appLifecycle }: LocationServices,
  listener: LocationListener,
): LocationWatcher {
  const enqueueAccessRead = createTaskQueue();
  let holdCount = 0;
  let canLocate = false;
  let tickTimer: ReturnType<typeof setInterval> | null = null;
  let tickCountSinceFix = 0;
  let unsubscribeFromFixes: Unsubscribe | null = null;
  let hasWatchFailed = false;

  function synchronize(): void {
    const shouldWatch = holdCount > 0 && appLifecycle.isForeground();
    setTimerRunning(shouldWatch);
    if (hasWatchFailed) setSubscribed(false);
    setSubscribed(shouldWatch && canLocate);
  }

  function setTimerRunning(shouldRun: boolean): void {
    if (shouldRun === (tickTimer !== null)) return;
    if (tickTimer !== null) clearInterval(tickTimer);
    tickTimer = shouldRun ? setInterval(handleTick, TICK_INTERVAL_MS) : null;
    listener.onWatchingChange(shouldRun);
  }

  function setSubscribed(shouldSubscribe: boolean): void {
    if (shouldSubscribe === (unsubscribeFromFixes !== null)) return;
    unsubscribeFromFixes?.();
    hasWatchFailed = false;
    unsubscribeFromFixes = shouldSubscribe
      ? locationSource.watchFixes(handleFix, handleWatchError)
      : null;
  }

  function handleFix(fix: LocationFix): void {
    tickCountSinceFix = 0;
    hasWatchFailed = false;
    listener.onFix(fix);
  }

  /** The next poll resubscribes. Doing so here would loop on a persistent error. */
  function handleWatchError(): void {
    hasWatchFailed = true;
  }

  function handleTick(): void {
    listener.onTick();
    tickCountSinceFix++;
    if (tickCountSinceFix % ACCESS_POLL_TICK_COUNT === 0) pollAccess();
  }

  function refreshAccess(): Promise<LocationAccess> {
    return enqueueAccessRead(async () => {
      const access = await locationSource.getAccess();
      canLocate = access.permission === 'granted' && access.areServicesEnabled;
      listener.onAccess(access);
      synchronize();
      return access;
    });
  }

  /** After a failed read the last known access stays in force until the next poll. */
  function pollAccess(): void {
    refreshAccess().catch(synchronize);
  }

  return {
    start() {
      pollAccess();
      return appLifecycle.subscribe((isForeground) => {
        synchronize();
        if (isForeground) pollAccess();
      });
    },
    acquireWatch() {
      holdCount++;
      synchronize();
      pollAccess();
      return () => {
        holdCount--;
        synchronize();
      };
    },
    refreshAccess,
  };
}
