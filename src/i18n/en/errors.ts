import type el from '../el/errors';

export default {
  generic: 'Something went wrong. Try again.',
  network: 'No connection. Check your internet and try again.',
  required: 'Fill in this field.',
  invalid: 'Check what you typed.',
  tooLong: 'Use up to {{max}} characters.',
  overLimit: 'The text is too long.',
  notFound: 'This no longer exists. It may have been deleted on another phone.',
  throttled: 'Too many attempts. Try again shortly.',
  unsavedChanges: 'A change to this was not saved. Check Not saved first.',
} satisfies typeof el;
