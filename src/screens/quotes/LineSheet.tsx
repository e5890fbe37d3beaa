import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { computeLineAmounts } from '../../domain/quoteTotals';
import type { QuoteLine } from '../../state/quotes';
import { Button, FormTextField, IconButton, Row, Sheet, useDialogs, useFormat, useUnsavedInput } from '../../ui';
import { PresetField } from '../common/PresetField';
import { DecimalField } from './DecimalField';
import { LineSuggestions } from './LineSuggestions';
import {
  createLineSchema,
  MAX_DESCRIPTION_LENGTH,
  PRICE_RULE,
  QUANTITY_RULE,
  toLineFormValues,
  VAT_PRESETS,
  type PartialLine,
} from './quoteForms';

interface LineSheetProps {
  line: PartialLine;
  onSave: (line: QuoteLine) => void;
  /** Absent for a new line. */
  onDelete?: () => void;
  onClose: () => void;
}

export function LineSheet({ line, onSave, onDelete, onClose }: LineSheetProps) {
  const { t } = useTranslation('quotes');
  const { t: tCommon } = useTranslation();
  const format = useFormat();
  const { confirm } = useDialogs();
  const schema = createLineSchema(t, format);
  const { control, formState, handleSubmit, setFocus, setValue } = useForm({
    resolver: valibotResolver(schema),
    defaultValues: toLineFormValues(line, format),
  });
  const values = useWatch({ control });
  const [isSuggesting, setIsSuggesting] = useState(!line.description);
  const [isVisible, setIsVisible] = useState(true);
  const { isDirty } = formState;
  useUnsavedInput(isDirty);
  const parseResult = v.safeParse(schema, values);
  const validLine = parseResult.success ? parseResult.output : undefined;
  const saveLine = handleSubmit(onSave);

  function applySuggestion(suggestion: QuoteLine): void {
    const suggestedValues = toLineFormValues(suggestion, format);
    for (const name of ['description', 'unitPriceCents', 'vatRateBps'] as const) {
      setValue(name, suggestedValues[name], { shouldDirty: true, shouldValidate: true });
    }
    setIsSuggesting(false);
    setFocus('quantityMilli');
  }

  async function requestClose(): Promise<void> {
    if (!isDirty) return onClose();
    // A swipe has already dismissed the sheet, so it is presented again if the user keeps editing.
    setIsVisible(false);
    const shouldDiscard = await confirm({
      title: tCommon('unsavedChanges.title'),
      confirmLabel: tCommon('discard'),
      cancelLabel: tCommon('unsavedChanges.keepEditing'),
      destructive: true,
    });
    if (shouldDiscard) onClose();
    else setIsVisible(true);
  }

  const saveLabel = tCommon(onDelete ? 'done' : 'add');
  const footer = (
    <Row gap="md">
      {onDelete && (
        <IconButton variant="tonal" tone="error" icon="delete" label={t('line.delete')} onPress={onDelete} />
      )}
      <Button
        grow
        label={validLine ? `${saveLabel} · ${format.money(computeLineAmounts(validLine).netCents)}` : saveLabel}
        onPress={saveLine}
      />
    </Row>
  );

  return (
    <Sheet
      visible={isVisible}
      title={t(onDelete ? 'line.editTitle' : 'line.newTitle')}
      footer={footer}
      onClose={requestClose}
    >
      <FormTextField
        control={control}
        name="description"
        label={t('line.description')}
        placeholder={t('line.descriptionPlaceholder')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        autoFocus={!line.description}
        onChangeText={() => setIsSuggesting(true)}
        onSubmitEditing={() => setFocus('quantityMilli')}
      />
      {isSuggesting && <LineSuggestions query={values.description ?? ''} onSelect={applySuggestion} />}
      <Row gap="md" align="flex-start">
        <DecimalField
          control={control}
          name="quantityMilli"
          rule={QUANTITY_RULE}
          label={t('line.quantity')}
          onSubmitEditing={() => setFocus('unitPriceCents')}
        />
        <DecimalField
          control={control}
          name="unitPriceCents"
          rule={PRICE_RULE}
          label={t('line.unitPrice')}
          suffix="€"
          autoFocus={!!line.description && !onDelete}
          returnKeyType="done"
          onSubmitEditing={saveLine}
        />
      </Row>
      <PresetField
        control={control}
        name="vatRateBps"
        label={t('line.vat')}
        presets={VAT_PRESETS}
        customLabel={t('line.customVat')}
        keyboardType="decimal-pad"
      />
    </Sheet>
  );
}
