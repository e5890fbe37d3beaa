import type el from '../el/reports';

export default {
  title: 'Weekly summary',
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  acceptedValue: 'Value of accepted quotes',
  previousValue: 'The week before: {{amount}}',
  calls_one: '{{count}} call',
  calls_other: '{{count}} calls',
  missedCalls_one: '{{count}} missed',
  missedCalls_other: '{{count}} missed',
  otherCalls: 'Answered and outgoing',
  chart: 'Calls per day',
  totals: {
    missedCallCount: 'Missed calls',
    callbackCount: 'Callbacks done',
    newClientCount: 'New clients',
    appointmentCount: 'Appointments',
    sentQuoteCount: 'Quotes sent',
    acceptedQuoteCount: 'Quotes accepted',
  },
  increase: 'up {{amount}} on the week before',
  decrease: 'down {{amount}} on the week before',
  comparisonHelp: 'Arrows show the change from the week before.',
  empty: { title: 'A quiet week', message: 'No calls, appointments or quotes on these days.' },
  stale: 'Last updated {{time}}.',
} satisfies typeof el;
