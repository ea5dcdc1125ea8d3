import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TouchTarget } from '@/components/buttons/TouchTarget';
import { WalkImage } from '@/components/geology/WalkImage';
import { ImageViewer } from '@/components/modals/ImageViewer';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';

interface MarkerPhotoProps {
  uri: string;
  title: string;
  contentFit: 'cover' | 'contain';
}

/** A card's picture, which enlarges when pressed. */
export function MarkerPhoto({ uri, title, contentFit }: MarkerPhotoProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <TouchTarget
        aria-label={t('markerCard.enlargePhoto', { title })}
        onPress={() => setIsEnlarged(true)}
      >
        <WalkImage
          uri={uri}
          alt=""
          contentFit={contentFit}
          style={[styles.image, { backgroundColor: colors.surface }]}
        />
      </TouchTarget>
      {isEnlarged && <ImageViewer uri={uri} title={title} onClose={() => setIsEnlarged(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 16 / 9, borderRadius: RADIUS.md },
});
