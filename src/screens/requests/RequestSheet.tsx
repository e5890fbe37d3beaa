import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Row } from '../../api/types';
import { useAppStore, useRow } from '../../state/hooks';
import { selectRow } from '../../state/selectors';
import { useCommand } from '../../state/useCommand';
import { SendLinkSheet, type LinkMessage } from '../links/SendLinkSheet';

interface RequestSheetProps {
  clientId: string;
  kind: Row<'requests'>['kind'];
  onClose: () => void;
}

export function RequestSheet({ clientId, kind, onClose }: RequestSheetProps) {
  const { t } = useTranslation('requests');
  const store = useAppStore();
  const client = useRow('clients', clientId);
  const [requestId] = useState(() => randomUUID());
  const create = useCommand((api, linkMessage: LinkMessage) =>
    api.POST('/requests', { body: { id: requestId, clientId, kind, ...linkMessage } }),
  );

  async function sendRequest(linkMessage: LinkMessage): Promise<string | undefined> {
    const result = await create.run(linkMessage);
    // Read from the store: the reply to a replayed command has no body.
    return result.ok ? selectRow(store.getState(), 'requests', requestId)?.publicUrl : undefined;
  }

  if (!client) return null;
  return (
    <SendLinkSheet
      kind={kind}
      title={t(`${kind}.sheetTitle`)}
      explanation={t(`${kind}.explanation`)}
      client={client}
      error={create.error}
      onSend={sendRequest}
      onSent={onClose}
      onClose={onClose}
    />
  );
}
