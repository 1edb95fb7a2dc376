export const menu = {
  title: 'Menu settings',
  hint: 'Drag to reorder. Switch off what you don’t use.',
  hidden: 'Hidden',
  reset: 'Reset',
  resetDone: 'Default menu restored',
  notSaved: 'Menu not saved. {{reason}}',
} as const;
