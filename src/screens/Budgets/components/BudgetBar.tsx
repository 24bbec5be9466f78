import { ProgressBar } from '../../../components/ProgressBar';
import type { BudgetProgress, BudgetStatus } from '../../../domain/budget';
import { useAppTheme } from '../../../theme/appTheme';
import { TONE_COLOR_NAMES } from '../../../theme/palette';

export const BUDGET_TONES = {
  within: 'success',
  warning: 'warning',
  exceeded: 'danger',
} as const satisfies Record<BudgetStatus, string>;

interface BudgetBarProps {
  progress: BudgetProgress;
  markerRatio?: number;
  label?: string;
}

export function BudgetBar({ progress, ...barProps }: BudgetBarProps) {
  const { colors } = useAppTheme();
  const color = colors[TONE_COLOR_NAMES[BUDGET_TONES[progress.status]].fill];
  return <ProgressBar ratio={progress.spent / progress.limit} color={color} {...barProps} />;
}
