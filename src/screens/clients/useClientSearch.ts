import { useMemo, useState } from 'react';

import { getClientSearchKey } from '../../domain/clients';
import { createSearchMatcher } from '../../domain/search';
import { listBookClients } from '../../state/clients';
import { useDelayedRows } from '../../state/useDelayedRows';

export function useClientSearch() {
  const clients = listBookClients(useDelayedRows('clients'));
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const matches = useMemo(() => {
    if (!isSearching) return clients;
    const isMatch = createSearchMatcher(query);
    return clients.filter((client) => isMatch(getClientSearchKey(client)));
  }, [clients, isSearching, query]);
  return { clients, matches, query, setQuery, isSearching };
}
