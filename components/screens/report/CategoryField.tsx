import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceChip } from '@/components/buttons/ChoiceChip';
import type { IconName } from '@/components/icons/Icon';
import { SectionHeading } from '@/components/text/SectionHeading';
import { SPACING } from '@/constants/layout';
import { PROBLEM_CATEGORIES, type ProblemCategory } from '@/utils/report/draft';

import { FieldError } from './FieldError';

const CATEGORY_ICONS: Record<ProblemCategory, IconName> = {
  blocked: 'minus-circle-outline',
  damagedStile: 'fence',
  signage: 'sign-direction',
  overgrown: 'grass',
  other: 'dots-horizontal',
};

interface CategoryFieldProps {
  category: ProblemCategory | null;
  hasError: boolean;
  onChange(category: ProblemCategory): void;
}

export function CategoryField({ category, hasError, onChange }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('report.categoryHeading')} />
      <View role="radiogroup" aria-label={t('report.categoryHeading')} style={styles.chips}>
        {PROBLEM_CATEGORIES.map((option) => (
          <ChoiceChip
            key={option}
            icon={CATEGORY_ICONS[option]}
            label={t(`report.categories.${option}`)}
            isSelected={option === category}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
      {hasError && <FieldError error="noCategory" />}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
