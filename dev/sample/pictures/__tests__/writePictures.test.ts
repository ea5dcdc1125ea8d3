import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';

import { createDocument, fillCircles } from '../svg/elements';
import { writePictures } from '../writePictures';

const drawSvg = () => createDocument([0, 0, 20, 10], 20, fillCircles([[5, 5, 4]], '#b4491a'));

describe('writePictures', () => {
  let outputDirectory: string;

  beforeEach(async () => {
    outputDirectory = await mkdtemp(join(tmpdir(), 'pictures-'));
  });
  afterEach(() => rm(outputDirectory, { recursive: true }));

  it.each([
    ['photos/view.jpg', { format: 'jpeg', hasAlpha: false }],
    ['overlay.png', { format: 'png', hasAlpha: true }],
  ])('writes %s in the format of its extension', async (fileName, expectedMetadata) => {
    const outputPath = join(outputDirectory, fileName);
    await writePictures([{ drawSvg: drawSvg, outputPath }], () => {});
    expect(await sharp(outputPath).metadata()).toMatchObject(expectedMetadata);
  });

  it('reports progress once for each job', async () => {
    const jobs = ['1.jpg', '2.jpg'].map((name) => ({
      drawSvg: drawSvg,
      outputPath: join(outputDirectory, name),
    }));
    const onProgress = jest.fn();
    await writePictures(jobs, onProgress);
    expect(onProgress.mock.calls).toEqual([
      [1, 2],
      [2, 2],
    ]);
  });
});
