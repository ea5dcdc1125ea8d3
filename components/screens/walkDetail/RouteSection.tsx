import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TouchTarget } from '@/components/buttons/TouchTarget';
import { LineOutline } from '@/components/charts/LineOutline';
import { Icon } from '@/components/icons/Icon';
import { Section } from '@/components/layout/Section';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import { formatGridReference } from '@/utils/geodesy/gridReference';
import type { LatLon } from '@/utils/geodesy/types';
import type { WalkDetails } from '@/utils/walkPackage/catalogueSchema';

const OUTLINE_SIZE = 112;

interface RouteSectionProps {
  details: WalkDetails;
  isInstalled: boolean;
}

/** The route's outline, which opens the map once the walk is downloaded, and its two ends. */
export function RouteSection({ details, isInstalled }: RouteSectionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { walkId, start, finish, isCircular } = details;
  const tileStyle = [styles.tile, { backgroundColor: colors.background }];
  const outline = (
    <LineOutline lines={[details.outline]} size={OUTLINE_SIZE} color={colors.route} />
  );

  return (
    <Section title={t('walkDetail.route.title')}>
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        <View style={styles.ends}>
          <RouteEnd
            label={t(isCircular ? 'walkDetail.route.startAndFinish' : 'walkDetail.route.start')}
            position={start}
          />
          {!isCircular && <RouteEnd label={t('walkDetail.route.finish')} position={finish} />}
        </View>
        {isInstalled ? (
          <TouchTarget
            aria-label={t('walkDetail.route.openMap')}
            onPress={() => navigation.navigate('RouteMap', { walkId })}
            style={tileStyle}
          >
            {outline}
            <View style={[styles.expandIcon, { backgroundColor: colors.surface }]}>
              <Icon name="arrow-expand" size={16} />
            </View>
          </TouchTarget>
        ) : (
          <View style={tileStyle}>{outline}</View>
        )}
      </View>
    </Section>
  );
}

function RouteEnd({ label, position }: { label: string; position: LatLon }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="bodyStrong" selectable>
        {formatGridReference(position) ?? t('common.unavailable')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    // With large text the outline moves below the grid references, which must not break.
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.md,
  },
  tile: { padding: SPACING.sm, borderRadius: RADIUS.sm },
  expandIcon: { position: 'absolute', top: 6, right: 6, padding: 5, borderRadius: RADIUS.pill },
  ends: { flexGrow: 1, flexShrink: 1, gap: SPACING.md },
});
