import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/format/useFormatters';
import { usePhotoSelection } from '@/hooks/photoGuide/usePhotoSelection';
import { useLocationWatch } from '@/hooks/position/useLocationWatch';
import { useVirtualRock } from '@/hooks/position/useVirtualRock';
import { findRockUnit } from '@/utils/geology/rockIndex';
import { isFinishPhoto } from '@/utils/photoGuide/finishPhoto';
import { getWalkSpatialIndex } from '@/utils/position/walkSpatialIndex';
import type { RockUnit } from '@/utils/walkPackage/contentSchemas';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

import { FollowingStatus } from './FollowingStatus';
import { MapToggle } from './MapToggle';
import { PhotoCaption } from './PhotoCaption';
import { PhotoChip } from './PhotoChip';
import { PhotoMap } from './PhotoMap';
import { PhotoPager } from './PhotoPager';
import { PhotoRockCard } from './PhotoRockCard';
import { PhotoScrubber } from './PhotoScrubber';

/** The window height, divided by the font scale, below which the caption and cards shrink. */
const MIN_REGULAR_WINDOW_HEIGHT = 720;

interface PhotoGuideProps {
  /** Has at least one photo. */
  walk: WalkContent;
  isOnTrail: boolean;
  onOpenRock(rockUnit: RockUnit): void;
}

export function PhotoGuide({ walk, isOnTrail, onOpenRock }: PhotoGuideProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const isShort = windowHeight / fontScale < MIN_REGULAR_WINDOW_HEIGHT;
  const { walkId } = walk.manifest.details;
  const { index, isFollowing, browseTo, resumeFollowing } = usePhotoSelection(walkId, isOnTrail);
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const photo = walk.photos[index];
  const isLastPhoto = index === walk.photos.length - 1;
  const rockUnit = findRockUnit(getWalkSpatialIndex(walk).rockIndex, photo);
  useLocationWatch(isOnTrail);
  useVirtualRock(isOnTrail ? null : rockUnit);

  return (
    <>
      <ScreenHeader
        title={t('photoGuide.position', { number: index + 1, total: walk.photos.length })}
        subtitle={
          photo.distanceAlongM < 1
            ? t('photoGuide.atStart')
            : t('photoGuide.fromStart', { distance: formatDistance(photo.distanceAlongM).text })
        }
      />
      <View style={styles.picture}>
        {isMapExpanded ? (
          <PhotoMap walk={walk} photo={photo} hasWalker={isOnTrail} isExpanded />
        ) : (
          <PhotoPager walk={walk} index={index} onSwipe={browseTo} />
        )}
        <View style={styles.chips}>
          {isOnTrail && (
            <FollowingStatus walkId={walkId} isFollowing={isFollowing} onResume={resumeFollowing} />
          )}
          {isLastPhoto && <PhotoChip icon="flag-checkered" label={t('photoGuide.end')} />}
          {isLastPhoto && index > 0 && !isOnTrail && (
            <PhotoChip icon="restart" label={t('photoGuide.restart')} onPress={() => browseTo(0)} />
          )}
        </View>
      </View>
      <PhotoCaption
        key={photo.id}
        photo={photo}
        isFinish={isFinishPhoto(walk, photo)}
        isShort={isShort}
      />
      <View style={[styles.cards, isShort && styles.shortCards]}>
        <MapToggle
          walk={walk}
          photo={photo}
          hasWalker={isOnTrail}
          isMapExpanded={isMapExpanded}
          onPress={() => setIsMapExpanded(!isMapExpanded)}
        />
        <PhotoRockCard rockUnit={rockUnit} isShort={isShort} onOpen={onOpenRock} />
      </View>
      <PhotoScrubber walk={walk} index={index} onChange={browseTo} />
    </>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 3, overflow: 'hidden' },
  chips: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  cards: { flexDirection: 'row', gap: SPACING.md, height: 112, paddingHorizontal: SPACING.lg },
  shortCards: { height: 76 },
});
