export const settings = {
  title: 'Settings',
  sections: {
    account: 'Account',
    organisation: 'Organisation',
    preferences: 'Preferences',
    about: 'About',
  },
  name: {
    title: 'Your name',
    label: 'Name',
    hint: 'Colleagues see it on orders and in the history.',
    saved: 'Name saved',
  },
  password: {
    title: 'Change password',
    description: 'Signs you out on your other phones',
    current: 'Current password',
    submit: 'Save password',
    saved: 'Password changed',
  },
  organisationSaved: 'Organisation saved',
  theme: 'Theme',
  themes: { system: 'Same as phone', light: 'Light', dark: 'Dark' },
  menuDescription: 'Reorder or hide the entries on Home',
  server: 'Server',
  appVersion: 'App version',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Synced data, exported files and reminders are removed from this phone. You need a connection to sign in again.',
  },
  unsentWork: {
    title: 'You have unsent work',
    message_one:
      '1 entry has not reached the server. It stays on this phone, and nobody sees it until you sign in here again.',
    message_other:
      '{{count, number}} entries have not reached the server. They stay on this phone, and nobody sees them until you sign in here again.',
    confirm: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
} as const;
