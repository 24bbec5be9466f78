import { Amount } from '../../../components/Amount';
import { useMoney } from '../../../components/hooks/useMoney';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import type { BudgetProgress } from '../../../domain/budget';
import { useTranslate } from '../../../i18n/useTranslate';
import { BUDGET_TONES, BudgetBar } from './BudgetBar';

export function BudgetProgressRow({
  progress,
  ...rowProps
}: ListRowProps & { progress: BudgetProgress }) {
  const t = useTranslate();
  const money = useMoney();
  const { status, percent, remaining } = progress;
  const amountTexts = { spent: money.format(progress.spent), limit: money.format(progress.limit) };
  return (
    <ListRow
      {...rowProps}
      aria-label={t('budgets.categories.rowLabel', {
        ...amountTexts,
        name: rowProps.title,
        remaining: money.format(remaining),
        status: t(`budgets.status.${status}`),
      })}
      subtitle={t('budgets.categories.spentOfLimit', amountTexts)}
      isSubtitleMultiline
      trailing={
        <>
          <Amount amount={remaining} color={BUDGET_TONES[status]} />
          <Text variant="caption" color="textMuted">
            {t('budgets.percentUsed', { percent })}
          </Text>
        </>
      }
      footer={<BudgetBar progress={progress} />}
    />
  );
}
