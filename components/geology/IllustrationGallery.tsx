import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { ImageViewer } from '@/components/modals/ImageViewer';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/context/services/ServicesContext';
import type { Illustration } from '@/utils/walkPackage/contentSchemas';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

import { IllustrationCard } from './IllustrationCard';

const ROW_IMAGE_HEIGHT = 170;

interface IllustrationGalleryProps {
  walk: WalkContent;
  illustrationIds: string[];
}

/**
 * One illustration at full width, or several in a row that scrolls through the parent's
 * `SPACING.lg` padding. Each opens in the image viewer.
 */
export function IllustrationGallery({
  walk,
  illustrationIds,
}: IllustrationGalleryProps): ReactNode {
  const { fileStore } = useServices();
  const [enlarged, setEnlarged] = useState<Illustration | null>(null);
  const illustrations = illustrationIds.flatMap((id) =>
    walk.illustrations.filter((illustration) => illustration.id === id),
  );
  const isRow = illustrations.length > 1;
  const getUri = ({ file }: Illustration): string =>
    fileStore.getFileUri(`${walk.directory}/${file}`);

  const cards = illustrations.map((illustration) => (
    <IllustrationCard
      key={illustration.id}
      illustration={illustration}
      uri={getUri(illustration)}
      imageHeight={isRow ? ROW_IMAGE_HEIGHT : undefined}
      onPress={() => setEnlarged(illustration)}
    />
  ));

  return (
    <>
      {isRow ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.row}
          contentContainerStyle={styles.rowContent}
        >
          {cards}
        </ScrollView>
      ) : (
        cards
      )}
      {enlarged && (
        <ImageViewer
          uri={getUri(enlarged)}
          title={enlarged.title}
          caption={enlarged.caption}
          onClose={() => setEnlarged(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.lg },
  rowContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
