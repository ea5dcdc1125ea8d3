import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const [referenceDirectory, ...jestArguments] = process.argv.slice(2);

if (!referenceDirectory || !existsSync(referenceDirectory)) {
  console.error('Usage: npm run test:reference -- DIRECTORY, where DIRECTORY exists');
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [require.resolve('jest/bin/jest'), ...jestArguments],
  {
    stdio: 'inherit',
    env: { ...process.env, REFERENCE_DIRECTORY: resolve(referenceDirectory) },
  },
);
process.exit(status ?? 1);
