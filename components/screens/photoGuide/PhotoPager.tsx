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
import { PAGER_WINDOW_SIZE, updatePagerWindow } from '@/utils/photoGuide/pagerWindow';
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

/**
 * The carousel iterates over all of its `data` on every render, so it is given a window of the
 * photos, and mounts again when `index` reaches the window's edge.
 */
export function PhotoPager({ walk, index, onSwipe }: PhotoPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const { fileStore } = useServices();
  const [enlargedPhoto, setEnlargedPhoto] = useState<Photo | null>(null);
  const carouselRef = useRef<CarouselRef>(null);
  const [previousWindowStart, setPreviousWindowStart] = useState(0);
  const windowStart = updatePagerWindow(previousWindowStart, index, walk.photos.length);
  if (windowStart !== previousWindowStart) setPreviousWindowStart(windowStart);
  const pageIndex = index - windowStart;
  const getUri = ({ file }: Photo): string => fileStore.getFileUri(`${walk.directory}/${file}`);

  useEffect(() => {
    const carousel = carouselRef.current;
    // A longer animation would mount and decode every photo that it passes.
    const animated = carousel !== null && Math.abs(carousel.getCurrentIndex() - pageIndex) <= 1;
    carousel?.scrollTo({ index: pageIndex, animated });
  }, [pageIndex]);

  return (
    <>
      <Carousel
        key={windowStart}
        ref={carouselRef}
        data={walk.photos.slice(windowStart, windowStart + PAGER_WINDOW_SIZE)}
        defaultIndex={pageIndex}
        itemSize={width}
        renderWindowSize={RENDER_WINDOW_SIZE}
        animation={PAGE_ANIMATION}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={(snappedIndex) => {
          if (snappedIndex !== pageIndex) onSwipe(windowStart + snappedIndex);
        }}
        renderItem={({ item }) => (
          <PhotoPage
            photo={item}
            uri={getUri(item)}
            isCurrent={item.seq === index}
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
