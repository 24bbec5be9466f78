import { useNavigation } from '@react-navigation/native';

import { Amount } from '../../../components/Amount';
import { useMoney } from '../../../components/hooks/useMoney';
import { ListRow } from '../../../components/ListRow';
import { PagedListCard } from '../../../components/PagedListCard';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import { sumAmounts } from '../../../domain/money';
import { useTranslate } from '../../../i18n/useTranslate';
import type { Report } from '../../../services/reportService';
import { SubscriptionTile } from '../../Subscriptions';

export function SubscriptionSection({ report: { subscriptions } }: { report: Report }) {
  const t = useTranslate();
  const money = useMoney();
  const navigation = useNavigation();
  if (subscriptions.length === 0) return null;
  const totalPaid = sumAmounts(subscriptions, ({ paidAmount }) => paidAmount);
  return (
    <>
      <SectionLabel
        title={t('reports.sections.subscriptions')}
        trailing={
          <Text variant="caption" weight="medium" color="textMuted">
            {t('reports.totalPaid', { amount: money.format(totalPaid) })}
          </Text>
        }
      />
      <PagedListCard
        items={subscriptions}
        renderItem={({ id, name, cycle, amount, paidAmount, categoryId }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={`${money.format(amount)} · ${t(`subscriptions.cycles.${cycle}`)}`}
            isSubtitleMultiline
            leading={<SubscriptionTile subscription={{ name, categoryId }} />}
            trailing={
              paidAmount > 0 ? (
                <Amount amount={paidAmount} />
              ) : (
                <Text variant="caption" color="textMuted">
                  {t('reports.notPaid')}
                </Text>
              )
            }
            onPress={() => navigation.navigate('SubscriptionDetail', { subscriptionId: id })}
          />
        )}
      />
    </>
  );
}
