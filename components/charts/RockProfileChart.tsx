import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/context/theme/ThemeProvider';
import { createProfileShape, type ProfileShape } from '@/utils/charts/profileShape';
import type { DistanceRange } from '@/utils/charts/rockBands';
import { clamp } from '@/utils/geodesy/interpolate';
import type { RockProfile } from '@/utils/walkPackage/contentSchemas';

import { ProfileCursor } from './ProfileCursor';
import { ProfileDot } from './ProfileDot';

interface RockProfileChartProps {
  profile: RockProfile;
  height: number;
  /** The part of the route to draw, such as a stage. Defaults to all of it. */
  range?: DistanceRange;
  walkerDistanceM?: number | null;
}

/** The elevation profile, coloured by rock. Dragging along it names the rock and its age. */
export function RockProfileChart({
  profile,
  height,
  range,
  walkerDistanceM,
}: RockProfileChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const startM = range?.startM ?? 0;
  const endM = range?.endM ?? profile.lengthM;
  // Kept across fixes, which change only `walkerDistanceM`.
  const shape = useMemo(
    () => createProfileShape(profile, { startM, endM }, width, height),
    [profile, startM, endM, width, height],
  );
  const walkerRatio =
    typeof walkerDistanceM === 'number'
      ? clamp((walkerDistanceM - startM) / (endM - startM), 0, 1)
      : null;

  return (
    <View
      testID="rock-profile"
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <ProfileDrawing shape={shape} width={width} height={height} />
      {walkerRatio !== null && <WalkerMarker x={walkerRatio * width} y={shape.getY(walkerRatio)} />}
      <ProfileCursor shape={shape} width={width} lengthM={endM - startM} />
    </View>
  );
}

function ProfileDrawing({
  shape,
  width,
  height,
}: {
  shape: ProfileShape;
  width: number;
  height: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.drawing}>
      <Svg width={width} height={height}>
        {shape.bands.map(({ rock, startRatio, path }) => {
          const color = rock?.colorHex ?? colors.separator;
          return <Path key={startRatio} d={path} fill={color} stroke={color} strokeWidth={0.5} />;
        })}
        <Path
          d={shape.skylinePath}
          fill="none"
          stroke={colors.text}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

function WalkerMarker({ x, y }: { x: number; y: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <View
        testID="rock-profile-walker"
        style={[styles.walkedVeil, { width: x, backgroundColor: colors.floating }]}
      />
      <ProfileDot x={x} y={y} color={colors.walker} />
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { overflow: 'hidden', borderBottomLeftRadius: 6, borderBottomRightRadius: 6 },
  walkedVeil: { position: 'absolute', top: 0, bottom: 0, left: 0, opacity: 0.55 },
});
