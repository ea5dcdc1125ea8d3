import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { Screen } from '@/components/layout/Screen';
import { TabTitle } from '@/components/layout/TabTitle';
import { SPACING, TAB_CONTENT_BOTTOM_PADDING } from '@/constants/layout';
import { useCatalogue } from '@/context/downloads/CatalogueProvider';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useInstalledWalks } from '@/hooks/walks/useInstalledWalks';
import type { UnsupportedEntry } from '@/utils/catalogue/parseCatalogue';
import { filterWalks, hasActiveFilter, NO_FILTERS } from '@/utils/catalogue/walkFilters';
import { hasStages, listWalks, type WalkListing } from '@/utils/catalogue/walkListings';

import { EmptyCatalogue } from './EmptyCatalogue';
import { FeaturedWalkCard } from './FeaturedWalkCard';
import { FilterBar } from './FilterBar';
import { UnsupportedWalkItem } from './UnsupportedWalkItem';
import { WalkListItem } from './WalkListItem';

type CatalogueItem = WalkListing | UnsupportedEntry;

function getItemKey(item: CatalogueItem): string {
  return 'details' in item ? item.details.walkId : item.walkId;
}

function renderItem({ item, index }: { item: CatalogueItem; index: number }): ReactElement {
  if (!('details' in item)) return <UnsupportedWalkItem title={item.title} />;
  if (index === 0 && hasStages(item)) return <FeaturedWalkCard listing={item} />;
  return <WalkListItem listing={item} />;
}

export function CatalogueScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { catalogue, isLoading, isOffline, refreshCatalogue } = useCatalogue();
  const installedWalks = useInstalledWalks();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const listings = listWalks(catalogue?.entries ?? [], installedWalks);
  const hasWalks = listings.length > 0;
  // An unsupported entry has nothing to filter by, and an installed copy stands in for it.
  const unsupportedEntries = (catalogue?.unsupportedEntries ?? []).filter(
    ({ walkId }) =>
      !hasActiveFilter(filters) && !installedWalks.some((walk) => walk.walkId === walkId),
  );
  const items: CatalogueItem[] = [...filterWalks(listings, filters), ...unsupportedEntries];

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refreshCatalogue();
    setIsRefreshing(false);
  }

  return (
    <Screen>
      <FlatList
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        }
        ListHeaderComponent={
          <View style={styles.header}>
            <TabTitle title={t('catalogue.title')} subtitle={t('catalogue.subtitle')} />
            {(hasWalks || isLoading) && (
              <FilterBar listings={listings} filters={filters} onChange={setFilters} />
            )}
            {hasWalks && isOffline && (
              <Banner
                icon="cloud-off-outline"
                title={t('catalogue.offline')}
                action={{
                  label: t(isRefreshing ? 'catalogue.refreshing' : 'common.retry'),
                  onPress: handleRefresh,
                }}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyCatalogue isFiltered={hasWalks} onClearFilters={() => setFilters(NO_FILTERS)} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingBottom: TAB_CONTENT_BOTTOM_PADDING,
  },
  header: { gap: SPACING.md },
});
