import { useTranslation } from 'react-i18next';

import { CLIENT_FIELD_MAX_LENGTHS, collapseWhitespace } from '../../domain/clientDetails';
import { parsePhoneNumber } from '../../domain/phoneNumbers';
import { suggestSalutation } from '../../domain/salutation';
import { buildNewClient, selectClientByPhone, type Client } from '../../state/clients';
import { useAppStore } from '../../state/hooks';
import { selectRow } from '../../state/selectors';
import { useOutbox } from '../../state/useOutbox';
import { EmptyState, SearchBar, Sheet } from '../../ui';
import { ClientResultList } from './ClientResultList';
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
  const outbox = useOutbox();
  const { clients, matches, query, setQuery, isSearching } = useClientSearch();

  function createClientFromQuery() {
    const phone = parsePhoneNumber(query);
    const name = collapseWhitespace(query).slice(0, CLIENT_FIELD_MAX_LENGTHS.name);
    const fields = phone ? { phones: [phone] } : { name, salutation: suggestSalutation(name) };
    const existingClient = phone ? selectClientByPhone(store.getState(), phone) : undefined;
    const clientId = existingClient?.id ?? outbox.create('clients', buildNewClient(fields));
    const client = selectRow(store.getState(), 'clients', clientId);
    if (client) onSelect(client);
  }

  return (
    <>
      <SearchBar value={query} onChangeText={setQuery} placeholder={t('searchPlaceholder')} />
      {clients.length === 0 && !isSearching ? (
        <EmptyState icon="clients" title={t('empty.subtitle')} message={t('picker.emptyMessage')} />
      ) : (
        <ClientResultList
          clients={matches}
          onPress={onSelect}
          onCreate={createClientFromQuery}
          createLabel={t('picker.create')}
        />
      )}
    </>
  );
}
