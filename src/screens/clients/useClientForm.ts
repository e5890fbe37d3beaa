import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_CLIENT_FIELD_LENGTHS, type ClientDetails } from '../../domain/clientDetails';
import { pickChangedFields } from '../../domain/changedFields';
import { rebaseClientChanges } from '../../domain/clientMerge';
import { MAX_PHONE_COUNT } from '../../domain/clients';
import { parsePhoneNumber } from '../../domain/phoneNumbers';
import { suggestSalutation } from '../../domain/salutation';
import { buildNewClient, selectClientsByPhone, type Client } from '../../state/clients';
import { useAppStore } from '../../state/hooks';
import { useOutbox } from '../../state/useOutbox';
import { convertToFormValues, createClientFormSchema } from './clientFormSchema';

export type ClientPrefill = { name?: string; address?: string; phone?: string };

/** Treats a search that found nobody as the new client's phone if it looks like one, else as the name. */
export function createPrefillFromQuery(query: string): ClientPrefill {
  return /^[\d\s()+-]+$/.test(query) ? { phone: query.trim() } : { name: query.trim() };
}

function pickDetails({ name, salutation, phones, email, address, notes }: ClientDetails): ClientDetails {
  return { name, salutation, phones, email, address, notes };
}

function applyPrefill(details: ClientDetails, prefill: ClientPrefill): ClientDetails {
  const name = prefill.name?.slice(0, MAX_CLIENT_FIELD_LENGTHS.name) || details.name;
  const phones = prefill.phone ? [...details.phones, parsePhoneNumber(prefill.phone) ?? prefill.phone] : details.phones;
  return {
    ...details,
    name,
    salutation: details.salutation || suggestSalutation(name),
    address: prefill.address?.slice(0, MAX_CLIENT_FIELD_LENGTHS.address) || details.address,
    // A refused edit may hold more than MAX_PHONE_COUNT phones, and the user chooses which to remove.
    phones: [...new Set(phones)].slice(0, Math.max(MAX_PHONE_COUNT, details.phones.length)),
  };
}

/** The form state of `client`, or of a new client. */
export function useClientForm(client: Client | undefined, prefill: ClientPrefill) {
  const { t } = useTranslation('clients');
  const store = useAppStore();
  const outbox = useOutbox();
  const [initialDetails] = useState(() => pickDetails(client ?? buildNewClient({})));
  const [defaultValues] = useState(() => convertToFormValues(applyPrefill(initialDetails, prefill)));

  function findHolderName(phone: string): string | undefined {
    const holders = selectClientsByPhone(store.getState(), phone);
    return holders.find((holder) => holder.name !== '' && holder.id !== client?.id)?.name;
  }

  const form = useForm({
    resolver: valibotResolver(createClientFormSchema(t, findHolderName)),
    defaultValues,
  });

  /** Returns the client's ID. An update omits untouched fields, so it keeps what another phone changed meanwhile. */
  function saveClient(details: ClientDetails): string {
    if (!client) return outbox.create('clients', buildNewClient(details));
    const changes = pickChangedFields(initialDetails, details);
    outbox.update('clients', client.id, rebaseClientChanges(changes, initialDetails, client));
    return client.id;
  }

  function resetForm(nextPrefill: ClientPrefill): void {
    form.reset(convertToFormValues(applyPrefill(initialDetails, nextPrefill)));
  }

  return { form, saveClient, resetForm };
}
