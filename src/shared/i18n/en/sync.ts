export const sync = {
  title: 'Sync',
  syncNow: 'Sync now',
  lastSynced: 'Last synced {{time}}',
  neverSynced: 'Not synced yet',
  states: {
    offline: 'You are offline',
    failing: 'Sync is failing',
    syncing: 'Syncing…',
    attention: 'Needs your attention',
    synced: 'Up to date',
  },
  safeChanges_zero: 'Nothing is waiting to be sent.',
  safeChanges_one: '1 entry is safe on this phone.',
  safeChanges_other: '{{count, number}} entries are safe on this phone.',
  sections: {
    rejections: 'Not saved',
    conflicts: 'Changed on another device',
    waiting: 'Waiting to sync',
  },
  empty: {
    title: 'Nothing waiting',
    message: 'Work that you record without a connection waits here until it has been sent.',
  },
  targets: {
    order: 'order #{{number}}',
    unnumberedOrder: 'a work order',
    event: 'an event',
    eventOnObject: 'an event at {{object}}',
  },
  operations: {
    order: {
      start: 'Started {{target}}',
      step: 'Step on {{target}}',
      codes: 'Codes on {{target}}',
      complete: 'Completed {{target}}',
      cancel: 'Cancelled {{target}}',
    },
    event: { void: 'Voided {{target}}' },
    resource: {
      create: '{{kind}} on {{target}}',
      update: '{{kind}} corrected on {{target}}',
      delete: '{{kind}} removed from {{target}}',
    },
    removedResource: { update: 'Correction of a removed entry', delete: 'Removed entry' },
    withFollowUp: 'With follow-up order',
  },
  fieldLabels: {
    objectId: 'Object',
    workOrderId: 'Work order',
    personId: 'Person',
    toolObjectId: 'Tool',
    faultCodeId: 'Fault code',
    causeCodeId: 'Cause code',
    feedbackCodeId: 'Feedback code',
  },
  rejection: {
    dependents_one: 'With 1 more entry',
    dependents_other: 'With {{count}} more entries',
    discard: 'Discard',
    confirmDiscard: 'Discard for good',
    edit: 'Edit and send again',
    editTitle: 'Edit entry',
    note: 'Note',
    resend: 'Send again',
    resent: 'Queued to send again',
    recordAsEvent: 'Record as event',
    discardTitle_one: 'Discard this entry?',
    discardTitle_other: 'Discard these {{count}} entries?',
    discardMessage: 'What you entered, with any photos in it, will be deleted from this phone.',
    discarded: 'Discarded',
  },
  conflict: {
    openOrder: 'Open order',
    dismiss: 'Got it',
    someone: 'Someone',
    messages: {
      merged:
        'This order was also changed on another device. Both sets of changes are kept. Where both changed the same step or code, yours counts.',
      completionWon:
        '{{name}} had cancelled this order. Your completion counts, so the order is done.',
      cancelled: '{{name}} cancelled this order in the meantime. Your work on it is kept.',
      alreadyCancelled:
        '{{name}} had already cancelled this order. It shows their reason, not yours.',
      lateEntry:
        'This order was completed before your entry arrived. The entry is kept and marked as a late entry.',
      resourceOverwritten:
        'This entry was also changed on another device. Your change arrived last, so it counts.',
    },
  },
  toasts: {
    rejected_one: 'An entry was not saved. Review it under Sync.',
    rejected_other: '{{count}} entries were not saved. Review them under Sync.',
    conflicted: 'Saved, but also changed on another device. See Sync for details.',
  },
} as const;
