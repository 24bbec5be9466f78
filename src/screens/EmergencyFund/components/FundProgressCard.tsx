import { Amount } from '../../../components/Amount';
import { Badge } from '../../../components/Badge';
import { Card, Divider } from '../../../components/Card';
import { useDates } from '../../../components/hooks/useDates';
import { useMoney } from '../../../components/hooks/useMoney';
import { ProgressRing } from '../../../components/ProgressRing';
import { RingPercent, RingSummary } from '../../../components/RingSummary';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import {
  findTargetMonth,
  type EmergencyFund,
  type EmergencyFundProgress,
} from '../../../domain/emergencyFund';
import { useTranslate } from '../../../i18n/useTranslate';
import { useToday } from '../../../store/hooks';
import { STATUS_APPEARANCE } from './statusAppearance';

export function MonthsToTargetStat({ monthsToTarget }: { monthsToTarget: number | null }) {
  const t = useTranslate();
  return (
    <Stat label={t('emergencyFund.plan.monthsToTarget')}>
      {monthsToTarget === null
        ? t('emergencyFund.plan.unknown')
        : t('emergencyFund.plan.monthCount', { count: monthsToTarget })}
    </Stat>
  );
}

function useOutlookText({ status, monthsToTarget }: EmergencyFundProgress): string {
  const t = useTranslate();
  const today = useToday();
  const { formatMonth } = useDates();
  if (status === 'secure') return t('emergencyFund.plan.reached');
  const targetMonth = monthsToTarget === null ? null : findTargetMonth(monthsToTarget, today);
  return targetMonth === null
    ? t('emergencyFund.plan.noTargetMonth')
    : t('emergencyFund.plan.targetMonth', { month: formatMonth(targetMonth) });
}

export function FundProgressCard(props: { fund: EmergencyFund; progress: EmergencyFundProgress }) {
  const t = useTranslate();
  const money = useMoney();
  const outlookText = useOutlookText(props.progress);
  const { saved, target, remaining, percent, status, monthsToTarget } = props.progress;
  const { tone, icon, color } = STATUS_APPEARANCE[status];
  return (
    <Card>
      <RingSummary
        ring={
          <ProgressRing
            ratio={saved / target}
            color={color}
            label={t('savings.progressLabel', { percent })}
          >
            <RingPercent percent={percent} caption={t('emergencyFund.progress.funded')} />
          </ProgressRing>
        }
        label={t('emergencyFund.progress.saved')}
        amount={saved}
        totalAmount={target}
        caption={t('emergencyFund.progress.ofTarget', { target: money.format(target) })}
        badge={<Badge label={t(`emergencyFund.status.${status}`)} tone={tone} icon={icon} />}
      />
      <Divider />
      <StatRow>
        <Stat label={t('savings.stillToSave')}>
          <Amount amount={remaining} />
        </Stat>
        <Stat label={t('emergencyFund.plan.plannedMonthly')}>
          <Amount amount={props.fund.plannedMonthly} />
        </Stat>
        <MonthsToTargetStat monthsToTarget={monthsToTarget} />
      </StatRow>
      <Text variant="caption" color="textMuted">
        {outlookText}
      </Text>
    </Card>
  );
}
