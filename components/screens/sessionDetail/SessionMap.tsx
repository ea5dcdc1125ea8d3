import { useMemo, type ReactNode } from 'react';

import { WalkMap } from '@/components/map/WalkMap';
import { SPACING } from '@/constants/layout';
import type { WalkContentState } from '@/utils/download/types';
import { calculateBoundingBox, expandBoundingBox } from '@/utils/geodesy/boundingBox';
import type { Track } from '@/utils/recording/track';

/** Keeps a very short track from filling the map at its highest zoom. */
const TRACK_MARGIN_M = 80;

/** Leaves room for the start marker above the track and the map credit below it. */
const PADDING = { top: 44, right: SPACING.xl, bottom: 44, left: SPACING.xl };

interface SessionMapProps {
  content: WalkContentState;
  /** Must have at least one point. */
  track: Track;
  interactive: boolean;
}

/** The track on its walk's map, or on a plain background once the walk is deleted. */
export function SessionMap({ content, track, interactive }: SessionMapProps): ReactNode {
  // A new reference would move the map back after the user has panned it.
  const camera = useMemo(() => {
    const bounds = calculateBoundingBox(track.segments.flatMap(({ points }) => points));
    return { bounds: expandBoundingBox(bounds, TRACK_MARGIN_M), padding: PADDING };
  }, [track]);

  if (content.status === 'loading') return null;
  return (
    <WalkMap
      walk={content.status === 'ready' ? content.walk : null}
      camera={camera}
      interactive={interactive}
      trackChunks={track.chunks}
    />
  );
}
