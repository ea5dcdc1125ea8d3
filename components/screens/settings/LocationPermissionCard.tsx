import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { Icon, type IconName } from '@/components/icons/Icon';
import { ListRow } from '@/components/listItems/ListRow';
import type { ColorTokens } from '@/constants/colors/types';
import { useServices } from '@/context/services/ServicesContext';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useLocationPermission } from '@/hooks/position/useLocationPermission';
import { usePosition } from '@/hooks/position/usePosition';
import type { LocationAccess } from '@/services/LocationSource';

import { SettingsCard } from './SettingsCard';

const ACCESS_ICONS = {
  undetermined: { name: 'map-marker-question-outline', color: 'text' },
  denied: { name: 'map-marker-off-outline', color: 'danger' },
  servicesOff: { name: 'crosshairs-off', color: 'danger' },
  approximate: { name: 'map-marker-radius-outline', color: 'accent' },
  foreground: { name: 'map-marker-check-outline', color: 'success' },
  background: { name: 'map-marker-check-outline', color: 'success' },
} satisfies Record<string, { name: IconName; color: keyof ColorTokens }>;

function getAccessLevel(access: LocationAccess): keyof typeof ACCESS_ICONS {
  if (!access.areServicesEnabled) return 'servicesOff';
  if (access.permission !== 'granted') return access.permission;
  if (!access.isPrecise) return 'approximate';
  return access.isBackgroundGranted ? 'background' : 'foreground';
}

export function LocationPermissionCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { appLifecycle } = useServices();
  const { requestForegroundPermission } = useLocationPermission();
  const accessLevel = usePosition(({ access }) => access && getAccessLevel(access));
  if (!accessLevel) return null;

  const icon = ACCESS_ICONS[accessLevel];
  return (
    <SettingsCard>
      <ListRow
        leading={<Icon name={icon.name} color={colors[icon.color]} />}
        title={t(`settings.location.${accessLevel}.title`)}
        subtitle={t(`settings.location.${accessLevel}.detail`)}
      />
      {accessLevel === 'undetermined' ? (
        <Button
          variant="plain"
          label={t('settings.location.allow')}
          onPress={requestForegroundPermission}
        />
      ) : (
        <Button
          variant="plain"
          icon="open-in-new"
          label={t('settings.location.openSettings')}
          onPress={appLifecycle.openSystemSettings}
        />
      )}
    </SettingsCard>
  );
}
