import { useEffect, useState } from 'react';

import { createImportCandidate, type DeviceContact, type ImportCandidate } from '../../../domain/contactImport';
import { createSearchKey } from '../../../domain/search';
import { createSortKey, sortByKey } from '../../../domain/sorting';
import { useServices } from '../../../services/context';

const CHUNK_SIZE = 100;

export type SearchableCandidate = ImportCandidate & { searchKey: string; sortKey: string };

type LoadState = { status: 'loading' | 'denied' | 'failed' } | { status: 'loaded'; candidates: SearchableCandidate[] };

/** Parsing a number is slow, so the work yields to the event loop between chunks. */
async function prepareCandidates(contacts: DeviceContact[]): Promise<SearchableCandidate[]> {
  const candidates: SearchableCandidate[] = [];
  for (const contact of contacts) {
    const candidate = createImportCandidate(contact);
    const searchKey = createSearchKey([candidate.name, ...candidate.phones].join('\n'));
    candidates.push({ ...candidate, searchKey, sortKey: createSortKey(candidate.name) });
    if (candidates.length % CHUNK_SIZE === 0) await new Promise((resolve) => setTimeout(resolve));
  }
  return sortByKey(candidates, (candidate) => candidate.sortKey);
}

export function useDeviceContacts(): { state: LoadState; reload: () => void } {
  const { contacts } = useServices();
  const [state, setState] = useState<LoadState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    async function loadCandidates(): Promise<LoadState> {
      const deviceContacts = await contacts.loadContacts();
      if (!deviceContacts) return { status: 'denied' };
      return { status: 'loaded', candidates: await prepareCandidates(deviceContacts) };
    }
    if (isLoading) loadCandidates().then(setState, () => setState({ status: 'failed' }));
  }, [contacts, isLoading]);

  return { state, reload: () => setState({ status: 'loading' }) };
}
