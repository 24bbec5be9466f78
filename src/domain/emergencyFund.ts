import {
  calculateSavingsProgress,
  validateSavedAmount,
  type SavingsProgress,
} from './contribution';
import {
  addMonthsToMonth,
  countMonthsBetween,
  getMonth,
  type LocalDate,
  type Month,
} from './dates';
import { LIMITS } from './limits';
import { divideRoundingUp } from './progress';
import { assertValid, validateAmount, type ValidationResult } from './validation';

export const MAX_COVERAGE_MONTHS = 24;
const BUILDING_PERCENT = 25;

export interface EmergencyFund {
  essentialMonthly: number;
  coverageMonths: number;
  currentSaved: number;
  plannedMonthly: number;
}

export type EmergencyFundStatus = 'low' | 'building' | 'secure';

export interface EmergencyFundProgress extends SavingsProgress {
  status: EmergencyFundStatus;
  /** Months of essential spending that the savings cover, rounded down to one decimal. */
  coveredMonths: number;
  /** 0 once the target is reached; otherwise null when no contribution is planned. */
  monthsToTarget: number | null;
}

function getEmergencyFundStatus({ saved, target }: SavingsProgress): EmergencyFundStatus {
  if (saved >= target) return 'secure';
  return saved * 100 >= target * BUILDING_PERCENT ? 'building' : 'low';
}

function countMonthsToTarget(remaining: number, plannedMonthly: number): number | null {
  if (remaining === 0) return 0;
  return plannedMonthly === 0 ? null : divideRoundingUp(remaining, plannedMonthly);
}

/** The target can be 24 times `LIMITS.maxAmount`, which is still an exact integer. It is not stored. */
export function calculateEmergencyFundProgress(fund: EmergencyFund): EmergencyFundProgress {
  const target = fund.essentialMonthly * fund.coverageMonths;
  const progress = calculateSavingsProgress(fund.currentSaved, target);
  return {
    ...progress,
    status: getEmergencyFundStatus(progress),
    coveredMonths: Math.floor((fund.currentSaved * 10) / fund.essentialMonthly) / 10,
    monthsToTarget: countMonthsToTarget(progress.remaining, fund.plannedMonthly),
  };
}

/** The month in which the plan reaches the target, or null when it lies past `LIMITS.maxDate`. */
export function findTargetMonth(monthsToTarget: number, today: LocalDate): Month | null {
  if (monthsToTarget > countMonthsBetween(today, LIMITS.maxDate)) return null;
  return addMonthsToMonth(getMonth(today), monthsToTarget);
}

export function validateCoverageMonths(monthCount: number): ValidationResult {
  const isInRange = monthCount >= 1 && monthCount <= MAX_COVERAGE_MONTHS;
  return Number.isInteger(monthCount) && isInRange ? null : 'emergencyFund.form.coverageInvalid';
}

export function assertValidEmergencyFund(fund: EmergencyFund): void {
  assertValid('essentialMonthly', validateAmount(fund.essentialMonthly));
  assertValid('coverageMonths', validateCoverageMonths(fund.coverageMonths));
  assertValid('currentSaved', validateSavedAmount(fund.currentSaved));
  assertValid('plannedMonthly', validateAmount(fund.plannedMonthly, { isZeroAllowed: true }));
}
