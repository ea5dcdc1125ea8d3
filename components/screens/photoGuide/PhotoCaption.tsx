import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { getCompassPoint } from '@/utils/geodesy/bearing';
import { splitCaption } from '@/utils/photoGuide/caption';
import type { Photo } from '@/utils/walkPackage/contentSchemas';

interface PhotoCaptionProps {
  photo: Photo;
  isShort: boolean;
}

/** Its height does not depend on the text, so the photo keeps its size from page to page. */
export function PhotoCaption({ photo, isShort }: PhotoCaptionProps): ReactElement {
  const { t } = useTranslation();
  const { heading, body } = splitCaption(photo.caption);
  const direction = t(`compass.${getCompassPoint(photo.bearingDeg)}`);
  return (
    <ScrollView style={styles.caption} contentContainerStyle={styles.content}>
      <AppText variant={isShort ? 'heading' : 'title'} role="heading" aria-live="polite">
        {heading || t('photoGuide.head', { direction })}
      </AppText>
      {body !== '' && (
        <AppText variant={isShort ? 'detail' : 'body'} color="secondaryText">
          {body}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1, minHeight: 104 },
  content: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
