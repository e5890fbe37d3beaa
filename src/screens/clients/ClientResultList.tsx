import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import type { Client } from '../../state/clients';
import { EmptyState } from '../../ui';
import { ClientRow } from './ClientRow';

type ClientResultListProps = {
  clients: readonly Client[];
  onPress: (client: Client) => void;
  /** Offered when nothing matches. */
  onCreate?: () => void;
};

export function ClientResultList({ clients, onPress, onCreate }: ClientResultListProps) {
  const { t } = useTranslation(['common', 'clients']);
  if (clients.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('noResults')}
        message={t('noResultsHelp')}
        action={onCreate && { label: t('clients:form.newTitle'), icon: 'addPerson', onPress: onCreate }}
      />
    );
  }
  return (
    <FlashList
      data={clients}
      keyExtractor={(client) => client.id}
      renderItem={({ item }) => <ClientRow client={item} onPress={onPress} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
