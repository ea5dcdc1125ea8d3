import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

/** Expects well-formed XML without non-finite numbers, which a rasteriser skips silently. */
export function expectValidSvg(svg: string) {
  const document = new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    svg,
    'image/svg+xml',
  );
  expect(document.documentElement?.tagName).toBe('svg');
  expect(svg.match(/.{0,40}(NaN|Infinity|undefined)/)?.[0]).toBeUndefined();
}
