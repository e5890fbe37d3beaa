import { router } from 'expo-router';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { useAccount, useAppSelector, useAppStore } from '../../state/hooks';
import { selectHasThreads, selectSearchIndexes } from '../../state/inbox';
import { useDelayedRows } from '../../state/useDelayedRows';
import { Fab, Screen, SearchBar } from '../../ui';
import { useOpenStatusLabel } from '../settings/useOpenStatusLabel';
import { RenewalNotice } from '../subscription/RenewalNotice';
import { EmptyInbox } from './EmptyInbox';
import { InboxList } from './InboxList';

export const InboxScreen = memo(function InboxScreen() {
  const { t } = useTranslation('inbox');
  const { businessNumber } = useAccount();
  const openStatus = useOpenStatusLabel();
  const hasThreads = useAppSelector(selectHasThreads);
  const subtitle = businessNumber ? `${formatPhoneNumber(businessNumber)} · ${openStatus}` : t('numberPending');

  return (
    <Screen kind="tab" title={t('title')} subtitle={subtitle}>
      <RenewalNotice />
      {hasThreads ? <SearchableThreads /> : <EmptyInbox />}
      <Fab icon="keypad" label={t('openDialer')} onPress={() => router.push('/dialer')} />
    </Screen>
  );
});

/** Holds the query, so that a keystroke does not render the rest of the screen. */
function SearchableThreads() {
  const { t } = useTranslation('inbox');
  const store = useAppStore();
  const clients = useDelayedRows('clients');
  const [query, setQuery] = useState('');
  // New items have outdated the index since the start-up. It is rebuilt while the keyboard opens.
  const updateIndex = () => selectSearchIndexes(store.getState());
  return (
    <>
      <SearchBar value={query} onChangeText={setQuery} onFocus={updateIndex} placeholder={t('searchPlaceholder')} />
      <InboxList clients={clients} query={query.trim()} />
    </>
  );
}
