import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';
import { ThemeProvider } from '@/context/theme/ThemeProvider';

import { Screen } from './Screen';
import { ScreenStatusBar } from './ScreenStatusBar';

/** A screen for pictures: dark in both schemes, with its content above the home indicator. */
export function DarkScreen({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ThemeProvider preference="dark">
      <ScreenStatusBar content="light" />
      <Screen>
        {children}
        <View style={{ height: Math.max(insets.bottom, SPACING.sm) }} />
      </Screen>
    </ThemeProvider>
  );
}
