import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { createSource, createTemporaryDirectory } from './support/testSource';

function runCli(...cliArguments) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'publisher/cli.ts', ...cliArguments], {
    cwd: join(__dirname, '..', '..'),
    encoding: 'utf8',
  });
}

test('build prints a summary table and exits with 0', () => {
  const { status, stdout } = runCli(
    'build',
    createSource(),
    '--output',
    createTemporaryDirectory(),
  );

  expect(stdout).toMatch(/^ridge +built +1 +2\.2 km/m);
  expect(status).toBe(0);
});

test('validate prints the errors and exits with 1', () => {
  const { status, stderr } = runCli('validate', createSource({ 'walks/ridge/route.gpx': null }));

  expect(stderr).toContain('walks/ridge/route.gpx: The file is missing');
  expect(status).toBe(1);
});

test('--help lists both commands', () => {
  expect(runCli('--help').stdout).toMatch(/build [\s\S]*validate /);
});
