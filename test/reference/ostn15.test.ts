import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'csv-parse/sync';

import { getGeoidHeightM } from '@/utils/geodesy/geoid';
import { convertToNationalGrid } from '@/utils/geodesy/nationalGrid';

function readTestFile(kind: 'Input' | 'Output') {
  const fileName = `OSTN15_OSGM15_Test${kind}_ETRStoOSGB.txt`;
  const text = readFileSync(join(process.env.REFERENCE_DIRECTORY, 'ostn15', fileName));
  return parse(text, { columns: true, cast: true, skip_empty_lines: true });
}

const outputs = readTestFile('Output');
const testPoints = readTestFile('Input').map((input) => ({
  id: input.PointID,
  position: { lat: input['ETRS89 Latitude'], lon: input['ETRS Longitude'] },
  expected: outputs.find((output) => output.PointID === input.PointID),
}));

it('reads all 40 Ordnance Survey test points', () => {
  expect(testPoints).toHaveLength(40);
});

it.each(testPoints)('converts $id to within 5 m', ({ position, expected }) => {
  const { eastingM, northingM } = convertToNationalGrid(position);
  expect(Math.hypot(eastingM - expected.OSGBEast, northingM - expected.OSGBNorth)).toBeLessThan(5);
});

it.each(testPoints)('gives the geoid height at $id to within 1.5 m', ({ position, expected }) => {
  expect(Math.abs(getGeoidHeightM(position) - expected.Sg)).toBeLessThan(1.5);
});
