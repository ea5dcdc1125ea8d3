import sharp from 'sharp';

import { drawOverlay } from '../organisms/drawOverlay';
import { ORGANISMS } from '../types';
import { expectValidSvg } from './svgAssertions';

describe.each(ORGANISMS)('drawOverlay of %s', (organism) => {
  it('produces valid SVG', () => {
    expectValidSvg(drawOverlay(organism));
  });

  it('is transparent along every edge', async () => {
    const { data, info } = await sharp(Buffer.from(drawOverlay(organism)), { density: 18 })
      .extractChannel('alpha')
      .raw()
      .toBuffer({ resolveWithObject: true });
    const edgeAlphas = data.filter((_, index) => {
      const [column, row] = [index % info.width, Math.floor(index / info.width)];
      return column === 0 || row === 0 || column === info.width - 1 || row === info.height - 1;
    });
    expect(Math.max(...edgeAlphas)).toBe(0);
  });
});
