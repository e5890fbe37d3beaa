import type el from '../el/subscription';

export default {
  title: 'Subscription',
  status: { trial: 'Free trial', active: 'Active', expired: 'Expired' },
  validUntil: 'Valid until {{date}}',
  expiredOn: 'Expired on {{date}}. All your data is still here.',
  plansTitle: 'Choose a plan',
  plans: { monthly: 'Monthly', yearly: 'Yearly' },
  perMonth: '{{amount}} a month',
  saving: 'Save {{percent}}',
  includedTitle: 'What is included',
  included: {
    line: 'A business number with recording',
    summaries: 'A summary and next steps for every call',
    messages: 'Automatic replies and reminders',
    quotes: 'Appointments and quotes with VAT',
  },
  subscribe: 'Subscribe',
  renew: 'Renew',
  restore: 'Restore purchase',
  restored: 'Your subscription is up to date.',
  granted: 'Your subscription is active.',
  pendingTitle: 'Waiting for payment',
  pendingHelp: 'We have your order ({{plan}}). It starts as soon as the payment is confirmed.',
  refused: 'The purchase did not go through. You can try again.',
  unreachable: 'We could not check just now. This is the last known status.',
  renewalNotice: 'Your subscription has expired.',
} satisfies typeof el;
