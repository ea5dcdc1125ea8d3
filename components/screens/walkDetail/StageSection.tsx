import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Section } from '@/components/layout/Section';
import { LinkRow } from '@/components/listItems/LinkRow';
import { ListRow } from '@/components/listItems/ListRow';
import { AppText } from '@/components/text/AppText';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/context/theme/ThemeProvider';
import { useFormatters } from '@/hooks/format/useFormatters';
import type { Stage, WalkDetails } from '@/utils/walkPackage/catalogueSchema';

const COLLAPSED_STAGE_COUNT = 5;

interface StageSectionProps {
  details: WalkDetails;
  isInstalled: boolean;
}

export function StageSection({ details, isInstalled }: StageSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { walkId, stages } = details;
  const visibleStages = isExpanded ? stages : stages.slice(0, COLLAPSED_STAGE_COUNT);

  return (
    <Section title={t('walkDetail.stages.title')}>
      <View>
        {visibleStages.map((stage, stageIndex) => (
          <StageRow
            key={stageIndex}
            stage={stage}
            stageNumber={stageIndex + 1}
            onPress={
              isInstalled
                ? () => navigation.navigate('RouteMap', { walkId, stageIndex })
                : undefined
            }
          />
        ))}
      </View>
      {visibleStages.length < stages.length && (
        <Button
          variant="secondary"
          label={t('walkDetail.stages.showAll', { count: stages.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

interface StageRowProps {
  stage: Stage;
  stageNumber: number;
  onPress?(): void;
}

function StageRow({ stage, stageNumber, onPress }: StageRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatLength, formatHours, formatHeight } = useFormatters();
  const rowProps = {
    title: stage.title,
    subtitle: [
      formatLength(stage.endM - stage.startM).text,
      formatHours(stage.estHours).text,
      ...(stage.ascentM > 0
        ? [t('walkDetail.stages.ascent', { height: formatHeight(stage.ascentM).text })]
        : []),
    ].join(' · '),
    leading: (
      <View style={[styles.number, { backgroundColor: colors.accentSurface }]}>
        <AppText variant="label" color="accent" isCompact>
          {stageNumber}
        </AppText>
      </View>
    ),
  };
  return onPress ? <LinkRow {...rowProps} onPress={onPress} /> : <ListRow {...rowProps} />;
}

const styles = StyleSheet.create({
  number: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
