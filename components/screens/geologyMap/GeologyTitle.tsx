import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapTitle } from '@/components/map/MapTitle';
import { useIsNarrowWindow } from '@/hooks/map/useIsNarrowWindow';

interface GeologyTitleProps {
  hasGeology: boolean;
  /** Whether the last press was outside every polygon. */
  isUnmapped: boolean;
}

export function GeologyTitle({ hasGeology, isUnmapped }: GeologyTitleProps): ReactElement {
  const { t } = useTranslation();
  const hint = t(useIsNarrowWindow() ? 'geologyMap.shortHint' : 'geologyMap.hint');
  if (!hasGeology) return <MapTitle title={t('geologyMap.title')} detail={t('geologyMap.empty')} />;
  if (isUnmapped)
    return <MapTitle title={t('geologyMap.noRock')} detail={t('geologyMap.noRockHint')} />;
  return <MapTitle title={t('geologyMap.title')} detail={hint} />;
}
