import type { ReactElement } from 'react';

import { Badge } from '@/components/badges/Badge';
import { ToneBadge } from '@/components/badges/ToneBadge';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useDownloadPercent } from '@/hooks/downloads/useDownloadPercent';
import { useStatusLabel } from '@/hooks/downloads/useStatusLabel';
import { useWalkStatus } from '@/hooks/downloads/useWalkStatus';

import { ProgressRing } from './ProgressRing';
import { STATUS_APPEARANCE } from './statusAppearance';

export function WalkStatusBadge({ walkId }: { walkId: string }): ReactElement {
  const { colors } = useTheme();
  const status = useWalkStatus(walkId);
  const percent = useDownloadPercent(walkId);
  const label = useStatusLabel(status, percent);

  if (percent === null) return <ToneBadge label={label} {...STATUS_APPEARANCE[status.kind]} />;
  return (
    <Badge
      label={label}
      textColor={colors.accent}
      fillColor={colors.accentSurface}
      leading={<ProgressRing percent={percent} size={14} color={colors.accent} />}
    />
  );
}
