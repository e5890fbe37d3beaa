import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ClientDetails } from '../../domain/clientDetails';
import { MAX_PHONE_COUNT } from '../../domain/clients';
import { Button, FormTextField, IconButton } from '../../ui';
import type { ClientFormValues } from './clientFormSchema';

export function PhoneFields({ form }: { form: UseFormReturn<ClientFormValues, unknown, ClientDetails> }) {
  const { t } = useTranslation('clients');
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'phones' });

  return (
    <>
      {fields.map((field, index) => (
        <FormTextField
          key={field.id}
          control={form.control}
          name={`phones.${index}.text`}
          label={index === 0 ? t('form.phone') : t('form.additionalPhone', { position: index + 1 })}
          keyboardType="phone-pad"
          autoComplete="off"
          maxLength={40}
          onChangeText={() => form.clearErrors(`phones.${index}.text`)}
          onBlur={() => void form.trigger(`phones.${index}.text`)}
          onSubmitEditing={() => form.setFocus(index + 1 < fields.length ? `phones.${index + 1}.text` : 'address')}
          trailing={
            fields.length > 1 && (
              <IconButton
                icon="clear"
                tone="neutral"
                size={28}
                label={t('form.removePhone', { position: index + 1 })}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {fields.length < MAX_PHONE_COUNT && (
        <Button
          variant="text"
          compact
          icon="addCircle"
          label={t('form.addPhone')}
          onPress={() => append({ text: '' })}
          style={styles.addButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ addButton: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
