import type { DeviceContact } from '../../src/domain/contactImport';
import type { Contacts } from '../../src/services/contacts';

interface FakeContacts extends Contacts {
  contacts: DeviceContact[];
  access: 'granted' | 'denied' | 'refusedAtPrompt';
}

const buildContact = (name: string, ...phones: string[]) => ({ id: name, name, phones, email: '', address: '' });

const DEMO_CONTACTS = [
  buildContact('Αγγελική Ρούσσου', '\u202a+30 695 000 0201\u202c'),
  buildContact('Βαγγέλης Ηλεκτρολόγος', '695 000 0202'),
  buildContact('Γραφείο Διαχείρισης', '210 000 0203', '210 000 0204', '210 000 0205', '210 000 0206', '695 000 0207'),
  buildContact('Ζωή Καρρά', '00306950000208'),
  buildContact('Θεία Λίτσα'),
  buildContact('Μαρία Παπαδάκη', '694 000 0101'),
  buildContact('Ξενοφών Μακρής', '695 000 0209'),
  buildContact('Στέλιος Υλικά', '210 000 0210'),
  buildContact('Takis Boiler', '695 000 0211'),
];

export function createFakeContacts(contacts: DeviceContact[] = DEMO_CONTACTS): FakeContacts {
  const fake: FakeContacts = {
    contacts,
    access: 'granted',
    isAccessDenied: async () => fake.access === 'denied',
    async loadContacts() {
      if (fake.access === 'granted') return fake.contacts;
      fake.access = 'denied';
      return null;
    },
  };
  return fake;
}
