import * as fc from 'fast-check';

import { drawCrossSection } from '../section/drawCrossSection';
import { SECTION_WIDTH } from '../section/frame';
import { layOutLabels } from '../section/labels';
import type { CrossSection, SectionLabel } from '../types';
import { expectValidSvg } from './svgAssertions';

const SECTION: CrossSection = {
  title: 'Coal & <sandstone>',
  leftEnd: 'West',
  rightEnd: 'East',
  surface: [
    [0, 50],
    [50, 90],
    [100, 40],
  ],
  units: [
    {
      name: 'Sandstone',
      colorHex: '#d98a5c',
      lithology: 'sandstone',
      outline: [
        [0, 0],
        [50, 100],
        [100, 0],
      ],
    },
  ],
  boundaries: [
    {
      kind: 'fault',
      points: [
        [60, 0],
        [70, 100],
      ],
    },
  ],
  shafts: [{ x: 30, bottomY: 10 }],
  symbols: [{ kind: 'village', x: 80 }],
  labels: [{ text: 'Ridge', target: [50, 90] }],
};

const labelsArbitrary = fc.array(
  fc.record({
    text: fc.constantFrom('Fault', 'Severn plain', 'Herefordshire Beacon'),
    target: fc.tuple(fc.integer({ min: 0, max: 100 }), fc.integer({ min: 0, max: 100 })),
  }),
  { minLength: 2, maxLength: 3 },
);

describe('drawCrossSection', () => {
  it('produces valid SVG', () => {
    expectValidSvg(drawCrossSection(SECTION));
  });

  it('has no text element, which would depend on system fonts', () => {
    expect(drawCrossSection(SECTION)).not.toContain('<text');
  });
});

describe('layOutLabels', () => {
  it('never overlaps two labels', () => {
    const property = fc.property(labelsArbitrary, (labels) => {
      const boxes = layOutLabels(labels);
      const overlappingBoxes = boxes.filter((box) =>
        boxes.some(
          (other) =>
            other !== box &&
            other.top === box.top &&
            other.left < box.right &&
            box.left < other.right,
        ),
      );
      expect(overlappingBoxes).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 50 });
  });

  it('keeps labels at both ends inside the picture', () => {
    const [first, last] = layOutLabels([
      { text: 'Limestone ridges', target: [0, 50] },
      { text: 'Severn plain', target: [100, 50] },
    ]);
    expect(first.left).toBeGreaterThan(0);
    expect(last.right).toBeLessThan(SECTION_WIDTH);
  });

  it('throws if the labels cannot fit', () => {
    const labels = Array<SectionLabel>(4).fill({ text: 'Fault', target: [50, 50] });
    expect(() => layOutLabels(labels)).toThrow('labels do not fit');
  });
});
