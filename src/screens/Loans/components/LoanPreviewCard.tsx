import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { useDates } from '../../../components/hooks/useDates';
import { useLedger } from '../../../components/hooks/useLedger';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { sumInterest } from '../../../domain/amortization';
import { getMonth } from '../../../domain/dates';
import { getInstallmentDate } from '../../../domain/loan';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import { useFormTerms } from '../hooks/useFormTerms';

const MISSING_VALUE = '—';
/** A last instalment above this multiple of the regular one gets a warning. */
const LARGE_INSTALLMENT_FACTOR = 2;

/** What the typed terms lead to. Like the fields it reflects, it ignores "hide amounts". */
export function LoanPreviewCard() {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { format } = useLedger().moneyFormatter;
  const { formatMonth } = useDates();
  const { terms, installments, startDate } = useFormTerms();
  const last = installments.at(-1);
  const endMonth = last && getMonth(getInstallmentDate({ startDate }, last.number));
  const savedMonthCount = terms === null ? 0 : terms.monthCount - installments.length;
  const isLastLarge =
    terms && last && last.amount > LARGE_INSTALLMENT_FACTOR * terms.installmentAmount;
  return (
    <>
      <Card style={tw`bg-accentSoft border-transparent`}>
        <StatRow>
          <Stat label={t('loans.totalInterest')}>
            {last ? format(sumInterest(installments)) : MISSING_VALUE}
          </Stat>
          <Stat label={t('loans.form.lastInstallment')}>
            {last ? format(last.amount) : MISSING_VALUE}
          </Stat>
          <Stat label={t('loans.ends')}>
            {endMonth ? formatMonth(endMonth, 'shortWithYear') : MISSING_VALUE}
          </Stat>
        </StatRow>
        {savedMonthCount > 0 && (
          <Text variant="caption" weight="medium" color="accent">
            {t('loans.form.endsEarly', { count: savedMonthCount })}
          </Text>
        )}
      </Card>
      {isLastLarge && <Banner tone="warning" message={t('loans.form.largeLastInstallment')} />}
    </>
  );
}
