import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { computeQuoteTotals } from '../../domain/quoteTotals';
import { useIsCacheLoaded, useRow } from '../../state/hooks';
import { useOutbox } from '../../state/useOutbox';
import { goBack } from '../../ui';
import { getClientDisplayName } from '../clients/getClientDisplayName';
import { MissingRowScreen } from '../clients/MissingRowScreen';
import { QuoteDetails } from './QuoteDetails';
import { QuoteEditor } from './QuoteEditor';
import type { QuoteContent } from './quoteForms';
import { SendQuoteSheet } from './SendQuoteSheet';

/** What the server assigns; these values show until its row arrives. */
const UNSYNCED_FIELDS = {
  number: '',
  status: 'draft',
  isSuperseded: false,
  publicToken: '',
  publicUrl: '',
  sentAt: null,
  viewedAt: null,
  decidedAt: null,
  expiresAt: null,
} as const;

/** Shows the editor for a new quote or a draft, and the details of a sent quote. */
export function QuoteScreen() {
  const { t } = useTranslation('quotes');
  const params = useLocalSearchParams<{
    quoteId?: string;
    clientId?: string;
    description?: string;
    revisionOfId?: string;
  }>();
  const outbox = useOutbox();
  const isCacheLoaded = useIsCacheLoaded();
  const [createdQuoteId, setCreatedQuoteId] = useState<string>();
  const [isSending, setIsSending] = useState(false);
  const quote = useRow('quotes', params.quoteId ?? createdQuoteId);
  const original = useRow('quotes', quote ? quote.revisionOfId : params.revisionOfId);
  const client = useRow('clients', (quote ?? original)?.clientId ?? params.clientId);

  if (!isCacheLoaded || !client) {
    return <MissingRowScreen title={t('quote')} icon="quoteOutline" message={t('notFound')} />;
  }

  const saveDraft = (content: QuoteContent, changedContent: Partial<QuoteContent>): void => {
    const { vatByRate, ...totals } = computeQuoteTotals(content.lines);
    if (quote) {
      outbox.update('quotes', quote.id, { ...changedContent, ...(changedContent.lines && totals) });
    } else {
      const relations = { clientId: client.id, revisionOfId: original?.id ?? null };
      setCreatedQuoteId(outbox.create('quotes', { ...UNSYNCED_FIELDS, ...relations, ...content, ...totals }));
    }
  };

  function finishSending(): void {
    setIsSending(false);
    goBack();
  }

  return (
    <>
      {quote && quote.status !== 'draft' ? (
        <QuoteDetails quote={quote} client={client} onSend={() => setIsSending(true)} />
      ) : (
        <QuoteEditor
          draft={quote}
          original={original}
          clientName={getClientDisplayName(client)}
          firstDescription={params.description}
          onSave={saveDraft}
          onSend={() => setIsSending(true)}
        />
      )}
      {quote && isSending && (
        <SendQuoteSheet quote={quote} client={client} onSent={finishSending} onClose={() => setIsSending(false)} />
      )}
    </>
  );
}
