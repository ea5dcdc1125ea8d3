import type { ReactElement } from 'react';
import { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { CRYOGENIAN_COLORS as COLORS } from '@/constants/timescale/sceneColors';

const ASH_CLOUDS = [
  { cx: 236, cy: 26, r: 6 },
  { cx: 244, cy: 18, r: 9 },
  { cx: 258, cy: 13, r: 11 },
  { cx: 276, cy: 10, r: 12 },
  { cx: 295, cy: 9, r: 9 },
];

const CRYSTALS = [
  [186, 148],
  [198, 139],
  [201, 156],
  [268, 139],
  [272, 155],
  [286, 146],
]
  .map(([x, y]) => `M${x - 2.5} ${y}h5M${x} ${y - 2.5}v5`)
  .join('');

/** A section through a volcanic arc on a frozen Earth, in a 360 × 170 view box. */
export function CryogenianScene(): ReactElement {
  return (
    <>
      <Defs>
        <LinearGradient id="cryogenian-sky" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={COLORS.skyTop} />
          <Stop offset={1} stopColor={COLORS.skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={360} height={100} fill="url(#cryogenian-sky)" />
      <Circle cx={58} cy={44} r={24} fill={COLORS.sun} opacity={0.25} />
      <Circle cx={58} cy={44} r={11} fill={COLORS.sun} />
      <G opacity={0.75}>
        {ASH_CLOUDS.map((cloud) => (
          <Circle key={cloud.cx} {...cloud} fill={COLORS.ash} />
        ))}
      </G>

      <Path d="M90 96l52-38h9l40 38zM268 96l50-46h10l32 26v20z" fill={COLORS.farSnow} />
      <Path d="M151 58l40 38h-36l-8-20zM328 50l32 26v20h-26l-11-26z" fill={COLORS.snowShadow} />
      <Rect y={95} width={360} height={75} fill={COLORS.upperCrust} />
      <Path d="M0 128q90-16 180-10t180-4v56H0z" fill={COLORS.middleCrust} />
      <Path d="M0 150q90-10 180-4t180-6v30H0z" fill={COLORS.lowerCrust} />
      <Path d="M0 96h150q-40 20-150 24z" fill={COLORS.sea} />
      <Path
        d="M0 88l40-2 30 3 45-3 45 2q44-18 67-54h16q22 36 66 53l51-2v14H0z"
        fill={COLORS.snow}
      />
      <Path d="M236 34h7q22 36 66 53l-42 6-16-22-4 6z" fill={COLORS.snowShadow} />
      <Path d="M30 88l5 11M76 89l-4 10M112 87l4 12" stroke={COLORS.snowShadow} strokeWidth={1.5} />

      <Ellipse cx={235} cy={147} rx={62} ry={20} fill={COLORS.diorite} />
      <Path d={CRYSTALS} stroke={COLORS.snow} strokeOpacity={0.75} strokeWidth={1.2} />
      <Path d="M229 34h12l-4 6-1 40 3 30-1 26h-7l3-26-1-30V40z" fill={COLORS.magma} />
      <Ellipse cx={235} cy={146} rx={28} ry={12} fill={COLORS.magma} />
      <Ellipse cx={235} cy={146} rx={14} ry={5.5} fill={COLORS.magmaCore} />
    </>
  );
}
