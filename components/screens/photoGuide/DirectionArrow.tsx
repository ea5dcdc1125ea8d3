import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LIGHT_COLORS } from '@/constants/colors/lightColors';
import { calculateTurnDeg, getCompassPoint } from '@/utils/geodesy/bearing';
import type { Photo } from '@/utils/walkPackage/contentSchemas';

/** Points up, about the origin. */
const ARROW_PATH = 'M0-40L31-4H13V38H-13V-4H-31Z';

/** Foreshortens the arrow, so that it seems to lie on the ground. */
const GROUND_SCALE = 0.8;

/** Points in the direction to walk, relative to the direction that the camera faced. */
export function DirectionArrow({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation();
  const turnDeg = calculateTurnDeg(photo.cameraBearingDeg, photo.bearingDeg);
  const transform = `scale(1 ${GROUND_SCALE}) rotate(${turnDeg})`;
  const direction = t(`compass.${getCompassPoint(photo.bearingDeg)}`);

  return (
    <View
      accessible
      role="img"
      aria-label={t('photoGuide.head', { direction })}
      style={styles.arrow}
    >
      <Svg width="100%" height="100%" viewBox="-50 -45 100 95">
        <Path
          d={ARROW_PATH}
          transform={`translate(0 5) ${transform}`}
          fill={LIGHT_COLORS.text}
          stroke={LIGHT_COLORS.text}
          strokeWidth={6}
          strokeLinejoin="round"
          opacity={0.25}
        />
        <Path
          d={ARROW_PATH}
          transform={transform}
          fill={LIGHT_COLORS.onImage}
          stroke={LIGHT_COLORS.route}
          strokeWidth={4.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  arrow: { position: 'absolute', bottom: '3%', alignSelf: 'center', height: '26%', aspectRatio: 1 },
});
