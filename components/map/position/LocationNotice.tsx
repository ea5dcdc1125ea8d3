import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import type { IconName } from '@/components/icons/Icon';
import { useServices } from '@/context/services/ServicesContext';
import { useShowToast } from '@/context/toast/ToastProvider';
import { useIsNarrowWindow } from '@/hooks/map/useIsNarrowWindow';
import { useLocationPermission } from '@/hooks/position/useLocationPermission';
import { usePosition } from '@/hooks/position/usePosition';
import type { PositionState } from '@/utils/position/types';

const NOTICE_ICONS = {
  undetermined: 'crosshairs-gps',
  denied: 'map-marker-off-outline',
  servicesOff: 'crosshairs-off',
  approximate: 'map-marker-radius-outline',
} satisfies Record<string, IconName>;

type NoticeStatus = keyof typeof NOTICE_ICONS;

export function selectNoticeStatus({ status }: PositionState): NoticeStatus | null {
  return status in NOTICE_ICONS ? (status as NoticeStatus) : null;
}

/** Explains an obstacle to the position that the walker can remove, and leads to the remedy. */
export function LocationNotice(): ReactNode {
  const { t } = useTranslation();
  const { appLifecycle } = useServices();
  const { requestForegroundPermission } = useLocationPermission();
  const showToast = useShowToast();
  const settingsKey = useIsNarrowWindow() ? 'locationNotice.settings' : 'common.openSettings';
  const status = usePosition(selectNoticeStatus);
  if (!status) return null;

  const canPrompt = status === 'undetermined';

  function handlePress(): void {
    const request = canPrompt ? requestForegroundPermission() : appLifecycle.openSystemSettings();
    request.catch(() => showToast({ icon: 'alert-circle', message: t('locationNotice.failed') }));
  }

  return (
    <Banner
      icon={NOTICE_ICONS[status]}
      title={t(`locationNotice.${status}.title`)}
      message={t(`locationNotice.${status}.message`)}
      tone="accent"
      isCompact
      action={{
        label: t(canPrompt ? 'locationNotice.continue' : settingsKey),
        onPress: handlePress,
      }}
    />
  );
}
