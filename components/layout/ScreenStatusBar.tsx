import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Overrides the status bar's content colour while its screen is focused. */
export function ScreenStatusBar({ content }: { content: 'light' | 'dark' }): ReactNode {
  return useIsFocused() && <StatusBar style={content} />;
}
