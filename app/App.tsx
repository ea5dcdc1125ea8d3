import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { ErrorScreen } from '@/components/screens/error/ErrorScreen';
import { DownloadsProvider } from '@/context/downloads/DownloadsProvider';
import { PositionProvider } from '@/context/position/PositionProvider';
import { RecordingProvider } from '@/context/recording/RecordingProvider';
import { ReportsProvider } from '@/context/reports/ReportsProvider';
import { ServicesContext } from '@/context/services/ServicesContext';
import { SettingsProvider, useSettings } from '@/context/settings/SettingsProvider';
import { ThemeProvider } from '@/context/theme/ThemeProvider';
import { ToastProvider } from '@/context/toast/ToastProvider';
import type { AppServices } from '@/services/AppServices';

import { i18n } from './i18n';
import { RootNavigator } from './RootNavigator';

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <SettingsProvider>
              <ThemedApp />
            </SettingsProvider>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function renderErrorScreen(reset: () => void): ReactElement {
  return <ErrorScreen onRestart={reset} />;
}

/** The inner boundary keeps downloads and recording running after an error in a screen. */
function ThemedApp(): ReactElement {
  return (
    <ThemeProvider preference={useSettings().theme}>
      <ErrorBoundary renderFallback={renderErrorScreen}>
        <ToastProvider>
          <DownloadsProvider>
            <PositionProvider>
              <RecordingProvider>
                <ReportsProvider>
                  <ErrorBoundary renderFallback={renderErrorScreen}>
                    <RootNavigator />
                  </ErrorBoundary>
                </ReportsProvider>
              </RecordingProvider>
            </PositionProvider>
          </DownloadsProvider>
        </ToastProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}
