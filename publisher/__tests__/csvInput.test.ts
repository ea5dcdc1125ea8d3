import { calculateDistanceM } from '@/utils/geodesy/distance';

import { createImage, readTestSource } from './support/testSource';

const readWaypointsCsv = (content) => readTestSource({ 'walks/ridge/waypoints.csv': content });

describe('a CSV file as spreadsheets save it', () => {
  const CLEAN = 'type,title,lat,lon\ncafe,Café,52.101,-2.34\ngate,Gate,52.102,-2.34\n';

  test.each([
    ['clean', CLEAN],
    ['with a byte-order mark', `\uFEFF${CLEAN}`],
    ['with CRLF line ends', CLEAN.replaceAll('\n', '\r\n')],
    ['with semicolons', CLEAN.replaceAll(',', ';')],
    ['with tabs', CLEAN.replaceAll(',', '\t')],
    ['with decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
    ['with blank rows', CLEAN.replaceAll('\n', '\n\n,,,\n')],
    ['with a title row', `Waypoints; draft 2,,,\n${CLEAN}`],
    [
      'with other header case',
      CLEAN.replace('type,title,lat,lon', 'TYPE, Title,Latitude,Longitude'),
    ],
    ['with everyday type names', CLEAN.replace('cafe,', 'Café,').replace('gate,', 'kissing gate,')],
    ['with decomposed accents', CLEAN.normalize('NFD')],
  ])('gives the same waypoints %s', async (_, content) => {
    const { walk } = await readWaypointsCsv(content);

    expect(walk.waypoints).toEqual([
      { type: 'cafe', title: 'Café', text: '', lat: 52.101, lon: -2.34 },
      { type: 'gate', title: 'Gate', text: '', lat: 52.102, lon: -2.34 },
    ]);
  });

  test.each(['latin1', 'utf16le'])('is refused in %s, with advice', async (encoding) => {
    const { errors } = await readWaypointsCsv(Buffer.from(CLEAN, encoding));

    expect(errors).toEqual([expect.stringMatching(/^walks\/ridge\/waypoints.csv: .*"CSV UTF-8"/)]);
  });

  test('warns about a column that it ignores', async () => {
    const { warnings } = await readWaypointsCsv('type,title,txet,lat,lon\n');

    expect(warnings).toContainEqual(expect.stringContaining('Column "txet" is ignored'));
  });
});

test.each([
  ['SO768452', 75],
  ['so 7688 4522', 10],
  ['SO 76886 45224', 5],
  ['S O 7688645224', 5],
])('the grid reference %s is within %d m of the point', async (gridRef, toleranceM) => {
  const { walk } = await readWaypointsCsv(`type,title,gridRef\ngate,Gate,${gridRef}`);

  const distanceM = calculateDistanceM(walk.waypoints[0], { lat: 52.10486, lon: -2.33888 });
  expect(distanceM).toBeLessThan(toleranceM);
});

describe('an error names the file, row and value', () => {
  test.each([
    ['swapped axes', 'gate,Gate,-2.34,52.101', 'lat -2.34 and lon 52.101 are swapped'],
    ['a distant position', 'gate,Gate,52.11,-2.35', 'lat 52.11, lon -2.35 is 683 m from the route'],
    ['an unknown type', 'pub,Inn,52.11,-2.34', 'type "pub" must be one of: stile, gate'],
    ['text for a number', 'gate,Gate,north,-2.34', 'lat "north" must be a number'],
    ['a blank title', 'gate,,52.11,-2.34', 'title is missing'],
    ['no position', 'gate,Gate', 'The position is missing'],
    ['a short grid reference', 'gate,Gate,,,SO7645', 'gridRef "SO7645" must be two letters'],
    ['two positions', 'gate,Gate,52.12,-2.34,SO768452', 'gridRef "SO768452" is 16'],
    ['an unknown photo', 'gate,Gate,52.11,-2.34,,a.jpg', 'photo "a.jpg" is not one of'],
    ['a surplus cell', 'gate,Gate,52.11,-2.34,,,extra', '"extra" is beyond the last column'],
  ])('for a waypoint with %s', async (_, row, expectedText) => {
    const { errors } = await readWaypointsCsv(`type,title,lat,lon,gridRef,photo\n\n${row}`);

    expect(errors).toEqual([
      expect.stringContaining(`walks/ridge/waypoints.csv, row 3: ${expectedText}`),
    ]);
  });

  test.each([
    ['reversed ages', 'b,B,430,420', 'ageTopMa 430 is above ageBaseMa 420'],
    ['an ambiguous age', 'b,B,0.5,"1,200"', 'ageBaseMa "1,200" is ambiguous'],
    ['a repeated id', 'a,B,1,2', 'id "a" is used by an earlier row'],
    ['an unknown illustration', 'b,B,1,2,reef', 'illustrationIds "reef" is not an id'],
  ])('for a rock unit with %s', async (_, row, expectedText) => {
    const { errors } = await readTestSource({
      'rock-units.csv': `id,name,ageTopMa,ageBaseMa,illustrationIds\na,A,1,2\n${row}`,
    });

    expect(errors).toEqual([expect.stringContaining(`rock-units.csv, row 3: ${expectedText}`)]);
  });

  test('for a selfie spot with an unknown period', async () => {
    const { errors } = await readTestSource({
      'overlays/coral.png': await createImage().png().toBuffer(),
      'walks/ridge/selfie-spots.csv':
        'organismName,overlayFile,periodId,lat,lon\nCoral,coral.png,Silurean,52.11,-2.34',
    });

    expect(errors).toEqual([
      expect.stringContaining('selfie-spots.csv, row 2: periodId "Silurean"'),
    ]);
  });
});

test('the errors of every file, row and field are listed in one run', async () => {
  const { errors } = await readTestSource({
    'region.yaml': 'reportEmail: nobody',
    'rock-units.csv': 'id,name,ageTopMa,ageBaseMa\na,A,2,1',
    'walks/ridge/walk.yaml': 'title: Ridge\nversion: 1\nregion: A\ndifficulty: steep\nsummary: B',
    'walks/ridge/waypoints.csv': 'type,title,lat,lon\npub,Inn,53,-2.34\ngate,,52.1,-2.34',
  });

  expect(errors.map((error) => error.split(':')[0])).toEqual([
    'region.yaml, line 1',
    'rock-units.csv, row 2',
    'walks/ridge/walk.yaml, line 4',
    'walks/ridge/waypoints.csv, row 2',
    'walks/ridge/waypoints.csv, row 2',
    'walks/ridge/waypoints.csv, row 3',
  ]);
});
