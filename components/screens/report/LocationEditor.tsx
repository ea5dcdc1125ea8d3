import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/context/services/ServicesContext';
import { useBackButton } from '@/hooks/navigation/useBackButton';
import { useLocationWatch } from '@/hooks/position/useLocationWatch';
import { usePosition } from '@/hooks/position/usePosition';
import { useLocationLabel } from '@/hooks/report/useLocationLabel';
import type { MapCamera } from '@/services/MapRenderer';
import type { LatLon } from '@/utils/geodesy/types';
import { createDraftLocation, type DraftLocation, type ProblemDraft } from '@/utils/report/draft';

import { ProblemMap } from './ProblemMap';

const INITIAL_ZOOM = 15.5;

interface LocationEditorProps {
  draft: ProblemDraft;
  onConfirm(location: DraftLocation): void;
  onCancel(): void;
}

/** A full-screen map on which a tap moves the pin. */
export function LocationEditor({ draft, onConfirm, onCancel }: LocationEditorProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [location, setLocation] = useState(() => createDraftLocation(draft, draft.locationOrigin));
  const [camera, setCamera] = useState<MapCamera>({ center: location, zoom: INITIAL_ZOOM });
  const locationLabel = useLocationLabel(location);
  const hasPin = location.locationOrigin !== 'unconfirmed';

  useLocationWatch();
  useBackButton(onCancel);

  function movePin(position: LatLon): void {
    haptics.playFeedback('selection');
    setLocation(createDraftLocation(position, 'map'));
  }

  function movePinAndCamera(position: LatLon): void {
    movePin(position);
    setCamera({ center: position });
  }

  return (
    <Screen>
      <View style={styles.header}>
        <IconButton icon="close" label={t('common.cancel')} onPress={onCancel} />
        <View style={styles.fill}>
          <AppText variant="figure" role="heading" aria-live="polite" isCompact>
            {locationLabel}
          </AppText>
          <AppText variant="caption" color="secondaryText" isCompact>
            {t('report.location.instruction')}
          </AppText>
        </View>
      </View>
      <View style={styles.fill}>
        <ProblemMap
          walkId={draft.walkId}
          camera={camera}
          pinPosition={hasPin ? location : null}
          onPress={movePin}
        />
        <WalkerPositionButton onPress={movePinAndCamera} />
      </View>
      <BottomBar>
        <Button
          icon="map-marker-check-outline"
          label={t('report.location.confirm')}
          isDisabled={!hasPin}
          onPress={() => onConfirm(location)}
          style={styles.fill}
        />
      </BottomBar>
    </Screen>
  );
}

function WalkerPositionButton({
  onPress,
}: {
  onPress(position: LatLon): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const fix = usePosition((state) => (state.status === 'good' ? state.fix : null));
  return (
    fix && (
      <IconButton
        icon="crosshairs-gps"
        label={t('report.location.useMine')}
        variant="floating"
        color="walker"
        onPress={() => onPress(fix)}
        style={styles.walkerButton}
      />
    )
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  fill: { flex: 1 },
  walkerButton: { position: 'absolute', top: SPACING.lg, right: SPACING.lg },
});
