import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TouchTarget } from '@/components/buttons/TouchTarget';
import { Banner } from '@/components/feedback/Banner';
import type { IconName } from '@/components/icons/Icon';
import { IconTile } from '@/components/icons/IconTile';
import { AppText } from '@/components/text/AppText';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import type { Difficulty, Facility, WalkDetails } from '@/utils/walkPackage/catalogueSchema';

type WalkFeature = Difficulty | Facility | 'selfies';

/** Fits the longest word of a label, and five badges on the narrowest phone. */
const MIN_BADGE_WIDTH = 57;

const FEATURE_ICONS: Record<WalkFeature, IconName> = {
  easy: 'walk',
  moderate: 'hiking',
  hard: 'terrain',
  parking: 'parking',
  toilet: 'human-male-female',
  cafe: 'coffee',
  selfies: 'camera-outline',
};

/** The difficulty and facilities. A tap on a badge shows what it means. */
export function FeatureBadges({ details }: { details: WalkDetails }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [openFeature, setOpenFeature] = useState<WalkFeature | null>(null);
  const features: WalkFeature[] = [details.difficulty, ...details.facilities];
  const allFeatures: WalkFeature[] = details.hasSelfies ? [...features, 'selfies'] : features;

  // A single badge would leave the row empty, so its meaning takes the row instead.
  if (allFeatures.length === 1) {
    return (
      <Banner
        icon={FEATURE_ICONS[details.difficulty]}
        title={t(`walkDetail.features.${details.difficulty}.label`)}
        message={t(`walkDetail.features.${details.difficulty}.text`)}
      />
    );
  }
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {allFeatures.map((feature) => {
          const isOpen = feature === openFeature;
          return (
            <TouchTarget
              key={feature}
              aria-expanded={isOpen}
              onPress={() => setOpenFeature(isOpen ? null : feature)}
              style={[styles.badge, { flexBasis: MIN_BADGE_WIDTH * Math.max(fontScale, 1) }]}
            >
              <IconTile
                icon={FEATURE_ICONS[feature]}
                size={MIN_TARGET_SIZE}
                shape="circle"
                tone={isOpen ? 'accent' : 'neutral'}
              />
              <AppText variant="caption" color={isOpen ? 'accent' : 'text'} style={styles.label}>
                {t(`walkDetail.features.${feature}.label`)}
              </AppText>
            </TouchTarget>
          );
        })}
      </View>
      {openFeature && (
        <Banner
          tone="accent"
          icon={FEATURE_ICONS[openFeature]}
          title={t(`walkDetail.features.${openFeature}.text`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  badge: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs },
  label: { textAlign: 'center' },
});
