import { randomUUID } from 'node:crypto';

import type { Account } from '../../../src/api/types';

export const ACCOUNT_ID = '00000000-0000-4000-8000-0000000000a1';

export function buildBaseRow(): { id: string; createdAt: string } {
  return { id: randomUUID(), createdAt: new Date().toISOString() };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    ...buildBaseRow(),
    id: ACCOUNT_ID,
    email: 'technician@example.com',
    isOnboarded: true,
    businessName: 'Υδραυλικά Νικολάου',
    trade: 'plumber',
    vatNumber: '',
    defaultVatRateBps: 2400,
    businessNumber: '+302100000100',
    timezone: 'Europe/Athens',
    language: 'en',
    workingHours: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      open: weekday < 5,
      start: '08:00',
      end: '17:00',
      secondStart: null,
      secondEnd: null,
    })),
    closedOnHolidays: false,
    holidays: [],
    timeOffUntil: null,
    outOfHoursReply: 'Αν δεν μας βρήκατε, θα σας καλέσουμε εμείς το συντομότερο.',
    missedCallReply: '',
    timeOffReply: 'Απουσιάζουμε έως και {date}. Θα σας καλέσουμε μόλις επιστρέψουμε.',
    recordAnnouncement: true,
    ...overrides,
  };
}
