import * as SecureStore from 'expo-secure-store';

export interface Credentials {
  token: string;
  accountId: string;
}

export interface TokenStore {
  load(): Promise<Credentials | null>;
  save(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}

const KEY = 'credentials';
// An incoming call starts the app while the phone is locked, and the app needs the token to answer it.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStore: TokenStore = {
  load: async () => JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? 'null'),
  save: (credentials) => SecureStore.setItemAsync(KEY, JSON.stringify(credentials), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
