import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TouchTarget } from '@/components/buttons/TouchTarget';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import type { RockSummary } from '@/utils/walkPackage/contentSchemas';

const COLLAPSED_ROCK_COUNT = 5;

/** Names the colours of a rock profile or strip. A long list starts collapsed. */
export function RockKey({ rocks }: { rocks: RockSummary[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRocks = isExpanded ? rocks : rocks.slice(0, COLLAPSED_ROCK_COUNT);

  /** Survey maps give one name to units that differ only in lithology. */
  function getLabel({ id, name, lithology }: RockSummary): string {
    const isNameShared = rocks.some((other) => other.name === name && other.id !== id);
    return isNameShared ? t('profile.nameWithLithology', { name, lithology }) : name;
  }

  return (
    <View>
      <View style={styles.entries}>
        {visibleRocks.map((rock) => (
          <View key={rock.id} style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: rock.colorHex }]} />
            <AppText variant="caption" color="secondaryText" style={styles.name}>
              {getLabel(rock)}
            </AppText>
          </View>
        ))}
      </View>
      {rocks.length > COLLAPSED_ROCK_COUNT && (
        <TouchTarget
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <AppText variant="label" color="accent">
            {isExpanded ? t('profile.showFewer') : t('profile.showAll', { count: rocks.length })}
          </AppText>
        </TouchTarget>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entries: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  swatch: { width: 9, height: 9, borderRadius: RADIUS.pill },
  name: { flexShrink: 1 },
  toggle: { alignSelf: 'flex-start', justifyContent: 'center' },
});
