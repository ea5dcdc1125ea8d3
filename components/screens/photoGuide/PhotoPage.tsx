import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/buttons/IconButton';
import { WalkImage } from '@/components/geology/WalkImage';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import type { Photo } from '@/utils/walkPackage/contentSchemas';

import { DirectionArrow } from './DirectionArrow';

const MAX_TAP_DISTANCE = 8;

interface PhotoPageProps {
  photo: Photo;
  uri: string;
  hasArrow: boolean;
  onEnlarge(): void;
}

/** A photo with its arrow. A tap, a pinch or the button enlarges it. */
export function PhotoPage({ photo, uri, hasArrow, onEnlarge }: PhotoPageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const enlargeGesture = Gesture.Race(
    Gesture.Tap()
      .withTestId(`${photo.id}-tap`)
      .runOnJS(true)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(onEnlarge),
    Gesture.Pinch().withTestId(`${photo.id}-pinch`).runOnJS(true).onStart(onEnlarge),
  );

  return (
    <View style={styles.page}>
      <GestureDetector gesture={enlargeGesture}>
        <View collapsable={false} style={[styles.page, { backgroundColor: colors.surface }]}>
          <WalkImage uri={uri} />
          {hasArrow && <DirectionArrow photo={photo} />}
        </View>
      </GestureDetector>
      <IconButton
        icon="magnify-plus-outline"
        label={t('photoGuide.enlarge')}
        onPress={onEnlarge}
        style={[styles.enlargeButton, { backgroundColor: colors.imageScrim }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  enlargeButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.md },
});
