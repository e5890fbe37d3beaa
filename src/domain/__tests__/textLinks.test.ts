import { splitLinks } from '../textLinks';

describe('splitLinks', () => {
  it('finds a phone number written with spaces', () => {
    expect(splitLinks('Πάρτε το 694 000 0101, ευχαριστώ')).toEqual([
      { type: 'text', text: 'Πάρτε το ' },
      { type: 'phone', text: '694 000 0101', target: '+306940000101' },
      { type: 'text', text: ', ευχαριστώ' },
    ]);
  });

  it('leaves the full stop out of a web address', () => {
    expect(splitLinks('https://example.com/q/6940000101.')).toEqual([
      { type: 'link', text: 'https://example.com/q/6940000101', target: 'https://example.com/q/6940000101' },
      { type: 'text', text: '.' },
    ]);
  });

  it('opens an address without a scheme over HTTPS', () => {
    expect(splitLinks('www.example.com')).toEqual([
      { type: 'link', text: 'www.example.com', target: 'https://www.example.com' },
    ]);
  });

  it.each(['Κοστίζει 1.234,50 € στις 12/1/2027 10:00', 'file:///data/notes'])('finds no link in %j', (text) => {
    expect(splitLinks(text)).toEqual([{ type: 'text', text }]);
  });
});
