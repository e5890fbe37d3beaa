import { useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_CLIENT_FIELD_LENGTHS, type ClientDetails } from '../../domain/clientDetails';
import { suggestSalutation } from '../../domain/salutation';
import { Card, FormTextField } from '../../ui';
import type { ClientFormValues } from './clientFormSchema';
import { PhoneFields } from './PhoneFields';

export function ClientFields({ form }: { form: UseFormReturn<ClientFormValues, unknown, ClientDetails> }) {
  const { t } = useTranslation('clients');
  const { control, getValues, setFocus, setValue } = form;
  const initialName = form.formState.defaultValues?.name ?? '';
  // A merge can exceed the limit, and a native input truncates a value that is longer than its `maxLength`.
  const maxNotesLength = Math.max(MAX_CLIENT_FIELD_LENGTHS.notes, form.formState.defaultValues?.notes?.length ?? 0);
  const lastSuggestion = useRef(suggestSalutation(initialName));

  /** The salutation follows the name until the user writes their own. */
  function updateSalutation(name: string) {
    const suggestion = suggestSalutation(name);
    if (getValues('salutation') === lastSuggestion.current) setValue('salutation', suggestion);
    lastSuggestion.current = suggestion;
  }

  // The fields describe somebody else, so autofill would offer the wrong person's details.
  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('form.name')}
          autoFocus={initialName === ''}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          maxLength={MAX_CLIENT_FIELD_LENGTHS.name}
          onChangeText={updateSalutation}
          onSubmitEditing={() => setFocus('salutation')}
        />
        <FormTextField
          control={control}
          name="salutation"
          label={t('form.salutation')}
          hint={t('form.salutationHelp')}
          autoCapitalize="none"
          autoComplete="off"
          maxLength={MAX_CLIENT_FIELD_LENGTHS.salutation}
          onSubmitEditing={() => setFocus('phones.0.text')}
        />
        <PhoneFields form={form} />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="address"
          label={t('form.address')}
          autoCapitalize="words"
          autoComplete="off"
          maxLength={MAX_CLIENT_FIELD_LENGTHS.address}
          onSubmitEditing={() => setFocus('email')}
        />
        <FormTextField
          control={control}
          name="email"
          label={t('form.email')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          maxLength={MAX_CLIENT_FIELD_LENGTHS.email}
          onChangeText={() => form.clearErrors('email')}
          onBlur={() => void form.trigger('email')}
          onSubmitEditing={() => setFocus('notes')}
        />
        <FormTextField
          control={control}
          name="notes"
          label={t('form.notes')}
          placeholder={t('form.notesPlaceholder')}
          multiline
          maxLength={maxNotesLength}
        />
      </Card>
    </>
  );
}
