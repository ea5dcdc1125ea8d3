import { useNavigation, StackActions } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Placeholder } from '@/components/feedback/Placeholder';
import { StateMessage } from '@/components/feedback/StateMessage';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { RADIUS, SPACING } from '@/constants/layout';
import { useWalkLibrary } from '@/context/downloads/DownloadsProvider';
import { useCatalogueEntry } from '@/hooks/catalogue/useCatalogueEntry';
import { useInstalledWalk } from '@/hooks/walks/useInstalledWalks';
import { useWalkContent } from '@/hooks/walks/useWalkContent';
import type { WalkContent } from '@/utils/walkPackage/packageSchema';

interface WalkContentBoundaryProps {
  walkId: string;
  children(walk: WalkContent): ReactNode;
}

/** Renders a screen that needs an installed walk, or its loading or missing state. */
export function WalkContentBoundary({ walkId, children }: WalkContentBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const content = useWalkContent(walkId);
  const installedWalk = useInstalledWalk(walkId);
  if (content.status === 'ready') return children(content.walk);

  return (
    <Screen>
      <ScreenHeader title={installedWalk?.details.title ?? ''} />
      {content.status === 'loading' ? (
        <View accessible aria-busy aria-label={t('walk.opening')} style={styles.loading}>
          <Placeholder style={styles.mapPlaceholder} />
          <Placeholder style={styles.panelPlaceholder} />
        </View>
      ) : (
        <MissingWalkMessage walkId={walkId} isInstalled={installedWalk !== undefined} />
      )}
    </Screen>
  );
}

interface MissingWalkMessageProps {
  walkId: string;
  isInstalled: boolean;
}

function MissingWalkMessage({ walkId, isInstalled }: MissingWalkMessageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startDownload } = useWalkLibrary();
  const entry = useCatalogueEntry(walkId);
  const state = isInstalled ? 'unreadable' : 'unavailable';
  const repairEntry = isInstalled ? entry : undefined;

  function handlePress(): void {
    if (repairEntry) startDownload(repairEntry);
    navigation.dispatch(StackActions.popTo('WalkDetail', { walkId }));
  }

  return (
    <ScrollView contentContainerStyle={styles.message}>
      <StateMessage
        icon="map-marker-question-outline"
        title={t(`walk.${state}.title`)}
        message={t(`walk.${state}.message`)}
      >
        <Button
          label={t(repairEntry ? 'walk.unreadable.action' : 'walk.unavailable.action')}
          onPress={handlePress}
        />
      </StateMessage>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.xxl },
  mapPlaceholder: { flex: 1, borderRadius: RADIUS.lg },
  panelPlaceholder: { height: 160, borderRadius: RADIUS.lg },
  message: { flexGrow: 1 },
});
