import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { Figure } from '@/components/text/Figure';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useFormatters } from '@/hooks/format/useFormatters';
import type { WalkListing } from '@/utils/catalogue/walkListings';

export function PackageSection({ listing }: { listing: WalkListing }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatBytes } = useFormatters();
  const { details, entry, installedWalk } = listing;
  return (
    <Section title={t('walkDetail.package.title')}>
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        {entry && (
          <Figure {...formatBytes(entry.packageBytes)} label={t('walkDetail.package.size')} />
        )}
        {installedWalk && (
          <Figure
            {...formatBytes(installedWalk.bytesOnDisk)}
            label={t('walkDetail.package.storage')}
          />
        )}
        <Figure value={String(details.version)} label={t('walkDetail.package.version')} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 20,
    rowGap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.md,
  },
});
