import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChoiceChip } from '@/components/buttons/ChoiceChip';
import { Icon } from '@/components/icons/Icon';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { TabTitle } from '@/components/layout/TabTitle';
import { LinkRow } from '@/components/listItems/LinkRow';
import { SwitchRow } from '@/components/listItems/SwitchRow';
import { AppText } from '@/components/text/AppText';
import { SPACING, TAB_CONTENT_BOTTOM_PADDING } from '@/constants/layout';
import { useSettings, useUpdateSettings } from '@/context/settings/SettingsProvider';
import { useShowToast } from '@/context/toast/ToastProvider';
import { THEME_CHOICES, UNIT_SYSTEMS, type Settings } from '@/utils/settings/settings';

import { LocationPermissionCard } from './LocationPermissionCard';
import { SettingsCard } from './SettingsCard';
import { StorageSummary } from './StorageSummary';

const THEME_ICONS = {
  system: 'theme-light-dark',
  light: 'white-balance-sunny',
  dark: 'weather-night',
} as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const showToast = useShowToast();

  function changeSettings(change: Partial<Settings>): void {
    updateSettings(change).catch(() =>
      showToast({
        icon: 'alert-circle-outline',
        message: t('settings.saveFailed'),
        detail: t('settings.saveFailedDetail'),
      }),
    );
  }

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <TabTitle title={t('settings.title')} />

        <Section title={t('settings.units.title')}>
          <View role="radiogroup" style={styles.chips}>
            {UNIT_SYSTEMS.map((units) => (
              <ChoiceChip
                key={units}
                label={t(`settings.units.${units}`)}
                isSelected={settings.units === units}
                onPress={() => changeSettings({ units })}
              />
            ))}
          </View>
          <AppText variant="caption" color="secondaryText">
            {t('settings.units.note')}
          </AppText>
        </Section>

        <Section title={t('settings.theme.title')}>
          <View role="radiogroup" style={styles.chips}>
            {THEME_CHOICES.map((theme) => (
              <ChoiceChip
                key={theme}
                icon={THEME_ICONS[theme]}
                label={t(`settings.theme.${theme}`)}
                isSelected={settings.theme === theme}
                onPress={() => changeSettings({ theme })}
              />
            ))}
          </View>
        </Section>

        <Section title={t('settings.storage.title')}>
          <SettingsCard>
            <SwitchRow
              leading={<Icon name="wifi" />}
              title={t('settings.storage.wifiOnly')}
              subtitle={t('settings.storage.wifiOnlyDetail')}
              isOn={settings.isWifiOnly}
              onChange={(isWifiOnly) => changeSettings({ isWifiOnly })}
            />
            <StorageSummary />
          </SettingsCard>
        </Section>

        <Section title={t('settings.alerts.title')}>
          <SettingsCard>
            <SwitchRow
              leading={<Icon name="sign-direction" />}
              title={t('settings.alerts.offRoute')}
              subtitle={t('settings.alerts.offRouteDetail')}
              isOn={settings.isOffRouteAlertEnabled}
              onChange={(isOffRouteAlertEnabled) => changeSettings({ isOffRouteAlertEnabled })}
            />
            <SwitchRow
              leading={<Icon name="terrain" />}
              title={t('settings.alerts.rock')}
              subtitle={t('settings.alerts.rockDetail')}
              isOn={settings.isRockAlertEnabled}
              onChange={(isRockAlertEnabled) => changeSettings({ isRockAlertEnabled })}
            />
          </SettingsCard>
        </Section>

        <Section title={t('settings.location.title')}>
          <LocationPermissionCard />
        </Section>

        <Section title={t('settings.about.title')}>
          <SettingsCard>
            <LinkRow
              leading={<Icon name="shield-check-outline" />}
              title={t('settings.about.credits')}
              subtitle={t('settings.about.creditsDetail')}
              onPress={() => navigation.navigate('Credits')}
            />
          </SettingsCard>
          <AppText variant="caption" color="secondaryText">
            {t('settings.about.version', { version: Constants.expoConfig?.version })}
          </AppText>
        </Section>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingBottom: TAB_CONTENT_BOTTOM_PADDING,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
