/** Input limits. Every key is also an interpolation variable in translations. */
export const LIMITS = {
  /** In minor units. */
  maxAmount: 1_000_000_000_000,
  maxNoteLength: 200,
  maxReceiptCount: 3,
  /** Applies to category and payment method names. */
  maxShortNameLength: 30,
  maxNameLength: 60,
  minDate: '1900-01-01',
  maxDate: '2999-12-31',
} as const;
