import { fillTemplate, findPlaceholders, findUnknownPlaceholders, insertPlaceholder } from '../templates';

describe('fillTemplate', () => {
  it('replaces every placeholder', () => {
    const values = { name: 'Γιώργο', date: 'Τρίτη 12/1', time: '10:00', business: 'Υδραυλικά Νικολάου' };

    expect(fillTemplate('{name}, {date} στις {time}. {business}', values)).toBe(
      'Γιώργο, Τρίτη 12/1 στις 10:00. Υδραυλικά Νικολάου',
    );
  });

  it('ignores case and spaces inside the braces', () => {
    expect(fillTemplate('Γεια σας { Name }', { name: 'Μαρία' })).toBe('Γεια σας Μαρία');
  });

  it('keeps a placeholder that has no value', () => {
    expect(fillTemplate('{name}, στις {time}', { name: 'Μαρία' })).toBe('Μαρία, στις {time}');
  });

  it('inserts a value literally', () => {
    expect(fillTemplate('{name} {time}', { name: '$& {time}', time: '10:00' })).toBe('$& {time} 10:00');
  });

  it.each([
    ['Γεια σας {name}, έρχομαι.', 'Γεια σας, έρχομαι.'],
    ['Γεια σας, {name}, έρχομαι.', 'Γεια σας, έρχομαι.'],
    ['Γεια σας, {name}!', 'Γεια σας!'],
    ['Ευχαριστούμε {name}', 'Ευχαριστούμε'],
    ['{name}, έρχομαι.', 'Έρχομαι.'],
    ['{name}! Έρχομαι.', 'Έρχομαι.'],
    ['Καλημέρα. {name}, έρχομαι.', 'Καλημέρα. Έρχομαι.'],
    ['{business}: {name}, έρχομαι.', '{business}: έρχομαι.'],
    ['Καλημέρα κύριε {name}, έρχομαι.', 'Καλημέρα, έρχομαι.'],
    ['Καλημέρα κ. {name} και καλή εβδομάδα', 'Καλημέρα και καλή εβδομάδα'],
    ['Γεια σας {name},\nέρχομαι.', 'Γεια σας,\nέρχομαι.'],
    ['{name}, {date} σας βολεύει;', '{date} σας βολεύει;'],
  ])('removes the name of an unnamed client from %j', (body, expected) => {
    expect(fillTemplate(body, { name: '' })).toBe(expected);
  });
});

describe('findPlaceholders', () => {
  it('lists each known placeholder once', () => {
    expect(findPlaceholders('{time} {date} {time} {price}')).toEqual(['date', 'time']);
  });
});

describe('findUnknownPlaceholders', () => {
  it('lists each unknown placeholder as typed', () => {
    expect(findUnknownPlaceholders('{name} {όνομα} {price} {price}')).toEqual(['{όνομα}', '{price}']);
  });
});

describe('insertPlaceholder', () => {
  it('separates the placeholder from adjacent words', () => {
    expect(insertPlaceholder('Γειασας', 'name', { start: 4, end: 4 })).toEqual({
      text: 'Γεια {name} σας',
      cursorIndex: 11,
    });
  });

  it('replaces the selected text', () => {
    expect(insertPlaceholder('Γεια Μαρία!', 'name', { start: 5, end: 10 }).text).toBe('Γεια {name}!');
  });
});
