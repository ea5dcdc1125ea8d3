import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Placeholder } from '@/components/feedback/Placeholder';
import { RADIUS, SPACING } from '@/constants/layout';

import { FEATURED_CARD_HEIGHT, rowStyles, useThumbnailSize } from './rowLayout';

const ROW_COUNT = 4;

export function CataloguePlaceholder(): ReactElement {
  const { t } = useTranslation();
  const thumbnailSize = useThumbnailSize();
  return (
    <View accessible aria-busy aria-label={t('catalogue.loading')} style={styles.list}>
      <Placeholder style={styles.card} />
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} style={rowStyles.row}>
          <Placeholder style={[rowStyles.thumbnail, { width: thumbnailSize }]} />
          <View style={rowStyles.text}>
            <Placeholder style={styles.title} />
            <Placeholder style={styles.summary} />
            <Placeholder style={styles.strip} />
            <Placeholder style={styles.badge} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg },
  card: { height: FEATURED_CARD_HEIGHT, borderRadius: RADIUS.lg },
  title: { width: '80%', height: 18 },
  summary: { width: '60%', height: 12 },
  strip: { height: 5 },
  badge: { width: 120, height: 24 },
});
