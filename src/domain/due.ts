import type { LocalDate } from './dates';

/** One unpaid occurrence of a subscription, a loan instalment or a recurring expense. */
export interface Due {
  source: 'subscription' | 'loan' | 'recurring';
  /** The id of the subscription, loan or recurring rule. */
  sourceId: string;
  name: string;
  amount: number;
  date: LocalDate;
  categoryId: string;
  /** Days before `date` on which to remind; null for no reminder. */
  reminderDays: number | null;
}

export interface DueQuery {
  /** Inclusive. There is no start date, because overdue payments are still due. */
  endDate: LocalDate;
  /** Limits the occurrences listed for one subscription, loan or rule, oldest first. */
  maxCountPerSource?: number;
}
