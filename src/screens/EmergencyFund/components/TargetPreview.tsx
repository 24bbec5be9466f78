import { useFormikContext } from 'formik';
import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { Card } from '../../../components/Card';
import { useAmountText } from '../../../components/hooks/useMoney';
import { ProgressBar } from '../../../components/ProgressBar';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import {
  calculateEmergencyFundProgress,
  validateCoverageMonths,
} from '../../../domain/emergencyFund';
import { useTranslate } from '../../../i18n/useTranslate';
import { parseFundValues, type FundFormValues } from '../fundFormValues';
import { MonthsToTargetStat } from './FundProgressCard';
import { STATUS_APPEARANCE } from './statusAppearance';

/** The target and progress that the form's values give. Absent until a target can be computed. */
export function TargetPreview() {
  const t = useTranslate();
  const { decimalCount } = useAmountText();
  const fund = parseFundValues(useFormikContext<FundFormValues>().values, decimalCount);
  if (fund.essentialMonthly === 0 || validateCoverageMonths(fund.coverageMonths)) return null;

  const { saved, target, percent, status, monthsToTarget } = calculateEmergencyFundProgress(fund);
  return (
    <Card>
      <View accessible>
        <Text variant="caption" color="textMuted">
          {t('emergencyFund.form.target')}
        </Text>
        <Amount amount={target} variant="heading" />
      </View>
      <ProgressBar ratio={saved / target} color={STATUS_APPEARANCE[status].color} />
      <StatRow>
        <Stat label={t(`emergencyFund.status.${status}`)}>
          {t('savings.progressLabel', { percent })}
        </Stat>
        <MonthsToTargetStat monthsToTarget={monthsToTarget} />
      </StatRow>
    </Card>
  );
}
