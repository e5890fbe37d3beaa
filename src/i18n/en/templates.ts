import type el from '../el/templates';

export default {
  title: 'Message templates',
  count_one: '{{count}} template',
  count_other: '{{count}} templates',
  new: 'New template',
  edit: 'Edit template',
  manage: 'Manage templates',
  emptyTitle: 'You have no templates',
  emptyMessage: 'Write what you often send once, then send it with one tap.',
  missing: 'This template no longer exists',
  fields: { title: 'Title', body: 'Text' },
  titleExample: 'e.g. On my way',
  insert: 'Add something that fills itself in',
  placeholders: { name: 'Name', date: 'Date', time: 'Time', business: 'Business' },
  placeholderHelp: 'The date and time come from the client’s next appointment.',
  preview: 'Preview',
  previewEmpty: 'Write the text to see it with an example.',
  exampleName: 'Giorgos',
  unknownPlaceholders: 'Unknown placeholder: {{placeholders}}. Remove it or pick one below.',
  delete: 'Delete template',
  deleteTitle: 'Delete the template “{{title}}”?',
} satisfies typeof el;
