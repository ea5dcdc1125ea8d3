import type { Unsubscribe } from './types';

export interface AppLifecycle {
  /** True unless the app is in the background. A system prompt over the app does not count. */
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  openSystemSettings(): Promise<void>;
  /** Android's back button calls the newest `handler`, and does not navigate, until unsubscribed. */
  interceptBackButton(handler: () => void): Unsubscribe;
}
