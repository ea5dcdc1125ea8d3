import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { CreditsScreen } from '@/components/screens/credits/CreditsScreen';
import { GeologyMapScreen } from '@/components/screens/geologyMap/GeologyMapScreen';
import { PhotoGuideScreen } from '@/components/screens/photoGuide/PhotoGuideScreen';
import { ReportScreen } from '@/components/screens/report/ReportScreen';
import { RouteMapScreen } from '@/components/screens/routeMap/RouteMapScreen';
import { SelfieScreen } from '@/components/screens/selfie/SelfieScreen';
import { SessionDetailScreen } from '@/components/screens/sessionDetail/SessionDetailScreen';
import { TimescaleScreen } from '@/components/screens/timescale/TimescaleScreen';
import { WalkDetailScreen } from '@/components/screens/walkDetail/WalkDetailScreen';
import { useTheme, type Theme } from '@/context/theme/ThemeProvider';

import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

// On iOS 26 the back swipe would start anywhere, and compete with the maps, pagers and charts.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

// Not `presentation: 'modal'`: a native modal would cover the sheets and toasts on iOS.
const SLIDE_UP = { animation: 'slide_from_bottom' } as const;

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.separator,
      notification: colors.accent,
    },
  };
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  return (
    <NavigationContainer
      theme={createNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    >
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="WalkDetail">
            {({ route }) => <WalkDetailScreen {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="RouteMap">
            {({ route }) => <RouteMapScreen {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="GeologyMap">
            {({ route }) => <GeologyMapScreen {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="PhotoGuide">
            {({ route }) => <PhotoGuideScreen {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="Selfie" options={SLIDE_UP}>
            {({ route }) => <SelfieScreen {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="Timescale" options={SLIDE_UP}>
            {({ route }) => <TimescaleScreen {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="Report">
            {({ route }) => <ReportScreen {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="SessionDetail">
            {({ route }) => <SessionDetailScreen {...route.params} />}
          </Stack.Screen>
          <Stack.Screen name="Credits" component={CreditsScreen} />
        </Stack.Navigator>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
