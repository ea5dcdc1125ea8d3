import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';

import { createMemoryFileStore } from '@/test/fakes/memoryFileStore';
import { createPoint, createPoints } from '@/test/support/trackFixtures';

import { formatGpx, writeGpxFile } from '../gpx';
import { createSession } from '../session';
import { buildTrack } from '../track';

function exportAndParse(walkTitle, points = createPoints(0, 100)) {
  const text = formatGpx(createSession('walk', walkTitle), buildTrack(points));
  return new DOMParser({ onError: onErrorStopParsing }).parseFromString(text, 'text/xml');
}

function getChildNames(element) {
  return Array.from(element.childNodes).flatMap((node) => node.tagName ?? []);
}

it.each(['Rocks & <Ridges>', 'Café "Ŵ" 🥾', ']]> &amp; $&'])('keeps the title %s', (title) => {
  expect(exportAndParse(title).getElementsByTagName('name')[1].textContent).toBe(title);
});

it('drops characters that XML cannot represent', () => {
  expect(exportAndParse('A\u0000B').getElementsByTagName('name')[0].textContent).toBe('AB');
});

it('declares GPX 1.1', () => {
  const root = exportAndParse('Walk').documentElement;

  expect([root.namespaceURI, root.getAttribute('version'), root.getAttribute('creator')]).toEqual([
    'http://www.topografix.com/GPX/1/1',
    '1.1',
    'Trilobite Way',
  ]);
});

it('orders elements as the GPX 1.1 schema requires', () => {
  const document = exportAndParse('Walk');

  const childNames = ['gpx', 'metadata', 'trk', 'trkpt'].map((name) =>
    getChildNames(document.getElementsByTagName(name)[0]),
  );

  expect(childNames).toEqual([
    ['metadata', 'trk'],
    ['name', 'time'],
    ['name', 'trkseg'],
    ['ele', 'time'],
  ]);
});

it('omits the elevation of a point without one', () => {
  const document = exportAndParse('Walk', [createPoint(0, 0, { altM: null })]);

  expect(getChildNames(document.getElementsByTagName('trkpt')[0])).toEqual(['time']);
});

it('keeps only the latest export on disk', async () => {
  const fileStore = createMemoryFileStore();
  const track = buildTrack(createPoints(0, 100));
  await writeGpxFile(fileStore, createSession('first', 'First'), track);

  const path = await writeGpxFile(fileStore, createSession('second', 'Second'), track);

  expect([...fileStore.files.keys()]).toEqual([path]);
});
