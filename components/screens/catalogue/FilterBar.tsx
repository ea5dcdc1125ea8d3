import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ChoiceChip } from '@/components/buttons/ChoiceChip';
import { SPACING } from '@/constants/layout';
import { useSettings } from '@/context/settings/SettingsProvider';
import {
  DISTANCE_BANDS,
  filterWalks,
  listRegions,
  type DistanceBand,
  type WalkFilters,
} from '@/utils/catalogue/walkFilters';
import type { WalkListing } from '@/utils/catalogue/walkListings';

import { FilterSheet, type FilterOption } from './FilterSheet';

type SheetFilter = 'region' | 'distanceBand';

interface FilterBarProps {
  listings: WalkListing[];
  filters: WalkFilters;
  onChange(filters: WalkFilters): void;
}

export function FilterBar({ listings, filters, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const [openFilter, setOpenFilter] = useState<SheetFilter | null>(null);

  const formatBand = (band: DistanceBand): string => t(`catalogue.distanceBands.${units}.${band}`);

  function createOption<Key extends SheetFilter>(
    key: Key,
    value: WalkFilters[Key],
    label: string,
  ): FilterOption {
    const nextFilters = { ...filters, [key]: value };
    return {
      label,
      walkCount: filterWalks(listings, nextFilters).length,
      isSelected: filters[key] === value,
      onSelect: () => onChange(nextFilters),
    };
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <ChoiceChip
          role="button"
          label={filters.region ?? t('catalogue.filters.region')}
          isSelected={filters.region !== null}
          onPress={() => setOpenFilter('region')}
        />
        <ChoiceChip
          role="button"
          label={
            filters.distanceBand
              ? formatBand(filters.distanceBand)
              : t('catalogue.filters.distance')
          }
          isSelected={filters.distanceBand !== null}
          onPress={() => setOpenFilter('distanceBand')}
        />
        <ChoiceChip
          role="checkbox"
          label={t('catalogue.filters.downloadedOnly')}
          isSelected={filters.isDownloadedOnly}
          onPress={() => onChange({ ...filters, isDownloadedOnly: !filters.isDownloadedOnly })}
        />
      </ScrollView>
      {openFilter === 'region' && (
        <FilterSheet
          title={t('catalogue.filters.region')}
          options={[
            createOption('region', null, t('catalogue.filters.allRegions')),
            ...listRegions(listings).map((region) => createOption('region', region, region)),
          ]}
          onClose={() => setOpenFilter(null)}
        />
      )}
      {openFilter === 'distanceBand' && (
        <FilterSheet
          title={t('catalogue.filters.distance')}
          options={[
            createOption('distanceBand', null, t('catalogue.filters.anyDistance')),
            ...DISTANCE_BANDS.map((band) => createOption('distanceBand', band, formatBand(band))),
          ]}
          onClose={() => setOpenFilter(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the edges of the screen, through the list's padding.
  bar: { marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
