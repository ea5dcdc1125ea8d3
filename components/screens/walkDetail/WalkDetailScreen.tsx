import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackRoutes } from '@/app/routes';
import { Button } from '@/components/buttons/Button';
import { StateMessage } from '@/components/feedback/StateMessage';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useCatalogueEntry } from '@/hooks/catalogue/useCatalogueEntry';
import { useInstalledWalk } from '@/hooks/walks/useInstalledWalks';
import { createWalkListing } from '@/utils/catalogue/walkListings';

import { WalkDetailLayout } from './WalkDetailLayout';

export function WalkDetailScreen({ walkId }: StackRoutes['WalkDetail']): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listing = createWalkListing(useCatalogueEntry(walkId), useInstalledWalk(walkId));
  if (listing) return <WalkDetailLayout listing={listing} />;

  return (
    <Screen>
      <ScreenHeader title="" />
      <StateMessage
        icon="map-marker-off-outline"
        title={t('walkDetail.gone.title')}
        message={t('walkDetail.gone.message')}
      >
        <Button
          label={t('walkDetail.gone.action')}
          onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Catalogue' }))}
        />
      </StateMessage>
    </Screen>
  );
}
