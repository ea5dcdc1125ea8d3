import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useSettings } from '@/context/settings/SettingsProvider';
import { useTheme } from '@/context/theme/ThemeProvider';
import { usePosition } from '@/hooks/position/usePosition';
import type { MapOverlay } from '@/services/MapRenderer';
import { createWalkerLayers, createWalkerOverlay } from '@/utils/mapStyle/overlays/walkerOverlay';
import { STALE_FIX_AGE_S } from '@/utils/position/locationStatus';

/** The dot, its accuracy circle and, while the walker is off the route, a line back to it. */
export function useWalkerOverlay(isEnabled: boolean): MapOverlay | null {
  const { scheme } = useTheme();
  const { isOffRouteAlertEnabled } = useSettings();
  // A fix that repeats the previous position leaves the overlay as it is.
  const fix = usePosition(
    useShallow(({ fix: latest }) =>
      isEnabled && latest ? { lat: latest.lat, lon: latest.lon, accM: latest.accM } : null,
    ),
  );
  const isStale = usePosition((state) => isEnabled && state.fixAgeS >= STALE_FIX_AGE_S);
  const wayBack = usePosition(
    useShallow(({ walkPosition }) =>
      isEnabled && isOffRouteAlertEnabled && walkPosition?.isInsideMap
        ? walkPosition.offRoute
        : null,
    ),
  );
  const layers = useMemo(() => createWalkerLayers(scheme, isStale), [scheme, isStale]);
  return useMemo(() => fix && createWalkerOverlay(fix, wayBack, layers), [fix, wayBack, layers]);
}
