import { hashText } from '../../random';
import { darkenColor } from '../svg/color';
import { fillPath, type Markup, outlinePath, strokePath } from '../svg/elements';
import { traceCircles } from '../svg/pathData';
import type { Lithology, SectionUnit } from '../types';

const TILE_SIZE = 48;

/** The conventional ornament of each lithology, as strokes in one tile. */
const ORNAMENTS: Record<Lithology, string> = {
  igneous: 'M6 12h12M12 6v12M30 36h12M36 30v12',
  lava: 'M6 8l6 10l6 -10M30 30l6 10l6 -10',
  sandstone: traceCircles([
    [8, 8, 1],
    [32, 12, 1],
    [20, 24, 1],
    [42, 30, 1],
    [8, 38, 1],
    [28, 42, 1],
  ]),
  conglomerate: traceCircles(
    [
      [12, 12, 7],
      [36, 34, 6],
      [36, 10, 1],
      [12, 36, 1],
    ],
    0.75,
  ),
  limestone: 'M0 12H48M0 36H48M12 12V36M36 0V12M36 36V48',
  mudstone: 'M4 8h18M28 24h16M8 40h18',
  coal: '',
};

/** Fills `pathData` with the colour and the ornament of a rock unit. */
export function fillUnit(
  pathData: string,
  { colorHex, lithology, dipDeg = 0 }: SectionUnit,
): Markup {
  const ornament = strokePath(ORNAMENTS[lithology], darkenColor(colorHex, 0.26), 2.2);
  const id = `ornament-${hashText(ornament + dipDeg)}`;
  return [
    `<pattern id="${id}" width="${TILE_SIZE}" height="${TILE_SIZE}" patternUnits="userSpaceOnUse" patternTransform="rotate(${dipDeg})">${ornament}</pattern>`,
    fillPath(pathData, colorHex),
    outlinePath(pathData, `url(#${id})`, darkenColor(colorHex, 0.5), 2.5),
  ];
}
