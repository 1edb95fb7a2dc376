export * from './BoundField';
export * from './FormScreen';
export * from './FormSheet';
export * from './omitUnchangedValues';
export * from './rules';
export * from './SubmitControls';
export * from './useDiscardConfirmation';
export * from './useSubmitForm';
