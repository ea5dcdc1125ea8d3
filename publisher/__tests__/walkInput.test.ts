import {
  formatGpx,
  formatPoints,
  formatTrack,
  formatWalkYaml,
  readTestSource,
  ROUTE,
} from './support/testSource';

const readRouteGpx = (content) => readTestSource({ 'walks/ridge/route.gpx': content });
const readWalkYaml = (content) => readTestSource({ 'walks/ridge/walk.yaml': content });
const formatSegment = (coords) => `<trkseg>${formatPoints('trkpt', coords)}</trkseg>`;

describe('route.gpx', () => {
  test.each([
    ['GPX 1.0', formatGpx(`<trk>${formatSegment(ROUTE)}</trk>`, '1.0')],
    ['a route', formatGpx(`<rte>${formatPoints('rtept', ROUTE)}</rte>`)],
    ['a byte-order mark', `\uFEFF${formatTrack(ROUTE)}`],
    ['an empty segment', formatGpx(`<trk><trkseg/>${formatSegment(ROUTE)}</trk>`)],
    [
      'several segments',
      formatGpx(`<trk>${formatSegment(ROUTE.slice(0, 2))}${formatSegment(ROUTE.slice(1))}</trk>`),
    ],
    [
      'a route beside the track',
      formatGpx(`<rte>${formatPoints('rtept', ROUTE)}</rte><trk>${formatSegment(ROUTE)}</trk>`),
    ],
  ])('gives the same line with %s', async (_, content) => {
    const { walk } = await readRouteGpx(content);

    expect(walk.routePoints.map(({ lat, lon }) => [lat, lon])).toEqual(ROUTE);
  });

  test.each([
    ['only waypoints', formatGpx(formatPoints('wpt', ROUTE)), 'The file has no line'],
    ['truncated XML', formatTrack(ROUTE).slice(0, -20), 'The file is not valid XML'],
    ['swapped axes', formatTrack(ROUTE.map(([lat, lon]) => [lon, lat])), 'line 3: lat -2.34 and'],
    ['no file', null, 'The file is missing'],
  ])('is an error with %s', async (_, content, expectedText) => {
    expect((await readRouteGpx(content)).errors).toEqual([expect.stringContaining(expectedText)]);
  });

  test('warns about a gap between segments', async () => {
    const { warnings } = await readRouteGpx(
      formatGpx(`<trk>${formatSegment(ROUTE.slice(0, 2))}${formatSegment(ROUTE.slice(2))}</trk>`),
    );

    expect(warnings).toContainEqual(expect.stringContaining('This segment starts 1112 m from'));
  });
});

describe('walk.yaml', () => {
  test('keeps a title that looks like a number as text', async () => {
    const { walk } = await readWalkYaml(formatWalkYaml().replace('Ridge', '1066'));

    expect(walk.settings.title).toBe('1066');
  });

  test.each([
    ['carriage returns', '\n', '\r'],
    ['no-break spaces', ' ', '\u00a0'],
  ])('accepts %s', async (_, character, replacement) => {
    const { walk } = await readWalkYaml(formatWalkYaml().replaceAll(character, replacement));

    expect(walk.settings.summary).toBe('A ridge.');
  });

  test('accepts keys and choices in any case', async () => {
    const { walk } = await readWalkYaml(
      formatWalkYaml().replace('difficulty: easy', 'Difficulty: Hard'),
    );

    expect(walk.settings.difficulty).toBe('hard');
  });

  test.each([
    ['a misspelt key', 'estHour: 3', 'line 6: Key "estHour" is unknown'],
    ['an unquoted colon', 'notice: Closed: lambing', 'line 6: Nested mappings'],
    ['a missing cover', 'cover: view.jpg', 'line 6: cover "view.jpg" is not'],
    ['text that a # would cut short', 'notice: Use gate #3 today', 'line 6: "#3 today"'],
  ])('reports %s with its line', async (_, line, expectedText) => {
    const { errors, warnings } = await readWalkYaml(formatWalkYaml(line));

    expect([...errors, ...warnings]).toContainEqual(expect.stringContaining(expectedText));
  });
});

describe('stages', () => {
  const readStages = (...stages) =>
    readWalkYaml(formatWalkYaml(`stages:\n${stages.map((stage) => `  - ${stage}\n`).join('')}`));

  test('end at the nearest point of the route', async () => {
    const { walk } = await readStages(
      '{ title: A, end: { lat: 52.105, lon: -2.341 } }',
      'title: B',
    );

    expect(walk.stages.map(({ startM, endM }) => [startM, endM].map(Math.round))).toEqual([
      [0, 556],
      [556, 2224],
    ]);
  });

  test('may end at a grid reference', async () => {
    const { walk } = await readStages('{ title: A, end: SO 76886 45224 }', 'title: B');

    expect(walk.stages[0].endM).toBeCloseTo(540, -1);
  });

  test.each([
    [
      'an end over 500 m from the route',
      ['{ title: A, end: { lat: 52.11, lon: -2.35 } }', 'title: B'],
      'line 7: lat 52.11, lon -2.35 is 683 m',
    ],
    [
      'ends out of order',
      ['{ title: A, end: SO768460 }', '{ title: B, end: SO768452 }', 'title: C'],
      'line 8: The end of "B" is not between',
    ],
    ['a missing end', ['title: A', 'title: B'], 'line 7: Stage "A" has no end'],
    ['a last stage that stops short', ['{ title: A, end: SO768452 }'], 'line 7: The last stage'],
  ])('are an error with %s', async (_, stages, expectedText) => {
    expect((await readStages(...stages)).errors).toEqual([expect.stringContaining(expectedText)]);
  });
});

test('a directory name that is not a valid walk id is an error', async () => {
  const { errors } = await readTestSource({
    'walks/My Walk/walk.yaml': formatWalkYaml(),
    'walks/My Walk/route.gpx': formatTrack(ROUTE),
  });

  expect(errors).toEqual([expect.stringContaining('The directory name "My Walk"')]);
});
