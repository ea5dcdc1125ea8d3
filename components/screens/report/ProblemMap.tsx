import type { ReactNode } from 'react';

import { WalkMap } from '@/components/map/WalkMap';
import { useWalkContent } from '@/hooks/walks/useWalkContent';
import type { MapCamera } from '@/services/MapRenderer';
import type { LatLon } from '@/utils/geodesy/types';

interface ProblemMapProps {
  walkId: string;
  camera: MapCamera;
  pinPosition: LatLon | null;
  /** Makes the map interactive and shows the walker. */
  onPress?(position: LatLon): void;
}

/** The pin on the walk's map, or on a plain background once the walk is deleted. */
export function ProblemMap({ walkId, camera, pinPosition, onPress }: ProblemMapProps): ReactNode {
  const content = useWalkContent(walkId);
  if (content.status === 'loading') return null;
  return (
    <WalkMap
      walk={content.status === 'ready' ? content.walk : null}
      camera={camera}
      interactive={onPress !== undefined}
      hasWalker={onPress !== undefined}
      pin={pinPosition ? { position: pinPosition, kind: 'problem' } : undefined}
      onPress={onPress}
    />
  );
}
