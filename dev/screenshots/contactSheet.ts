import sharp from 'sharp';

const CELL = { width: 390, height: 844 };
const GAP = 16;
const COLUMN_COUNT = 5;
const PICTURES_PER_SHEET = 10;

async function writeContactSheet(picturePaths: string[], outputPath: string): Promise<void> {
  const cells = await Promise.all(
    picturePaths.map(async (path, index) => ({
      input: await sharp(path)
        .resize({ width: path.endsWith('-small.png') ? 320 : CELL.width })
        .toBuffer(),
      left: GAP + (index % COLUMN_COUNT) * (CELL.width + GAP),
      top: GAP + Math.floor(index / COLUMN_COUNT) * (CELL.height + GAP),
    })),
  );
  const width = GAP + Math.min(cells.length, COLUMN_COUNT) * (CELL.width + GAP);
  const height = GAP + Math.ceil(cells.length / COLUMN_COUNT) * (CELL.height + GAP);
  await sharp({ create: { width, height, channels: 3, background: '#8d8980' } })
    .composite(cells)
    .toFile(outputPath);
}

/** Writes `<pathPrefix>-1.png` and so on, and resolves with their paths. */
export async function writeContactSheets(
  picturePaths: string[],
  pathPrefix: string,
): Promise<string[]> {
  const sheetPaths: string[] = [];
  for (let startIndex = 0; startIndex < picturePaths.length; startIndex += PICTURES_PER_SHEET) {
    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`;
    await writeContactSheet(
      picturePaths.slice(startIndex, startIndex + PICTURES_PER_SHEET),
      sheetPath,
    );
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}
