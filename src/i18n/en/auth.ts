import type el from '../el/auth';

export default {
  tagline: 'Your business phone and your client book, in one app.',
  email: {
    title: 'Sign in or sign up',
    help: 'We will send you a six-digit code. There is no password to remember.',
    label: 'E-mail',
    submit: 'Send code',
    invalid: 'Enter a valid e-mail, such as name@example.com.',
  },
  code: {
    title: 'Check your e-mail',
    help: 'We sent a six-digit code to {{email}}. It is valid for 10 minutes.',
    label: 'Code',
    submit: 'Sign in',
    incomplete: 'The code has six digits.',
    resend: 'Send a new code',
    resendIn: 'New code in {{time}}',
    resent: 'We sent a new code.',
    changeEmail: 'Change e-mail',
  },
  onboarding: {
    progress: 'Step {{step}} of {{total}}',
    continue: 'Continue',
    skip: 'Not now',
    signInAgain: 'Sign in again',
    business: { title: 'Your business', help: 'This is how clients see you in messages and quotes.' },
    hours: {
      title: 'Your hours',
      help: 'Outside these hours your phone still rings, and the caller gets an automatic reply.',
    },
    reply: {
      title: 'Automatic reply',
      help: 'Anyone who calls outside your hours, or cannot reach you, gets this by SMS.',
    },
    number: {
      title: 'Your number',
      help: 'Give it to your clients. Every call is recorded, and you read its summary.',
    },
    microphone: {
      title: 'Microphone',
      heading: 'So that clients can hear you',
      help: 'Calls go through the app. The microphone is on only while you are on a call.',
      allow: 'Turn on the microphone',
    },
    notifications: {
      title: 'Notifications',
      heading: 'So that you lose no job',
      help: 'Hear at once about missed calls, new messages and accepted quotes.',
      allow: 'Turn on notifications',
    },
  },
  errors: {
    code_incorrect: 'This code is not correct.',
    code_expired: 'This code has expired. Ask for a new one.',
    too_many_attempts: 'Too many wrong attempts. Ask for a new code.',
    throttled: 'You have asked for many codes. Try again in an hour.',
    account_suspended: 'Your account is suspended. Contact support.',
    mail_unavailable: 'We could not send the e-mail. Try again shortly.',
  },
} satisfies typeof el;
