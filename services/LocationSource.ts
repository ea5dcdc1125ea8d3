import type { LocationFix } from '@/utils/geodesy/types';

import type { Unsubscribe } from './types';

export interface LocationAccess {
  permission: 'undetermined' | 'granted' | 'denied';
  /** False when the user allowed approximate location only. */
  isPrecise: boolean;
  isBackgroundGranted: boolean;
  /** The device-wide location switch. */
  areServicesEnabled: boolean;
}

/** The text of the notification that Android shows during background updates. */
export interface BackgroundNotification {
  title: string;
  body: string;
}

export interface LocationSource {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt. Read the answer with `getAccess`. */
  requestForegroundPermission(): Promise<void>;
  /** Shows the system prompt, or opens the system settings on Android 11 and later. */
  requestBackgroundPermission(): Promise<void>;
  /** Emits about one fix a second in the foreground. The watch may have ended after `onError`. */
  watchFixes(onFix: (fix: LocationFix) => void, onError: (error: Error) => void): Unsubscribe;
  /** Must be called at module scope of the entry point. A batch may be unordered or repeat fixes. */
  defineBackgroundTask(onFixes: (fixes: LocationFix[]) => Promise<void>): void;
  /** Must be called in the foreground. The task then receives fixes in every app state. */
  startBackgroundTask(notification: BackgroundNotification): Promise<void>;
  /** Does nothing when the task is not running. */
  stopBackgroundTask(): Promise<void>;
  isBackgroundTaskRunning(): Promise<boolean>;
}
