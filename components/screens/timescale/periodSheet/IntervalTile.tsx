import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import { RADIUS } from '@/constants/layout';
import type { TimeInterval } from '@/constants/timescale/intervals';
import { getReadableTextColor } from '@/utils/color/contrast';

import { INTERVAL_ICONS } from '../intervalIcons';

export function IntervalTile({ interval }: { interval: TimeInterval }): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: interval.colorHex }]}>
      <Icon name={INTERVAL_ICONS[interval.id]} color={getReadableTextColor(interval.colorHex)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 8, borderRadius: RADIUS.sm },
});
