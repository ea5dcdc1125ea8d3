import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapTitle } from '@/components/map/MapTitle';
import { useFormatters } from '@/hooks/format/useFormatters';
import { usePositionFormatters } from '@/hooks/map/usePositionFormatters';
import { usePosition } from '@/hooks/position/usePosition';
import { calculateDirection } from '@/utils/position/direction';
import type { RouteProgress } from '@/utils/position/types';
import type { Waypoint } from '@/utils/walkPackage/contentSchemas';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

const ARRIVAL_DISTANCE_M = 15;

interface ProgressTitleProps {
  walk: WalkContent;
  /** The stage that the map was opened on. */
  stageIndex?: number;
}

/** The distance to go once the walker has joined the route, and the way to the start until then. */
export function ProgressTitle({ walk, stageIndex }: ProgressTitleProps): ReactElement {
  const progress = usePosition(({ walkPosition }) =>
    walkPosition?.isInsideMap ? walkPosition.progress : null,
  );
  return progress ? (
    <OnRouteTitle walk={walk} progress={progress} />
  ) : (
    <ApproachTitle walk={walk} stageIndex={stageIndex} />
  );
}

interface OnRouteTitleProps {
  walk: WalkContent;
  progress: RouteProgress;
}

function OnRouteTitle({ walk, progress }: OnRouteTitleProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { stages, title: walkTitle } = walk.manifest.details;
  const { stageIndex, remainingM, nextWaypoint } = progress;
  const stage = stages.at(stageIndex);

  const getWaypointName = ({ type, title }: Waypoint): string =>
    type === 'pointOfInterest' ? title : t(`routeProgress.waypoints.${type}`);

  if (remainingM < ARRIVAL_DISTANCE_M) {
    return <MapTitle title={t('routeProgress.arrived')} detail={stage?.title ?? walkTitle} />;
  }
  const title = t(stage ? 'routeProgress.stageRemaining' : 'routeProgress.remaining', {
    number: stageIndex + 1,
    distance: formatDistance(remainingM).text,
  });
  const detail = nextWaypoint
    ? t(nextWaypoint.distanceM < ARRIVAL_DISTANCE_M ? 'routeProgress.here' : 'routeProgress.next', {
        name: getWaypointName(nextWaypoint.waypoint),
        distance: formatDistance(nextWaypoint.distanceM).text,
      })
    : (stage?.title ?? walkTitle);
  return <MapTitle title={title} detail={detail} />;
}

function ApproachTitle({ walk, stageIndex }: ProgressTitleProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const { formatDirection } = usePositionFormatters();
  const fix = usePosition((state) => state.fix);
  const { details } = walk.manifest;
  const stage = stageIndex === undefined ? undefined : details.stages.at(stageIndex);
  const [lat, lon] = (walk.routeLines.at(stageIndex ?? 0) ?? walk.routeLines[0]).coords[0];
  const lengthM = stage ? stage.endM - stage.startM : walk.rockProfile.lengthM;

  const toStart = fix && calculateDirection(fix, { lat, lon });
  // A direction means nothing while the start is inside the accuracy circle.
  const detail =
    toStart && toStart.distanceM > fix.accM
      ? t('routeProgress.toStart', formatDirection(toStart))
      : t('routeProgress.length', { distance: formatLength(lengthM).text });
  return <MapTitle title={stage?.title ?? details.title} detail={detail} />;
}
