import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Client } from '../../state/clients';
import { useAppStore } from '../../state/hooks';
import { selectRow } from '../../state/selectors';
import { Avatar, ListRow, SearchBar, Sheet } from '../../ui';
import { ClientResultList } from './ClientResultList';
import { QuickClientForm } from './QuickClientForm';
import { createPrefillFromQuery } from './useClientForm';
import { useClientSearch } from './useClientSearch';

type ClientPickerProps = { visible: boolean; onSelect: (client: Client) => void; onClose: () => void };

/** A searchable sheet of all clients. It calls `onClose` before `onSelect`. */
export function ClientPicker({ visible, onSelect, onClose }: ClientPickerProps) {
  const { t } = useTranslation('clients');

  function selectClient(client: Client) {
    onClose();
    onSelect(client);
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={t('picker.title')} scroll={false}>
      <PickerContent onSelect={selectClient} />
    </Sheet>
  );
}

function PickerContent({ onSelect }: Pick<ClientPickerProps, 'onSelect'>) {
  const { t } = useTranslation('clients');
  const store = useAppStore();
  const { matches, query, setQuery, isSearching } = useClientSearch();
  const [isCreating, setIsCreating] = useState(false);

  function selectCreatedClient(clientId: string) {
    const client = selectRow(store.getState(), 'clients', clientId);
    if (client) onSelect(client);
  }

  if (isCreating) {
    return (
      <QuickClientForm
        prefill={createPrefillFromQuery(query)}
        onCreate={selectCreatedClient}
        onCancel={() => setIsCreating(false)}
      />
    );
  }
  return (
    <>
      <SearchBar value={query} onChangeText={setQuery} placeholder={t('searchPlaceholder')} />
      <ListRow
        title={t('form.newTitle')}
        label={t('form.newTitle')}
        leading={<Avatar icon="add" />}
        onPress={() => setIsCreating(true)}
      />
      {(matches.length > 0 || isSearching) && <ClientResultList clients={matches} onPress={onSelect} />}
    </>
  );
}
