export { GoalDetailScreen } from './GoalDetailScreen';
export { GoalFormScreen } from './GoalFormScreen';
export { GoalsScreen } from './GoalsScreen';
export { HomeGoalsSection } from './HomeGoalsSection';
