import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/services/ServicesContext';
import { createSessionRepository } from '@/services/database/sessionRepository';
import { buildFinishedTrack, type Track } from '@/utils/recording/track';
import type { Session } from '@/utils/recording/types';

import { useRecorderState } from './useRecorderState';

export interface SessionWithTrack {
  session: Session;
  track: Track;
}

/** Every session without its points, newest first. Reloads on a state change, not for a point. */
export function useSessions(): UseQueryResult<Session[]> {
  const { database } = useServices();
  const revision = useRecorderState((state) => state.revision);
  return useQuery({
    queryKey: ['sessions', revision],
    queryFn: () => createSessionRepository(database).listSessions(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useSessionWithTrack(sessionId: string): UseQueryResult<SessionWithTrack> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['session', sessionId],
    queryFn: async () => {
      const repository = createSessionRepository(database);
      const session = await repository.findSession(sessionId);
      if (!session) throw new Error(`Session ${sessionId} does not exist`);
      return { session, track: buildFinishedTrack(await repository.listTrackPoints(sessionId)) };
    },
    gcTime: 0,
  });
}
