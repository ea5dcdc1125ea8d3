import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, BackHandler, Linking } from 'react-native';

import type { AppLifecycle } from '@/services/AppLifecycle';
import { createId } from '@/utils/id/createId';

/** Android rejects while the app has no activity, when there is no screen to keep on. */
function ignoreMissingActivity(): void {}

export const appLifecycle: AppLifecycle = {
  // iOS is `inactive` under a system prompt, where the app is still visible.
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    let wasForeground = appLifecycle.isForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state !== 'background';
      if (isForeground !== wasForeground) listener(isForeground);
      wasForeground = isForeground;
    });
    return () => subscription.remove();
  },
  keepScreenAwake() {
    const tag = createId();
    activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
    return () => void deactivateKeepAwake(tag).catch(ignoreMissingActivity);
  },
  openSystemSettings: () => Linking.openSettings(),
  interceptBackButton(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handler();
      return true;
    });
    return () => subscription.remove();
  },
};
