import { createHash } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { packWalk } from '@/test/fixtures/packWalk';
import { createTestWalk } from '@/test/fixtures/testWalk';

import { startStaticHost } from '../staticHost';

const directory = mkdtempSync(join(tmpdir(), 'static-host-'));
let host;

beforeAll(async () => {
  const { entry, archive } = packWalk(createTestWalk());
  writeFileSync(join(directory, 'catalogue.json'), JSON.stringify([entry]));
  writeFileSync(join(directory, entry.packageUrl), archive);
  writeFileSync(join(directory, 'notes.txt'), 'private');
  host = await startStaticHost(directory, 0);
});

afterAll(() => {
  host.close();
  rmSync(directory, { recursive: true });
});

test('a file that is not part of the catalogue is not served', async () => {
  expect((await fetch(new URL('notes.txt', host.catalogueUrl))).status).toBe(404);
});

test('a version increment lists a newer archive with a matching MD5', async () => {
  const [entry] = await (await fetch(`${host.catalogueUrl}?versionIncrement=1`)).json();
  const archive = await (await fetch(new URL(entry.packageUrl, host.catalogueUrl))).arrayBuffer();
  expect(entry).toMatchObject({
    version: 2,
    packageMd5: createHash('md5').update(Buffer.from(archive)).digest('hex'),
  });
});
