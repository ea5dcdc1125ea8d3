import { join } from 'node:path';

import { hashDirectories, refreshGeneratedDirectory } from './generatedDirectory';

const PROJECT_DIRECTORY = join(__dirname, '..', '..');

/** The generator, the publisher and the app code that they import. */
const GENERATOR_DIRECTORIES = [
  'dev/sample',
  'publisher',
  'constants/timescale',
  'utils/color',
  'utils/geodesy',
  'utils/geology',
  'utils/route',
  'utils/timescale',
  'utils/walkPackage',
];

/** Generates the sample catalogue if it is missing or stale, and resolves with its directory. */
export async function ensureSampleCatalogue(
  onProgress: (message: string) => void,
): Promise<string> {
  const { catalogueDirectory } = await refreshGeneratedDirectory(
    join(PROJECT_DIRECTORY, 'dev', 'generated'),
    await hashDirectories(PROJECT_DIRECTORY, GENERATOR_DIRECTORIES),
    async (directories) => {
      // Loading the generator takes longer than checking the hash, and most runs do not need it.
      const { generateSampleCatalogue } = await import('./generateSampleCatalogue');
      await generateSampleCatalogue(directories, onProgress);
    },
  );
  return catalogueDirectory;
}
