import { router } from 'expo-router';

import { createSnippet } from '../../domain/snippets';
import { useRow } from '../../state/hooks';
import { getItemText, type SearchableItem } from '../../state/inbox';
import { IconTile, ListRow, useFormat } from '../../ui';
import { getClientDisplayName } from '../clients/getClientDisplayName';

const ITEM_ICONS = { call: 'summary', message: 'message', appointment: 'calendar', note: 'note' } as const;

export function ItemResultRow({ item, query }: { item: SearchableItem; query: string }) {
  const format = useFormat();
  const client = useRow('clients', item.row.clientId);
  if (!client) return null;
  return (
    <ListRow
      leading={<IconTile icon={ITEM_ICONS[item.type]} size={44} />}
      title={getClientDisplayName(client)}
      subtitle={createSnippet(getItemText(item), query)}
      subtitleLines={2}
      meta={format.listTime(item.occurredAt)}
      onPress={() => router.push(`/thread/${client.id}?itemId=${item.row.id}`)}
    />
  );
}
