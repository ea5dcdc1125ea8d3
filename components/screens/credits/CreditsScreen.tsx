import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconTile } from '@/components/icons/IconTile';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/listItems/ListRow';
import { TimescaleSources } from '@/components/screens/timescale/TimescaleSources';
import { AppText } from '@/components/text/AppText';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { useInstalledWalks } from '@/hooks/walks/useInstalledWalks';

const PRIVACY_POINTS = [
  { key: 'account', icon: 'account-off-outline' },
  { key: 'network', icon: 'cloud-download-outline' },
  { key: 'location', icon: 'cellphone-lock' },
  { key: 'reports', icon: 'email-outline' },
] as const;

const APP_CREDIT_KEYS = ['altitude', 'map', 'fonts', 'icons'] as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const walkCredits = [...new Set(useInstalledWalks().flatMap((walk) => walk.credits))];

  return (
    <Screen>
      <ScreenHeader title={t('credits.title')} />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
      >
        <Section title={t('credits.privacy.title')}>
          {PRIVACY_POINTS.map(({ key, icon }) => (
            <ListRow
              key={key}
              leading={
                <IconTile icon={icon} size={MIN_TARGET_SIZE} tone="success" shape="circle" />
              }
              title={t(`credits.privacy.${key}.title`)}
              subtitle={t(`credits.privacy.${key}.detail`)}
            />
          ))}
        </Section>
        <Section title={t('credits.walks.title')}>
          <CreditLines lines={walkCredits.length > 0 ? walkCredits : [t('credits.walks.empty')]} />
        </Section>
        <Section title={t('credits.timescale.title')}>
          <TimescaleSources />
        </Section>
        <Section title={t('credits.app.title')}>
          <CreditLines lines={APP_CREDIT_KEYS.map((key) => t(`credits.app.${key}`))} />
        </Section>
      </ScrollView>
    </Screen>
  );
}

function CreditLines({ lines }: { lines: string[] }): ReactElement[] {
  return lines.map((line) => (
    <AppText key={line} variant="detail" color="secondaryText">
      {line}
    </AppText>
  ));
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: SPACING.lg },
});
