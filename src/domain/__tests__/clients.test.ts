import { getClientSearchKey, getSalutation, getSmsPhone, getUnreadCount } from '../clients';
import { createSearchMatcher } from '../search';

const LANDLINE = '+302100000100';
const FIRST_MOBILE = '+306940000101';
const SECOND_MOBILE = '+306940000102';

test.each(['maria', '0101', 'αιολου', 'κουδουνι', 'example.com'])('the search key of a client matches %s', (query) => {
  const client = {
    name: 'Μαρία',
    phones: [FIRST_MOBILE],
    email: 'm@example.com',
    address: 'Αιόλου 12',
    notes: 'Δεύτερο κουδούνι',
  };

  expect(createSearchMatcher(query)(getClientSearchKey(client))).toBe(true);
});

test('an item that arrived after the last read is unread', () => {
  expect(getUnreadCount({ incomingCount: 3, readCount: 2 })).toBe(1);
});

test('SMS goes to the mobile last used', () => {
  expect(getSmsPhone({ phones: [FIRST_MOBILE, SECOND_MOBILE], lastUsedMobile: SECOND_MOBILE })).toBe(SECOND_MOBILE);
});

test('SMS goes to the first mobile when the one last used was removed', () => {
  expect(getSmsPhone({ phones: [LANDLINE, FIRST_MOBILE], lastUsedMobile: SECOND_MOBILE })).toBe(FIRST_MOBILE);
});

test('a client with only a landline has no SMS phone', () => {
  expect(getSmsPhone({ phones: [LANDLINE], lastUsedMobile: '' })).toBeNull();
});

test('a stored salutation overrides the suggestion', () => {
  expect(getSalutation({ name: 'Γιώργος', salutation: 'κύριε Γιώργο' })).toBe('κύριε Γιώργο');
});
