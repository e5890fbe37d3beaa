import { listSuggestedActions } from '../suggestedActions';

const NOW = Date.parse('2027-01-11T08:00:00.000Z');
const BEFORE_CALL = '2027-01-01T08:00:00.000Z';
const AFTER_CALL = '2027-01-11T07:30:00.000Z';
const VISIT_AT = '2027-01-12T08:00:00.000Z';
const call = {
  startedAt: '2027-01-11T07:00:00.000Z',
  suggestedName: 'Μαρία',
  suggestedAddress: 'Αιόλου 12',
  suggestedVisitAt: VISIT_AT,
  suggestedQuoteDescription: 'Θερμοσίφωνας',
};
const client = { name: '', address: '', isHiddenNumber: false };
const history = { client, appointments: [], quotes: [] };

function listTypes(...args: Parameters<typeof listSuggestedActions>) {
  return listSuggestedActions(...args).map(({ type }) => type);
}

test('a new caller gets all three actions', () => {
  expect(listSuggestedActions(call, history, NOW)).toEqual([
    { type: 'client', name: 'Μαρία', address: 'Αιόλου 12' },
    { type: 'visit', startAt: VISIT_AT, address: 'Αιόλου 12', note: 'Θερμοσίφωνας' },
    { type: 'quote', description: 'Θερμοσίφωνας' },
  ]);
});

test('a saved name is never replaced', () => {
  const [action] = listSuggestedActions(call, { ...history, client: { ...client, name: 'Ελένη' } }, NOW);

  expect(action).toEqual({ type: 'client', name: '', address: 'Αιόλου 12' });
});

test('the shared thread of withheld callers takes no name', () => {
  expect(listTypes(call, { ...history, client: { ...client, isHiddenNumber: true } }, NOW)).not.toContain('client');
});

test('a visit whose time has passed is dropped', () => {
  expect(listTypes(call, history, Date.parse(VISIT_AT))).not.toContain('visit');
});

test.each([
  ['after the call', { createdAt: AFTER_CALL, startAt: '2027-01-13T08:00:00.000Z' }],
  ['before the call for the same time', { createdAt: BEFORE_CALL, startAt: VISIT_AT }],
])('an appointment booked %s removes the visit', (_, appointment) => {
  expect(listTypes(call, { ...history, appointments: [appointment] }, NOW)).not.toContain('visit');
});

test('a quote made after the call removes the quote action', () => {
  expect(listTypes(call, { ...history, quotes: [{ createdAt: AFTER_CALL }] }, NOW)).not.toContain('quote');
});

test('earlier jobs for the same client remove nothing', () => {
  const earlierJob = { createdAt: BEFORE_CALL, startAt: BEFORE_CALL };

  expect(listTypes(call, { client, appointments: [earlierJob], quotes: [earlierJob] }, NOW)).toHaveLength(3);
});
