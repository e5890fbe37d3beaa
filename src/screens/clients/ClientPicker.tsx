import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { suggestSalutation } from '../../domain/salutation';
import type { Client } from '../../state/clients';
import { useAppStore } from '../../state/hooks';
import { selectRow } from '../../state/selectors';
import { Avatar, ListRow, SearchBar, Sheet, useUnsavedInput } from '../../ui';
import { ClientList } from './ClientList';
import { QuickClientForm } from './QuickClientForm';
import { createPrefillFromQuery, useClientForm } from './useClientForm';
import { useClientSearch } from './useClientSearch';

type ClientPickerProps = { visible: boolean; onSelect: (client: Client) => void; onClose: () => void };

/** A searchable sheet of all clients. It calls `onClose` before `onSelect`. */
export function ClientPicker({ visible, ...props }: ClientPickerProps) {
  return visible ? <OpenClientPicker {...props} /> : null;
}

/** Holds the typed text outside the sheet, whose content unmounts while a call covers the screen. */
function OpenClientPicker({ onSelect, onClose }: Omit<ClientPickerProps, 'visible'>) {
  const { t } = useTranslation('clients');
  const store = useAppStore();
  const { matches, query, setQuery, isSearching } = useClientSearch();
  const { form, saveClient, resetForm } = useClientForm(undefined, {});
  const [isCreating, setIsCreating] = useState(false);
  useUnsavedInput(isCreating);

  function selectClient(client: Client): void {
    onClose();
    onSelect(client);
  }

  function startCreating(): void {
    resetForm(createPrefillFromQuery(query));
    setIsCreating(true);
  }

  const createClient = form.handleSubmit((details) => {
    const clientId = saveClient({ ...details, salutation: suggestSalutation(details.name) });
    const client = selectRow(store.getState(), 'clients', clientId);
    if (client) selectClient(client);
  });

  return (
    <Sheet visible onClose={onClose} title={t('picker.title')} scroll={false}>
      {isCreating ? (
        <QuickClientForm form={form} onSubmit={createClient} onCancel={() => setIsCreating(false)} />
      ) : (
        <>
          <SearchBar value={query} onChangeText={setQuery} placeholder={t('searchPlaceholder')} />
          <ListRow
            title={t('form.newTitle')}
            label={t('form.newTitle')}
            leading={<Avatar icon="add" />}
            onPress={startCreating}
          />
          {(matches.length > 0 || isSearching) && (
            <ClientList kind="picker" clients={matches} query={query.trim()} onPress={selectClient} />
          )}
        </>
      )}
    </Sheet>
  );
}
