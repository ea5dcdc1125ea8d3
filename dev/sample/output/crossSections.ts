import type { DiagramDefinition, PointsText } from '../content/diagrams';
import { describeRockAge, ROCK_UNITS } from '../content/rockUnits';
import type { CrossSection, SectionPoint, SectionUnit } from '../pictures/types';

export function createCrossSection(diagram: DiagramDefinition): CrossSection {
  return {
    ...diagram,
    surface: parsePoints(diagram.surface),
    units: diagram.units.map(createSectionUnit),
    boundaries: diagram.boundaries.map(([kind, points]) => ({ kind, points: parsePoints(points) })),
    labels: diagram.labels.map(([text, target]) => ({ text, target: parsePoints(target)[0] })),
  };
}

function createSectionUnit([
  rockUnitId,
  topEdge,
  dipDeg,
]: DiagramDefinition['units'][number]): SectionUnit {
  const { name, colorHex, pattern } = ROCK_UNITS[rockUnitId];
  const points = parsePoints(topEdge);
  const [, lastY] = points[points.length - 1];
  const { period, ageText } = describeRockAge(rockUnitId);
  return {
    name,
    detail: `${period.name} · ${ageText}`,
    colorHex,
    lithology: pattern,
    outline: [...points, [100, lastY], [100, 0], [points[0][0], 0]],
    dipDeg,
  };
}

function parsePoints(text: PointsText): SectionPoint[] {
  return text.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map(Number);
    return [x, y];
  });
}
