import { useTranslation } from 'react-i18next';

import type { Row } from '../../api/types';
import { useAppStore } from '../../state/hooks';
import type { Quote } from '../../state/quotes';
import { selectRow } from '../../state/selectors';
import { useCommand } from '../../state/useCommand';
import { SendLinkSheet, type LinkMessage } from '../links/SendLinkSheet';

interface SendQuoteSheetProps {
  quote: Quote;
  client: Row<'clients'>;
  onSent: () => void;
  onClose: () => void;
}

export function SendQuoteSheet({ quote, client, onSent, onClose }: SendQuoteSheetProps) {
  const { t } = useTranslation('quotes');
  const store = useAppStore();
  const send = useCommand((api, body: LinkMessage) =>
    api.POST('/quotes/{id}/send', { params: { path: { id: quote.id } }, body }),
  );

  async function sendQuote(linkMessage: LinkMessage): Promise<string | undefined> {
    const result = await send.run(linkMessage);
    // Read from the store: a draft that had not synced when the sheet rendered has no link in `quote`.
    return result.ok ? selectRow(store.getState(), 'quotes', quote.id)?.publicUrl : undefined;
  }

  return (
    <SendLinkSheet
      kind="quote"
      title={t('send.title')}
      explanation={t(quote.revisionOfId ? 'send.revisionExplanation' : 'send.explanation')}
      client={client}
      url={quote.publicUrl}
      error={send.error}
      onSend={sendQuote}
      onSent={onSent}
      onClose={onClose}
    />
  );
}
