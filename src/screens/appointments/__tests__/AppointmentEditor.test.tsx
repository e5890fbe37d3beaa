import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildAppointment } from '../../../../dev/testing/factories/appointments';
import { buildClient } from '../../../../dev/testing/factories/clients';
import { pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

const client = buildClient({ address: 'Αιόλου 12' });
const TOMORROW_AT_TEN = '2027-01-12T08:00:00.000Z';
const NEW_URL = `/appointment/new?clientId=${client.id}&startAt=${TOMORROW_AT_TEN}`;

async function openEditor(url, { appointments = [], ...options } = {}) {
  const rows = { clients: [client], appointments };
  const app = await renderApp({ url: '/calendar', now: '2027-01-11T09:00+02:00', rows, ...options });
  await act(async () => router.push(url));
  return app;
}

test("books with the client's address and a 24-hour reminder, and previews its text", async () => {
  const { server } = await openEditor(NEW_URL);
  expect(screen.getByText(/Υπενθύμιση για το ραντεβού μας την Τρίτη 12\/1 στις 10:00/)).toBeOnTheScreen();

  await pressButton('Save');

  const expected = { startAt: TOMORROW_AT_TEN, durationMin: 60, address: 'Αιόλου 12', reminderOffsetMin: 1440 };
  await waitFor(() => expect(server.getRows('appointments')).toMatchObject([expected]));
});

test('a client that syncs after the form opened is selected', async () => {
  const lateClient = buildClient({ name: 'Νίκος Αλεξίου' });
  const { server } = await openEditor(`/appointment/new?clientId=${lateClient.id}`);

  await act(async () => server.putRow('clients', lateClient));

  expect(await screen.findByRole('button', { name: 'Client: Νίκος Αλεξίου' })).toBeOnTheScreen();
});

test('an appointment saved offline shows as pending and syncs later', async () => {
  const { server } = await openEditor(`/appointment/new?clientId=${client.id}`, { isOnline: false });
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: /Μαρία Παπαδάκη.*Waiting to sync/ })).toBeOnTheScreen();

  await act(async () => server.setOnline(true));

  await waitFor(() => expect(server.getRows('appointments')).toHaveLength(1));
});

test('one tap after booking drafts the confirmation', async () => {
  const { server } = await openEditor(NEW_URL);
  await pressButton('Save');

  await userEvent.press(await screen.findByRole('button', { name: 'Confirm by SMS' }));

  const messageDraft = 'Υδραυλικά Νικολάου: Επιβεβαιώνουμε το ραντεβού μας την Τρίτη 12/1 στις 10:00, Αιόλου 12.';
  await waitFor(() => expect(server.getRows('clients')).toMatchObject([{ messageDraft }]));
});

test('requires a client', async () => {
  const { server } = await openEditor('/appointment/new');

  await pressButton('Save');

  expect(await screen.findByText('Choose a client.')).toBeOnTheScreen();
  expect(server.getRows('appointments')).toEqual([]);
});

test("choosing a client fills in the client's address", async () => {
  await openEditor('/appointment/new');

  await pressButton(/^Client:/);
  await userEvent.press(await screen.findByRole('button', { name: /Μαρία Παπαδάκη/ }));

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Αιόλου 12');
});

test('choosing a client keeps an address that was typed', async () => {
  await openEditor('/appointment/new');
  await fireEvent.changeText(screen.getByLabelText('Address'), 'Ερμού 5');

  await pressButton(/^Client:/);
  await userEvent.press(await screen.findByRole('button', { name: /Μαρία Παπαδάκη/ }));

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Ερμού 5');
});

test.each(['14', '481', '', '1,5'])('refuses the duration "%s"', async (minutes) => {
  await openEditor(NEW_URL);
  await userEvent.press(screen.getByRole('radio', { name: 'Other' }));
  await fireEvent.changeText(screen.getByLabelText('Duration in minutes'), minutes);

  await pressButton('Save');

  expect(await screen.findByText('Enter 15 to 480 minutes.')).toBeOnTheScreen();
});

test('warns of an overlap and still saves', async () => {
  const appointments = [buildAppointment({ clientId: client.id, startAt: '2027-01-12T10:30+02:00' })];
  const { server } = await openEditor(NEW_URL, { appointments });
  expect(screen.getByText('It overlaps another appointment.')).toBeOnTheScreen();
  expect(screen.getByText('10:30–11:30')).toBeOnTheScreen();

  await pressButton('Save');

  await waitFor(() => expect(server.getRows('appointments')).toHaveLength(2));
});

test('a 24-hour reminder that is under 5 minutes away is refused, and 1 hour is offered', async () => {
  const { server } = await openEditor(NEW_URL, { now: '2027-01-11T09:57+02:00' });
  await userEvent.press(screen.getByRole('radio', { name: '24 hours before' }));
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Mark as done' });

  await pressButton('Send 1 hour before');

  await waitFor(() => expect(server.getRows('appointments')).toMatchObject([{ reminderOffsetMin: 60 }]));
});

test('says that a client with only a landline gets no reminder', async () => {
  await openEditor(NEW_URL, { rows: { clients: [{ ...client, phones: ['+302100000199'] }] } });

  await fireEvent(screen.getByRole('switch', { name: 'SMS reminder' }), 'valueChange', true);

  expect(screen.getByText('The client has no mobile, so no reminder will be sent.')).toBeOnTheScreen();
});

test('moving an appointment sends only its new start and rewords the preview', async () => {
  const appointment = buildAppointment({ clientId: client.id, startAt: TOMORROW_AT_TEN, reminderOffsetMin: 1440 });
  const { server } = await openEditor(`/appointment/${appointment.id}/edit`, { appointments: [appointment] });
  await fireEvent.changeText(screen.getByLabelText('Date'), '2027-01-14');
  await fireEvent.changeText(screen.getByLabelText('Time'), '12:00');
  expect(screen.getByText(/την Πέμπτη 14\/1 στις 12:00/)).toBeOnTheScreen();

  await pressButton('Save');

  const request = {
    method: 'PATCH',
    path: `/appointments/${appointment.id}`,
    body: { startAt: '2027-01-14T10:00:00.000Z' },
  };
  await waitFor(() => expect(server.requests).toContainEqual(request));
});

test('asks before dropping typed text', async () => {
  await openEditor(NEW_URL);
  await fireEvent.changeText(screen.getByLabelText('Job note'), 'Διαρροή');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
