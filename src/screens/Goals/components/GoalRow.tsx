import { useNavigation } from '@react-navigation/native';

import { Amount } from '../../../components/Amount';
import { Badge } from '../../../components/Badge';
import { useDates } from '../../../components/hooks/useDates';
import { useMoney } from '../../../components/hooks/useMoney';
import { IconTile, type IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { calculateSavingsProgress } from '../../../domain/contribution';
import { toLocalDate } from '../../../domain/dates';
import type { Goal } from '../../../domain/goal';
import { useTranslate } from '../../../i18n/useTranslate';

/** A goal's progress, or when it was achieved. Opens the goal. */
export function GoalRow({ goal }: { goal: Goal }) {
  const t = useTranslate();
  const money = useMoney();
  const navigation = useNavigation();
  const { formatShortDate } = useDates();
  const { saved, target, color, achievedAt } = goal;
  const rowProps = {
    title: goal.name,
    isSubtitleMultiline: true,
    leading: <IconTile name={goal.icon as IconName} color={color} isFilled={achievedAt !== null} />,
    onPress: () => navigation.navigate('GoalDetail', { goalId: goal.id }),
  };

  if (achievedAt !== null) {
    return (
      <ListRow
        {...rowProps}
        subtitle={t('goals.achievedOn', {
          date: formatShortDate(toLocalDate(new Date(achievedAt))),
        })}
        trailing={
          <>
            <Amount amount={saved} maxWidthRatio={0.3} />
            <Badge tone="success" icon="trophy" label={t('goals.achieved')} />
          </>
        }
      />
    );
  }

  const { percent } = calculateSavingsProgress(saved, target);
  return (
    <ListRow
      {...rowProps}
      subtitle={t('goals.savedOfTarget', {
        saved: money.format(saved),
        target: money.format(target),
      })}
      trailing={<Text weight="bold">{t('common.percent', { percent })}</Text>}
      footer={<ProgressBar ratio={saved / target} color={color} />}
    />
  );
}
