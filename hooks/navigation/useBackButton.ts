import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/services/ServicesContext';

/** While `isEnabled`, Android's back button calls `onPress` instead of navigating. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const { appLifecycle } = useServices();
  const handlePress = useEffectEvent(onPress);
  useEffect(
    () => (isEnabled ? appLifecycle.interceptBackButton(() => handlePress()) : undefined),
    [appLifecycle, isEnabled],
  );
}
