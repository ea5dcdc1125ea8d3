export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 12, md: 16, lg: 24, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 52;
export const TIMESCALE_BUTTON_SIZE = 52;

/** Bottom padding that lets a tab's last row scroll clear of the timescale button. */
export const TAB_CONTENT_BOTTOM_PADDING = TIMESCALE_BUTTON_SIZE + 2 * SPACING.lg;
