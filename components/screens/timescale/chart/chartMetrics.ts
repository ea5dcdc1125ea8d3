export const MIN_ROW_HEIGHT = 64;
export const RAIL_WIDTH = 22;
export const BAND_GAP = 3;
export const COLUMN_WIDTH = RAIL_WIDTH + BAND_GAP;
export const BAND_RADIUS = 10;
export const STRIP_WIDTH = 48;
export const MARKER_WIDTH = 88;
export const MARKER_HEIGHT = 38;

/** Leaves room for a marker at 0 Ma. */
export const CHART_TOP_PADDING = MARKER_HEIGHT / 2;
