import { parseLocations } from '../gazetteer';
import { ROCK_UNIT_IDS, ROCK_UNITS } from '../rockUnits';
import { WALKS } from '../walks/allWalks';

describe('parseLocations', () => {
  it('gives a name and its coordinates the same point', () => {
    const [named, numeric] = parseLocations('Martley=40; 52.2365,-2.3587=40');
    expect(named).toEqual(numeric);
  });

  it('defaults the value of a summit to its height', () => {
    expect(parseLocations('May Hill')[0].value).toBe(296);
  });

  it('names an unknown place in its error', () => {
    expect(() => parseLocations('Martley; Atlantis')).toThrow('"Atlantis"');
  });
});

it('lists the rock units oldest first, without overlapping ages', () => {
  const agesMa = ROCK_UNIT_IDS.flatMap((id) => ROCK_UNITS[id].ageRangeMa);
  expect(agesMa).toEqual(agesMa.toSorted((first, second) => second - first));
});

it('gives each rock unit its own colour', () => {
  expect(new Set(ROCK_UNIT_IDS.map((id) => ROCK_UNITS[id].colorHex)).size).toBe(
    ROCK_UNIT_IDS.length,
  );
});

it.each(WALKS)('gives $walkId at least two diagrams', ({ diagramIds }) => {
  expect(new Set(diagramIds).size).toBeGreaterThanOrEqual(2);
});
