export const objects = {
  fields: {
    code: 'Code',
    name: 'Name',
    type: 'Type',
    parent: 'Parent',
    status: 'Status',
    manufacturer: 'Manufacturer',
    serialNo: 'Serial number',
    notes: 'Notes',
    location: 'Location',
    nextDue: 'Next due',
    lastEvent: 'Last event',
  },
  topLevel: 'Top level',
  overdueSince: '{{date}} · overdue',
  showAll: 'Show all',
  showLess: 'Show less',
  retiredNotice: 'This object is retired. Its history stays, and its plans create no orders.',
  includeSubtree: 'Include everything inside',
  descendantCount_one: '1 more object',
  descendantCount_other: '{{count}} more objects',
  form: {
    addTitle: 'New object',
    editTitle: 'Edit object',
    details: 'Details',
    position: 'Navigator position',
    navX: 'From left',
    navY: 'From top',
    positionPlaceholder: 'Automatic',
    positionHint:
      'Leave both empty to place the tile automatically. A new parent resets the old position.',
    positionRange: 'Enter a number from 0 to 1,000,000.',
    positionIncomplete: 'Fill in both, or neither.',
    parentIsSelf: 'An object cannot be its own parent.',
    parentIsDescendant: 'This is inside {{name}}, so it cannot be its parent.',
    submit: 'Save object',
    saved: 'Object saved',
  },
  tabs: {
    history: 'History',
    plans: 'Plans',
    children: 'Children',
    trends: 'Trends',
    files: 'Files',
  },
  empty: {
    history: {
      title: 'No history yet',
      message: 'Work orders, events and changes of this object appear here.',
    },
    plans: { title: 'No plans yet', message: 'A plan creates work orders on a repeating cycle.' },
    children: {
      title: 'Nothing inside',
      message: 'Objects that belong to this one appear here.',
    },
    trends: {
      title: 'No readings yet',
      message: 'Measurements from work orders and events appear here as charts.',
    },
  },
  actions: {
    recordEvent: 'Record event',
    addPlan: 'Add plan',
    newOrder: 'New work order',
    addChild: 'Add child',
    openParent: 'Open parent',
    duplicate: 'Duplicate',
    retire: 'Retire',
  },
  history: {
    dueOn: 'due {{date}}',
    overdue: 'Overdue',
    voided: 'Voided',
    skippedCycles_one: '1 cycle skipped',
    skippedCycles_other: '{{count}} cycles skipped',
    partCount_one: '1 part',
    partCount_other: '{{count}} parts',
    photoCount_one: '1 photo',
    photoCount_other: '{{count}} photos',
    change: 'Change',
    changeTitles: {
      move: 'Moved to {{newValue}}',
      status: 'Status changed to {{newValue}}',
      plan_schedule: '{{planTitle}}: {{newValue}}',
    },
    oldValue: 'Before: {{oldValue}}',
  },
  trends: {
    readingCount_one: '1 reading',
    readingCount_other: '{{count}} readings',
    latestOn: 'last on {{date}}',
  },
  duplication: {
    title: 'Duplicate object',
    explanation_zero: 'The copy gets the same parent, without serial number, history or children.',
    explanation_one:
      'The copy gets the same parent and plan, without serial number, history or children.',
    explanation_other:
      'The copy gets the same parent and {{count}} plans, without serial number, history or children.',
    code: 'New code',
    submit: 'Create copy',
    done: 'Copy created',
  },
  deletion: {
    title: 'Delete this object?',
    message:
      '{{name}} ({{code}}) is deleted with its plans, photos and documents. This cannot be undone.',
    blockedTitle: 'Cannot be deleted',
    hasChildren: 'This object contains other objects, so it can only be retired.',
    retireInstead: 'Retire instead',
    done: 'Object deleted',
  },
  retirement: {
    title: 'Retire object',
    explanation:
      '{{name}} keeps its history, and its plans create no more orders. You can make it active again under Edit.',
    children_one: '1 object inside',
    children_other: '{{count}} objects inside',
    childActions: { keep: 'Leave', retire: 'Retire too', move_up: 'Move up' },
    childHints: {
      keep: 'Everything inside stays as it is.',
      retire: 'Everything inside is retired as well.',
      move_up: 'New parent of the children: {{parent}}.',
    },
    orders_one: '1 unfinished order',
    orders_other: '{{count}} unfinished orders',
    orderActions: { keep: 'Keep open', cancel: 'Cancel orders' },
    orderHints: {
      keep: 'The work can still be completed.',
      cancel: 'Cancelled orders cannot be reopened.',
    },
    done: 'Object retired',
  },
} as const;

export const labels = {
  title: 'QR labels',
  paper: 'Label sheet',
  papers: { a4: 'A4', letter: 'Letter' },
  paperHints: {
    a4: 'Avery L7160 or equal: 21 labels of 63.5 × 38.1 mm.',
    letter: 'Avery 5163 or equal: 10 labels of 4 × 2 in.',
  },
  summary_one: '1 label with code, name and location. Print it at actual size.',
  summary_other: '{{count}} labels with code, name and location. Print them at actual size.',
  noObjects: 'Choose at least one object.',
  tooMany: 'You can print up to {{maxCount}} labels at once. Choose fewer objects.',
  submit: 'Share labels',
} as const;

export const logbook = {
  title: 'Logbook',
  explanation:
    'A PDF of all plans, orders, events and changes. It holds up to 3,000 entries, counting steps and resources.',
  period: 'Period',
  periods: { all: 'Whole history', range: 'Date range' },
  from: 'From',
  to: 'To',
  submit: 'Share logbook',
  fileName: 'Logbook {{code}}',
} as const;

export const affectedWork = {
  title: 'Affected work',
  notice: 'Orders and events that used it since its last good calibration',
  count_one: '1 order or event',
  count_other: '{{count}} orders and events',
  since: 'Since the last good calibration, {{date}}',
  neverPassed: 'All uses, because no calibration has passed yet',
  empty: {
    title: 'No work is affected',
    message: 'No order or event in that time names this as its tool or instrument.',
  },
  offline: 'The list comes from the server, so that it misses no older work.',
  export: 'Export to Excel',
  fileName: 'Affected work {{code}}',
} as const;
