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
import type { Interruption, Session, TrackChunk } from './types';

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
  /** For a launch of the UI: pauses a recording session whose task is no longer running. */
  recoverSession(): Promise<void>;
  /** Resumes the open session or starts one. Rejects when another walk's session is open. */
  startRecording(
    walk: Pick<Session, 'walkId' | 'walkTitle'>,
    notification: BackgroundNotification,
  ): Promise<void>;
  pauseRecording(): Promise<void>;
  /** Pauses if the app is in the background without permission to record there. */
  enforceBackgroundPermission(): Promise<void>;
  acknowledgeInterruption(): Promise<void>;
  retrySave(): Promise<void>;
  /** `rockUnits` are those of the session's walk. A failed write rejects and leaves it paused. */
  finishSession(rockUnits: RockUnit[]): Promise<void>;
  deleteSession(sessionId: string): Promise<void>;
}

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
  /** True when the loaded session was recording, but had received nothing for a long time. */
  let wasSilentAtLoad = false;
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
    wasSilentAtLoad = session !== null && isSilent(session);
    isLoaded = true;
    publishSession(session);
    return session;
  }

  function runOperation(operation: (session: Session | null) => Promise<void>): Promise<void> {
    return enqueueTask(async () => operation(await loadSession()));
  }

  /** A failed write does not stop the recording: the points stay in `log.unsavedPoints`. */
  async function updateSession(session: Session): Promise<void> {
    wasSilentAtLoad = false;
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

    // The phone was off or the app was force-quit, so the gap is neither distance nor time.
    const currentSession = wasSilentAtLoad ? startSegment(session) : session;
    const previousPointCount = log.points.length;
    logFixes(log, currentSession, fixes);
    if (log.points.length === previousPointCount) return;

    const distanceM = getTrackDistanceM(log.track);
    await updateSession({ ...advanceClock(currentSession), distanceM });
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

    recoverSession: () =>
      runOperation(async (session) => {
        if (session?.state !== 'recording') return stopTask();
        // The system reports a task as running when it restores it at launch after a force-quit.
        if (wasSilentAtLoad || !(await locationSource.isBackgroundTaskRunning())) {
          await pauseSession(session, 'terminated');
        }
      }),

    startRecording: ({ walkId, walkTitle }, notification) =>
      runOperation(async (session) => {
        if (session && session.walkId !== walkId) {
          throw new Error(`Session ${session.id} is still open on walk ${session.walkId}`);
        }
        if (session?.state === 'recording') return;
        await locationSource.startBackgroundTask(notification);
        await updateSession(session ? startSegment(session) : createSession(walkId, walkTitle));
      }),

    pauseRecording: () =>
      runOperation(async (session) => {
        if (session?.state === 'recording') await pauseSession(advanceClock(session));
      }),

    enforceBackgroundPermission: () =>
      runOperation(async (session) => {
        isBackgroundGranted = false;
        if (session?.state === 'recording' && (await isRecordingForbidden())) {
          await pauseSession(advanceClock(session), 'backgrounded');
        }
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
