import { mkdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { dirname, extname } from 'node:path';

import sharp from 'sharp';

import type { PictureJob } from './types';

const JPEG_OPTIONS = { quality: 84, optimiseCoding: false };

async function writePicture({ drawSvg, outputPath }: PictureJob): Promise<void> {
  await mkdir(dirname(outputPath), { recursive: true });
  const image = sharp(Buffer.from(drawSvg()));
  await (extname(outputPath) === '.png' ? image.png() : image.jpeg(JPEG_OPTIONS)).toFile(
    outputPath,
  );
}

/** Rasterises `jobs` on the libuv thread pool, and calls `onProgress` after each file. */
export async function writePictures(
  jobs: PictureJob[],
  onProgress: (completedCount: number, totalCount: number) => void,
): Promise<void> {
  // The workers share one iterator, so each job is taken exactly once.
  const pendingJobs = jobs.values();
  let completedCount = 0;

  const runWorker = async (): Promise<void> => {
    for (const job of pendingJobs) {
      await writePicture(job);
      completedCount += 1;
      onProgress(completedCount, jobs.length);
    }
  };
  // One core is left to Metro, whose first compilation runs at the same time.
  const workerCount = Math.max(1, availableParallelism() - 1);
  await Promise.all(Array.from({ length: workerCount }, runWorker));
}
