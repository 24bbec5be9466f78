import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { ListCard } from '../../../components/Card';
import { useDates } from '../../../components/hooks/useDates';
import { useLedger } from '../../../components/hooks/useLedger';
import { useMoney } from '../../../components/hooks/useMoney';
import { useWriteAction } from '../../../components/hooks/useWriteAction';
import { Icon, type IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { CategoryTile } from '../../../components/records/CategoryTile';
import { Toggle } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { hasRuleEnded, isRuleRunning, type RecurringRule } from '../../../domain/recurringRule';
import { getSignedAmount } from '../../../domain/transaction';
import { useTranslate } from '../../../i18n/useTranslate';
import { useToday } from '../../../store/hooks';
import { useSetRecurringRuleActiveMutation } from '../../../store/recurringApi';
import { useAppTheme } from '../../../theme/appTheme';
import type { ColorName } from '../../../theme/palette';
import { useRuleName } from '../hooks/useRuleName';
import { useRunNotice } from '../hooks/useRunNotice';

function useRunStatus(rule: RecurringRule): { text: string; icon: IconName; color: ColorName } {
  const t = useTranslate();
  const today = useToday();
  const { formatDay, formatShortDate } = useDates();
  if (hasRuleEnded(rule)) {
    return { text: t('recurring.ended'), icon: 'flag-outline', color: 'textMuted' };
  }
  if (!rule.isActive) {
    return { text: t('recurring.paused'), icon: 'pause-circle-outline', color: 'textMuted' };
  }
  if (rule.nextRunDate <= today) {
    const text = t('recurring.waitingSince', { date: formatShortDate(rule.nextRunDate) });
    return { text, icon: 'time-outline', color: 'warning' };
  }
  const details = [t('recurring.nextRun', { date: formatDay(rule.nextRunDate) })];
  if (rule.endDate) details.push(t('recurring.endsOn', { date: formatShortDate(rule.endDate) }));
  return { text: details.join(' · '), icon: 'calendar-outline', color: 'text' };
}

function ActiveToggle({ rule, name }: { rule: RecurringRule; name: string }) {
  const t = useTranslate();
  const runWrite = useWriteAction();
  const getRunNotice = useRunNotice();
  const [setRuleActive] = useSetRecurringRuleActiveMutation();

  async function saveActive(isActive: boolean) {
    const run = await setRuleActive({ id: rule.id, isActive }).unwrap();
    return getRunNotice({ runs: [run], failures: [] });
  }

  return (
    <Toggle
      label={t('recurring.activeSwitch', { name })}
      isOn={rule.isActive}
      onChange={(isActive) => runWrite(() => saveActive(isActive))}
    />
  );
}

export function RuleCard({ rule }: { rule: RecurringRule }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const navigation = useNavigation();
  const money = useMoney();
  const { getCategory, getPaymentMethod } = useLedger();
  const name = useRuleName()(rule);
  const status = useRunStatus(rule);
  const amount = getSignedAmount(rule);
  const mutedColor = isRuleRunning(rule) ? undefined : 'textMuted';
  const details = [
    t(`recurring.frequencies.${rule.frequency}`),
    getPaymentMethod(rule.paymentMethodId).name,
  ];

  return (
    <ListCard>
      <ListRow
        aria-label={[name, money.format(amount, { hasPlusSign: true }), ...details].join(', ')}
        title={name}
        titleColor={mutedColor}
        subtitle={details.join(' · ')}
        leading={<CategoryTile category={getCategory(rule.categoryId)} />}
        trailing={<Amount amount={amount} isSigned color={mutedColor} />}
        onPress={() => navigation.navigate('RecurringForm', { ruleId: rule.id })}
      />
      <View style={tw`flex-row items-center gap-2 px-4 min-h-11`}>
        <Icon name={status.icon} size={16} color="textMuted" />
        <Text variant="caption" weight="medium" color={status.color} style={tw`flex-1`}>
          {status.text}
        </Text>
        {!hasRuleEnded(rule) && <ActiveToggle rule={rule} name={name} />}
      </View>
    </ListCard>
  );
}
