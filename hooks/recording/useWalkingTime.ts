import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/services/ServicesContext';
import { getWalkingTimeMs } from '@/utils/recording/session';
import type { Session } from '@/utils/recording/types';

const TICK_INTERVAL_MS = 1000;

/** Advances once a second while `session` is recording and the calling screen is visible. */
export function useWalkingTimeMs(session: Session): number {
  const { appLifecycle } = useServices();
  const isTicking = useIsFocused() && session.state === 'recording';
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    if (!isTicking) return undefined;
    const intervalId = setInterval(() => {
      if (appLifecycle.isForeground()) setNowMs(Date.now());
    }, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [appLifecycle, isTicking]);

  return getWalkingTimeMs(session, nowMs);
}
