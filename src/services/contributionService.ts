import { AppError } from '../domain/appError';
import { validateSavedAmount, type Contribution } from '../domain/contribution';
import { assertValid } from '../domain/validation';
import { getToday, type RecordContext } from './serviceContext';

export function createContribution({ clock, crypto }: RecordContext, amount: number): Contribution {
  return { id: crypto.generateId(), date: getToday(clock), amount };
}

/** The saved amount without a contribution of `amount`. Throws when later withdrawals depend on it. */
export function reverseContribution(saved: number, amount: number): number {
  if (amount > saved) {
    throw new AppError('savings.alreadyWithdrawn', 'contribution amount exceeds saved');
  }
  assertValid('saved', validateSavedAmount(saved - amount));
  return saved - amount;
}
