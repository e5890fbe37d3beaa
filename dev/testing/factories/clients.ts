import { buildNewClient, type Client } from '../../../src/state/clients';
import { buildBaseRow } from './base';

export function buildClient(overrides: Partial<Client> = {}): Client {
  return { ...buildNewClient({ name: 'Μαρία Παπαδάκη', phones: ['+306940000101'] }), ...buildBaseRow(), ...overrides };
}
