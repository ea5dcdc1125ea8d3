import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { SectionHeading } from '@/components/text/SectionHeading';
import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/text/textStyles';
import { useTheme } from '@/context/theme/ThemeProvider';
import { formatNumber } from '@/utils/format/quantities';
import {
  countCharacters,
  MAX_TEXT_LENGTH,
  MIN_TEXT_LENGTH,
  type DraftError,
} from '@/utils/report/validation';

import { FieldError } from './FieldError';

interface DescriptionFieldProps {
  text: string;
  error: DraftError | undefined;
  isFocused: boolean;
  onChange(text: string): void;
  onFocusChange(isFocused: boolean): void;
}

/** Has no `maxLength`, which counts UTF-16 code units and would truncate pasted text. */
export function DescriptionField({
  text,
  error,
  isFocused,
  onChange,
  onFocusChange,
}: DescriptionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const length = countCharacters(text);
  const validBorderColor = isFocused ? colors.accent : colors.separator;

  return (
    <>
      <SectionHeading
        title={t('report.textLabel')}
        detail={t('report.textCount', {
          length: formatNumber(length),
          maximum: formatNumber(MAX_TEXT_LENGTH),
        })}
      />
      <View style={styles.field}>
        <TextInput
          aria-label={t('report.textLabel')}
          value={text}
          onChangeText={onChange}
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
          multiline
          placeholder={t('report.textPlaceholder')}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.input,
            {
              color: colors.text,
              backgroundColor: colors.surface,
              borderColor: error ? colors.danger : validBorderColor,
            },
          ]}
        />
        {error ? (
          <FieldError error={error} />
        ) : (
          <AppText variant="caption" color="secondaryText">
            {t('report.textHint', { minimum: MIN_TEXT_LENGTH })}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    ...TEXT_STYLES.body,
    // A fixed height scrolls the text inside the field, so the caret never goes under the keyboard.
    height: 120,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    textAlignVertical: 'top',
  },
});
