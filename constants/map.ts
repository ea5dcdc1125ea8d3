export const MIN_ZOOM = 3;
export const MAX_ZOOM = 17.5;
/** About 1.1 km across a phone: near enough to take the right path at a fork. */
export const WALKING_ZOOM = 14;
/** About 2.7 km across a phone, which shows several rock units. */
export const GEOLOGY_ZOOM = 12.75;

export const CAMERA_ANIMATION_MS = 600;

/** The PNG files in `assets/map` have this many pixels for each point on the screen. */
export const ICON_PIXEL_RATIO = 3;
