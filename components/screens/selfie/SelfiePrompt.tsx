import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { TouchTarget } from '@/components/buttons/TouchTarget';
import { WalkImage } from '@/components/geology/WalkImage';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useServices } from '@/context/services/ServicesContext';
import { useTheme } from '@/context/theme/ThemeProvider';
import { usePosition } from '@/hooks/position/usePosition';
import { findIntervalById } from '@/utils/timescale/findInterval';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

/** A card while the walker is at a selfie spot, which shrinks to a chip once dismissed or used. */
export function SelfiePrompt({ walk }: { walk: WalkContent }): ReactNode {
  const { t } = useTranslation();
  const { colors, floatingShadow } = useTheme();
  const { fileStore } = useServices();
  const navigation = useNavigation();
  const spot = usePosition((state) => state.walkPosition?.selfieSpot);
  const [dismissedSpotId, setDismissedSpotId] = useState<string | null>(null);
  if (!spot) return null;

  const label = t('selfie.open', { organism: spot.organismName });
  const floatingStyle = { backgroundColor: colors.floating, boxShadow: floatingShadow };
  const dismiss = (): void => setDismissedSpotId(spot.id);
  const openCamera = (): void => {
    dismiss();
    navigation.navigate('Selfie', { walkId: spot.walkId, selfieSpotId: spot.id });
  };

  if (spot.id === dismissedSpotId) {
    return (
      <TouchTarget aria-label={label} onPress={openCamera} style={[styles.chip, floatingStyle]}>
        <Icon name="camera-account" size={22} color={colors.accent} />
        <AppText variant="label" isCompact>
          {t('selfie.chip')}
        </AppText>
      </TouchTarget>
    );
  }

  const tileColor = findIntervalById(spot.periodId)?.colorHex ?? colors.accentSurface;
  return (
    <View aria-live="polite" style={[styles.card, floatingStyle]}>
      <TouchTarget aria-label={label} onPress={openCamera} style={styles.invitation}>
        <View style={[styles.tile, { backgroundColor: tileColor }]}>
          <WalkImage
            uri={fileStore.getFileUri(`${walk.directory}/${spot.overlayFile}`)}
            contentFit="contain"
            style={styles.fill}
          />
        </View>
        <View style={styles.fill}>
          <AppText variant="caption" color="secondaryText" isCompact>
            {t('selfie.title')}
          </AppText>
          <AppText variant="heading" isCompact numberOfLines={1}>
            {spot.organismName}
          </AppText>
          <View style={styles.action}>
            <Icon name="camera" size={18} color={colors.accent} />
            <AppText variant="label" color="accent" isCompact>
              {t('selfie.invitation')}
            </AppText>
          </View>
        </View>
      </TouchTarget>
      <IconButton
        icon="close"
        variant="plain"
        color="secondaryText"
        label={t('common.notNow')}
        onPress={dismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  card: { flexDirection: 'row', alignSelf: 'stretch', borderRadius: RADIUS.md },
  invitation: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
  tile: { width: 68, height: 68, padding: SPACING.xs, borderRadius: RADIUS.sm },
  action: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
