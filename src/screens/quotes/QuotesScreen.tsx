import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppSelector, useIsCacheLoaded, useRefresh } from '../../state/hooks';
import { isQuoteOpen, selectQuotesNewestFirst, type Quote } from '../../state/quotes';
import { FilterBar, EmptyState, Screen, SkeletonList, useFormat } from '../../ui';
import { ClientPicker } from '../clients/ClientPicker';
import { QuoteListRow } from './QuoteListRow';

const FILTERS = ['all', 'open', 'draft', 'accepted', 'declined', 'expired'] as const;

type Filter = (typeof FILTERS)[number];

function filterQuotes(quotes: Quote[], filter: Filter): Quote[] {
  if (filter === 'all') return quotes;
  return quotes.filter((quote) => (filter === 'open' ? isQuoteOpen(quote) : quote.status === filter));
}

export function QuotesScreen() {
  const { t } = useTranslation('quotes');
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const quotes = useAppSelector(selectQuotesNewestFirst);
  const isCacheLoaded = useIsCacheLoaded();
  const { isRefreshing, refresh } = useRefresh();
  const [filter, setFilter] = useState<Filter>('all');
  const [isPickingClient, setIsPickingClient] = useState(false);

  const openCents = filterQuotes(quotes, 'open').reduce((total, quote) => total + quote.grossTotalCents, 0);
  const newQuoteAction = { icon: 'add', label: t('newQuote'), onPress: () => setIsPickingClient(true) } as const;
  const filterOptions = FILTERS.map((value) => {
    const count = value === 'all' ? 0 : filterQuotes(quotes, value).length;
    return { value, label: t(`list.filters.${value}`) + (count > 0 ? ` · ${count}` : '') };
  });

  function startQuote(clientId: string): void {
    setIsPickingClient(false);
    router.push({ pathname: '/quote/new', params: { clientId } });
  }

  return (
    <Screen
      title={t('list.title')}
      subtitle={openCents > 0 ? t('list.openValue', { amount: format.money(openCents) }) : undefined}
      actions={quotes.length > 0 ? [newQuoteAction] : []}
    >
      {!isCacheLoaded && <SkeletonList />}
      {isCacheLoaded && quotes.length === 0 && (
        <EmptyState
          icon="quoteOutline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={newQuoteAction}
        />
      )}
      {isCacheLoaded && quotes.length > 0 && (
        <>
          <FilterBar label={t('list.filter')} options={filterOptions} value={filter} onChange={setFilter} />
          <FlashList
            key={filter}
            data={filterQuotes(quotes, filter)}
            keyExtractor={(quote) => quote.id}
            renderItem={({ item }) => <QuoteListRow quote={item} />}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom: insets.bottom }}
            refreshing={isRefreshing}
            onRefresh={refresh}
            ListEmptyComponent={
              <EmptyState
                icon="quoteOutline"
                title={t('list.noMatchTitle')}
                action={{ label: t('list.showAll'), onPress: () => setFilter('all') }}
              />
            }
          />
        </>
      )}
      <ClientPicker
        visible={isPickingClient}
        onSelect={(client) => startQuote(client.id)}
        onClose={() => setIsPickingClient(false)}
      />
    </Screen>
  );
}
