import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { pressButton } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

// On Android the library looks up its native modules on import, so they are registered first.
const androidDialog = { open: jest.fn() };
for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  NativeModules[name] = androidDialog;
}
const { deviceDatePicker } = jest.requireActual('../datePicker');

async function pickValue(date) {
  androidDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp: date.getTime() });
  await pressButton('Start: now');
  if (Platform.OS === 'android') return;
  const [picker] = screen.container.queryAll(({ type }) => type === 'RNDateTimePicker');
  await fireEvent(picker, 'change', { nativeEvent: { timestamp: date.getTime() } });
  await pressButton('Done');
}

test.each([
  { mode: 'date', value: '2027-01-11', expected: '2027-03-05' },
  { mode: 'time', value: '08:00', expected: '21:30' },
])('the system picker reports a $mode as wall-clock text', async ({ mode, value, expected }) => {
  const onChange = jest.fn();
  const props = { mode, value, onChange, label: 'Start', displayValue: 'now' };
  await renderApp({ element: <deviceDatePicker.Trigger {...props} /> });

  await pickValue(new Date(2027, 2, 5, 21, 30));

  await waitFor(() => expect(onChange.mock.calls).toEqual([[expected]]));
});
