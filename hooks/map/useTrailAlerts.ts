import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { usePositionStore } from '@/context/position/PositionContext';
import { useServices } from '@/context/services/ServicesContext';
import { useSettings } from '@/context/settings/SettingsProvider';
import { useShowToast } from '@/context/toast/ToastProvider';
import { useAgeFormatters } from '@/hooks/format/useAgeFormatters';
import { calculateMidpointAgeMa } from '@/utils/geology/rockAge';
import type { Direction, WalkPosition } from '@/utils/position/types';
import type { RockUnit } from '@/utils/walkPackage/contentSchemas';

import { usePositionFormatters } from './usePositionFormatters';

const ROUTES_WITH_OFF_ROUTE_BANNER = ['RouteMap', 'GeologyMap'];

/** A smaller step is within the uncertainty of the ages. */
const MIN_AGE_STEP_MA = 1;

/**
 * Announces leaving the route and stepping onto a new rock. It follows the position store, not the
 * screen's focus, so the alerts continue under the screens that the caller opens.
 */
export function useTrailAlerts(): void {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { stateStore } = usePositionStore();
  const { isOffRouteAlertEnabled, isRockAlertEnabled } = useSettings();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { formatAge } = useAgeFormatters();
  const { formatDirection } = usePositionFormatters();

  function announceOffRoute(wayBack: Direction): void {
    haptics.playFeedback('warning');
    const topRouteName = navigation.getState()?.routes.at(-1)?.name ?? '';
    if (ROUTES_WITH_OFF_ROUTE_BANNER.includes(topRouteName)) return;
    showToast({
      icon: 'map-marker-alert',
      message: t('trailAlerts.offRoute'),
      detail: t('trailAlerts.wayBack', formatDirection(wayBack)),
    });
  }

  function describeAgeStep(stepMa: number): string {
    if (Math.abs(stepMa) < MIN_AGE_STEP_MA) return t('trailAlerts.steppedAcross');
    const age = formatAge(Math.abs(stepMa));
    return t(stepMa > 0 ? 'trailAlerts.steppedForward' : 'trailAlerts.steppedBack', { age });
  }

  function announceNewRock(rock: RockUnit, previousRock: RockUnit): void {
    const stepMa = calculateMidpointAgeMa(previousRock) - calculateMidpointAgeMa(rock);
    haptics.playFeedback('light');
    showToast({ icon: 'shoe-print', message: describeAgeStep(stepMa), detail: rock.name });
  }

  const handlePositionChange = useEffectEvent((current: WalkPosition, previous: WalkPosition) => {
    const rock = current.confirmedRockUnit;
    const previousRock = previous.confirmedRockUnit;
    if (isOffRouteAlertEnabled && current.offRoute) {
      // A rock's toast would cover the way back, so no rock is announced off the route.
      if (!previous.offRoute) announceOffRoute(current.offRoute);
    } else if (isRockAlertEnabled && rock && previousRock && rock.id !== previousRock.id) {
      announceNewRock(rock, previousRock);
    }
  });

  useEffect(
    () =>
      stateStore.subscribe(({ walkPosition }, { walkPosition: previousPosition }) => {
        if (walkPosition && previousPosition) handlePositionChange(walkPosition, previousPosition);
      }),
    [stateStore],
  );
}
