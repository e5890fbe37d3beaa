import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorReply } from '../../../../dev/testing/inMemoryServer';
import { fillField, pressButton, selectRadio, setSwitch } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';

const NOW = '2027-01-11T09:00:00+02:00';

async function saveChanges(server) {
  await pressButton('Save');
  await screen.findByText('Saved');
  return server.requests.find(({ path }) => path === '/account').body;
}

describe('business details', () => {
  const url = '/settings/business';

  test('sends only the changed fields', async () => {
    const { server } = await renderApp({ url });
    await fillField('VAT number (optional)', 'EL 123456783');
    expect(await saveChanges(server)).toEqual({ vatNumber: '123456783' });
  });

  test('refuses a VAT number with a wrong checksum', async () => {
    await renderApp({ url });
    await fillField('VAT number (optional)', '123456781');
    await pressButton('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent(/VAT number is not correct/);
  });

  test('shows a server refusal under its field', async () => {
    await renderApp({ url, routes: { 'PATCH /account': () => buildErrorReply(400, 'invalid', 'businessName') } });
    await fillField('Business name', 'Νέο όνομα');
    await pressButton('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent('Check what you typed.');
  });

  test('disables saving offline and gives the reason', async () => {
    await renderApp({ url, isOnline: false });
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText('This needs an internet connection.')).toBeOnTheScreen();
  });

  test.each([
    ['Keep editing', url],
    ['Discard', '/settings'],
  ])('going back with edits and choosing "%s" shows %s', async (choice, expectedPath) => {
    const { getPathname } = await renderApp({ url: '/settings' });
    await pressButton(/Business details/);
    await fillField('Business name', 'Νέο όνομα');
    await pressButton('Back');
    await pressButton(choice);
    await waitFor(() => expect(getPathname()).toBe(expectedPath));
  });
});

describe('default VAT', () => {
  test('saves a custom rate typed with a comma', async () => {
    const { server } = await renderApp({ url: '/settings/vat' });
    await selectRadio('Other');
    await fillField('VAT rate', '6,5');
    expect(await saveChanges(server)).toEqual({ defaultVatRateBps: 650 });
  });

  test('refuses a rate above 30', async () => {
    await renderApp({ url: '/settings/vat', account: { defaultVatRateBps: 1700 } });
    await fillField('VAT rate', '31');
    await pressButton('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a rate from 0 to 30.');
  });
});

describe('working hours', () => {
  const url = '/settings/hours';

  test('applies split hours to every open day', async () => {
    const { server } = await renderApp({ url });
    await pressButton('Monday: 08:00–17:00');
    await setSwitch('Split hours', true);
    await setSwitch('Same hours on every open day', true);
    await pressButton('Done');
    const { workingHours } = await saveChanges(server);
    expect(workingHours.map((day) => day.secondEnd)).toEqual([...Array(5).fill('21:00'), null, null]);
  });

  test('refuses overlapping intervals', async () => {
    await renderApp({ url });
    await pressButton('Monday: 08:00–17:00');
    await setSwitch('Split hours', true);
    await fillField('Again from', '13:00');
    expect(screen.getByRole('alert')).toHaveTextContent('The second interval must start after the first.');
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('names the next holiday', async () => {
    await renderApp({ url, now: NOW, account: { holidays: ['2027-01-06', '2027-03-15'] } });
    expect(screen.getByText('Next holiday: Monday 15/3')).toBeOnTheScreen();
  });

  test('saves closing on holidays', async () => {
    const { server } = await renderApp({ url });
    await setSwitch('Closed on public holidays', true);
    expect(await saveChanges(server)).toEqual({ closedOnHolidays: true });
  });
});

describe('automatic reply', () => {
  const url = '/settings/reply';

  test.each([
    ['Θα σας καλέσουμε.', 'Υδραυλικά Νικολάου: Θα σας καλέσουμε.'],
    ['Καλέσατε τα Υδραυλικά Νικολάου.', 'Καλέσατε τα Υδραυλικά Νικολάου.'],
  ])('previews "%s" with the business name once', async (reply, expected) => {
    await renderApp({ url });
    await fillField('Reply text', reply);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('saves a separate text for working hours', async () => {
    const { server } = await renderApp({ url });
    await setSwitch('Different text in working hours', true);
    await fillField('Reply in working hours', 'Είμαι σε βλάβη.');
    expect(await saveChanges(server)).toEqual({ missedCallReply: 'Είμαι σε βλάβη.' });
  });

  test('clears the separate text when it is turned off', async () => {
    const { server } = await renderApp({ url, account: { missedCallReply: 'Είμαι σε βλάβη.' } });
    await setSwitch('Different text in working hours', false);
    expect(await saveChanges(server)).toEqual({ missedCallReply: '' });
  });
});

describe('time off', () => {
  const url = '/settings/time-off';

  test('previews the reply with the last day off', async () => {
    await renderApp({ url, now: NOW, account: { timeOffUntil: '2027-01-20' } });
    expect(screen.getByText(/Απουσιάζουμε έως και 20\/1\./)).toBeOnTheScreen();
  });

  test('saves the last day off', async () => {
    const { server } = await renderApp({ url, now: NOW });
    await setSwitch('I am away', true);
    await fillField('Last day off', '2027-01-20');
    expect(await saveChanges(server)).toEqual({ timeOffUntil: '2027-01-20' });
  });

  test('ends time off early', async () => {
    const { server } = await renderApp({ url, now: NOW, account: { timeOffUntil: '2027-01-20' } });
    await setSwitch('I am away', false);
    expect(await saveChanges(server)).toEqual({ timeOffUntil: null });
  });

  test('shows time off that has passed as off', async () => {
    await renderApp({ url, now: NOW, account: { timeOffUntil: '2027-01-10' } });
    expect(screen.getByRole('switch', { name: 'I am away' })).not.toBeChecked();
  });
});
