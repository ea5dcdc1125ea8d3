import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppLifecycle } from '@/services/AppLifecycle';
import type { SessionRepository } from '@/services/database/sessionRepository';
import type { BackgroundNotification, LocationSource } from '@/services/LocationSource';
import { createTaskQueue } from '@/utils/async/taskQueue';
import type { LocationFix } from '@/utils/geodesy/types';
import type { RockUnit } from '@/utils/walkPackage/contentSchemas';

import { createPointLog, logFixes } from './pointLog';
import { advanceClock, createSession, isSilent, startSegment } from './session';
import { buildFinishedTrack, getTrackDistanceM } from './track';
import { createTrackOutline, findRocksCrossed } from './trackSummary';
import type { Interruption, Session, SessionWalk, TrackChunk } from './types';

export interface RecorderState {
  /** The recording or paused session. */
  session: Session | null;
  trackChunks: TrackChunk[];
  /** True while changes exist only in memory. Every later write includes them. */
  hasUnsavedChanges: boolean;
  /** Increases when the stored sessions should be listed again, and not for each point. */
  revision: number;
}

/** Operations run one at a time, in the order of the calls. None depends on `this`. */
export interface Recorder {
  store: Pick<StoreApi<RecorderState>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** The background task's handler. If it rejects, the next call stores its fixes. */
  storeFixes(fixes: LocationFix[]): Promise<void>;
  /**
   * Call at launch and on each change of app state. In the background, pauses a session without
   * permission to record there. In the foreground, pauses one that a kill has interrupted.
   */
  reconcileSession(notification: BackgroundNotification): Promise<void>;
  /** Resumes the open session or starts one. Rejects when another walk's session is open. */
  startRecording(walk: SessionWalk, notification: BackgroundNotification): Promise<void>;
  pauseRecording(): Promise<void>;
  acknowledgeInterruption(): Promise<void>;
  retrySave(): Promise<void>;
  /** `rockUnits` are those of the session's walk. A failed write rejects and leaves it paused. */
  finishSession(rockUnits: RockUnit[]): Promise<void>;
  deleteSession(sessionId: string): Promise<void>;
}

/**
 * The system keeps the task registered after a kill, so registration does not show that recording
 * continued. `started`: this process started the task. `restored`: the system relaunched the app in
 * the background, and it has stored a point there. `unknown`: neither.
 */
type TaskOrigin = 'started' | 'restored' | 'unknown';

interface RecorderDependencies {
  sessionRepository: SessionRepository;
  locationSource: LocationSource;
  appLifecycle: Pick<AppLifecycle, 'isForeground'>;
}

