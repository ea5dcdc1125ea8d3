import type { ReactElement } from 'react';

import { RockProfileChart } from '@/components/charts/RockProfileChart';
import { usePosition } from '@/hooks/position/usePosition';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

const CHART_HEIGHT = 44;

interface StageProfileProps {
  walk: WalkContent;
  /** Shown until the walker has joined the route. */
  stageIndex?: number;
}

/** The rock profile of the walker's stage, or of the whole walk when it has no stages. */
export function StageProfile({ walk, stageIndex }: StageProfileProps): ReactElement {
  const progress = usePosition(({ walkPosition }) => walkPosition?.progress ?? null);
  const shownIndex = progress?.stageIndex ?? stageIndex;
  return (
    <RockProfileChart
      profile={walk.rockProfile}
      height={CHART_HEIGHT}
      range={shownIndex === undefined ? undefined : walk.manifest.details.stages.at(shownIndex)}
      walkerDistanceM={progress?.distanceAlongM}
    />
  );
}
