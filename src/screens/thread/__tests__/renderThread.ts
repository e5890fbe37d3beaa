import { act } from '@testing-library/react-native';

import { buildClient } from '../../../../dev/testing/factories/clients';
import { renderApp } from '../../../../dev/testing/renderApp';

export const client = buildClient({
  name: 'Μαρία Παπαδάκη',
  phones: ['+306940000101'],
  address: '',
  lastActivityAt: '2027-01-11T07:12:00.000Z',
});

/** Opens the thread of `client` on Monday 11 January 2027 at noon. */
export async function renderThread({ rows, ...options }: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({
    url: `/thread/${client.id}`,
    now: '2027-01-11T12:00:00+02:00',
    rows: { clients: [client], ...rows },
    ...options,
  });
  // A bottom-anchored FlashList renders one row until its timers have run.
  await act(() => jest.advanceTimersByTimeAsync(500));
  return app;
}
