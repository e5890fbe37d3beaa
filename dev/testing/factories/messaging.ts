import type { Row } from '../../../src/api/types';
import { buildBaseRow } from './base';

type ClientRowOverrides<ClientRow> = Partial<ClientRow> & { clientId: string };

export function buildMessage(overrides: ClientRowOverrides<Row<'messages'>>): Row<'messages'> {
  return {
    ...buildBaseRow(),
    direction: 'out',
    channel: 'sms',
    kind: 'manual',
    phone: '+306940000101',
    body: 'Έρχομαι σε μισή ώρα.',
    status: 'delivered',
    failureReason: null,
    sentAt: null,
    ...overrides,
  };
}

export function buildTemplate(overrides: Partial<Row<'templates'>> = {}): Row<'templates'> {
  return { ...buildBaseRow(), title: 'Έρχομαι', body: 'Γεια σας {name}, έρχομαι.', ...overrides };
}

export function buildScheduledMessage(
  overrides: ClientRowOverrides<Row<'scheduledMessages'>>,
): Row<'scheduledMessages'> {
  return {
    ...buildBaseRow(),
    body: 'Υπενθύμιση για το σέρβις.',
    sendAt: '2027-01-12T08:00:00.000Z',
    status: 'pending',
    failureReason: null,
    appointmentId: null,
    messageId: null,
    ...overrides,
  };
}
