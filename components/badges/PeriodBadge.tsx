import type { ReactElement } from 'react';

import type { TimeInterval } from '@/constants/timescale/intervals';
import { getReadableTextColor } from '@/utils/color/contrast';

import { Badge } from './Badge';

export function PeriodBadge({ period }: { period: TimeInterval }): ReactElement {
  return (
    <Badge
      label={period.name}
      textColor={getReadableTextColor(period.colorHex)}
      fillColor={period.colorHex}
    />
  );
}
