import type { DeviceContact } from '../domain/contactImport';

export interface Contacts {
  /** Returns whether the user has refused access. It never prompts. */
  isAccessDenied(): Promise<boolean>;
  /** Prompts for access if needed. Returns null if it is refused. */
  loadContacts(): Promise<DeviceContact[] | null>;
}
