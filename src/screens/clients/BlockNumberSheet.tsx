import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parsePhoneNumber } from '../../domain/phoneNumbers';
import { buildNewClient, selectClientByPhone } from '../../state/clients';
import { useAppStore } from '../../state/hooks';
import { useOutbox } from '../../state/useOutbox';
import { Button, Sheet, TextField, useUnsavedInput } from '../../ui';
import { useClientBlocking } from './useClientBlocking';

export function BlockNumberSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('clients');
  const store = useAppStore();
  const outbox = useOutbox();
  const { confirmBlock } = useClientBlocking();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  useUnsavedInput(text !== '');

  async function blockNumber() {
    const phone = parsePhoneNumber(text);
    if (!phone) return setError(t('errors.invalid_phone'));
    const client = selectClientByPhone(store.getState(), phone);
    if (client) await confirmBlock(client);
    else outbox.create('clients', buildNewClient({ phones: [phone], isBlocked: true }));
    // Closing ends an expired session, so the write must be in the outbox first.
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('block.addNumber')}
      onClose={onClose}
      footer={<Button label={t('block.action')} onPress={() => void blockNumber()} />}
    >
      <TextField
        label={t('form.phone')}
        value={text}
        error={error}
        keyboardType="phone-pad"
        autoComplete="off"
        returnKeyType="done"
        onChangeText={(newText) => {
          setText(newText);
          setError(undefined);
        }}
        onSubmitEditing={() => void blockNumber()}
      />
    </Sheet>
  );
}
