import { screen, waitFor } from '@testing-library/react-native';

import { createFakePermissions } from '../../../../dev/services/permissions';
import { buildErrorReply } from '../../../../dev/testing/inMemoryServer';
import { pressButton, setSwitch } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

describe('settings menu', () => {
  const url = '/settings';

  test.each([
    ['2027-01-11T09:00+02:00', 'Open until 17:00'],
    ['2027-01-11T18:00+02:00', 'Closed until 08:00'],
    ['2027-01-16T10:00+02:00', 'Closed until Mon 08:00'],
  ])('at %s shows "%s"', async (now, expected) => {
    await renderApp({ url, now });
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('turns the recording announcement off after a confirmation that cites the law', async () => {
    const { server } = await renderApp({ url });
    await setSwitch('Recording announcement', false);
    expect(screen.getByText(/3471\/2006/)).toBeOnTheScreen();
    await pressButton('Turn off');
    await waitFor(() => expect(server.getRows('accounts')).toMatchObject([{ recordAnnouncement: false }]));
  });

  test('keeps the recording announcement when the confirmation is cancelled', async () => {
    await renderApp({ url });
    await setSwitch('Recording announcement', false);
    await pressButton('Cancel');
    expect(screen.getByRole('switch', { name: 'Recording announcement' })).toBeChecked();
  });

  test('changes the language', async () => {
    await renderApp({ url });
    await pressButton(/Language/);
    await pressButton(/Ελληνικά/);
    expect(await screen.findByRole('heading', { name: 'Ρυθμίσεις' })).toBeOnTheScreen();
  });

  test('links a denied permission to the system settings', async () => {
    const permissions = createFakePermissions();
    permissions.statuses.microphone = 'denied';
    await renderApp({ url, services: { permissions } });
    await pressButton('Turn on');
    expect(permissions.openSettingsCount).toBe(1);
  });
});

describe('business number', () => {
  const url = '/settings/number';

  test('shares the number with the business name', async () => {
    const { services } = await renderApp({ url });
    await pressButton('Share');
    expect(services.shareSheet.sharedTexts).toEqual(['Υδραυλικά Νικολάου: 210 000 0100']);
  });

  test.each([
    ['Copy', '210 000 0100'],
    [/all calls of a mobile/, '**21*+302100000100#'],
    [/all calls of a landline/, '*21*2100000100#'],
  ])('%s copies %s', async (name, expected) => {
    const { services } = await renderApp({ url });
    await pressButton(name);
    expect(services.clipboard.copiedTexts).toEqual([expected]);
  });
});

describe('signed-in phones', () => {
  const url = '/settings/devices';
  const currentDevice = { id: 'current', name: 'Pixel 8', lastSeenAt: '2027-01-11T07:00:00Z', isCurrent: true };
  const otherDevice = { ...currentDevice, id: 'other', name: 'iPhone 13', isCurrent: false };

  test('signs out another phone', async () => {
    let devices = [currentDevice, otherDevice];
    const routes = {
      'GET /devices': () => ({ status: 200, body: devices }),
      'DELETE /devices/:id': ({ params }) => {
        devices = devices.filter(({ id }) => id !== params.id);
        return { status: 204 };
      },
    };
    await renderApp({ url, routes });
    await pressButton('Sign out iPhone 13');
    await pressButton('Sign out');
    await waitFor(() => expect(screen.queryByText('iPhone 13')).toBeNull());
    expect(screen.getByText('Pixel 8')).toBeOnTheScreen();
  });

  test('offers a retry when the list fails to load', async () => {
    const { server } = await renderApp({ url, routes: { 'GET /devices': () => buildErrorReply(500, 'error') } });
    await screen.findByText('Could not load');
    server.setRoute('GET /devices', () => ({ status: 200, body: [currentDevice] }));
    await pressButton('Retry');
    expect(await screen.findByText('This phone')).toBeOnTheScreen();
  });
});

describe('export', () => {
  const url = '/settings/export';

  test('shares a dated file', async () => {
    const routes = { 'GET /exports/quotes': () => ({ status: 200, body: 'Q-2027-001' }) };
    const { services } = await renderApp({ url, now: '2027-01-11T09:00+02:00', routes });
    await pressButton(/Quotes/);
    await waitFor(() => expect([...services.fileSharing.files.keys()]).toEqual(['oriste-quotes-2027-01-11.csv']));
  });

  test('is disabled offline', async () => {
    await renderApp({ url, isOnline: false });
    expect(screen.getByRole('button', { name: /Quotes/ })).toBeDisabled();
  });
});

describe('account deletion', () => {
  async function deleteAccount(reply) {
    const app = await renderApp({ url: '/settings/delete-account', routes: { 'DELETE /account': () => reply } });
    await pressButton('Delete account');
    await pressButton('Delete for good');
    return app;
  }

  test('erases the phone and returns to sign-in', async () => {
    const { services, getPathname } = await deleteAccount({ status: 204 });
    await waitFor(() => expect(getPathname()).toBe('/sign-in'));
    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  test('stays signed in when the server fails', async () => {
    const { services } = await deleteAccount(buildErrorReply(500, 'error'));
    await screen.findByText('Something went wrong. Try again.');
    expect(await services.tokenStore.load()).not.toBeNull();
  });
});
