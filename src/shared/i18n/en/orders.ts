export const orders = {
  myWork: {
    title: 'My Work',
    subtitle: '{{ownCount}} assigned · {{unassignedCount}} unassigned',
    sections: { own: 'Assigned to you', unassigned: 'Unassigned' },
    empty: {
      title: 'All done',
      message: 'Nothing is assigned to you, and no order is waiting for someone.',
      action: 'See all work orders',
    },
  },
  form: {
    title: 'New work order',
    work: 'Work',
    orderTitle: 'Title',
    description: 'Description',
    schedule: 'Schedule',
    dueDate: 'Due date',
    submit: 'Create order',
    saved: 'Order {{number}} created',
  },
} as const;
