import type el from '../el/requests';

export default {
  photo: {
    title: 'Photos',
    sheetTitle: 'Request photos',
    explanation: 'The client sends up to 5 photos, with no app. The link works for 7 days.',
  },
  details: {
    title: 'Details',
    sheetTitle: 'Request details',
    explanation: 'The client fills in their name, address and e-mail. The link works for 7 days.',
  },
  status: { open: 'Open', answered: 'Answered', expired: 'Expired' },
  validUntil: 'Valid until {{date}}',
  expiredOn: 'Was valid until {{date}}',
  shareLink: 'Share link',
  fields: { name: 'Name', address: 'Address', email: 'E-mail' },
  filledIn: 'Added',
  matches: 'On file',
  storedValue: 'On file: {{value}}',
  apply: 'Update',
  clientUpdated: 'Client updated.',
  viewer: {
    photo: 'Photo {{number}} of {{total}}',
    position: '{{number}} of {{total}}',
    remove: 'Remove photo {{number}}',
    previous: 'Previous photo',
    next: 'Next photo',
    loadFailed: 'The photo did not load. Check your connection.',
  },
} satisfies typeof el;
