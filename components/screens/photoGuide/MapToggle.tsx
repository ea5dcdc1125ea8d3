import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TouchTarget } from '@/components/buttons/TouchTarget';
import { WalkImage } from '@/components/geology/WalkImage';
import { Icon } from '@/components/icons/Icon';
import { RADIUS, SPACING } from '@/constants/layout';
import { useServices } from '@/context/services/ServicesContext';
import { useTheme } from '@/context/theme/ThemeProvider';

import { PhotoMap, type PhotoMapProps } from './PhotoMap';

interface MapToggleProps extends Omit<PhotoMapProps, 'isExpanded'> {
  isMapExpanded: boolean;
  onPress(): void;
}

/** The mini-map, which trades places with the photo when pressed. */
export function MapToggle({ isMapExpanded, onPress, ...mapProps }: MapToggleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fileStore } = useServices();
  const { walk, photo } = mapProps;
  return (
    <TouchTarget
      aria-label={t(isMapExpanded ? 'photoGuide.collapseMap' : 'photoGuide.expandMap')}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <View aria-hidden style={styles.picture}>
        {isMapExpanded ? (
          <WalkImage uri={fileStore.getFileUri(`${walk.directory}/${photo.file}`)} />
        ) : (
          <PhotoMap {...mapProps} />
        )}
      </View>
      <View style={[styles.expandIcon, { backgroundColor: colors.imageScrim }]}>
        <Icon name="arrow-expand" size={14} color={colors.onImage} />
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  tile: { height: '100%', aspectRatio: 1, overflow: 'hidden', borderRadius: RADIUS.md },
  picture: { flex: 1, pointerEvents: 'none' },
  expandIcon: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
