export const common = {
  appName: 'Wrenchline',
  back: 'Back',
  cancel: 'Cancel',
  choose: 'Choose',
  clear: 'Clear',
  clearSearch: 'Clear search',
  close: 'Close',
  delete: 'Delete',
  edit: 'Edit',
  goBack: 'Go back',
  hidePassword: 'Hide password',
  loadFailed: 'This could not be loaded',
  loading: 'Loading',
  moreActions: 'More actions',
  needsConnection: 'Needs connection',
  none: 'None',
  number: '{{value, number}}',
  retry: 'Retry',
  save: 'Save',
  showPassword: 'Show password',
  scan: 'Scan',
  search: 'Search',
  missingRecord: {
    title: 'No longer available',
    message: 'Someone deleted this on another device.',
  },
  move: {
    item: 'Move {{name}}',
    toTop: 'Move to the top',
    up: 'Move up',
    down: 'Move down',
    toBottom: 'Move to the bottom',
  },
  noPermission: {
    header: 'No access',
    title: 'Not available for your role',
    message: 'Ask your administrator if you need this.',
  },
  noResults: {
    title: 'Nothing found',
    message: 'Check the spelling or try fewer filters.',
    clear: 'Clear filters',
  },
  offline: {
    readable: 'Offline. Showing the last synced data.',
    queued: 'Offline. This is saved on your phone first.',
    unavailable: 'Needs connection. Changes here can be saved once you are back online.',
  },
} as const;

export const dates = {
  todayAt: 'Today, {{time}}',
  yesterdayAt: 'Yesterday, {{time}}',
  overdue_one: '1 day overdue',
  overdue_other: '{{count}} days overdue',
  dueToday: 'Due today',
  dueTomorrow: 'Due tomorrow',
  dueOn: 'Due {{date}}',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}}',
} as const;

export const errors = {
  network: 'The server cannot be reached. Check your connection and try again.',
  unexpectedResponse: 'The server is not answering properly. Try again in a moment.',
  storage:
    'Not saved: the storage on this phone is full or failing. Free some space and try again.',
  newerFormat: 'The data on this phone is from a newer version of Wrenchline. Update the app.',
  unknown: 'Something went wrong. Try again.',
} as const;

export const forms = {
  checkFields: 'Check the marked fields.',
  chooseOne: 'Choose one.',
  integerRange: 'Enter a whole number from {{min}} to {{max}}.',
  invalidDecimal: 'Enter a number with at most 6 decimals.',
  invalidEmail: 'Enter a valid e-mail address.',
  required: 'Fill this in.',
  tooLong: 'Use at most {{maxLength}} characters.',
  tooShort: 'Use at least {{minLength}} characters.',
  discard: {
    title: 'Discard changes?',
    message: 'What you entered has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
} as const;
