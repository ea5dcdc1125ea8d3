import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TouchTarget } from '@/components/buttons/TouchTarget';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import type { Illustration } from '@/utils/walkPackage/contentSchemas';

import { WalkImage } from './WalkImage';

interface IllustrationCardProps {
  illustration: Illustration;
  uri: string;
  /** Without it, the card fills its parent's width. */
  imageHeight?: number;
  onPress(): void;
}

export function IllustrationCard({
  illustration,
  uri,
  imageHeight,
  onPress,
}: IllustrationCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // A portrait image is cropped to a square, so that the text below it stays in view.
  const aspectRatio = Math.max(1, illustration.widthPx / illustration.heightPx);

  return (
    <TouchTarget
      aria-label={t('imageViewer.enlarge', { title: illustration.title })}
      onPress={() => onPress()}
      style={[styles.card, imageHeight !== undefined && { width: imageHeight * aspectRatio }]}
    >
      <View style={[styles.frame, { aspectRatio, backgroundColor: colors.surface }]}>
        <WalkImage uri={uri} />
        <View style={[styles.enlargeIcon, { backgroundColor: colors.imageScrim }]}>
          <Icon name="arrow-expand" size={16} color={colors.onImage} />
        </View>
      </View>
      <AppText variant="caption" color="secondaryText" numberOfLines={2}>
        {illustration.title}
      </AppText>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  frame: { overflow: 'hidden', borderRadius: RADIUS.md },
  enlargeIcon: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    padding: 6,
    borderRadius: RADIUS.pill,
  },
});
