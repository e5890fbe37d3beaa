import type { DeviceContact } from '../domain/contactImport';

export interface Contacts {
  /** Returns whether the system has refused access and will not prompt again. */
  isAccessDenied(): Promise<boolean>;
  /** Prompts for access if needed. Returns null if it is refused. */
  loadContacts(): Promise<DeviceContact[] | null>;
}
