import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { StateMessage } from '@/components/feedback/StateMessage';
import { Screen } from '@/components/layout/Screen';
import { TabTitle } from '@/components/layout/TabTitle';
import { ReadFailureMessage } from '@/components/recording/ReadFailureMessage';
import { SPACING } from '@/constants/layout';
import { useDraftManager } from '@/context/reports/ReportsProvider';
import { useFormatters } from '@/hooks/format/useFormatters';
import { useSessions } from '@/hooks/recording/useSessions';
import { useDraftState } from '@/hooks/report/useDraftState';
import { useInstalledWalks } from '@/hooks/walks/useInstalledWalks';
import { isBlankDraft } from '@/utils/report/draft';

import { createSections } from './listItems';
import { MyWalksList } from './MyWalksList';
import { SessionTotals } from './SessionTotals';

export function MyWalksScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { loadDrafts } = useDraftManager();
  const walks = useInstalledWalks();
  const { data: sessions = [], status: sessionStatus, refetch: loadSessions } = useSessions();
  const drafts = useDraftState((state) => state.drafts).filter((draft) => !isBlankDraft(draft));
  const draftStatus = useDraftState((state) => state.status);
  const [isEditing, setIsEditing] = useState(false);

  const sections = createSections(walks, sessions, drafts);
  const hasItems = sections.length > 0;
  const isLoaded = sessionStatus === 'success' && draftStatus === 'ready';
  const hasLoadFailed = sessionStatus === 'error' || draftStatus === 'failed';
  if (isEditing && !hasItems) setIsEditing(false);

  function reloadLists(): void {
    void loadSessions();
    void loadDrafts();
  }

  function renderFooter(): ReactElement | null {
    if (hasItems) return null;
    if (hasLoadFailed)
      return <ReadFailureMessage title={t('myWalks.loadFailed')} onRetry={reloadLists} />;
    return isLoaded ? <EmptyState /> : null;
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <TabTitle title={t('myWalks.title')} />
        {hasItems && (
          <Button
            variant="plain"
            label={t(isEditing ? 'common.done' : 'myWalks.edit')}
            onPress={() => setIsEditing(!isEditing)}
            style={styles.editButton}
          />
        )}
      </View>
      {hasLoadFailed && hasItems && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          title={t('myWalks.loadFailed')}
          action={{ label: t('common.retry'), onPress: reloadLists }}
        />
      )}
      {sessions.length > 0 && <SessionTotals sessions={sessions} />}
      {isLoaded && hasItems && sessions.length === 0 && (
        <Banner
          icon="record-circle-outline"
          title={t('myWalks.noSessions.title')}
          message={t('myWalks.noSessions.message')}
        />
      )}
    </View>
  );

  return (
    <Screen>
      <MyWalksList
        sections={sections}
        storageText={formatBytes(walks.reduce((sum, walk) => sum + walk.bytesOnDisk, 0)).text}
        isEditing={isEditing}
        header={header}
        footer={renderFooter()}
      />
    </Screen>
  );
}

function EmptyState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateMessage
      icon="hiking"
      title={t('myWalks.empty.title')}
      message={t('myWalks.empty.message')}
    >
      <Button
        icon="map-search-outline"
        label={t('myWalks.empty.action')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Catalogue' })}
      />
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  editButton: { minHeight: 44, marginBottom: -SPACING.xs, paddingHorizontal: SPACING.xs },
});
