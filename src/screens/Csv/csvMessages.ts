import type { ImportQuestion } from '../../domain/csv/fileConventions';
import { shortenText, type InvalidRow } from '../../domain/csv/rowValidation';
import { LIMITS } from '../../domain/limits';
import { formatDecimalAmount, type RecordCurrency } from '../../domain/money';
import type { Translate } from '../../i18n/i18n';

const MAX_VALUE_LENGTH = 60;

export function describeInvalidRow(
  t: Translate,
  row: InvalidRow,
  currency: RecordCurrency,
): string {
  return t(`csv.reasons.${row.reason}`, {
    value: shortenText(row.value, MAX_VALUE_LENGTH),
    currencyCode: currency.code,
    maxAmountText: formatDecimalAmount(LIMITS.maxAmount, currency.decimalCount),
  });
}

export function describeQuestion(t: Translate, question: ImportQuestion, currency: RecordCurrency) {
  return {
    title: t(`csv.questions.${question.kind}.title`),
    message: t(`csv.questions.${question.kind}.message`, {
      value: shortenText(question.value, MAX_VALUE_LENGTH),
      rowNumber: question.rowNumber,
      currencyCode: currency.code,
    }),
  };
}
