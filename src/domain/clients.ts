import { isMobileNumber } from './phoneNumbers';
import { suggestSalutation } from './salutation';
import { createSearchKey } from './search';

export const MAX_PHONE_COUNT = 3;

interface SearchableClient {
  name: string;
  phones: string[];
  email: string;
  address: string;
  notes: string;
}

// Rows are immutable, so a key stays valid for as long as its row object lives.
const searchKeysByClient = new WeakMap<SearchableClient, string>();

export function getClientSearchKey(client: SearchableClient): string {
  let searchKey = searchKeysByClient.get(client);
  if (searchKey === undefined) {
    searchKey = createSearchKey([client.name, ...client.phones, client.email, client.address, client.notes].join('\n'));
    searchKeysByClient.set(client, searchKey);
  }
  return searchKey;
}

/** Unlike the server's `unreadCount`, this reflects a `readCount` update that is still in the outbox. */
export function getUnreadCount(client: { incomingCount: number; readCount: number }): number {
  return Math.max(0, client.incomingCount - client.readCount);
}

/** Returns the mobile last used, else the first mobile, else null. */
export function getSmsPhone(client: { phones: string[]; lastUsedMobile: string }): string | null {
  if (client.phones.includes(client.lastUsedMobile)) return client.lastUsedMobile;
  return client.phones.find(isMobileNumber) ?? null;
}

/** Returns the value of the {name} placeholder, which is empty for an unnamed client. */
export function getSalutation(client: { name: string; salutation: string }): string {
  return client.salutation || suggestSalutation(client.name);
}
