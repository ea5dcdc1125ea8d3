import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureCard } from '@/components/recording/FigureCard';
import { Figure } from '@/components/text/Figure';
import { useFormatters } from '@/hooks/format/useFormatters';
import { useRecorderState } from '@/hooks/recording/useRecorderState';
import { useTimeFormatters } from '@/hooks/recording/useTimeFormatters';
import { calculateSessionTotals } from '@/utils/recording/session';
import type { Session } from '@/utils/recording/types';

export function SessionTotals({ sessions }: { sessions: Session[] }): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const { formatDurationFigure } = useTimeFormatters();
  const openSession = useRecorderState((state) => state.session);
  const { distanceM, durationMs, rockCount } = calculateSessionTotals(
    sessions.map((session) => (session.id === openSession?.id ? openSession : session)),
  );
  return (
    <FigureCard>
      <Figure {...formatLength(distanceM)} label={t('myWalks.totals.distance')} />
      <Figure {...formatDurationFigure(durationMs)} label={t('myWalks.totals.time')} />
      <Figure value={String(rockCount)} label={t('myWalks.totals.rocks')} />
    </FigureCard>
  );
}
