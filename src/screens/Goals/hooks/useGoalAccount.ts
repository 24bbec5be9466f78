import type { SavingsAccount } from '../../../components/savings/savingsAccount';
import { calculateSavingsProgress } from '../../../domain/contribution';
import { calculateMonthlyAmountNeeded, type Goal } from '../../../domain/goal';
import {
  useAddGoalContributionMutation,
  useDeleteGoalContributionMutation,
} from '../../../store/goalApi';
import { useToday } from '../../../store/hooks';

export function useGoalAccount(goal: Goal): SavingsAccount {
  const today = useToday();
  const [addContribution] = useAddGoalContributionMutation();
  const [deleteContribution] = useDeleteGoalContributionMutation();
  return {
    name: goal.name,
    color: goal.color,
    progress: calculateSavingsProgress(goal.saved, goal.target),
    monthlyAmount: calculateMonthlyAmountNeeded(goal, today),
    addContribution: (amount) => addContribution({ goalId: goal.id, amount }).unwrap(),
    deleteContribution: (id) => deleteContribution(id).unwrap(),
  };
}
