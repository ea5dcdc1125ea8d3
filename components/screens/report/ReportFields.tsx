import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { useDraftManager } from '@/context/reports/ReportsProvider';
import type { ProblemDraft } from '@/utils/report/draft';
import type { DraftError } from '@/utils/report/validation';

import { CategoryField } from './CategoryField';
import { DescriptionField } from './DescriptionField';
import { LocationField } from './LocationField';
import { PhotoField } from './PhotoField';

type FieldName = 'category' | 'text' | 'location';

const ERROR_FIELDS: Record<DraftError, FieldName> = {
  noCategory: 'category',
  textTooShort: 'text',
  textTooLong: 'text',
  noLocation: 'location',
};

export interface ReportFieldsHandle {
  scrollToError(error: DraftError): void;
}

interface ReportFieldsProps {
  ref: Ref<ReportFieldsHandle>;
  draft: ProblemDraft;
  /** The errors to show. */
  errors: DraftError[];
  onAdjustLocation(): void;
}

export function ReportFields({
  ref,
  draft,
  errors,
  onAdjustLocation,
}: ReportFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { updateDraft } = useDraftManager();
  const scrollViewRef = useRef<ScrollView>(null);
  const fieldOffsetsRef = useRef<Record<FieldName, number>>({ category: 0, text: 0, location: 0 });
  const [isTyping, setIsTyping] = useState(false);

  function scrollToField(field: FieldName): void {
    scrollViewRef.current?.scrollTo({ y: fieldOffsetsRef.current[field] - SPACING.sm });
  }

  function storeOffset(field: FieldName, offset: number): void {
    fieldOffsetsRef.current[field] = offset;
  }

  useImperativeHandle(ref, () => ({
    scrollToError: (error) => scrollToField(ERROR_FIELDS[error]),
  }));

  return (
    // Android is edge to edge, so like iOS it does not resize the window for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onLayout={() => isTyping && scrollToField('text')}
        contentContainerStyle={styles.content}
      >
        <Field>
          <CategoryField
            category={draft.category}
            hasError={errors.includes('noCategory')}
            onChange={(category) => updateDraft(draft, { category })}
          />
        </Field>
        <Field onLayout={({ nativeEvent }) => storeOffset('text', nativeEvent.layout.y)}>
          <DescriptionField
            text={draft.text}
            error={errors.find((error) => ERROR_FIELDS[error] === 'text')}
            isFocused={isTyping}
            onChange={(text) => updateDraft(draft, { text })}
            onFocusChange={setIsTyping}
          />
        </Field>
        <Field>
          <PhotoField draft={draft} />
        </Field>
        <Field onLayout={({ nativeEvent }) => storeOffset('location', nativeEvent.layout.y)}>
          <LocationField
            draft={draft}
            hasError={errors.includes('noLocation')}
            onAdjust={onAdjustLocation}
          />
        </Field>
        <AppText variant="caption" color="secondaryText">
          {t('report.recipient', { address: draft.reportEmail })}
        </AppText>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

function Field(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  return <View style={styles.field} {...props} />;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { gap: 20, padding: SPACING.lg, paddingTop: SPACING.sm },
  field: { gap: SPACING.sm },
});
