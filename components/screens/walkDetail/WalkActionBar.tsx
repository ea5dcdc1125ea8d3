import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { IconTile } from '@/components/icons/IconTile';
import { BottomBar } from '@/components/layout/BottomBar';
import { AppText } from '@/components/text/AppText';
import { BUTTON_HEIGHT, SPACING } from '@/constants/layout';
import { useWalkStatus } from '@/hooks/downloads/useWalkStatus';
import { useFormatters } from '@/hooks/format/useFormatters';
import type { WalkListing } from '@/utils/catalogue/walkListings';
import type { CatalogueEntry } from '@/utils/walkPackage/catalogueSchema';

import { useHasLargeText } from './useHasLargeText';

/** The walk's two actions once it is downloaded, and until then what happens next. */
export function WalkActionBar({ listing }: { listing: WalkListing }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { details, entry, installedWalk } = listing;
  const { walkId } = details;

  return (
    <BottomBar>
      {!installedWalk && entry ? (
        <DownloadHint entry={entry} />
      ) : (
        <>
          <Button
            variant="secondary"
            icon={hasLargeText ? undefined : 'image-multiple-outline'}
            label={t('walkDetail.virtualWalk')}
            onPress={() => navigation.navigate('PhotoGuide', { walkId, mode: 'virtual' })}
            style={styles.button}
          />
          <Button
            icon={hasLargeText ? undefined : 'navigation'}
            label={t('walkDetail.startWalk')}
            onPress={() => navigation.navigate('RouteMap', { walkId })}
            style={styles.button}
          />
        </>
      )}
    </BottomBar>
  );
}

function DownloadHint({ entry }: { entry: CatalogueEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { kind, action } = useWalkStatus(entry.walkId);
  const jobHint = kind === 'queued' || kind === 'waitingForWifi' ? kind : 'running';
  const hint = action === 'cancel' ? jobHint : 'notDownloaded';
  return (
    <View style={styles.hint}>
      <IconTile
        icon={kind === 'waitingForWifi' ? 'wifi' : 'cellphone-arrow-down'}
        size={40}
        shape="circle"
      />
      <AppText variant="detail" color="secondaryText" isCompact style={styles.hintText}>
        {t(`download.hint.${hint}`, { size: formatBytes(entry.packageBytes).text })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch', paddingHorizontal: SPACING.sm },
  hint: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: BUTTON_HEIGHT,
  },
  hintText: { flex: 1 },
});
