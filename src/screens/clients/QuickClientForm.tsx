import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { MAX_CLIENT_FIELD_LENGTHS } from '../../domain/clientDetails';
import { Button, FormTextField, Row, spacing, Text } from '../../ui';
import type { useClientForm } from './useClientForm';

type QuickClientFormProps = {
  form: ReturnType<typeof useClientForm>['form'];
  onSubmit: () => void;
  onCancel: () => void;
};

/** The name and phone of a new client, inside the picker. */
export function QuickClientForm({ form, onSubmit, onCancel }: QuickClientFormProps) {
  const { t } = useTranslation(['clients', 'common']);
  const { isSubmitSuccessful } = useFormState({ control: form.control });

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Text role="heading" variant="heading" color="accent">
        {t('form.newTitle')}
      </Text>
      <FormTextField
        control={form.control}
        name="name"
        label={t('form.name')}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_CLIENT_FIELD_LENGTHS.name}
        onSubmitEditing={() => form.setFocus('phones.0.text')}
      />
      <FormTextField
        control={form.control}
        name="phones.0.text"
        label={t('form.phone')}
        keyboardType="phone-pad"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={() => onSubmit()}
      />
      <Row>
        <Button grow variant="tonal" label={t('common:cancel')} onPress={onCancel} />
        <Button grow label={t('common:add')} loading={isSubmitSuccessful} onPress={onSubmit} />
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: spacing.lg } });
