import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { MAX_CLIENT_FIELD_LENGTHS } from '../../domain/clientDetails';
import { suggestSalutation } from '../../domain/salutation';
import { Button, FormTextField, Row, spacing, Text } from '../../ui';
import { useClientForm, type ClientPrefill } from './useClientForm';

type QuickClientFormProps = { prefill: ClientPrefill; onCreate: (clientId: string) => void; onCancel: () => void };

/** Creates a client from a name and a phone, without leaving the picker. */
export function QuickClientForm({ prefill, onCreate, onCancel }: QuickClientFormProps) {
  const { t } = useTranslation(['clients', 'common']);
  const { form, saveClient } = useClientForm(undefined, prefill);
  const submit = form.handleSubmit((details) =>
    onCreate(saveClient({ ...details, salutation: suggestSalutation(details.name) })),
  );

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
        onSubmitEditing={() => submit()}
      />
      <Row>
        <Button grow variant="tonal" label={t('common:cancel')} onPress={onCancel} />
        <Button grow label={t('common:add')} loading={form.formState.isSubmitSuccessful} onPress={submit} />
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: spacing.lg } });
