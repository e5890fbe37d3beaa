import type { Credentials, TokenStore } from '../../src/services/tokenStore';

const KEY = 'oriste.credentials';

export const browserTokenStore: TokenStore = {
  load: async () => JSON.parse(localStorage.getItem(KEY) ?? 'null'),
  save: async (credentials) => localStorage.setItem(KEY, JSON.stringify(credentials)),
  clear: async () => localStorage.removeItem(KEY),
};

export function createMemoryTokenStore(initialCredentials: Credentials | null): TokenStore {
  let storedCredentials = initialCredentials;
  return {
    load: async () => storedCredentials,
    async save(credentials) {
      storedCredentials = credentials;
    },
    async clear() {
      storedCredentials = null;
    },
  };
}
