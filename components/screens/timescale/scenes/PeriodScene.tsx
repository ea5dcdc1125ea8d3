import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { RADIUS } from '@/constants/layout';
import type { IntervalId } from '@/constants/timescale/intervals';

import { CryogenianScene } from './CryogenianScene';
import { EdiacaranScene } from './EdiacaranScene';

const WIDTH = 360;
const HEIGHT = 170;

/** A picture for the two periods of the Malvern rocks, which have no figures to chart. */
export function PeriodScene({ intervalId }: { intervalId: IntervalId }): ReactNode {
  const { t } = useTranslation();
  if (intervalId !== 'cryogenian' && intervalId !== 'ediacaran') return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t(`timescale.scenes.${intervalId}`)}
      style={styles.frame}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {intervalId === 'cryogenian' ? <CryogenianScene /> : <EdiacaranScene />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', aspectRatio: WIDTH / HEIGHT, borderRadius: RADIUS.md },
});
