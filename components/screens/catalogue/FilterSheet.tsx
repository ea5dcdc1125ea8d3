import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TouchTarget } from '@/components/buttons/TouchTarget';
import { Icon } from '@/components/icons/Icon';
import { ListRow } from '@/components/listItems/ListRow';
import { Sheet } from '@/components/modals/Sheet';
import { AppText } from '@/components/text/AppText';
import { useServices } from '@/context/services/ServicesContext';
import { useTheme } from '@/context/theme/ThemeProvider';

export interface FilterOption {
  label: string;
  /** The number of walks that the option would show. */
  walkCount: number;
  isSelected: boolean;
  onSelect(): void;
}

interface FilterSheetProps {
  title: string;
  options: FilterOption[];
  onClose(): void;
}

export function FilterSheet({ title, options, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useServices();

  function handleSelect(option: FilterOption): void {
    haptics.playFeedback('selection');
    option.onSelect();
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map((option) => (
          <TouchTarget
            key={option.label}
            role="radio"
            aria-checked={option.isSelected}
            onPress={() => handleSelect(option)}
          >
            <ListRow
              title={option.label}
              leading={
                <Icon
                  name={option.isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                  color={option.isSelected ? colors.accent : colors.secondaryText}
                />
              }
              trailing={
                <AppText variant="detail" color="secondaryText" isCompact>
                  {t('catalogue.filters.walkCount', { count: option.walkCount })}
                </AppText>
              }
            />
          </TouchTarget>
        ))}
      </View>
    </Sheet>
  );
}
