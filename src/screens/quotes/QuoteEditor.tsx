import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect, useEffectEvent, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { pickChangedFields } from '../../domain/changedFields';
import { useIsOnline } from '../../state/hooks';
import type { Quote, QuoteLine } from '../../state/quotes';
import { useOutbox } from '../../state/useOutbox';
import {
  Banner,
  Button,
  Card,
  FormScreen,
  FormTextField,
  Row,
  showToast,
  Text,
  useDialogs,
  useUnsavedChangesGuard,
} from '../../ui';
import { PresetField } from '../common/PresetField';
import { createQuoteSchema, DEFAULT_VALID_DAYS, MAX_NOTES_LENGTH, type QuoteContent } from './quoteForms';
import { QuoteLinesCard } from './QuoteLinesCard';
import { QuoteTotals } from './QuoteTotals';

const VALID_DAY_PRESETS = [7, 15, DEFAULT_VALID_DAYS];

interface QuoteEditorProps {
  /** Absent until the first save. */
  draft?: Quote;
  /** The sent quote that this one revises. */
  original?: Quote;
  /** Another phone sent or deleted the draft that is being edited. */
  isDraftGone: boolean;
  clientName: string;
  firstDescription?: string;
  /** `isEditing` is true while there are unsaved edits or a line's sheet is open. */
  onEditingChange: (isEditing: boolean) => void;
  onSave: (content: QuoteContent, changedContent: Partial<QuoteContent>) => void;
  onSend: () => void;
}

function toFormValues(quote: Quote | undefined) {
  const { lines = [], validDays = DEFAULT_VALID_DAYS, notes = '' } = quote ?? {};
  return { lines, validDays: String(validDays), notes };
}

export function QuoteEditor({
  draft,
  original,
  isDraftGone,
  clientName,
  firstDescription,
  onEditingChange,
  onSave,
  onSend,
}: QuoteEditorProps) {
  const { t } = useTranslation('quotes');
  const { t: tCommon } = useTranslation();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const { confirm } = useDialogs();
  const { control, formState, getValues, handleSubmit, reset, setValue } = useForm({
    resolver: valibotResolver(createQuoteSchema(t)),
    defaultValues: toFormValues(draft ?? original),
  });
  const { field: linesField, fieldState: linesState } = useController({ control, name: 'lines' });
  const { isDirty, isSubmitted } = formState;
  const [editedLineIndex, setEditedLineIndex] = useState(firstDescription && linesField.value.length === 0 ? 0 : null);
  const isEditing = isDirty || editedLineIndex !== null;
  const leave = useUnsavedChangesGuard(isDirty);

  const reportEditingChange = useEffectEvent(onEditingChange);
  useEffect(() => reportEditingChange(isEditing), [isEditing]);

  // Follows edits from another phone, so that the prices on screen are the ones that get sent.
  useEffect(() => {
    if (draft && !isEditing) reset(toFormValues(draft));
  }, [draft, isEditing, reset]);

  // Unlike `linesField.onChange`, this sets `isDirty` before validation, so `isEditing` stays true as the sheet closes.
  function changeLines(lines: QuoteLine[]): void {
    setValue('lines', lines, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  function saveContent(content: QuoteContent): void {
    const { defaultValues } = formState;
    const savedContent = { ...defaultValues, validDays: Number(defaultValues?.validDays) } as QuoteContent;
    onSave(content, pickChangedFields(savedContent, content));
    reset(getValues());
  }

  const saveAndLeave = handleSubmit((content) => {
    saveContent(content);
    showToast({ tone: 'success', message: t('editor.saved') });
    leave();
  });

  const saveAndSend = handleSubmit((content) => {
    saveContent(content);
    onSend();
  });

  async function deleteDraft(quoteId: string): Promise<void> {
    if (!(await confirm({ title: t('editor.deleteTitle'), confirmLabel: tCommon('delete'), destructive: true })))
      return;
    leave();
    outbox.remove('quotes', quoteId);
  }

  const footer = (
    <>
      <QuoteTotals lines={linesField.value} />
      {!isOnline && (
        <Text variant="caption" color="warning">
          {t('editor.offline')}
        </Text>
      )}
      <Row gap="md">
        <Button grow variant="tonal" label={tCommon('save')} onPress={saveAndLeave} />
        <Button grow label={tCommon('send')} disabled={!isOnline} onPress={saveAndSend} />
      </Row>
    </>
  );

  return (
    <FormScreen
      title={draft ? draft.number || t('status.draft') : t('newQuote')}
      subtitle={clientName}
      actions={draft && [{ icon: 'delete', label: t('editor.delete'), onPress: () => deleteDraft(draft.id) }]}
      footer={footer}
    >
      {isDraftGone && <Banner rounded icon="info" message={t('editor.draftGone')} />}
      {original && (
        <Banner rounded tone="accent" icon="info" message={t('editor.revision', { number: original.number })} />
      )}
      <QuoteLinesCard
        lines={linesField.value}
        editedIndex={editedLineIndex}
        firstDescription={firstDescription}
        error={linesState.error?.message}
        onChange={changeLines}
        onEditedIndexChange={setEditedLineIndex}
      />
      <Card>
        <PresetField
          control={control}
          name="validDays"
          label={t('editor.validFor')}
          presets={VALID_DAY_PRESETS.map((count) => ({
            value: String(count),
            label: count === DEFAULT_VALID_DAYS ? t('editor.days', { count }) : String(count),
          }))}
          customLabel={t('editor.validDays')}
          keyboardType="number-pad"
        />
        <FormTextField
          control={control}
          name="notes"
          label={t('notes')}
          placeholder={t('editor.notesPlaceholder')}
          maxLength={MAX_NOTES_LENGTH}
          inputStyle={styles.notes}
          multiline
        />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ notes: { minHeight: 72 } });
