import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Line, Path } from 'react-native-svg';

import { EARTH_AGE_MA, type TimeInterval } from '@/constants/timescale/intervals';
import { useTheme } from '@/context/theme/ThemeProvider';
import { formatAgeAsTimeOfDay } from '@/utils/timescale/dayClock';
import { LEAF_INTERVALS } from '@/utils/timescale/findInterval';

import { DIAGRAM_RADIUS, DiagramCard } from './DiagramCard';

const RING_WIDTH = 9;
const RING_RADIUS = DIAGRAM_RADIUS - RING_WIDTH / 2;
const HAND_LENGTH = RING_RADIUS - RING_WIDTH / 2;

/** Time runs clockwise from the top of a 24-hour dial. */
function getDialPoint(ageMa: number, radius: number): { x: number; y: number } {
  const angleRad = 2 * Math.PI * (1 - ageMa / EARTH_AGE_MA);
  return { x: radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad) };
}

function createArcPath({ startMa, endMa }: TimeInterval): string {
  const start = getDialPoint(startMa, RING_RADIUS);
  const end = getDialPoint(endMa, RING_RADIUS);
  return `M${start.x} ${start.y}A${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

/** The start of `interval` on a dial that scales Earth's history to one day. */
export function DayClockCard({ interval }: { interval: TimeInterval }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const handTip = getDialPoint(interval.startMa, HAND_LENGTH);
  return (
    <DiagramCard
      label={t('timescale.clock.title')}
      value={formatAgeAsTimeOfDay(interval.startMa)}
      detail={t('timescale.clock.detail', { name: interval.name })}
    >
      <Circle r={RING_RADIUS} fill={colors.background} />
      {LEAF_INTERVALS.map((leaf) => (
        <Path
          key={leaf.id}
          d={createArcPath(leaf)}
          fill="none"
          stroke={leaf.colorHex}
          strokeWidth={RING_WIDTH}
        />
      ))}
      <Line
        x2={handTip.x}
        y2={handTip.y}
        stroke={colors.text}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Circle r={4} fill={colors.text} />
    </DiagramCard>
  );
}
