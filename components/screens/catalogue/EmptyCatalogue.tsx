import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { StateMessage } from '@/components/feedback/StateMessage';
import { useCatalogue } from '@/context/downloads/CatalogueProvider';

import { CataloguePlaceholder } from './CataloguePlaceholder';

interface EmptyCatalogueProps {
  /** True when there are walks, and the filters hide them all. */
  isFiltered: boolean;
  onClearFilters(): void;
}

export function EmptyCatalogue({ isFiltered, onClearFilters }: EmptyCatalogueProps): ReactElement {
  const { t } = useTranslation();
  const { catalogue, isLoading, refreshCatalogue } = useCatalogue();

  if (isLoading) return <CataloguePlaceholder />;
  if (isFiltered) {
    return (
      <StateMessage
        icon="filter-variant-remove"
        title={t('catalogue.noMatch.title')}
        message={t('catalogue.noMatch.message')}
      >
        <Button label={t('catalogue.noMatch.action')} onPress={onClearFilters} />
      </StateMessage>
    );
  }
  const state = catalogue ? 'noWalks' : 'noList';
  return (
    <StateMessage
      icon={catalogue ? 'map-search-outline' : 'cloud-off-outline'}
      title={t(`catalogue.${state}.title`)}
      message={t(`catalogue.${state}.message`)}
    >
      <Button
        icon="refresh"
        label={t(catalogue ? 'catalogue.noWalks.action' : 'common.retry')}
        onPress={refreshCatalogue}
      />
    </StateMessage>
  );
}
