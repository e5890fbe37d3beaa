import { act, screen, waitFor } from '@testing-library/react-native';

import { buildClient } from '../../../../dev/testing/factories/clients';
import { renderApp } from '../../../../dev/testing/renderApp';
import { Composer } from '../Composer';

export const client = buildClient({ name: 'Γιώργος Αντωνίου' });

export function renderComposer({ clientFields = {}, rows = {}, ...options } = {}) {
  return renderApp({
    element: <Composer clientId={client.id} />,
    now: '2027-01-11T09:00:00+02:00',
    rows: { clients: [{ ...client, ...clientFields }], ...rows },
    ...options,
  });
}

export const getInput = () => screen.getByLabelText('Message');
export const getSendButton = () => screen.getByRole('button', { name: 'Send' });
export const expectDraft = (text) => waitFor(() => expect(getInput()).toHaveDisplayValue(text));

/** A route that replies only when the test calls `sendReply`. */
export function createDeferredRoute() {
  const { promise, resolve } = Promise.withResolvers();
  return { handler: () => promise, sendReply: (reply) => act(async () => resolve(reply)) };
}
