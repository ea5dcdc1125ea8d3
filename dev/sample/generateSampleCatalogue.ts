import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { buildCatalogue } from '@/publisher/buildCatalogue';
import { formatIssues } from '@/publisher/formatReport';

import { WALKS } from './content/walks/allWalks';
import { createWorld } from './createWorld';
import type { SampleDirectories } from './generatedDirectory';
import { createRegionFiles } from './output/regionFiles';
import type { SourceFile } from './output/sourceFile';
import { createWalkFiles } from './output/walkFiles';
import type { PictureJob } from './pictures/types';
import { writePictures } from './pictures/writePictures';
import { planWalk } from './walks/planWalk';

const PICTURES_PER_PROGRESS_MESSAGE = 50;

/** Writes the sample source and has the publisher build it. Both directories must be new. */
export async function generateSampleCatalogue(
  { sourceDirectory, catalogueDirectory }: SampleDirectories,
  onProgress: (message: string) => void,
): Promise<void> {
  onProgress('Generating the sample landscape');
  await writeSourceFiles(sourceDirectory, createSourceFiles(), onProgress);
  const report = await buildCatalogue({
    sourceDirectory,
    outputDirectory: catalogueDirectory,
    onProgress,
  });
  if (report.errors.length > 0) {
    throw new Error(
      `The publisher rejected the sample source:${formatIssues(report.errors, 'error')}`,
    );
  }
}

function createSourceFiles(): SourceFile[] {
  const world = createWorld();
  const plans = WALKS.map((walk, index) => planWalk(world, walk, world.routes[index]));
  return [...createRegionFiles(world), ...plans.flatMap(createWalkFiles)];
}

async function writeSourceFiles(
  sourceDirectory: string,
  files: SourceFile[],
  onProgress: (message: string) => void,
): Promise<void> {
  const pictureJobs: PictureJob[] = [];
  for (const file of files) {
    const outputPath = join(sourceDirectory, file.path);
    if ('drawSvg' in file) {
      pictureJobs.push({ drawSvg: file.drawSvg, outputPath });
    } else {
      await mkdir(dirname(outputPath), { recursive: true });
      await writeFile(outputPath, file.content);
    }
  }
  await writePictures(pictureJobs, (completedCount, totalCount) => {
    if (completedCount % PICTURES_PER_PROGRESS_MESSAGE === 1) {
      onProgress(`Drawing sample picture ${completedCount} of ${totalCount}`);
    }
  });
}
