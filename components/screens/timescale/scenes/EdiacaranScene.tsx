import type { ReactElement } from 'react';
import { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { EDIACARAN_COLORS as COLORS } from '@/constants/timescale/sceneColors';

const FROND_TRANSFORMS = [
  'translate(38 146) rotate(6) scale(0.75)',
  'translate(84 152) rotate(10) scale(1.15)',
  'translate(138 142) rotate(13) scale(0.6)',
  'translate(196 140) rotate(9) scale(0.85)',
];

const FROND_RIBS = [5, 9, 11, 11, 10, 8, 5]
  .map(
    (halfWidth, index) => `M${-halfWidth} ${-29 - index * 9}L0 ${-22 - index * 9}l${halfWidth} -7`,
  )
  .join('');

const DISC_RIBS = [4.5, 6, 7, 7, 7, 6, 4.5]
  .map(
    (halfHeight, index) =>
      `M${145 + index * 5} ${156 - halfHeight}q3 ${halfHeight} 0 ${2 * halfHeight}`,
  )
  .join('');

/** Back to front. */
const PILLOWS = [
  { cx: 338, cy: 100, rx: 24 },
  { cx: 304, cy: 116, rx: 22 },
  { cx: 350, cy: 124, rx: 26 },
  { cx: 276, cy: 137, rx: 21 },
  { cx: 318, cy: 142, rx: 25 },
  { cx: 358, cy: 151, rx: 22 },
];

const BUBBLES = [
  { cx: 330, cy: 74, r: 2.5 },
  { cx: 338, cy: 60, r: 3.5 },
  { cx: 329, cy: 42, r: 4.5 },
];

/** Charnia fronds, a Dickinsonia and pillow lava on the sea floor, in a 360 × 170 view box. */
export function EdiacaranScene(): ReactElement {
  return (
    <>
      <Defs>
        <LinearGradient id="ediacaran-water" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={COLORS.waterTop} />
          <Stop offset={1} stopColor={COLORS.waterBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={360} height={140} fill="url(#ediacaran-water)" />
      <Path
        d="M60 0h34L50 130H0zM160 0h22l-30 130h-40zM250 0h36l-22 130h-52z"
        fill={COLORS.light}
        opacity={0.1}
      />
      <Path d="M0 122q70-14 150-2t210-14v50H0z" fill={COLORS.farFloor} />
      <Path d="M0 138q90-12 180-4t180-2v38H0z" fill={COLORS.floor} />
      <Path d="M0 158q50-12 120-4t130-4q-30 18-120 17T0 170z" fill={COLORS.mat} opacity={0.55} />

      {FROND_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Ellipse rx={8} ry={2.5} fill={COLORS.frondRib} />
          <Path d="M0-16C-18-34-16-68 0-94C16-68 18-34 0-16z" fill={COLORS.frond} />
          <Path
            d={`M0 0V-88${FROND_RIBS}`}
            fill="none"
            stroke={COLORS.frondRib}
            strokeWidth={1.5}
          />
        </G>
      ))}
      <Ellipse cx={161} cy={156} rx={22} ry={8} fill={COLORS.disc} />
      <Path d={`M141 156h40${DISC_RIBS}`} fill="none" stroke={COLORS.frondRib} />

      {PILLOWS.map((pillow) => (
        <Ellipse
          key={pillow.cx}
          {...pillow}
          ry={pillow.rx * 0.66}
          fill={COLORS.basalt}
          stroke={COLORS.basaltRim}
          strokeWidth={2.5}
        />
      ))}
      <Path
        d="M324 96l9-4 6 5 10-5M339 97l-2 8M296 113l7 3 8-5"
        fill="none"
        stroke={COLORS.lava}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
      {BUBBLES.map((bubble) => (
        <Circle key={bubble.cy} {...bubble} fill={COLORS.light} opacity={0.35} />
      ))}
    </>
  );
}
