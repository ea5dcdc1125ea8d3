import {
  CORRIDOR_KINDS,
  CROSSING_KINDS,
  LANDMARK_KINDS,
  SETTINGS,
  type ViewFeature,
  type ViewScene,
} from '../types';
import { createViewContext } from '../view/context';
import { drawCover, drawView } from '../view/drawView';
import { createRouteLayout } from '../view/route';
import { isInWater } from '../view/water';
import { expectValidSvg } from './svgAssertions';

const SCENE: ViewScene = {
  seed: 1,
  season: 'summer',
  light: 'midday',
  skyline: [{ anglesDeg: [-3, -1, -2] }, { anglesDeg: [0, 4, 1] }, { anglesDeg: [2, 0, 3] }],
  bendDeg: 0,
  surface: 'earth',
  setting: 'pasture',
  features: [],
};

const FEATURES: ViewFeature[] = [
  { kind: 'fork', side: 'left', branchSurface: 'lane' },
  ...CROSSING_KINDS.map((kind) => ({ kind })),
  ...[...CORRIDOR_KINDS, ...LANDMARK_KINDS].map((kind) => ({ kind, side: 'left' as const })),
  { kind: 'quarry', side: 'left', colorHex: '#8a7f80', structure: 'massive' },
  { kind: 'quarry', side: 'right', colorHex: '#b8583a', structure: 'crossBedded' },
  { kind: 'outcrop', side: 'right', colorHex: '#bdb8a4', structure: 'bedded' },
];

function createLayout(overrides: Partial<ViewScene>) {
  const context = createViewContext({ ...SCENE, ...overrides }, 600);
  return { context, ...createRouteLayout(context) };
}

describe('drawView', () => {
  it('is deterministic', () => {
    expect(drawView(SCENE)).toBe(drawView(SCENE));
  });

  it('varies with the seed', () => {
    expect(drawView({ ...SCENE, seed: 2 })).not.toBe(drawView(SCENE));
  });

  it.each(FEATURES)('produces valid SVG with the feature $kind', (feature) => {
    expectValidSvg(drawView({ ...SCENE, features: [feature] }));
  });
});

describe('drawCover', () => {
  it.each(SETTINGS)('produces valid SVG in the setting %s', (setting) => {
    expectValidSvg(drawCover({ ...SCENE, setting }));
  });
});

describe('createRouteLayout', () => {
  it.each([-150, -30, 30, 150])('ends on the side of a %d° bend', (bendDeg) => {
    const [endX] = createLayout({ bendDeg }).line.at(-1)!;
    expect(Math.sign(endX)).toBe(Math.sign(bendDeg));
  });

  it('leaves by the side of the frame at a turn beyond a gate', () => {
    const { context, line } = createLayout({ bendDeg: 90, features: [{ kind: 'gate' }] });
    expect(line.at(-1)![0]).toBeGreaterThan(context.halfWidth);
  });

  it.each([-90, 0, 90])(
    'keeps a right branch to the right of a route that bends %d°',
    (bendDeg) => {
      const { line, branch } = createLayout({
        bendDeg,
        features: [{ kind: 'fork', side: 'right', branchSurface: 'earth' }],
      });
      expect(branch!.line.at(-1)![0]).toBeGreaterThan(line.at(-1)![0]);
    },
  );

  it.each(['river', 'canal'] as const)('stays out of a %s that it bends towards', (kind) => {
    const { context, line } = createLayout({ bendDeg: 90, features: [{ kind, side: 'right' }] });
    expect(line.filter((point) => isInWater(context, point))).toEqual([]);
  });
});