export function createRecorder({
  sessionRepository,
  locationSource,
  appLifecycle,
}: RecorderDependencies): Recorder {
  const enqueueTask = createTaskQueue();
  const store = createStore<RecorderState>(() => ({
    session: null,
    trackChunks: [],
    hasUnsavedChanges: false,
    revision: 0,
  }));
  let isLoaded = false;
  let taskOrigin: TaskOrigin = 'unknown';
  /** Cached until the app next changes state, so that a fix costs no permission query. */
  let isBackgroundGranted = false;
  let log = createPointLog([]);
  let pendingFixes: LocationFix[] = [];

  function publishSession(session: Session | null, hasUnsavedChanges = false): void {
    const previous = store.getState();
    const { chunks } = log.track;
    const hasTrackChanged = chunks.at(-1) !== previous.trackChunks.at(-1);
    const hasListChanged =
      session?.state !== previous.session?.state ||
      hasUnsavedChanges !== previous.hasUnsavedChanges;
    store.setState({
      session,
      hasUnsavedChanges,
      trackChunks: hasTrackChanged ? chunks.slice() : previous.trackChunks,
      revision: previous.revision + Number(hasListChanged),
    });
  }

  async function loadSession(): Promise<Session | null> {
    if (isLoaded) return store.getState().session;
    const session = await sessionRepository.findOpenSession();
    if (session) log = createPointLog(await sessionRepository.listTrackPoints(session.id));
    isLoaded = true;
    publishSession(session);
    return session;
  }

  function runOperation(operation: (session: Session | null) => Promise<void>): Promise<void> {
    return enqueueTask(async () => operation(await loadSession()));
  }

  /** A failed write does not stop the recording: the points stay in `log.unsavedPoints`. */
  async function updateSession(session: Session): Promise<void> {
    try {
      await sessionRepository.saveSession(session, log.unsavedPoints);
    } catch {
      publishSession(session, true);
      return;
    }
    log.unsavedPoints = [];
    publishSession(session);
  }

  async function pauseSession(session: Session, interruption?: Interruption): Promise<void> {
    const outline = createTrackOutline(log.track);
    await updateSession({ ...session, state: 'paused', interruption, outline });
    await stopTask();
  }

  async function startTask(notification: BackgroundNotification): Promise<void> {
    await locationSource.startBackgroundTask(notification);
    taskOrigin = 'started';
  }

  async function stopTask(): Promise<void> {
    // A task that fails to stop delivers another batch, and `storeFixes` then stops it again.
    await locationSource.stopBackgroundTask().catch(() => undefined);
  }

  function closeSession(): void {
    log = createPointLog([]);
    publishSession(null);
  }

  async function isRecordingForbidden(): Promise<boolean> {
    if (appLifecycle.isForeground()) return false;
    isBackgroundGranted ||= (await locationSource.getAccess()).isBackgroundGranted;
    return !isBackgroundGranted;
  }

  async function recordFixes(
    session: Session | null,
    fixes: LocationFix[],
    wasForeground: boolean,
  ): Promise<void> {
    if (session?.state !== 'recording') return stopTask();
    if (!wasForeground && (await isRecordingForbidden())) {
      return pauseSession(session, 'backgrounded');
    }
    const isRelaunch = taskOrigin === 'unknown';
    if (isRelaunch && wasForeground) return pauseSession(session, 'terminated');

    // The time for which the phone was off adds neither distance nor duration.
    const currentSession = isRelaunch && isSilent(session) ? startSegment(session) : session;
    const previousPointCount = log.points.length;
    logFixes(log, currentSession, fixes);
    if (log.points.length === previousPointCount) return;

    if (isRelaunch) taskOrigin = 'restored';
    const distanceM = getTrackDistanceM(log.track);
    await updateSession({ ...advanceClock(currentSession), distanceM });
  }

  async function recoverSession(
    session: Session,
    notification: BackgroundNotification,
  ): Promise<void> {
    if (taskOrigin === 'restored' && !isSilent(session)) {
      // Android restores a task without its foreground service, and then delivers few fixes.
      await startTask(notification).catch(() => pauseSession(session, 'terminated'));
    } else if (taskOrigin !== 'started' || !(await locationSource.isBackgroundTaskRunning())) {
      await pauseSession(session, 'terminated');
    }
  }

  return {
    store,

    storeFixes(fixes) {
      // Fixes that arrive during a slow write share the next one, so that no backlog builds up.
      pendingFixes = pendingFixes.concat(fixes);
      const wasForeground = appLifecycle.isForeground();
      return runOperation(async (session) => {
        const batch = pendingFixes;
        if (batch.length === 0) return;
        await recordFixes(session, batch, wasForeground);
        pendingFixes = pendingFixes.slice(batch.length);
      });
    },

    reconcileSession: (notification) =>
      runOperation(async (session) => {
        isBackgroundGranted = false;
        if (session?.state !== 'recording') return stopTask();
        if (appLifecycle.isForeground()) return recoverSession(session, notification);
        if (taskOrigin === 'started' && (await isRecordingForbidden())) {
          await pauseSession(advanceClock(session), 'backgrounded');
        }
      }),

    startRecording: ({ walkId, walkTitle }, notification) =>
      runOperation(async (session) => {
        if (session && session.walkId !== walkId) {
          throw new Error(`Session ${session.id} is still open on walk ${session.walkId}`);
        }
        if (session?.state === 'recording') return;
        await startTask(notification);
        await updateSession(session ? startSegment(session) : createSession(walkId, walkTitle));
      }),

    pauseRecording: () =>
      runOperation(async (session) => {
        if (session?.state === 'recording') await pauseSession(advanceClock(session));
      }),

    acknowledgeInterruption: () =>
      runOperation(async (session) => {
        if (session?.interruption) await updateSession({ ...session, interruption: undefined });
      }),

    retrySave: () =>
      runOperation(async (session) => {
        if (session) await updateSession(session);
      }),

    finishSession: (rockUnits) =>
      runOperation(async (openSession) => {
        if (!openSession) return;
        const session = advanceClock(openSession);
        const track = buildFinishedTrack(log.points);
        const finishedSession: Session = {
          ...session,
          state: 'finished',
          endedAt: session.updatedAt,
          interruption: undefined,
          distanceM: getTrackDistanceM(track),
          outline: createTrackOutline(track),
          rocks: findRocksCrossed(track, rockUnits),
        };
        try {
          await sessionRepository.saveSession(finishedSession, log.unsavedPoints);
        } catch (error) {
          await pauseSession(session);
          throw error;
        }
        closeSession();
        await stopTask();
      }),

    deleteSession: (sessionId) =>
      runOperation(async (openSession) => {
        await sessionRepository.deleteSession(sessionId);
        if (openSession?.id === sessionId) {
          closeSession();
          await stopTask();
        } else {
          store.setState(({ revision }) => ({ revision: revision + 1 }));
        }
      }),
  };
}
