import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildAppointment } from '../../../../dev/testing/factories/appointments';
import { buildClient } from '../../../../dev/testing/factories/clients';
import { buildScheduledMessage } from '../../../../dev/testing/factories/messaging';
import { buildErrorReply } from '../../../../dev/testing/inMemoryServer';
import { renderApp } from '../../../../dev/testing/renderApp';

const client = buildClient();
const appointment = buildAppointment({ clientId: client.id, startAt: '2027-01-12T12:30+02:00' });

function openAppointment(fields = {}, { clients = [client], scheduledMessages = [], ...options } = {}) {
  const rows = { clients, appointments: [{ ...appointment, ...fields }], scheduledMessages };
  return renderApp({ url: `/appointment/${appointment.id}`, now: '2027-01-12T09:00+02:00', rows, ...options });
}

async function pressButton(name) {
  await userEvent.press((await screen.findAllByRole('button', { name })).at(-1));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

test('shows when the reminder goes out', async () => {
  const sendAt = '2027-01-12T09:30:00.000Z';
  const scheduledMessages = [buildScheduledMessage({ clientId: client.id, appointmentId: appointment.id, sendAt })];

  await openAppointment({ reminderOffsetMin: 60 }, { scheduledMessages });

  expect(screen.getByText('The reminder goes out today 11:30')).toBeOnTheScreen();
});

test('explains a reminder whose time passed before the appointment synced', async () => {
  await openAppointment({ reminderOffsetMin: 60, reminderRefusal: 'too_late' }, { now: '2027-01-12T12:00+02:00' });

  expect(screen.getByText('The time for the reminder has passed, so it will not be sent.')).toBeOnTheScreen();
});

test('On my way drafts an SMS with the chosen arrival time', async () => {
  const app = await openAppointment();

  await pressButton('On my way');
  await pressButton(/In 20 minutes/);

  expect(app.server.getRows('clients')[0].messageDraft).toMatch(/γύρω στις 09:20\.$/);
  expect(app.getPathname()).toBe(`/thread/${client.id}`);
});

test('On my way replaces an unsent arrival time and keeps typed text', async () => {
  const buildDraft = (time) => `Υδραυλικά Νικολάου: Είμαι στον δρόμο, θα είμαι εκεί γύρω στις ${time}. Ανοίξτε μου.`;
  const { server } = await openAppointment({}, { clients: [{ ...client, messageDraft: buildDraft('09:10') }] });

  await pressButton('On my way');
  await pressButton(/In 30 minutes/);

  expect(server.getRows('clients')[0].messageDraft).toBe(buildDraft('09:30'));
});

test('marking it done offers a service reminder, which becomes a scheduled message', async () => {
  const { server } = await openAppointment();

  await pressButton('Mark as done');
  await pressButton(/In 6 months/);

  expect(server.getRows('appointments')).toMatchObject([{ status: 'done' }]);
  expect(server.getRows('scheduledMessages')).toMatchObject([
    { clientId: client.id, sendAt: '2027-07-12T07:00:00.000Z', isServiceReminder: true },
  ]);
});

test('a later visit moves the service reminder and keeps its edited text', async () => {
  const reminder = buildScheduledMessage({ clientId: client.id, body: 'Σέρβις λέβητα.', isServiceReminder: true });
  const { server } = await openAppointment({}, { scheduledMessages: [reminder] });

  await pressButton('Mark as done');
  await pressButton(/In 6 months/);

  expect(server.getRows('scheduledMessages')).toMatchObject([
    { body: 'Σέρβις λέβητα.', sendAt: '2027-07-12T07:00:00.000Z' },
  ]);
});

test('cancelling offline warns that the reminder stands until the phone syncs', async () => {
  const scheduledMessages = [buildScheduledMessage({ clientId: client.id, appointmentId: appointment.id })];
  await openAppointment({ reminderOffsetMin: 60 }, { scheduledMessages, isOnline: false });

  await pressButton('Cancel appointment');
  await pressButton('Cancel appointment');

  expect(screen.getByText(/the reminder goes out unchanged today 10:00/)).toBeOnTheScreen();
});

test('a refused service reminder is reported', async () => {
  const routes = { 'POST /scheduled-messages': () => buildErrorReply(400, 'country_not_allowed') };
  await openAppointment({ status: 'done' }, { routes });

  await pressButton('Service reminder');
  await pressButton(/In 12 months/);

  expect(screen.getByText(/We do not send SMS to the client’s country/)).toBeOnTheScreen();
});

test('offline, it is marked done and the service reminder is left for later', async () => {
  await openAppointment({}, { isOnline: false });

  await pressButton('Mark as done');

  expect(screen.getByText('Done')).toBeOnTheScreen();
  expect(screen.getByText(/Once you are online/)).toBeOnTheScreen();
});

test('Call is disabled offline', async () => {
  await openAppointment({}, { isOnline: false });

  expect(screen.getByRole('button', { name: /^Call/ })).toBeDisabled();
});

test('cancelling takes a confirmation', async () => {
  const { server } = await openAppointment();
  await pressButton('Cancel appointment');
  expect(server.getRows('appointments')).toMatchObject([{ status: 'scheduled' }]);

  await pressButton('Cancel appointment');

  expect(server.getRows('appointments')).toMatchObject([{ status: 'cancelled' }]);
});

test('a cancelled appointment can be deleted', async () => {
  const { server } = await openAppointment({ status: 'cancelled' });

  await pressButton('Delete');
  await pressButton('Delete');

  expect(server.getRows('appointments')).toEqual([]);
});

test('goes when its client is deleted', async () => {
  const { server } = await openAppointment();

  await act(async () => server.deleteRow('clients', client.id));

  await waitFor(() => expect(screen.getByText('This appointment no longer exists')).toBeOnTheScreen());
});
