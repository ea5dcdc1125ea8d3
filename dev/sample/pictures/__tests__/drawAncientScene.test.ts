import { drawAncientScene } from '../ancient/drawAncientScene';
import { ANCIENT_ENVIRONMENTS } from '../types';
import { expectValidSvg } from './svgAssertions';

describe('drawAncientScene', () => {
  it.each(ANCIENT_ENVIRONMENTS)('produces valid SVG for %s', (environment) => {
    expectValidSvg(drawAncientScene(environment, 1));
  });

  it('is deterministic', () => {
    expect(drawAncientScene('coalSwamp', 1)).toBe(drawAncientScene('coalSwamp', 1));
  });

  it('varies with the seed', () => {
    expect(drawAncientScene('coalSwamp', 2)).not.toBe(drawAncientScene('coalSwamp', 1));
  });
});
