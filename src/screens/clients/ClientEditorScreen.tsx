import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Client } from '../../state/clients';
import { useEditedRow } from '../../state/useEditedRow';
import { Button, Card, FormScreen, goBack, haptics, Screen, Text, useUnsavedChangesGuard } from '../../ui';
import { MissingRowScreen } from '../common/MissingRowScreen';
import { ClientActions } from './ClientActions';
import { ClientFields } from './ClientFields';
import { getClientDisplayName } from './getClientDisplayName';
import { useClientForm, type ClientPrefill } from './useClientForm';

/** Also closes the deleted client's thread, which lies under the editor. */
function returnToTabs(): void {
  if (router.canDismiss()) router.dismissAll();
  else router.replace('/clients');
}

export function ClientEditorScreen() {
  const { t } = useTranslation('clients');
  const { clientId, ...prefill } = useLocalSearchParams<ClientPrefill & { clientId?: string }>();
  const client = useEditedRow('clients', clientId);

  if (clientId && !client) {
    return <MissingRowScreen title={t('form.editTitle')} icon="person" message={t('notFound')} />;
  }
  if (client?.isHiddenNumber) {
    return (
      <Screen title={t('hiddenNumber')} scroll>
        <Card>
          <Text>{t('hiddenNumberHelp')}</Text>
        </Card>
        <ClientActions client={client} onDelete={returnToTabs} />
      </Screen>
    );
  }
  return <ClientEditor client={client} prefill={prefill} />;
}

function ClientEditor({ client, prefill }: { client: Client | undefined; prefill: ClientPrefill }) {
  const { t } = useTranslation(['clients', 'common']);
  const { form, saveClient } = useClientForm(client, prefill);
  const leave = useUnsavedChangesGuard(form.formState.isDirty);

  const submit = form.handleSubmit((details) => {
    const clientId = saveClient(details);
    haptics.success();
    leave(client ? goBack : () => router.replace(`/thread/${clientId}`));
  }, haptics.warning);

  return (
    <FormScreen
      title={t(client ? 'form.editTitle' : 'form.newTitle')}
      subtitle={client && getClientDisplayName(client)}
      footer={<Button label={t('common:save')} loading={form.formState.isSubmitSuccessful} onPress={submit} />}
    >
      <ClientFields form={form} />
      {client && <ClientActions client={client} onDelete={() => leave(returnToTabs)} />}
    </FormScreen>
  );
}
