import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhoneNumber } from '../../domain/phoneNumbers';
import { useAccount, useAppSelector } from '../../state/hooks';
import { selectThreadsByFilter } from '../../state/inbox';
import { Fab, Screen, SearchBar } from '../../ui';
import { useOpenStatusLabel } from '../settings/useOpenStatusLabel';
import { RenewalNotice } from '../subscription/RenewalNotice';
import { EmptyInbox } from './EmptyInbox';
import { SearchResults } from './SearchResults';
import { ThreadList } from './ThreadList';

export function InboxScreen() {
  const { t } = useTranslation('inbox');
  const { businessNumber } = useAccount();
  const openStatus = useOpenStatusLabel();
  const hasThreads = useAppSelector((state) => selectThreadsByFilter(state).all.length > 0);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const subtitle = businessNumber ? `${formatPhoneNumber(businessNumber)} · ${openStatus}` : t('numberPending');

  return (
    <Screen kind="tab" title={t('title')} subtitle={subtitle}>
      <RenewalNotice />
      {hasThreads ? (
        <>
          <SearchBar value={query} onChangeText={setQuery} placeholder={t('searchPlaceholder')} />
          {deferredQuery ? <SearchResults query={deferredQuery} /> : <ThreadList />}
        </>
      ) : (
        <EmptyInbox />
      )}
      <Fab icon="keypad" label={t('openDialer')} onPress={() => router.push('/dialer')} />
    </Screen>
  );
}
