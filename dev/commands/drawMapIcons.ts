// Redraws assets/map: npx tsx dev/commands/drawMapIcons.ts
import path from 'node:path';

import sharp from 'sharp';

import { drawMapIcons } from '@/dev/mapIcons/mapIconDrawings';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/map');

async function writeMapIcons(): Promise<void> {
  for (const [name, svg] of Object.entries(drawMapIcons())) {
    await sharp(Buffer.from(svg))
      .png({ compressionLevel: 9 })
      .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  }
}

void writeMapIcons();
