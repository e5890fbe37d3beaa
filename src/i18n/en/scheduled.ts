import type el from '../el/scheduled';

export default {
  title: 'Scheduled messages',
  new: 'Schedule an SMS',
  edit: 'Scheduled SMS',
  filter: 'Status',
  status: { pending: 'Pending', sent: 'Sent', failed: 'Failed' },
  empty: {
    pending: { title: 'No pending messages', message: 'Write a reminder now and it will go out on its own.' },
    sent: { title: 'None sent yet', message: 'Messages that went out on their own appear here.' },
    failed: { title: 'Nothing failed', message: 'If a message doesn’t go out, you’ll find it here.' },
  },
  missing: 'This message no longer exists',
  fields: { client: 'Client', body: 'Text', date: 'Date', time: 'Time' },
  when: 'When to send',
  quickPicks: {
    inOneHour: 'In 1 hour',
    tomorrowMorning: 'Tomorrow morning',
    nextMonday: 'On Monday',
    inOneMonth: 'In 1 month',
    inSixMonths: 'In 6 months',
  },
  reminderNotice: 'Appointment reminder. Moving the appointment rewrites it.',
  willSend: 'Will be sent {{when}}',
  notSent: 'Not sent {{when}}',
  schedule: 'Schedule',
  reschedule: 'Schedule again',
  cancel: 'Cancel message',
  cancelTitle: 'Cancel this message?',
  cancelMessage: 'It won’t be sent to the client.',
  keep: 'Keep it',
  cancelled: 'Message cancelled',
} satisfies typeof el;
