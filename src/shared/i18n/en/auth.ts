export const auth = {
  tagline: 'Maintenance and inspections, on record',
  signIn: 'Sign in',
  email: 'E-mail',
  password: 'Password',
  sessionEnded: 'Your session has ended. Sign in again: unsent work is still on this phone.',
  server: {
    title: 'Your server',
    address: 'Server address',
    hint: 'Your administrator or your invitation tells you the address.',
    placeholder: 'maintenance.example.com',
    invalid: 'Enter an address such as maintenance.example.com.',
    missing: 'No server chosen',
    change: 'Change',
  },
  setup: {
    title: 'Set up your organisation',
    name: 'Organisation name',
    submit: 'Create organisation',
    switchAccount: 'Use another account',
  },
  timeZone: {
    label: 'Time zone',
    hint: 'Work falls due at midnight in this time zone.',
    search: 'City or region',
  },
} as const;
