import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TouchTarget } from '@/components/buttons/TouchTarget';
import { Icon, type IconName } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { BUTTON_HEIGHT } from '@/constants/layout';

interface ActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

function Action({ icon, label, onPress }: ActionProps): ReactElement {
  return (
    <TouchTarget aria-label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} />
      <AppText variant="captionStrong" isCompact numberOfLines={1}>
        {label}
      </AppText>
    </TouchTarget>
  );
}

export function RouteActions({ walkId }: { walkId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <Action
        icon="terrain"
        label={t('routePanel.geology')}
        onPress={() => navigation.navigate('GeologyMap', { walkId })}
      />
      <Action
        icon="image-multiple-outline"
        label={t('routePanel.photos')}
        onPress={() => navigation.navigate('PhotoGuide', { walkId, mode: 'trail' })}
      />
      <Action
        icon="timer-sand"
        label={t('routePanel.timescale')}
        onPress={() => navigation.navigate('Timescale')}
      />
      <Action
        icon="alert-outline"
        label={t('routePanel.report')}
        onPress={() => navigation.navigate('Report', { walkId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  action: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', minHeight: BUTTON_HEIGHT },
});
