import { createDocument, joinMarkup, type Markup, placeMarkup } from '../svg/elements';
import type { Organism } from '../types';
import { drawAnomalocaris, drawMeganeura, drawTrilobite } from './arthropods';
import { drawCharnia } from './charnia';
import { drawAmmonite, drawNautiloid } from './molluscs';
import { drawDimetrodon, drawMammoth, drawRhynchosaur } from './tetrapods';

const WIDTH = 1060;
const WIDTH_PX = 1000;

/** Adds a white border, which separates the organism from any photo behind it. */
const BORDER_FILTER =
  `<filter id="border" filterUnits="userSpaceOnUse" x="${-WIDTH / 2}" y="-1000" width="${WIDTH}" height="2000">` +
  '<feGaussianBlur stdDeviation="8"/>' +
  '<feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  0 0 0 28 -1.5"/>' +
  '<feMerge><feMergeNode/><feMergeNode in="SourceGraphic"/></feMerge></filter>';

function drawCharniaGroup(): Markup {
  return [
    placeMarkup(
      { at: [-190, -10], scale: 0.68, rotationDeg: -6, isMirrored: true },
      drawCharnia('#9c64c4'),
    ),
    placeMarkup({ at: [190, -6], scale: 0.58, rotationDeg: 10 }, drawCharnia('#e8983c')),
    drawCharnia('#e05c70'),
  ];
}

/** `top` and `bottom` are the vertical extent of each drawing, including a margin. */
const OVERLAYS: Record<Organism, { draw(): Markup; top: number; bottom: number }> = {
  charnia: { draw: drawCharniaGroup, top: -970, bottom: 60 },
  anomalocaris: { draw: drawAnomalocaris, top: -240, bottom: 280 },
  trilobite: { draw: drawTrilobite, top: -490, bottom: 490 },
  nautiloid: {
    draw: () => placeMarkup({ at: [0, 0], rotationDeg: 16 }, drawNautiloid()),
    top: -180,
    bottom: 300,
  },
  meganeura: { draw: drawMeganeura, top: -320, bottom: 410 },
  dimetrodon: { draw: drawDimetrodon, top: -590, bottom: 40 },
  rhynchosaur: { draw: drawRhynchosaur, top: -370, bottom: 40 },
  ammonite: {
    draw: () => placeMarkup({ at: [90, 0], scale: 1.2 }, drawAmmonite()),
    top: -400,
    bottom: 420,
  },
  mammoth: { draw: drawMammoth, top: -710, bottom: 40 },
};

/** Draws a selfie overlay on a transparent background. */
export function drawOverlay(organism: Organism): string {
  const { draw, top, bottom } = OVERLAYS[organism];
  return createDocument([-WIDTH / 2, top, WIDTH, bottom - top], WIDTH_PX, [
    BORDER_FILTER,
    `<g filter="url(#border)">${joinMarkup(draw())}</g>`,
  ]);
}
