import type { ColorScheme } from '@/constants/colors/types';
import { HISTORY_KINDS, WAYPOINT_TYPES } from '@/utils/walkPackage/contentSchemas';

/** Everything that has a marker icon and a toggle in the layers sheet. */
export const MARKER_CATEGORIES = [...WAYPOINT_TYPES, ...HISTORY_KINDS, 'selfie'] as const;
export type MarkerCategory = (typeof MARKER_CATEGORIES)[number];

export type PinKind = 'photo' | 'problem';

export type MapIconName =
  MarkerCategory | 'start' | 'finish' | `${PinKind}-pin` | `chevron-${ColorScheme}`;

/** The properties of a pressable feature. */
export type MarkerProperties = {
  category: MarkerCategory;
  /** The id of the waypoint, history feature or selfie spot. */
  id: string;
};

export function getVisibility(
  category: MarkerCategory,
  hiddenCategories: MarkerCategory[],
): 'visible' | 'none' {
  return hiddenCategories.includes(category) ? 'none' : 'visible';
}
