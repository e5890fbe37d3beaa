import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getSkipReason, planImport, type ImportPlan } from '../../../domain/contactImport';
import { createSearchMatcher } from '../../../domain/search';
import { selectNamedClientPhones } from '../../../state/clients';
import { useAppSelector } from '../../../state/hooks';
import { Button, EmptyState, Row, Screen, SearchBar } from '../../../ui';
import { ContactRow } from './ContactRow';
import type { SearchableCandidate } from './useDeviceContacts';

type ContactSelectionProps = { candidates: SearchableCandidate[]; onImport: (plan: ImportPlan) => void };

export function ContactSelection({ candidates, onImport }: ContactSelectionProps) {
  const { t } = useTranslation(['clients', 'common']);
  const clientPhones = useAppSelector(selectNamedClientPhones);
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  const matches = useMemo(() => {
    const isMatch = createSearchMatcher(query);
    return candidates.filter((candidate) => isMatch(candidate.searchKey));
  }, [candidates, query]);
  const areAllSelected = matches.length > 0 && matches.every((candidate) => selectedIds.has(candidate.id));

  const toggleContact = useCallback((contactId: string) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(contactId)) ids.add(contactId);
      return ids;
    });
  }, []);

  function toggleMatches() {
    const ids = new Set(selectedIds);
    for (const { id } of matches) {
      if (areAllSelected) ids.delete(id);
      else ids.add(id);
    }
    setSelectedIds(ids);
  }

  function importSelection() {
    const selectedCandidates = candidates.filter((candidate) => selectedIds.has(candidate.id));
    onImport(planImport(selectedCandidates, clientPhones));
  }

  return (
    <Screen
      title={t('import.title')}
      subtitle={t('import.contactCount', { count: candidates.length })}
      footer={
        <Row>
          <Button
            variant="tonal"
            label={t(areAllSelected ? 'import.selectNone' : 'import.selectAll')}
            disabled={matches.length === 0}
            onPress={toggleMatches}
          />
          <Button
            grow
            label={selectedIds.size > 0 ? t('import.submitCount', { count: selectedIds.size }) : t('import.submit')}
            disabled={selectedIds.size === 0}
            onPress={importSelection}
          />
        </Row>
      }
    >
      <SearchBar value={query} onChangeText={setQuery} placeholder={t('import.searchPlaceholder')} />
      {matches.length === 0 ? (
        <EmptyState icon="search" title={t('common:noResults')} message={t('common:noResultsHelp')} />
      ) : (
        <FlashList
          data={matches}
          keyExtractor={(candidate) => candidate.id}
          renderItem={({ item }) => (
            <ContactRow
              candidate={item}
              skipReason={getSkipReason(item, clientPhones)}
              isSelected={selectedIds.has(item.id)}
              onToggle={toggleContact}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      )}
    </Screen>
  );
}
