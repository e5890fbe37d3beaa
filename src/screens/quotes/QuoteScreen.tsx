import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { computeQuoteTotals } from '../../domain/quoteTotals';
import { useAppDispatch, useAppSelector, useIsCacheLoaded, useRow } from '../../state/hooks';
import type { Quote } from '../../state/quotes';
import { selectRejectedEntries } from '../../state/selectors';
import { entryDiscarded } from '../../state/sync/outboxSlice';
import { useOutbox } from '../../state/useOutbox';
import { goBack } from '../../ui';
import { getClientDisplayName } from '../clients/getClientDisplayName';
import { MissingRowScreen } from '../common/MissingRowScreen';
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

/** Returns the refused writes of `quoteId` while "Not saved" lays them over the row for editing. */
function useRejectedEdits(quoteId: string | undefined) {
  const entries = useAppSelector(selectRejectedEntries);
  const isEditingRejected = useAppSelector((state) => state.outbox.isEditingRejected);
  return isEditingRejected ? entries.filter((entry) => entry.rowId === quoteId) : [];
}

/**
 * Shows the editor for a new quote or a draft, and the details of a sent quote.
 * Edits of a draft that another phone has sent or deleted stay in the editor, and are saved as a new quote.
 */
export function QuoteScreen() {
  const { t } = useTranslation('quotes');
  const params = useLocalSearchParams<{
    quoteId?: string;
    clientId?: string;
    description?: string;
    revisionOfId?: string;
  }>();
  const outbox = useOutbox();
  const dispatch = useAppDispatch();
  const isCacheLoaded = useIsCacheLoaded();
  const [createdQuoteId, setCreatedQuoteId] = useState<string>();
  const [isSending, setIsSending] = useState(false);
  // The draft as it was when the unsaved edits began.
  const [editedDraft, setEditedDraft] = useState<Quote>();
  const quote = useRow('quotes', createdQuoteId ?? params.quoteId);
  const rejectedEdits = useRejectedEdits(quote?.id);
  const draft = quote?.status === 'draft' ? quote : undefined;
  const sentQuote = draft ? undefined : quote;
  const knownQuote = quote ?? editedDraft;
  const original = useRow('quotes', sentQuote?.id ?? knownQuote?.revisionOfId ?? params.revisionOfId);
  const client = useRow('clients', (knownQuote ?? original)?.clientId ?? params.clientId);
  const hasUnsavedEdits = editedDraft !== undefined || rejectedEdits.length > 0;

  if (!isCacheLoaded || !client) {
    return <MissingRowScreen title={t('quote')} icon="quoteOutline" message={t('notFound')} />;
  }

  const saveDraft = (content: QuoteContent, changedContent: Partial<QuoteContent>): void => {
    const { vatByRate, ...totals } = computeQuoteTotals(content.lines);
    if (draft) {
      outbox.update('quotes', draft.id, { ...changedContent, ...(changedContent.lines && totals) });
    } else {
      const relations = { clientId: client.id, revisionOfId: original?.id ?? null };
      setCreatedQuoteId(outbox.create('quotes', { ...UNSYNCED_FIELDS, ...relations, ...content, ...totals }));
      for (const entry of rejectedEdits) dispatch(entryDiscarded(entry.id));
    }
  };

  function finishSending(): void {
    setIsSending(false);
    goBack();
  }

  return (
    <>
      {sentQuote && !hasUnsavedEdits ? (
        <QuoteDetails quote={sentQuote} client={client} onSend={() => setIsSending(true)} />
      ) : (
        <QuoteEditor
          draft={draft}
          original={original}
          isDraftGone={hasUnsavedEdits && !draft}
          clientName={getClientDisplayName(client)}
          firstDescription={params.description}
          onEditingChange={(isEditing) => setEditedDraft(isEditing ? quote : undefined)}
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
