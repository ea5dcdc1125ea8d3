import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

/** An arc of this length shows that the job has started. */
const MIN_PERCENT = 4;

interface ProgressRingProps {
  percent: number;
  size: number;
  color: string;
}

export function ProgressRing({ percent, size, color }: ProgressRingProps): ReactElement {
  const center = size / 2;
  const strokeWidth = size / 7;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const ringProps = { cx: center, cy: center, r: radius, fill: 'none', stroke: color, strokeWidth };
  return (
    <Svg width={size} height={size} aria-hidden>
      <Circle {...ringProps} strokeOpacity={0.25} />
      <Circle
        {...ringProps}
        strokeLinecap="round"
        strokeDasharray={[(circumference * Math.max(percent, MIN_PERCENT)) / 100, circumference]}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}
