import { addAlpha, darkenColor, lightenColor } from '../svg/color';
import { fillCircles, fillGradient, fillPath, type Markup, strokePath } from '../svg/elements';
import { type Circle, createArray, type Point, sampleRange } from '../svg/geometry';
import { formatPoint, traceArea, traceLeaf, tracePolygon } from '../svg/pathData';
import { clusterCircles, scatterCircles } from '../svg/scatter';
import { CREST_Y, getUnitsPerMetre, VIEW_HEIGHT, type ViewContext } from './context';
import { scatterOnGround } from './placement';
import type { RouteLayout } from './route';

const BLUEBELL_COLORS = ['#7470d8', '#948ce8', '#6460c4'];

/** Draws a crop whose rows converge on the vanishing point, with a grass margin for the route. */
function drawCrop({ random, palette, getCrestY }: ViewContext): Markup {
  const projectRow = (offsetM: number): Point[] => {
    const farX = offsetM * getUnitsPerMetre(CREST_Y);
    return [
      [farX, getCrestY(farX)],
      [offsetM * getUnitsPerMetre(VIEW_HEIGHT), VIEW_HEIGHT],
    ];
  };
  const traceRow = (fromM: number, toM: number): string =>
    tracePolygon([...projectRow(fromM), ...projectRow(toM).reverse()]);
  const signs = random.pickItem([[-1], [1], [-1, 1]]);
  return signs.map((sign) => {
    const farEdge = sampleRange(1.7, 30, 20, (offsetM) => projectRow(sign * offsetM)[0]);
    const field = tracePolygon([...farEdge, projectRow(sign * 30)[1], projectRow(sign * 1.7)[1]]);
    const rows = createArray(36, (row) =>
      traceRow(sign * (2 + row * 0.75), sign * (2.16 + row * 0.75)),
    );
    return [
      fillGradient(field, [lightenColor(palette.crop, 0.3), palette.crop]),
      fillPath(rows, '#7a5a2030'),
    ];
  });
}

export function drawGround(context: ViewContext): Markup {
  const { scene, random, palette, halfWidth, getCrestY } = context;
  const crest = sampleRange(-halfWidth, halfWidth, 24, (x): Point => [x, getCrestY(x)]);
  const traceSwathes = (): string[] =>
    scatterCircles(random, 8, [-halfWidth, halfWidth], [760, VIEW_HEIGHT], [1.6, 3.2]).map(
      ([x, y, lengthM]) => {
        const length = lengthM * getUnitsPerMetre(y);
        return traceLeaf([x - length, y], [x + length, y + random.getNumber(-16, 16)], 0.06);
      },
    );
  return [
    fillGradient(traceArea(crest, VIEW_HEIGHT), [
      lightenColor(palette.ground, 0.24),
      palette.ground,
      darkenColor(palette.ground, 0.2),
    ]),
    fillPath(traceSwathes(), '#fff6b022'),
    fillPath(traceSwathes(), '#1c402814'),
    scene.setting === 'arable' ? drawCrop(context) : '',
  ];
}

function traceTuft({ random }: ViewContext, [x, y]: Point): string[] {
  const height = getUnitsPerMetre(y) * random.getNumber(0.1, 0.22);
  return [-1, -0.3, 0.3, 1].map((lean) => {
    const tip: Point = [
      lean * height * random.getNumber(0.3, 0.7),
      -height * random.getNumber(0.6, 1.1),
    ];
    const base = formatPoint([x + lean * height * 0.2, y]);
    const inward = formatPoint([height * 0.14 - tip[0], -tip[1]]);
    return `M${base}q${formatPoint([0, tip[1] * 0.6])} ${formatPoint(tip)}l${inward}Z`;
  });
}

function drawFlowerDrift(context: ViewContext, center: Point, color: string): Markup {
  const { random, palette } = context;
  const unit = getUnitsPerMetre(center[1]);
  const heads = clusterCircles(random, 11, center, [unit * 0.55, unit * 0.14], unit * 0.03).map(
    ([x, y, radius]): Circle => [x, y - unit * random.getNumber(0.08, 0.2), radius],
  );
  const stems = heads.map(([x, y]) => `M${formatPoint([x, y])}l2 ${Math.round(unit * 0.14)}`);
  const isBluebell = BLUEBELL_COLORS.includes(color);
  const centers = heads.map(([x, y, radius]): Circle => [x, y, radius * 0.36]);
  return [
    strokePath(stems, darkenColor(palette.grass, 0.3), unit * 0.008),
    fillCircles(heads, color, isBluebell ? 1.7 : 0.8),
    !isBluebell && unit > 130 ? fillCircles(centers, '#d8961c') : '',
  ];
}

export function drawGroundCover(context: ViewContext, layout: RouteLayout): Markup {
  const { scene, random, palette } = context;
  const scatterPoints = (count: number, marginM: number): Point[] =>
    scatterOnGround(context, layout, count, [770, VIEW_HEIGHT + 20], { marginM, isTall: false });
  const drawTufts = (color: string): string =>
    fillPath(
      scatterPoints(64, 0).map((point) => traceTuft(context, point)),
      color,
    );

  const hasBluebells = scene.setting === 'wood' && scene.season === 'spring';
  const flowerColors = hasBluebells
    ? BLUEBELL_COLORS
    : createArray(2, () => random.pickItem(palette.flowers));
  const driftCount = hasBluebells ? 36 : random.getInteger(4, scene.season === 'autumn' ? 7 : 18);
  const drifts = scatterPoints(driftCount, 0.55);
  const carpet = drifts.map(([x, y]): Circle => [x, y - 6, getUnitsPerMetre(y) * 0.8]);
  return [
    hasBluebells ? fillCircles(carpet, addAlpha(BLUEBELL_COLORS[0], 0.55), 0.2) : '',
    drawTufts(darkenColor(palette.ground, 0.26)),
    drawTufts(lightenColor(palette.ground, 0.3)),
    drifts.map((center) => drawFlowerDrift(context, center, random.pickItem(flowerColors))),
  ];
}
