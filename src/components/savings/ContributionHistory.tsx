import { listMonthlyBalances, type Contribution } from '../../domain/contribution';
import { getMonth } from '../../domain/dates';
import { useTranslate } from '../../i18n/useTranslate';
import { useToday } from '../../store/hooks';
import { useAppTheme } from '../../theme/appTheme';
import { Amount } from '../Amount';
import { Card, ListCard } from '../Card';
import { listMonthPoints } from '../charts/monthPoints';
import { TrendChart } from '../charts/TrendChart';
import { useConfirmDelete } from '../hooks/useConfirmDelete';
import { useDates } from '../hooks/useDates';
import { useMoney } from '../hooks/useMoney';
import { useWriteAction } from '../hooks/useWriteAction';
import { IconTile } from '../Icon';
import { ListRow } from '../ListRow';
import { PagedListCard } from '../PagedListCard';
import { SectionLabel } from '../SectionLabel';
import type { SavingsAccount } from './savingsAccount';

const PAGE_SIZE = 10;

interface ContributionHistoryProps {
  account: SavingsAccount;
  /** Newest first. */
  contributions: Contribution[];
}

function BalanceChart({ account, contributions }: ContributionHistoryProps) {
  const t = useTranslate();
  const { formatMonth } = useDates();
  const today = useToday();
  const balances = listMonthlyBalances(account.progress.saved, contributions, today);
  if (balances.length < 2) return null;

  const title = t('savings.chartTitle');
  const points = listMonthPoints(balances, getMonth(today), formatMonth);
  return (
    <>
      <SectionLabel title={title} />
      <Card>
        <TrendChart title={title} points={points} color={account.color} height={140} />
      </Card>
    </>
  );
}

/** A tap offers to remove the entry. */
function ContributionRow(props: { account: SavingsAccount; contribution: Contribution }) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const money = useMoney();
  const confirmDelete = useConfirmDelete();
  const runWrite = useWriteAction();
  const { formatDay, formatShortDate } = useDates();
  const { id, date, amount } = props.contribution;
  const direction = amount > 0 ? 'add' : 'withdraw';

  const confirmAndDelete = () =>
    confirmDelete({
      title: t(`savings.${direction}.removeTitle`),
      message: t(`savings.${direction}.removeMessage`, {
        amount: money.format(Math.abs(amount)),
        date: formatShortDate(date),
      }),
      confirmLabel: t('savings.remove'),
      deleteRecord: () => props.account.deleteContribution(id),
      successMessage: { text: t('savings.removed') },
    });

  return (
    <ListRow
      accessibilityHint={t('savings.removeHint')}
      title={t(`savings.${direction}.row`)}
      subtitle={formatDay(date)}
      leading={
        amount > 0 ? (
          <IconTile name="add" color={colors.successFill} />
        ) : (
          <IconTile name="remove" color={colors.neutralFill} />
        )
      }
      trailing={<Amount amount={amount} isSigned />}
      onPress={() => runWrite(confirmAndDelete)}
    />
  );
}

/** The saved amount by month, then every contribution and withdrawal. */
export function ContributionHistory({ account, contributions }: ContributionHistoryProps) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  return (
    <>
      <BalanceChart account={account} contributions={contributions} />
      <SectionLabel title={t('savings.historyTitle')} />
      {contributions.length === 0 ? (
        <ListCard>
          <ListRow
            title={t('savings.emptyTitle')}
            subtitle={t('savings.emptyMessage')}
            isSubtitleMultiline
            leading={<IconTile name="time-outline" color={colors.neutralFill} />}
          />
        </ListCard>
      ) : (
        <PagedListCard
          items={contributions}
          pageSize={PAGE_SIZE}
          renderItem={(contribution) => (
            <ContributionRow key={contribution.id} account={account} contribution={contribution} />
          )}
        />
      )}
    </>
  );
}
