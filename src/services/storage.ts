import AsyncStorage from '@react-native-async-storage/async-storage';

/** Key-value storage. A write of several keys is not atomic. Sign-out removes every key. */
export interface Storage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export const deviceStorage: Storage = AsyncStorage;
