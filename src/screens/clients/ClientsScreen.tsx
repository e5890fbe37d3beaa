import { router } from 'expo-router';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/context';
import type { Client } from '../../state/clients';
import { EmptyState, Fab, Screen, SearchBar, useDialogs } from '../../ui';
import { ClientList } from './ClientList';
import { createPrefillFromQuery } from './useClientForm';
import { useClientSearch } from './useClientSearch';

const openThread = (client: Client) => router.push(`/thread/${client.id}`);

export const ClientsScreen = memo(function ClientsScreen() {
  const { t } = useTranslation(['clients', 'common']);
  const { contacts } = useServices();
  const { chooseAction } = useDialogs();
  const { clients, matches, query, setQuery, isSearching } = useClientSearch();

  async function addClient() {
    if (await contacts.isAccessDenied()) return router.push('/client/new');
    const path = await chooseAction({
      title: t('add.title'),
      options: [
        { value: '/client/new', icon: 'addPerson', label: t('add.manual'), description: t('add.manualHelp') },
        { value: '/client/import', icon: 'contacts', label: t('add.import'), description: t('add.importHelp') },
      ],
    });
    if (path) router.push(path);
  }

  const addClientFromQuery = useCallback(
    (text: string) => {
      setQuery('');
      router.push({ pathname: '/client/new', params: createPrefillFromQuery(text) });
    },
    [setQuery],
  );

  if (clients.length === 0) {
    return (
      <Screen kind="tab" title={t('common:tabs.clients')} subtitle={t('empty.subtitle')}>
        <EmptyState
          icon="clients"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('add.title'), icon: 'addPerson', onPress: () => void addClient() }}
        />
      </Screen>
    );
  }

  return (
    <Screen kind="tab" title={t('common:tabs.clients')} subtitle={t('clientCount', { count: matches.length })}>
      <SearchBar value={query} onChangeText={setQuery} placeholder={t('searchPlaceholder')} />
      <ClientList
        kind="book"
        clients={matches}
        query={query.trim()}
        onPress={openThread}
        onCreate={addClientFromQuery}
      />
      {!isSearching && <Fab icon="addPerson" label={t('add.title')} onPress={() => void addClient()} />}
    </Screen>
  );
});
