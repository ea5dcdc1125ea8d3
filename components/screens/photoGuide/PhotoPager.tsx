import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import { ImageViewer } from '@/components/modals/ImageViewer';
import { useServices } from '@/context/services/ServicesContext';
import { splitCaption } from '@/utils/photoGuide/caption';
import { isFinishPhoto } from '@/utils/photoGuide/finishPhoto';
import type { Photo } from '@/utils/walkPackage/contentSchemas';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

import { PhotoPage } from './PhotoPage';

/** The carousel mounts `renderWindowSize - 1` items on each side of the current one. */
const RENDER_WINDOW_SIZE = 2;
const PAGE_ANIMATION = { type: 'timing', duration: 260 } as const;
const SWIPE_THRESHOLD = 10;

function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

interface PhotoPagerProps {
  walk: WalkContent;
  index: number;
  onSwipe(index: number): void;
}

/** Mounts only the photo at `index` and its neighbours. */
export function PhotoPager({ walk, index, onSwipe }: PhotoPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const { fileStore } = useServices();
  const [enlargedPhoto, setEnlargedPhoto] = useState<Photo | null>(null);
  const carouselRef = useRef<CarouselRef>(null);
  const getUri = ({ file }: Photo): string => fileStore.getFileUri(`${walk.directory}/${file}`);

  useEffect(() => {
    const carousel = carouselRef.current;
    // A longer animation would mount and decode every photo that it passes.
    const animated = carousel !== null && Math.abs(carousel.getCurrentIndex() - index) <= 1;
    carousel?.scrollTo({ index, animated });
  }, [index]);

  return (
    <>
      <Carousel
        ref={carouselRef}
        data={walk.photos}
        defaultIndex={index}
        itemSize={width}
        renderWindowSize={RENDER_WINDOW_SIZE}
        animation={PAGE_ANIMATION}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={(snappedIndex) => {
          if (snappedIndex !== index) onSwipe(snappedIndex);
        }}
        renderItem={({ item }) => (
          <PhotoPage
            photo={item}
            uri={getUri(item)}
            hasArrow={!isFinishPhoto(walk, item)}
            onEnlarge={() => setEnlargedPhoto(item)}
          />
        )}
        style={styles.carousel}
      />
      {enlargedPhoto && (
        <ImageViewer
          uri={getUri(enlargedPhoto)}
          title={splitCaption(enlargedPhoto.caption).heading}
          caption={splitCaption(enlargedPhoto.caption).body}
          onClose={() => setEnlargedPhoto(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  carousel: { flex: 1 },
});
