export { RecurringFormScreen } from './RecurringFormScreen';
export { RecurringScreen } from './RecurringScreen';
export { useRecurringProcessing } from './hooks/useRecurringProcessing';
