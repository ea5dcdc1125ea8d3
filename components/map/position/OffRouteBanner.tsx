import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { useSettings } from '@/context/settings/SettingsProvider';
import { useTheme } from '@/context/theme/ThemeProvider';
import { usePositionFormatters } from '@/hooks/map/usePositionFormatters';
import { usePosition } from '@/hooks/position/usePosition';

/**
 * Outside the walk's map, the title gives the direction to the start instead. While location is
 * off or approximate the way back cannot be updated, and the panel's notice takes its place.
 */
export function OffRouteBanner(): ReactNode {
  const { t } = useTranslation();
  const { floatingShadow } = useTheme();
  const { isOffRouteAlertEnabled } = useSettings();
  const { formatDirection } = usePositionFormatters();
  const wayBack = usePosition(({ status, walkPosition }) => {
    const isLocationUnusable = status === 'servicesOff' || status === 'approximate';
    return walkPosition?.isInsideMap && !isLocationUnusable ? walkPosition.offRoute : null;
  });
  if (!wayBack || !isOffRouteAlertEnabled) return null;

  return (
    <Banner
      icon="map-marker-alert"
      tone="danger"
      title={t('trailAlerts.offRoute')}
      message={t('trailAlerts.wayBack', formatDirection(wayBack))}
      isCompact
      style={{ boxShadow: floatingShadow }}
    />
  );
}
