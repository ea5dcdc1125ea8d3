import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapPanel } from '@/components/map/MapPanel';
import { LocationNotice, selectNoticeStatus } from '@/components/map/position/LocationNotice';
import { RockUnderfootRow } from '@/components/map/position/RockUnderfootRow';
import { StageProfile } from '@/components/map/position/StageProfile';
import { SPACING } from '@/constants/layout';
import { usePosition } from '@/hooks/position/usePosition';
import type { RockUnit } from '@/utils/walkPackage/contentSchemas';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

interface GeologyPanelProps {
  walk: WalkContent;
  onSelectRock(rockUnit: RockUnit): void;
}

export function GeologyPanel({ walk, onSelectRock }: GeologyPanelProps): ReactElement {
  const hasNotice = usePosition((state) => selectNoticeStatus(state) !== null);
  return (
    <MapPanel>
      <View style={styles.content}>
        {walk.rockUnits.length > 0 && <RockUnderfootRow onPress={onSelectRock} />}
        {hasNotice ? <LocationNotice /> : <StageProfile walk={walk} />}
      </View>
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
