export const codes = {
  title: 'Code Lists',
  subtitles: {
    fault: 'What was wrong',
    cause: 'Why it happened',
    feedback: 'How the work ended',
  },
  add: 'Add code',
  addStarterCodes: 'Add starter codes',
  starterCodesAdded: 'Starter codes added',
  search: 'Code or text',
  inactive: 'Inactive',
  empty: {
    title: 'No codes yet',
    message: 'Codes let technicians report in one tap, and let you count what happens most.',
  },
  form: {
    editTitle: 'Edit code',
    code: 'Code',
    text: 'Text',
    active: 'Active',
    activeHint: 'An inactive code stays on old records but cannot be chosen.',
    submit: 'Save code',
    saved: 'Code saved',
  },
  deletion: {
    title: 'Delete this code?',
    message: '“{{code}}” will be removed from the list.',
    done: 'Code deleted',
  },
  deactivation: {
    title: 'Deactivate instead?',
    message: 'This code is in use, so it stays on record. Once deactivated it cannot be chosen.',
    confirm: 'Deactivate',
    done: 'Code deactivated',
  },
} as const;
