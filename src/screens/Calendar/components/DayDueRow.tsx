import { useNavigation } from '@react-navigation/native';

import { Amount } from '../../../components/Amount';
import { useLedger } from '../../../components/hooks/useLedger';
import { useMoney } from '../../../components/hooks/useMoney';
import { ListRow } from '../../../components/ListRow';
import { CategoryTile } from '../../../components/records/CategoryTile';
import { Text } from '../../../components/Text';
import type { Due } from '../../../domain/due';
import { useTranslate } from '../../../i18n/useTranslate';
import { useToday } from '../../../store/hooks';

export function DayDueRow({ due }: { due: Due }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const money = useMoney();
  const category = useLedger().getCategory(due.categoryId);
  const isOverdue = due.date < useToday();
  const title = due.name || category.name;
  const sourceLabel = t(`calendar.dueSources.${due.source}`);
  const statusLabel = t(isOverdue ? 'calendar.overdue' : 'calendar.due');

  function openSource() {
    if (due.source === 'loan') navigation.navigate('LoanDetail', { loanId: due.sourceId });
    else if (due.source === 'recurring')
      navigation.navigate('RecurringForm', { ruleId: due.sourceId });
    else navigation.navigate('SubscriptionDetail', { subscriptionId: due.sourceId });
  }

  return (
    <ListRow
      aria-label={[title, money.format(due.amount), sourceLabel, statusLabel].join(', ')}
      title={title}
      subtitle={sourceLabel}
      leading={<CategoryTile category={category} />}
      trailing={
        <>
          <Amount amount={due.amount} />
          <Text variant="micro" weight="medium" color={isOverdue ? 'danger' : 'warning'}>
            {statusLabel}
          </Text>
        </>
      }
      onPress={openSource}
    />
  );
}
