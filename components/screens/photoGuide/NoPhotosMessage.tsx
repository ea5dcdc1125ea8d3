import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { StackRoutes } from '@/app/routes';
import { Button } from '@/components/buttons/Button';
import { StateMessage } from '@/components/feedback/StateMessage';
import { ScreenHeader } from '@/components/layout/ScreenHeader';

export function NoPhotosMessage({ walkId, mode }: StackRoutes['PhotoGuide']): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ScreenHeader title={t(`photoGuide.title.${mode}`)} />
      <ScrollView contentContainerStyle={styles.content}>
        <StateMessage
          icon="image-off-outline"
          title={t('photoGuide.empty.title')}
          message={t('photoGuide.empty.message')}
        >
          <Button
            icon="map-outline"
            label={t('photoGuide.empty.action')}
            onPress={() =>
              navigation.dispatch(StackActions.popTo('RouteMap', { walkId }, { merge: true }))
            }
          />
        </StateMessage>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
