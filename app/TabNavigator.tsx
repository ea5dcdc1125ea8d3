import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TimescaleButton } from '@/components/buttons/TimescaleButton';
import { Icon, type IconName } from '@/components/icons/Icon';
import { CatalogueScreen } from '@/components/screens/catalogue/CatalogueScreen';
import { MyWalksScreen } from '@/components/screens/myWalks/MyWalksScreen';
import { SettingsScreen } from '@/components/screens/settings/SettingsScreen';
import { SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/text/textStyles';
import { useTheme } from '@/context/theme/ThemeProvider';

import type { TabRoutes } from './routes';

const TAB_BAR_HEIGHT = 58;

const TAB_ICONS: Record<keyof TabRoutes, { focused: IconName; unfocused: IconName }> = {
  Catalogue: { focused: 'map-search', unfocused: 'map-search-outline' },
  MyWalks: { focused: 'hiking', unfocused: 'hiking' },
  Settings: { focused: 'cog', unfocused: 'cog-outline' },
};

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tabBarHeight = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;

  return (
    <View style={styles.container}>
      <Tab.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          title: t(`tabs.${route.name}`),
          tabBarAccessibilityLabel: t(`tabs.${route.name}`),
          tabBarAllowFontScaling: false,
          tabBarInactiveTintColor: colors.secondaryText,
          tabBarLabelStyle: TEXT_STYLES.captionStrong,
          tabBarStyle: { height: tabBarHeight },
          tabBarIcon: ({ focused, color }) => (
            <Icon
              name={TAB_ICONS[route.name][focused ? 'focused' : 'unfocused']}
              size={26}
              color={color}
            />
          ),
        })}
      >
        <Tab.Screen name="Catalogue" component={CatalogueScreen} />
        <Tab.Screen name="MyWalks" component={MyWalksScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <View style={[styles.timescaleButton, { bottom: tabBarHeight + SPACING.lg }]}>
        <TimescaleButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  timescaleButton: { position: 'absolute', right: SPACING.lg },
});
