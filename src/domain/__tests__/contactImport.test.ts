import { createImportCandidate, planImport } from '../contactImport';

const buildCandidate = (name, phones, fields = {}) =>
  createImportCandidate({ id: name, name, phones, email: '', address: '', ...fields });

const WRAPPED_NUMBER = '\u202a+30 694 000 0101\u202c';

test('a number wrapped in direction marks is imported in E.164', () => {
  const { added } = planImport([buildCandidate('Γιώργος Νίκου', [WRAPPED_NUMBER])], new Set());

  expect(added[0].details).toMatchObject({ name: 'Γιώργος Νίκου', salutation: 'Γιώργο', phones: ['+306940000101'] });
});

test('a second import of the same contact is skipped', () => {
  const plan = planImport([buildCandidate('Μαρία', [WRAPPED_NUMBER])], new Set(['+306940000101']));

  expect(plan).toMatchObject({ added: [], skipped: [{ reason: 'alreadyClient' }] });
});

test('two contacts with one number give one client', () => {
  const plan = planImport(
    [buildCandidate('Μαρία', [WRAPPED_NUMBER]), buildCandidate('Maria', ['6940000101'])],
    new Set(),
  );

  expect(plan).toMatchObject({ added: [{ details: { name: 'Μαρία' } }], skipped: [{ reason: 'duplicateContact' }] });
});

test('a contact that shares a landline keeps its own mobile', () => {
  const candidates = [buildCandidate('Μαρία', ['2100000100']), buildCandidate('Νίκος', ['2100000100', '6940000102'])];

  expect(planImport(candidates, new Set()).added[1].details.phones).toEqual(['+306940000102']);
});

test.each([
  [[], 'noNumber'],
  [['13888'], 'invalidNumber'],
])('a contact with the numbers %j is skipped as %s', (phones, reason) => {
  expect(planImport([buildCandidate('Μαρία', phones)], new Set()).skipped).toMatchObject([{ reason }]);
});

test('a contact with five numbers keeps the first three and reports two', () => {
  const phones = ['6940000101', '6940000102', '6940000103', '6940000104', '6940000105'];

  expect(planImport([buildCandidate('Μαρία', phones)], new Set()).added).toMatchObject([
    { details: { phones: ['+306940000101', '+306940000102', '+306940000103'] }, omittedPhoneCount: 2 },
  ]);
});

test('an invalid e-mail address does not block the contact', () => {
  const { added } = planImport([buildCandidate('Μαρία', ['6940000101'], { email: 'δεν έχει' })], new Set());

  expect(added[0].details.email).toBe('');
});
