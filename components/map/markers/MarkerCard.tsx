import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import { Sheet, SHEET_CLOSE_BUTTON_CLEARANCE } from '@/components/modals/Sheet';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { MAP_SHEET_HEIGHT_RATIO } from '@/constants/map';
import { useServices } from '@/context/services/ServicesContext';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useFormatters } from '@/hooks/format/useFormatters';
import { usePositionFormatters } from '@/hooks/map/usePositionFormatters';
import { usePosition } from '@/hooks/position/usePosition';
import { formatGridReference } from '@/utils/geodesy/gridReference';
import type { LatLon } from '@/utils/geodesy/types';
import type { Marker } from '@/utils/mapStyle/markers';
import { calculateDirection } from '@/utils/position/direction';
import { findIntervalById } from '@/utils/timescale/findInterval';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

import { MarkerIcon } from './MarkerIcon';
import { MarkerPhoto } from './MarkerPhoto';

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

/** The card of a waypoint, history feature or selfie spot. The map stays usable behind it. */
export function MarkerCard({ walk, marker, onClose }: MarkerCardProps): ReactElement {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const { title, period, text, imageFile } = useCardContent(walk, marker);
  return (
    <Sheet hasBackdrop={false} maxHeightRatio={MAP_SHEET_HEIGHT_RATIO} onClose={onClose}>
      <View style={styles.header}>
        <MarkerIcon category={marker.category} size={48} />
        <View style={styles.text}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {joinParts([t(`markerCard.categories.${marker.category}`), period])}
          </AppText>
        </View>
      </View>
      {text ? <AppText>{text}</AppText> : null}
      {imageFile !== undefined && (
        <MarkerPhoto
          uri={fileStore.getFileUri(`${walk.directory}/${imageFile}`)}
          title={title}
          contentFit={marker.type === 'selfie' ? 'contain' : 'cover'}
        />
      )}
      <MarkerLocation position={marker.position} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginLeft: -SPACING.xs,
    paddingRight: SHEET_CLOSE_BUTTON_CLEARANCE,
  },
  text: { flex: 1 },
  location: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
