import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { StateMessage } from '@/components/feedback/StateMessage';
import { Screen } from '@/components/layout/Screen';

export function ErrorScreen({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation();

  // An error during launch comes before the navigator has hidden the splash screen.
  useEffect(() => hideSplashScreen(), []);

  return (
    <Screen>
      <StateMessage icon="sign-caution" title={t('error.title')} message={t('error.message')}>
        <Button label={t('error.restart')} onPress={onRestart} />
      </StateMessage>
    </Screen>
  );
}
