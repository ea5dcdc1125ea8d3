import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { IconButton } from '@/components/buttons/IconButton';
import { Icon } from '@/components/icons/Icon';
import { MapPanel } from '@/components/map/MapPanel';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/context/services/ServicesContext';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useFormatters } from '@/hooks/format/useFormatters';
import { usePositionFormatters } from '@/hooks/map/usePositionFormatters';
import { useBackButton } from '@/hooks/navigation/useBackButton';
import { usePosition } from '@/hooks/position/usePosition';
import { formatGridReference } from '@/utils/geodesy/gridReference';
import type { LatLon } from '@/utils/geodesy/types';
import type { Marker } from '@/utils/mapStyle/markers';
import { calculateDirection } from '@/utils/position/direction';
import { findIntervalById } from '@/utils/timescale/findInterval';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

import { MarkerIcon } from './MarkerIcon';
import { MarkerPhoto } from './MarkerPhoto';

/** The largest share of the window's height. Taller content scrolls. */
const MAX_HEIGHT_RATIO = 0.48;

interface CardContent {
  title: string;
  period?: string;
  text?: string;
  imageFile?: string;
}

function useCardContent(walk: WalkContent, marker: Marker): CardContent {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  switch (marker.type) {
    case 'waypoint': {
      const { title, text, photoId } = marker.waypoint;
      return { title, text, imageFile: walk.photos.find(({ id }) => id === photoId)?.file };
    }
    case 'history': {
      const { name, periodText, text } = marker.historyFeature;
      return { title: name, period: periodText, text };
    }
    case 'selfie': {
      const { organismName, periodId, radiusM, overlayFile } = marker.selfieSpot;
      return {
        title: organismName,
        period: findIntervalById(periodId)?.name,
        text: t('markerCard.selfieText', { radius: formatDistance(radiusM).text }),
        imageFile: overlayFile,
      };
    }
  }
}

function joinParts(parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function MarkerLocation({ position }: { position: LatLon }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDirection } = usePositionFormatters();
  const fix = usePosition((state) => state.fix);
  const direction =
    fix && t('markerCard.direction', formatDirection(calculateDirection(fix, position)));
  return (
    <View style={styles.location}>
      <Icon name="map-marker-outline" size={18} color={colors.secondaryText} />
      <AppText variant="caption" color="secondaryText" style={styles.text}>
        {joinParts([formatGridReference(position), direction])}
      </AppText>
    </View>
  );
}

interface MarkerCardProps {
  walk: WalkContent;
  marker: Marker;
  onClose(): void;
}

/** The card of a waypoint, history feature or selfie spot, which replaces the screen's panel. */
export function MarkerCard({ walk, marker, onClose }: MarkerCardProps): ReactElement {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const { height: windowHeight } = useWindowDimensions();
  const { title, period, text, imageFile } = useCardContent(walk, marker);
  useBackButton(onClose, useIsFocused());

  return (
    <MapPanel>
      <Animated.View entering={FadeIn} style={{ maxHeight: windowHeight * MAX_HEIGHT_RATIO }}>
        <View style={styles.header}>
          <MarkerIcon category={marker.category} size={48} />
          <View aria-live="polite" style={styles.text}>
            <AppText variant="heading" role="heading" isCompact>
              {title}
            </AppText>
            <AppText variant="caption" color="secondaryText" isCompact>
              {joinParts([t(`markerCard.categories.${marker.category}`), period])}
            </AppText>
          </View>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.body}>
          {text ? <AppText>{text}</AppText> : null}
          {imageFile !== undefined && (
            <MarkerPhoto
              uri={fileStore.getFileUri(`${walk.directory}/${imageFile}`)}
              title={title}
              contentFit={marker.type === 'selfie' ? 'contain' : 'cover'}
            />
          )}
          <MarkerLocation position={marker.position} />
        </ScrollView>
      </Animated.View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  text: { flex: 1 },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
  location: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
