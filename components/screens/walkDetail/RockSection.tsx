import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RockKey } from '@/components/charts/RockKey';
import { RockProfileChart } from '@/components/charts/RockProfileChart';
import { useAgeFormatters } from '@/hooks/format/useAgeFormatters';
import type { RockProfile } from '@/utils/walkPackage/contentSchemas';

import { DetailSection } from './DetailSection';

const CHART_HEIGHT = 80;

export function RockSection({ profile }: { profile: RockProfile }): ReactElement {
  const { t } = useTranslation();
  const { formatShortAgeRange } = useAgeFormatters();
  const { rocks } = profile;
  const ageRange = {
    ageBaseMa: Math.max(...rocks.map((rock) => rock.ageBaseMa)),
    ageTopMa: Math.min(...rocks.map((rock) => rock.ageTopMa)),
  };
  return (
    <DetailSection
      title={t('walkDetail.rocks')}
      detail={rocks.length > 0 ? formatShortAgeRange(ageRange) : undefined}
    >
      <RockProfileChart profile={profile} height={CHART_HEIGHT} />
      <RockKey rocks={rocks} />
    </DetailSection>
  );
}
