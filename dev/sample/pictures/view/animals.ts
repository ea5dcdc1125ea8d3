/** Living animals in centimetres, facing right, with the feet at the origin. */
import { fillCircles, fillPath, type Markup, strokePath } from '../svg/elements';
import { SHADOW_COLOR } from './palette';

export function drawSheep(isGrazing: boolean): Markup {
  const headY = isGrazing ? -18 : -62;
  return [
    fillCircles([[0, 0, 54]], SHADOW_COLOR, 0.14),
    strokePath('M-28 -28V-1M-17 -28V-1M16 -28V-1M27 -28V-1', '#3a332e', 6),
    fillCircles(
      [
        [-24, -40, 21],
        [0, -37, 21],
        [22, -40, 21],
      ],
      '#d9d2c0',
    ),
    fillCircles(
      [
        [-29, -50, 18],
        [-10, -54, 20],
        [10, -54, 20],
        [29, -49, 18],
      ],
      '#faf6ea',
    ),
    fillPath(`M40 ${headY - 13}q16 -4 22 20q-4 9-14 2q-10 -8-8 -22l-11 1q5 -8 13 -3Z`, '#3a332e'),
  ];
}

/** Draws a Hereford cow: red with a white face. */
export function drawCow(): Markup {
  return [
    fillCircles([[0, 0, 90]], SHADOW_COLOR, 0.12),
    strokePath('M-54 -50V-4M-36 -50V-4M28 -50V-4M46 -50V-4', '#7a3a22', 12),
    strokePath('M-54 -12V-3M-36 -12V-3M28 -12V-3M46 -12V-3', '#f6efe0', 12),
    strokePath('M-66 -98Q-80 -80-76 -46', '#7a3a22', 4),
    fillPath('M-68 -92Q-68 -110-46 -109L40 -108L76 -112L72 -74L56 -44Q0 -32-60 -46Z', '#9c4a28'),
    fillPath(
      'M62 -116Q84 -124 92 -104L104 -80Q98 -66 84 -72L70 -70L56 -44L44 -42Q66 -80 62 -116Z',
      '#f6efe0',
    ),
    fillPath('M68 -108q-16 -10-20 0q8 8 20 0Z', '#7a3a22'),
    fillCircles([[83, -100, 2.6]], '#2c2420'),
  ];
}

export function drawSwan(): Markup {
  return [
    fillCircles([[0, 1, 52]], '#ffffff50', 0.12),
    fillPath('M-44 -28Q-20 -18-6 -28Q14 -28 30 -14Q34 0 18 1H-22Q-40 -6-44 -28Z', '#fffdf6'),
    strokePath('M24 -8Q36 -18 24 -38Q18 -58 34 -54', '#fffdf6', 8),
    fillPath('M37 -58L49 -48L35 -50Z', '#e8802c'),
  ];
}
