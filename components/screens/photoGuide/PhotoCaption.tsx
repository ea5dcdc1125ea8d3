import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE } from '@/constants/text/textStyles';
import { useTheme } from '@/context/theme/ThemeProvider';
import { getCompassPoint } from '@/utils/geodesy/bearing';
import { splitCaption } from '@/utils/photoGuide/caption';
import type { Photo } from '@/utils/walkPackage/contentSchemas';

interface PhotoCaptionProps {
  photo: Photo;
  isFinish: boolean;
  isShort: boolean;
}

/** Its height does not depend on the text, so the photo keeps its size from page to page. */
export function PhotoCaption({ photo, isFinish, isShort }: PhotoCaptionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { heading, body } = splitCaption(photo.caption);
  const direction = t(`compass.${getCompassPoint(photo.bearingDeg)}`);
  const defaultHeading = isFinish ? t('photoGuide.finish') : t('photoGuide.head', { direction });
  return (
    <View style={[styles.caption, { flex: fontScale }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant={isShort ? 'heading' : 'title'} role="heading" aria-live="polite">
          {heading || defaultHeading}
        </AppText>
        {body !== '' && (
          <AppText variant={isShort ? 'detail' : 'body'} color="secondaryText">
            {body}
          </AppText>
        )}
      </ScrollView>
      <LinearGradient colors={[`${colors.background}00`, colors.background]} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { minHeight: 118 },
  fade: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: SPACING.lg,
    pointerEvents: 'none',
  },
  content: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
