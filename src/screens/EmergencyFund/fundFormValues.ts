import { object } from 'yup';

import { MAX_COVERAGE_MONTHS, type EmergencyFund } from '../../domain/emergencyFund';
import { createAmountSchema, createIntegerSchema } from '../../domain/fieldSchemas';
import { parseAmount } from '../../domain/money';

export type FundFormValues = Record<keyof EmergencyFund, string>;

export function createFundSchema(decimalCount: number) {
  const optionalAmount = createAmountSchema(decimalCount, {
    isZeroAllowed: true,
    isOptional: true,
  });
  return object({
    essentialMonthly: createAmountSchema(decimalCount),
    coverageMonths: createIntegerSchema(
      1,
      MAX_COVERAGE_MONTHS,
      'emergencyFund.form.coverageInvalid',
    ),
    currentSaved: optionalAmount,
    plannedMonthly: optionalAmount,
  });
}

/** Blank and invalid amounts become 0. */
export function parseFundValues(values: FundFormValues, decimalCount: number): EmergencyFund {
  const parseText = (text: string) => parseAmount(text, decimalCount).amount ?? 0;
  return {
    essentialMonthly: parseText(values.essentialMonthly),
    coverageMonths: Number(values.coverageMonths),
    currentSaved: parseText(values.currentSaved),
    plannedMonthly: parseText(values.plannedMonthly),
  };
}
