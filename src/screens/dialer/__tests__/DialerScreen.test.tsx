import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { callRoutes, DIALED_CLIENT_ID } from '../../../../dev/testing/callRoutes';
import { buildCall } from '../../../../dev/testing/factories/calls';
import { buildClient } from '../../../../dev/testing/factories/clients';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createFakePermissions } from '../../../../dev/services/permissions';

const maria = buildClient({ id: DIALED_CLIENT_ID, name: 'Μαρία Παπαδάκη', phones: ['+306940000101'] });
const tavern = buildClient({ name: 'Ταβέρνα Ακρογιάλι', phones: ['+302100000104', '+306970000104'] });

let app;

const getDialedNumbers = () => app.services.softphone.sessions.map((session) => session.dialedNumber);

async function openDialer({ rows, ...options } = {}) {
  app = await renderApp({
    url: '/dialer',
    routes: callRoutes,
    rows: { clients: [maria, tavern], ...rows },
    ...options,
  });
}

async function pressButton(name) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

async function typeKeys(keys) {
  for (const key of keys) await pressButton(key);
}

describe('typing', () => {
  test('formats the number as it is typed', async () => {
    await openDialer();
    await typeKeys('69811');
    expect(screen.getByText('698 11')).toBeOnTheScreen();
  });

  test('backspace deletes one digit', async () => {
    await openDialer({ url: '/dialer?phone=69811' });
    await pressButton('Delete digit');
    expect(screen.getByText('698 1')).toBeOnTheScreen();
  });

  test('a long press of 0 starts an international number', async () => {
    await openDialer();
    await fireEvent(screen.getByRole('button', { name: '0' }), 'longPress');
    await typeKeys('447');
    expect(screen.getByText('+44 7')).toBeOnTheScreen();
  });

  test('Paste takes the number out of copied text', async () => {
    await openDialer();
    await app.services.clipboard.copyText('Τηλ. +30 698-111-2233');
    await pressButton('Paste');
    expect(screen.getByText('698 111 2233')).toBeOnTheScreen();
  });

  test('Paste with no number keeps the typed digits', async () => {
    await openDialer({ url: '/dialer?phone=69811' });
    await pressButton('Paste');
    expect(screen.getByText("You haven't copied a phone number.")).toBeOnTheScreen();
    expect(screen.getByText('698 11')).toBeOnTheScreen();
  });
});

describe('suggestions', () => {
  test('typed digits list the matching numbers, and a tap calls', async () => {
    await openDialer();
    await typeKeys('697');
    expect(screen.queryByText('Μαρία Παπαδάκη')).toBeNull();
    await pressButton('Call Ταβέρνα Ακρογιάλι, 697 000 0104');
    expect(getDialedNumbers()).toEqual(['+306970000104']);
  });

  test('an unknown number can become a client', async () => {
    await openDialer({ url: '/dialer?phone=6981112233' });
    await pressButton('New client');
    expect(app.getSearchParams()).toEqual({ phone: '+306981112233' });
  });

  test('recent calls list each number once, by its last call, without withheld callers', async () => {
    const buildRecentCall = (day, fields) =>
      buildCall({ clientId: maria.id, fromNumber: maria.phones[0], startedAt: `2027-01-0${day}T08:00:00Z`, ...fields });
    const calls = [
      buildRecentCall(1),
      buildRecentCall(2, { status: 'missed' }),
      buildRecentCall(3, { fromNumber: '' }),
    ];
    await openDialer({ rows: { calls } });
    expect(screen.getAllByRole('button', { name: /^Call Μαρία/ })).toHaveLength(1);
    await pressButton(/^Call Μαρία Παπαδάκη, .*Missed/);
    expect(getDialedNumbers()).toEqual(maria.phones);
  });

  test('explains the empty list of recent calls', async () => {
    await openDialer();
    expect(screen.getByText('Your recent calls will show here.')).toBeOnTheScreen();
  });

  test('a picked client with several numbers asks which to call', async () => {
    await openDialer();
    for (const name of ['Choose a client', /Ταβέρνα/, /697 000 0104/]) await pressButton(name);
    expect(getDialedNumbers()).toEqual(['+306970000104']);
  });
});

describe('calling', () => {
  test('Call dials the number and opens the call screen', async () => {
    await openDialer({ url: '/dialer?phone=6981112233' });
    await pressButton('Call');
    expect(getDialedNumbers()).toEqual(['+306981112233']);
    expect(app.getPathname()).toBe('/call');
  });

  test('an incomplete number is refused and kept', async () => {
    await openDialer({ url: '/dialer?phone=69811' });
    await pressButton('Call');
    expect(screen.getByText("That number isn't valid. Check the digits.")).toBeOnTheScreen();
    expect(screen.getByText('698 11')).toBeOnTheScreen();
  });

  test.each([
    [{ isOnline: false }, 'Calls need an internet connection.'],
    [{ account: { businessNumber: null } }, "Your business number isn't ready yet."],
  ])('Call is disabled with the reason, given %j', async (options, reason) => {
    await openDialer({ url: '/dialer?phone=6981112233', ...options });
    expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  test("an emergency number goes to the phone's dialer, offline and without a microphone too", async () => {
    await openDialer({ isOnline: false, services: { permissions: createFakePermissions('denied') } });
    await typeKeys('112');
    await pressButton('Call');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
    expect(getDialedNumbers()).toEqual([]);
  });

  test('an undetermined microphone permission is requested first', async () => {
    const permissions = createFakePermissions('undetermined');
    await openDialer({ url: '/dialer?phone=6981112233', services: { permissions } });
    await pressButton('Call');
    expect(permissions.statuses.microphone).toBe('granted');
    expect(getDialedNumbers()).toHaveLength(1);
  });

  test('a denied microphone is explained before any number is typed', async () => {
    await openDialer({ services: { permissions: createFakePermissions('denied') } });
    expect(await screen.findByText(/allow the microphone/)).toBeOnTheScreen();
  });

  test('a denied microphone blocks the call and links to Settings', async () => {
    const permissions = createFakePermissions('denied');
    await openDialer({ url: '/dialer?phone=6981112233', services: { permissions } });
    await pressButton('Call');
    expect(screen.getByText('No microphone')).toBeOnTheScreen();
    await fireEvent.press(screen.getAllByRole('button', { name: 'Open settings' }).at(-1));
    expect(permissions.openSettingsCount).toBe(1);
    expect(getDialedNumbers()).toEqual([]);
  });
});

test("a tap in the system's call history opens the dialer with the number", async () => {
  await openDialer({ url: '/' });
  await act(async () => app.services.systemCallUi.redialNumber('+306981112233'));
  expect(await screen.findByText('698 111 2233')).toBeOnTheScreen();
});
