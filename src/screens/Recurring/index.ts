export { RecurringFormScreen } from './RecurringFormScreen';
export { RecurringScreen } from './RecurringScreen';
export { useRecurringProcessing } from './useRecurringProcessing';
