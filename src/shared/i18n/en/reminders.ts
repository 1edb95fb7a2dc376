export const reminders = {
  name: 'Morning reminder',
  description: 'A summary of your due and overdue orders at 07:00',
  offer: 'Want a morning reminder of your due orders?',
  offerAction: 'Set up',
  explanation: {
    title: 'Allow notifications?',
    message:
      'Wrenchline sends one summary at 07:00 on days when you have orders due or overdue, and nothing else. Your phone asks for permission next.',
    confirm: 'Continue',
    cancel: 'No, thanks',
  },
  turnedOn: 'Morning reminder is on',
  denied: 'Notifications are off for Wrenchline. You can allow them in your phone’s settings.',
  notification: {
    title: 'Your work today',
    dueToday: '{{count}} due today',
    overdue: '{{count}} overdue',
  },
} as const;
