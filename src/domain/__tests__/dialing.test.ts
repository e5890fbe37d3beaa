import { extractDialString, isEmergencyNumber } from '../dialing';

test.each([
  ['694 000 0101', '6940000101'],
  ['\u202a+30 694-000-0101\u202c', '6940000101'],
  ['Τηλ.: (210) 000 0100', '2100000100'],
  ['0044 7400 123456', '+447400123456'],
  ['+44 74', '+4474'],
  ['112', '112'],
  ['Καλημέρα', ''],
  ['9'.repeat(500), '9'.repeat(17)],
])('extractDialString, case %#', (text, expected) => {
  expect(extractDialString(text)).toBe(expected);
});

test.each(['112', '100', '166', '199', '108'])('%s is an emergency number', (number) => {
  expect(isEmergencyNumber(number)).toBe(true);
});

test.each(['11', '1120', '6940000112'])('%s is not an emergency number', (number) => {
  expect(isEmergencyNumber(number)).toBe(false);
});
