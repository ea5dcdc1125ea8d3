import { z } from 'zod';

import type { KeyValueStore } from '@/services/KeyValueStore';
import { MARKER_CATEGORIES } from '@/utils/mapStyle/mapFeatures';
import { WAYPOINT_TYPES } from '@/utils/walkPackage/contentSchemas';

const STORAGE_KEY = 'settings';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

/** Each field falls back to its default on its own, so one damaged value loses no other. */
const settingsSchema = z.object({
  units: z.enum(UNIT_SYSTEMS).catch('metric'),
  theme: z.enum(THEME_CHOICES).catch('system'),
  isWifiOnly: z.boolean().catch(false),
  isOffRouteAlertEnabled: z.boolean().catch(true),
  isRockAlertEnabled: z.boolean().catch(true),
  hiddenOnRouteMap: z.array(z.enum(MARKER_CATEGORIES)).catch([]),
  // Industrial history stays on, because it follows the rocks.
  hiddenOnGeologyMap: z.array(z.enum(MARKER_CATEGORIES)).catch([...WAYPOINT_TYPES, 'selfie']),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** Never rejects: unreadable settings must not stop the launch. */
export async function loadSettings(keyValueStore: KeyValueStore): Promise<Settings> {
  try {
    return settingsSchema.parse(JSON.parse((await keyValueStore.getItem(STORAGE_KEY)) ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}

export function saveSettings(keyValueStore: KeyValueStore, settings: Settings): Promise<void> {
  return keyValueStore.setItem(STORAGE_KEY, JSON.stringify(settings));
}
