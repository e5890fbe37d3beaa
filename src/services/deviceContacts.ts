import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

import type { Contacts } from './contacts';

const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.ADDRESSES,
] as const;

export const deviceContacts: Contacts = {
  async isAccessDenied() {
    return (await getPermissionsAsync()).status === 'denied';
  },

  async loadContacts() {
    const { granted } = await requestPermissionsAsync();
    if (!granted) return null;

    const contacts = await Contact.getAllDetails(FIELDS);
    return contacts.map(({ id, fullName, company, phones, emails, addresses }) => ({
      id,
      name: fullName || company || '',
      phones: phones.flatMap((phone) => phone.number ?? []),
      email: emails[0]?.address ?? '',
      address: [addresses[0]?.street, addresses[0]?.city].filter(Boolean).join(', '),
    }));
  },
};
