import { Amount } from '../../../components/Amount';
import { useDates } from '../../../components/hooks/useDates';
import { useIsAmountWide } from '../../../components/hooks/useIsAmountWide';
import { useMoney } from '../../../components/hooks/useMoney';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import type { Installment } from '../../../domain/amortization';
import { getInstallmentDate, getInstallmentStatus } from '../../../domain/loan';
import { useTranslate } from '../../../i18n/useTranslate';
import type { LoanDetail } from '../../../services/loanService';
import { useToday } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';

const STATUS_APPEARANCES = {
  paid: { icon: 'checkmark-circle-outline', fillColor: 'successFill', textColor: 'textMuted' },
  overdue: { icon: 'alert-circle-outline', fillColor: 'dangerFill', textColor: 'danger' },
  next: { icon: 'time-outline', fillColor: 'warningFill', textColor: 'warning' },
  scheduled: { icon: 'ellipse-outline', fillColor: 'neutralFill', textColor: 'textMuted' },
} as const;

interface InstallmentRowProps {
  detail: LoanDetail;
  installment: Installment;
  /** Adds a line with the outstanding principal and the date of the payment. */
  isDetailed?: boolean;
}

export function InstallmentRow({ detail, installment, isDetailed }: InstallmentRowProps) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const money = useMoney();
  const { formatShortDate } = useDates();
  const { number } = installment;
  const status = getInstallmentStatus(detail, number, useToday());
  const { icon, fillColor, textColor } = STATUS_APPEARANCES[status];
  const isBreakdownBelow = useIsAmountWide(detail.loan.principalAmount);

  const splitText = t('loans.schedule.split', {
    principal: money.format(installment.principalAmount),
    interest: money.format(installment.interestAmount),
  });

  function describeOutcome(): string {
    const amount = money.format(installment.outstandingAmount);
    const payment = detail.payments.find((other) => other.installmentNumber === number);
    return payment
      ? t('loans.schedule.outstandingAndPaid', { amount, date: formatShortDate(payment.paidDate) })
      : t('loans.schedule.outstanding', { amount });
  }

  const breakdownText = isDetailed ? `${splitText}\n${describeOutcome()}` : splitText;
  return (
    <ListRow
      title={formatShortDate(getInstallmentDate(detail.loan, number))}
      subtitle={isBreakdownBelow ? undefined : breakdownText}
      isSubtitleMultiline
      leading={<IconTile name={icon} color={colors[fillColor]} />}
      trailing={
        <>
          <Amount amount={installment.amount} />
          <Text variant="caption" color={textColor}>
            {t(`loans.schedule.status.${status}`, { number, total: detail.installmentCount })}
          </Text>
        </>
      }
      footer={
        isBreakdownBelow && (
          <Text variant="caption" color="textMuted">
            {breakdownText}
          </Text>
        )
      }
    />
  );
}
