import { divideRoundingHalfUp, sumAmounts } from './money';

export const RATE_DECIMAL_COUNT = 4;
const RATE_UNITS_PER_PERCENT = 10 ** RATE_DECIMAL_COUNT;
/** The monthly rate is the exact fraction rateUnits / MONTHLY_RATE_DIVISOR. */
const MONTHLY_RATE_DIVISOR = 1200 * RATE_UNITS_PER_PERCENT;

export interface LoanTerms {
  principalAmount: number;
  annualRatePercent: number;
  monthCount: number;
  installmentAmount: number;
}

export interface Installment {
  /** Starts at 1. */
  number: number;
  /** `principalAmount` plus `interestAmount`. */
  amount: number;
  principalAmount: number;
  interestAmount: number;
  /** The principal that remains after this instalment. */
  outstandingAmount: number;
}

function toRateUnits(annualRatePercent: number): number {
  return Math.round(annualRatePercent * RATE_UNITS_PER_PERCENT);
}

/** One month's interest on `outstandingAmount`, rounded half up. */
export function calculateMonthlyInterest(
  outstandingAmount: number,
  annualRatePercent: number,
): number {
  // outstandingAmount × rateUnits can exceed 2^53, so quotient and remainder are multiplied apart.
  const rateUnits = toRateUnits(annualRatePercent);
  const remainder = outstandingAmount % MONTHLY_RATE_DIVISOR;
  const quotient = (outstandingAmount - remainder) / MONTHLY_RATE_DIVISOR;
  return quotient * rateUnits + Math.round((remainder * rateUnits) / MONTHLY_RATE_DIVISOR);
}

// Babel can compile `**` to Math.pow, which rejects BigInt.
function raiseToPower(base: bigint, exponent: number): bigint {
  let result = 1n;
  for (let step = 0; step < exponent; step += 1) result *= base;
  return result;
}

export type BaseLoanTerms = Omit<LoanTerms, 'installmentAmount'>;

/** P·r·(1+r)^n / ((1+r)^n − 1) as an exact fraction, or P/n at a rate of 0; rounded half up. */
function calculateAnnuityAmount(terms: BaseLoanTerms): number {
  const { principalAmount, monthCount } = terms;
  const rateUnits = BigInt(toRateUnits(terms.annualRatePercent));
  if (rateUnits === 0n) return divideRoundingHalfUp(principalAmount, monthCount);

  const divisor = BigInt(MONTHLY_RATE_DIVISOR);
  const growthNumerator = raiseToPower(divisor + rateUnits, monthCount);
  const growthDenominator = raiseToPower(divisor, monthCount);
  return divideRoundingHalfUp(
    BigInt(principalAmount) * rateUnits * growthNumerator,
    divisor * (growthNumerator - growthDenominator),
  );
}

/** The annuity amount, but always more than the first month's interest. */
export function suggestInstallmentAmount(terms: BaseLoanTerms): number {
  const firstInterest = calculateMonthlyInterest(terms.principalAmount, terms.annualRatePercent);
  return Math.max(calculateAnnuityAmount(terms), firstInterest + 1);
}

/**
 * The first `maxCount` instalments. Instalment `monthCount` absorbs the remainder, and the schedule
 * ends sooner when nothing is outstanding. An instalment always covers its month's interest, so the
 * balance never grows, even for stored terms that validation would refuse.
 */
export function calculateAmortizationSchedule(
  terms: LoanTerms,
  maxCount = terms.monthCount,
): Installment[] {
  const installments: Installment[] = [];
  let outstandingAmount = terms.principalAmount;
  for (let number = 1; number <= maxCount && outstandingAmount > 0; number += 1) {
    const interestAmount = calculateMonthlyInterest(outstandingAmount, terms.annualRatePercent);
    const regularPrincipal = Math.max(0, terms.installmentAmount - interestAmount);
    const principalAmount =
      number === terms.monthCount
        ? outstandingAmount
        : Math.min(regularPrincipal, outstandingAmount);
    outstandingAmount -= principalAmount;
    installments.push({
      number,
      amount: principalAmount + interestAmount,
      principalAmount,
      interestAmount,
      outstandingAmount,
    });
  }
  return installments;
}

export function sumInterest(installments: readonly Installment[]): number {
  return sumAmounts(installments, (installment) => installment.interestAmount);
}
