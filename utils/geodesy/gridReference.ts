import { containsPosition } from './boundingBox';
import { convertToNationalGrid, type GridPosition } from './nationalGrid';
import type { BoundingBox, LatLon } from './types';

/** A 5 x 5 matrix in row-major order from the north-west. The grid does not use the letter I. */
const LETTERS = 'ABCDEFGHJKLMNOPQRSTUVWXYZ';
const MATRIX_SIZE = 5;
const SQUARE_SIZE_M = 100_000;
/** The offset of square SV, the grid's origin, from the south-west corner of the letter matrix. */
const ORIGIN_COLUMN = 10;
const ORIGIN_ROW = 5;
const EASTING_LIMIT_M = 700_000;
const NORTHING_LIMIT_M = 1_300_000;
/** Encloses the grid. Outside it the projection's series can yield in-range values by divergence. */
const PROJECTION_DOMAIN: BoundingBox = [-11, 49, 5, 62];

/** Returns a ten-figure reference such as `SO 76886 45224`, or null outside the grid. */
export function formatGridReference(position: LatLon): string | null {
  if (!containsPosition(PROJECTION_DOMAIN, position)) return null;
  return formatGridPosition(convertToNationalGrid(position));
}

/** Truncates, because a reference names the square that contains the position. */
export function formatGridPosition(gridPosition: GridPosition): string | null {
  if (!isOnGrid(gridPosition)) return null;
  const { eastingM, northingM } = gridPosition;
  const column = Math.floor(eastingM / SQUARE_SIZE_M) + ORIGIN_COLUMN;
  const row = Math.floor(northingM / SQUARE_SIZE_M) + ORIGIN_ROW;
  const majorLetter = getLetter(Math.floor(column / MATRIX_SIZE), Math.floor(row / MATRIX_SIZE));
  const minorLetter = getLetter(column % MATRIX_SIZE, row % MATRIX_SIZE);
  return `${majorLetter}${minorLetter} ${formatDigits(eastingM)} ${formatDigits(northingM)}`;
}

/**
 * Returns the centre of the square that a reference of 6, 8 or 10 figures names, in any case and
 * spacing. Returns null for other text, and for two digit groups of unequal length.
 */
export function parseGridReference(text: string): GridPosition | null {
  const compactText = text.replace(/\s/g, '').toUpperCase();
  const match = /^([A-HJ-Z])([A-HJ-Z])(\d{6}|\d{8}|\d{10})$/.exec(compactText);
  const digitGroups = text.match(/\d+/g) ?? [];
  if (!match || (digitGroups.length === 2 && digitGroups[0].length !== digitGroups[1].length)) {
    return null;
  }

  const [, majorLetter, minorLetter, digits] = match;
  const major = locateLetter(majorLetter);
  const minor = locateLetter(minorLetter);
  const column = major.column * MATRIX_SIZE + minor.column - ORIGIN_COLUMN;
  const row = major.row * MATRIX_SIZE + minor.row - ORIGIN_ROW;
  const digitCount = digits.length / 2;
  const resolutionM = SQUARE_SIZE_M / 10 ** digitCount;
  const gridPosition = {
    eastingM: column * SQUARE_SIZE_M + (Number(digits.slice(0, digitCount)) + 0.5) * resolutionM,
    northingM: row * SQUARE_SIZE_M + (Number(digits.slice(digitCount)) + 0.5) * resolutionM,
  };
  return isOnGrid(gridPosition) ? gridPosition : null;
}

function isOnGrid({ eastingM, northingM }: GridPosition): boolean {
  return (
    eastingM >= 0 && eastingM < EASTING_LIMIT_M && northingM >= 0 && northingM < NORTHING_LIMIT_M
  );
}

/** `row` counts from the south. */
function getLetter(column: number, row: number): string {
  return LETTERS[(MATRIX_SIZE - 1 - row) * MATRIX_SIZE + column];
}

function locateLetter(letter: string): { column: number; row: number } {
  const index = LETTERS.indexOf(letter);
  return { column: index % MATRIX_SIZE, row: MATRIX_SIZE - 1 - Math.floor(index / MATRIX_SIZE) };
}

function formatDigits(coordinateM: number): string {
  return String(Math.floor(coordinateM) % SQUARE_SIZE_M).padStart(5, '0');
}
