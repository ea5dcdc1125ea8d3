/** Text as outlines, so that the result does not depend on the fonts installed on the machine. */
import { readFileSync } from 'node:fs';

import { type Font, parse } from 'opentype.js';

import { fillPath, type Markup } from '../svg/elements';
import type { Point } from '../svg/geometry';

function loadFont(modulePath: string): Font {
  return parse(new Uint8Array(readFileSync(require.resolve(modulePath))).buffer);
}

const FONTS = {
  heading: loadFont('@expo-google-fonts/merriweather/700Bold/Merriweather_700Bold.ttf'),
  medium: loadFont('@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf'),
  regular: loadFont('@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf'),
};

export interface TextStyle {
  font: keyof typeof FONTS;
  size: number;
  color: string;
}

export function measureText(text: string, { font, size }: TextStyle): number {
  return FONTS[font].getAdvanceWidth(text, size);
}

/** Returns `style`, with its size reduced if `text` would be wider than `maximumWidth`. */
export function fitTextStyle(text: string, style: TextStyle, maximumWidth: number): TextStyle {
  return { ...style, size: style.size * Math.min(1, maximumWidth / measureText(text, style)) };
}

/** Draws `text` from the left end of its baseline. */
export function drawText(text: string, [x, y]: Point, { font, size, color }: TextStyle): Markup {
  return fillPath(FONTS[font].getPath(text, x, y, size).toPathData(1), color);
}

export function drawCenteredText(text: string, [x, y]: Point, style: TextStyle): Markup {
  const capitalHeight = style.size * 0.71;
  return drawText(text, [x - measureText(text, style) / 2, y + capitalHeight / 2], style);
}
