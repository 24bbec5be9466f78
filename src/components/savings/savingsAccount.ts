import type { Contribution, SavingsProgress } from '../../domain/contribution';

/** A goal or the emergency fund, as the shared contribution components use it. */
export interface SavingsAccount {
  name: string;
  /** `#RRGGBB`. */
  color: string;
  progress: SavingsProgress;
  /** The planned or needed monthly contribution, which the sheet offers as a shortcut. */
  monthlyAmount: number | null;
  /** A negative `amount` is a withdrawal. */
  addContribution: (amount: number) => Promise<Contribution>;
  deleteContribution: (id: string) => Promise<unknown>;
}
