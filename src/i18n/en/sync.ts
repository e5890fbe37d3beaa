import type el from '../el/sync';

export default {
  banner: {
    offline: 'Offline. Calls and messages need the internet.',
    offlinePending_one: 'Offline. 1 change will sync when you reconnect.',
    offlinePending_other: 'Offline. {{count}} changes will sync when you reconnect.',
    notSaved_one: '1 change was not saved',
    notSaved_other: '{{count}} changes were not saved',
    review: 'Review',
    storageFailed: 'This phone cannot store data. Free some space before you close the app.',
  },
  firstSync: {
    title: 'Fetching your data',
    message: 'This happens once. After that you have it with you, even with no signal.',
    failedTitle: 'Connection lost',
    failedMessage: 'We will carry on from here as soon as you are online.',
  },
  notSaved: {
    title: 'Not saved',
    subtitle_one: '1 change',
    subtitle_other: '{{count}} changes',
    emptyTitle: 'All clear',
    emptyMessage: 'If a change is ever refused, you will find it here with what you typed.',
    dependency: 'It is waiting for an earlier change that was not saved. Fix that one first.',
    clientDeleted: 'The client has been deleted. Choose another client or copy the text.',
    discardTitle: 'Discard this change?',
    discardMessage: 'What you typed in it will be lost.',
    appointments: { create: 'New appointment', update: 'Appointment edit', delete: 'Appointment deletion' },
    clients: { create: 'New client', update: 'Client edit', delete: 'Client deletion' },
    notes: { create: 'New note', update: 'Note edit', delete: 'Note deletion' },
    quotes: { create: 'New quote', update: 'Quote edit', delete: 'Quote deletion' },
    tasks: { create: 'New task', update: 'Task edit', delete: 'Task deletion' },
    templates: { create: 'New template', update: 'Template edit', delete: 'Template deletion' },
  },
  signOut: {
    title: 'Sign out?',
    message: 'Your data is erased from this phone, which stops ringing. It stays in your account.',
    unsyncedMessage_one: '1 change has not synced. If you sign out now, it will be lost.',
    unsyncedMessage_other: '{{count}} changes have not synced. If you sign out now, they will be lost.',
    otherAccountMessage:
      'Another account left unsynced changes on this phone. Signing out erases them too.',
    confirm: 'Sign out',
    confirmUnsynced: 'Sign out and erase',
  },
  crash: { title: 'Something went wrong', message: 'Everything that you saved is safe.' },
  notFound: {
    title: 'Page not found',
    message: 'The link that you opened does not lead anywhere in the app.',
    action: 'Go to Inbox',
  },
} satisfies typeof el;
