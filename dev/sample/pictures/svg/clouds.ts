import type { Random } from '../../random';
import { fillPath, type Markup } from './elements';
import { createArray } from './geometry';
import { formatPoint } from './pathData';

/** Returns a flat-based outline of `lobeCount` arcs, centred on the origin. */
function traceCumulus(random: Random, width: number, height: number, lobeCount: number): string {
  const arcs = createArray(lobeCount, (index) => {
    const isLast = index === lobeCount - 1;
    const fraction = isLast ? 1 : (index + 1 + random.getNumber(-0.25, 0.25)) / lobeCount;
    const y = -height * Math.sin(fraction * Math.PI) ** 2 * random.getNumber(0.6, 1);
    const radius = (width / lobeCount) * 0.6;
    return `A${formatPoint([radius, radius * 0.9])} 0 0 1 ${formatPoint([(fraction - 0.5) * width, y])}`;
  });
  return `M${-width / 2} 0${arcs.join('')}Z`;
}

/** Draws a cumulus cloud about 320 wide, with its base centred on the origin. */
export function drawCumulus(random: Random, color: string, shadeColor: string): Markup {
  const width = random.getNumber(260, 400);
  return [
    fillPath(
      traceCumulus(random, width, random.getNumber(55, 100), random.getInteger(5, 7)),
      color,
    ),
    fillPath(traceCumulus(random, width * 0.8, 24, 6), shadeColor),
    fillPath(`M${-width * 0.68} 0Q0 -14 ${width * 0.68} 0Q0 12 ${-width * 0.68} 0`, shadeColor),
  ];
}
