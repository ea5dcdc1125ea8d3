import { useState } from 'react';

import { useServices } from '@/context/services/ServicesContext';
import { useLocationPermission } from '@/hooks/position/useLocationPermission';
import type { LocationAccess } from '@/services/LocationSource';
import type { SessionWalk } from '@/utils/recording/types';

import { useRecordingActions } from './useRecordingActions';

type AccessProblem = 'denied' | 'approximate' | 'servicesOff';

/** What the user must answer before recording starts. */
export type RecordPrompt = AccessProblem | 'otherWalk' | 'background' | 'backgroundDenied';

export interface RecordFlow {
  prompt: RecordPrompt | null;
  /** Starts or resumes recording, or sets `prompt`. */
  requestRecording(): void;
  finishOtherSession(): void;
  allowBackground(): void;
  recordInForeground(): void;
  openSettings(): void;
  dismissPrompt(): void;
}

function findAccessProblem(access: LocationAccess): AccessProblem | null {
  if (access.permission !== 'granted') return 'denied';
  if (!access.areServicesEnabled) return 'servicesOff';
  return access.isPrecise ? null : 'approximate';
}

export function useRecordFlow(walk: SessionWalk, onStarted?: () => void): RecordFlow {
  const { appLifecycle, locationSource, recorder } = useServices();
  const { requestForegroundPermission, requestBackgroundPermission } = useLocationPermission();
  const { startRecording, finishRecording, showFailure } = useRecordingActions();
  const [prompt, setPrompt] = useState<RecordPrompt | null>(null);

  async function findPrompt(): Promise<RecordPrompt | null> {
    if ((await locationSource.getAccess()).permission === 'undetermined') {
      await requestForegroundPermission();
    }
    const access = await locationSource.getAccess();
    const accessProblem = findAccessProblem(access);
    if (accessProblem) return accessProblem;

    const { session } = recorder.store.getState();
    if (session) return session.walkId === walk.walkId ? null : 'otherWalk';
    return access.isBackgroundGranted ? null : 'background';
  }

  /** Runs one step, then shows the prompt that it resolves with, or records when there is none. */
  function runStep(step: () => Promise<RecordPrompt | null>): void {
    void step().then(async (nextPrompt) => {
      setPrompt(nextPrompt);
      if (nextPrompt === null && (await startRecording(walk))) onStarted?.();
    }, abortFlow);
  }

  function abortFlow(): void {
    setPrompt(null);
    showFailure();
  }

  return {
    prompt,
    requestRecording: () => runStep(findPrompt),
    finishOtherSession: () =>
      void finishRecording().then((isFinished) =>
        isFinished ? runStep(findPrompt) : setPrompt(null),
      ),
    allowBackground: () =>
      runStep(async () => ((await requestBackgroundPermission()) ? null : 'backgroundDenied')),
    recordInForeground: () => runStep(async () => null),
    openSettings: () =>
      void appLifecycle.openSystemSettings().then(() => setPrompt(null), abortFlow),
    dismissPrompt: () => setPrompt(null),
  };
}
