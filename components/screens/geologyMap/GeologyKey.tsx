import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { TouchTarget } from '@/components/buttons/TouchTarget';
import { RockIcon } from '@/components/geology/RockIcon';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useAgeFormatters } from '@/hooks/format/useAgeFormatters';
import { groupKeyRocks } from '@/utils/mapStyle/geologyKey';
import { findRockPeriod } from '@/utils/timescale/rockPeriod';
import type { RockUnit } from '@/utils/walkPackage/contentSchemas';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

interface KeySectionProps {
  title: string;
  rockUnits: RockUnit[];
  onSelect(rockUnit: RockUnit): void;
}

/** Survey maps give one name to units that differ only in lithology, which is then shown too. */
function KeySection({ title, rockUnits, onSelect }: KeySectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortAgeRange } = useAgeFormatters();
  if (rockUnits.length === 0) return null;

  return (
    <View>
      <AppText variant="captionStrong" color="secondaryText" role="heading" isCompact>
        {title}
      </AppText>
      {rockUnits.map((rockUnit) => (
        <TouchTarget key={rockUnit.id} onPress={() => onSelect(rockUnit)} style={styles.item}>
          <RockIcon rock={rockUnit} size={30} />
          <View style={styles.itemText}>
            <AppText variant="label" isCompact>
              {rockUnit.name}
            </AppText>
            {rockUnits.some(({ id, name }) => name === rockUnit.name && id !== rockUnit.id) && (
              <AppText variant="caption" isCompact>
                {rockUnit.lithology}
              </AppText>
            )}
            <AppText variant="caption" color="secondaryText" isCompact>
              {t('geologyMap.keyItem', {
                period: findRockPeriod(rockUnit).name,
                ageRange: formatShortAgeRange(rockUnit),
              })}
            </AppText>
          </View>
        </TouchTarget>
      ))}
    </View>
  );
}

interface GeologyKeyProps {
  walk: WalkContent;
  onSelect(rockUnit: RockUnit): void;
}

/** The collapsible legend. Choosing a rock collapses it, to uncover the map. */
export function GeologyKey({ walk, onSelect }: GeologyKeyProps): ReactElement {
  const { t } = useTranslation();
  const { colors, floatingShadow } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const { onRoute, nearby } = groupKeyRocks(walk);

  function handleSelect(rockUnit: RockUnit): void {
    setIsExpanded(false);
    onSelect(rockUnit);
  }

  return (
    <View
      style={[
        styles.card,
        isExpanded && styles.expandedCard,
        { backgroundColor: colors.floating, boxShadow: floatingShadow },
      ]}
    >
      <TouchTarget
        aria-label={t('geologyMap.key')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <AppText variant="bodyStrong" isCompact>
          {t('geologyMap.key')}
        </AppText>
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={22} />
      </TouchTarget>
      {isExpanded && (
        <Animated.View entering={FadeIn} style={styles.list}>
          <ScrollView contentContainerStyle={styles.listContent}>
            <KeySection
              title={t('geologyMap.onRoute')}
              rockUnits={onRoute}
              onSelect={handleSelect}
            />
            <KeySection title={t('geologyMap.nearby')} rockUnits={nearby} onSelect={handleSelect} />
          </ScrollView>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, maxHeight: 390, borderRadius: RADIUS.md },
  expandedCard: { width: '100%', maxWidth: 272 },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  list: { flexShrink: 1 },
  listContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  itemText: { flex: 1 },
});
