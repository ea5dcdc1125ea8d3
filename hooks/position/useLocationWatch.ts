import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { usePositionStore } from '@/context/position/PositionContext';

/**
 * Keeps the GPS on while the calling screen is focused, the app is in the foreground and permission
 * is granted. Never prompts.
 */
export function useLocationWatch(isEnabled = true): void {
  const store = usePositionStore();
  const shouldWatch = useIsFocused() && isEnabled;
  useEffect(() => (shouldWatch ? store.acquireWatch() : undefined), [store, shouldWatch]);
}
