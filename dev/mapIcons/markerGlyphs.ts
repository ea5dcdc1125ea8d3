/** Every glyph is SVG markup in a square of this size, drawn in `currentColor`. */
export const GLYPH_SIZE = 24;

export function fillPath(pathData: string): string {
  return `<path fill="currentColor" d="${pathData}"/>`;
}

function strokePath(pathData: string, strokeWidth = 2.2): string {
  return `<path fill="none" stroke="currentColor" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round" d="${pathData}"/>`;
}

/** Material Design Icons has no stile, field gate, footbridge, narrowboat, headframe or lime kiln. */
export const CUSTOM_GLYPHS = {
  stile: strokePath('M6 3V21M18 3V21M6 7H18M6 12H18M2 19.5L22 15'),
  gate: strokePath('M3 4V20M21 4V20M3 7H21M3 12H21M3 17H21M3 17L21 7', 2),
  footbridge: strokePath(
    'M2 11Q12 2 22 11M2 18Q12 9 22 18M2 11V18M22 11V18M8.5 7.2V14M15.5 7.2V14',
    2,
  ),
  canal:
    fillPath('M1 12H4V6H7V3H9V6H18V12H23L20 17H3ZM6 8V10.5H9V8ZM12 8V10.5H15V8Z') +
    strokePath('M2 20.5Q4.5 18.5 7 20.5T12 20.5T17 20.5T22 20.5', 1.8),
  mine: strokePath(
    'M5.5 6.5a4 4 0 1 0 8 0a4 4 0 1 0-8 0M9.5 6.5L5 21M9.5 6.5L13 21M13 5L21 21M6.5 16H12M2.5 21H21.5',
    2,
  ),
  kiln: fillPath(
    'M8.5 2H15.5V5.5C15.5 9 21 11 21 21H15.5V17.5A3.5 3.5 0 0 0 8.5 17.5V21H3C3 11 8.5 9 8.5 5.5Z',
  ),
};
