import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Ellipse, Line } from 'react-native-svg';

import type { TimeInterval } from '@/constants/timescale/intervals';
import {
  PALAEOLATITUDES_DEG,
  PRESENT_LATITUDE_DEG,
  RELIABLE_LATITUDE_LIMIT_MA,
} from '@/constants/timescale/palaeolatitudes';
import { useTheme } from '@/context/theme/ThemeProvider';

import { DIAGRAM_RADIUS, DiagramCard } from './DiagramCard';

const PARALLELS_DEG = [-60, -30, 0, 30, 60];
const MERIDIAN_WIDTH_RATIOS = [0.35, 0.75];

/** A parallel's height and half-width in an orthographic view of the globe. */
function projectParallel(latitudeDeg: number): { y: number; halfWidth: number } {
  const latitudeRad = (latitudeDeg * Math.PI) / 180;
  return {
    y: -DIAGRAM_RADIUS * Math.sin(latitudeRad),
    halfWidth: DIAGRAM_RADIUS * Math.cos(latitudeRad),
  };
}

/** A globe with the region's latitude then and now. Renders nothing where it is unknown. */
export function LatitudeCard({ interval }: { interval: TimeInterval }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const latitudeDeg = PALAEOLATITUDES_DEG[interval.id];
  if (latitudeDeg === undefined) return null;

  const detail = t('timescale.latitude.detail', { degrees: PRESENT_LATITUDE_DEG });
  const isRough = interval.startMa > RELIABLE_LATITUDE_LIMIT_MA;
  const pastY = projectParallel(latitudeDeg).y;
  const presentY = projectParallel(PRESENT_LATITUDE_DEG).y;
  const graticule = { fill: 'none', stroke: colors.secondaryText, strokeOpacity: 0.35 };

  return (
    <DiagramCard
      label={t('timescale.latitude.title')}
      value={t(`timescale.latitude.${latitudeDeg < 0 ? 'south' : 'north'}`, {
        degrees: Math.abs(latitudeDeg),
      })}
      detail={isRough ? `${detail} ${t('timescale.latitude.rough')}` : detail}
    >
      <Circle r={DIAGRAM_RADIUS} fill={colors.background} stroke={colors.secondaryText} />
      {MERIDIAN_WIDTH_RATIOS.map((ratio) => (
        <Ellipse key={ratio} rx={DIAGRAM_RADIUS * ratio} ry={DIAGRAM_RADIUS} {...graticule} />
      ))}
      {PARALLELS_DEG.map(projectParallel).map(({ y, halfWidth }) => (
        <Line
          key={y}
          x1={-halfWidth}
          x2={halfWidth}
          y1={y}
          y2={y}
          {...graticule}
          strokeWidth={y === 0 ? 2 : 1}
        />
      ))}
      <Line y1={pastY} y2={presentY} stroke={colors.text} strokeWidth={1.5} strokeDasharray="2 3" />
      <Circle cy={presentY} r={3} fill={colors.text} />
      <Circle cy={pastY} r={6} fill={interval.colorHex} stroke={colors.text} strokeWidth={2} />
    </DiagramCard>
  );
}
