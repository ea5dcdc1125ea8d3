import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/listItems/LinkRow';
import type { TimeInterval } from '@/constants/timescale/intervals';
import { useTimeSpanFormatters } from '@/hooks/timescale/useTimeSpanFormatters';
import { findAncestors } from '@/utils/timescale/findInterval';

import { IntervalTile } from './IntervalTile';

interface AncestorLinksProps {
  interval: TimeInterval;
  onSelect(ancestor: TimeInterval): void;
}

/** Opens the era and eon, whose bands on the chart are too narrow to be touch targets. */
export function AncestorLinks({ interval, onSelect }: AncestorLinksProps): ReactElement[] {
  const { t } = useTranslation();
  const { formatSpan } = useTimeSpanFormatters();
  return findAncestors(interval).map((ancestor) => (
    <LinkRow
      key={ancestor.id}
      leading={<IntervalTile interval={ancestor} />}
      title={t('timescale.sheet.partOf', {
        name: t(`timescale.ranks.${ancestor.rank}`, { name: ancestor.name }),
      })}
      subtitle={formatSpan(ancestor)}
      onPress={() => onSelect(ancestor)}
    />
  ));
}
