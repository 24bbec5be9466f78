import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { RowsIllustration, type IllustrationItem } from '../../components/Illustration';
import { QueryContent } from '../../components/QueryContent';
import { ContributionButtons } from '../../components/savings/ContributionButtons';
import { ContributionHistory } from '../../components/savings/ContributionHistory';
import type { SavingsAccount } from '../../components/savings/savingsAccount';
import { ScrollScreen } from '../../components/Screen';
import { RECORD_COLORS } from '../../domain/category';
import { calculateEmergencyFundProgress } from '../../domain/emergencyFund';
import { useTranslate } from '../../i18n/useTranslate';
import type { EmergencyFundDetail } from '../../services/emergencyFundService';
import {
  useAddFundContributionMutation,
  useDeleteFundContributionMutation,
  useGetEmergencyFundDetailQuery,
} from '../../store/emergencyFundApi';
import { CoverageCard } from './components/CoverageCard';
import { FundProgressCard } from './components/FundProgressCard';
import { STATUS_APPEARANCE } from './components/statusAppearance';

const ILLUSTRATION_ITEMS: IllustrationItem[] = [
  { icon: 'shield-checkmark-outline', color: RECORD_COLORS.emerald },
  { icon: 'umbrella-outline', color: RECORD_COLORS.blue },
  { icon: 'medkit-outline', color: RECORD_COLORS.rose },
];

function FundScreen({ fund, contributions, onEdit }: EmergencyFundDetail & { onEdit: () => void }) {
  const t = useTranslate();
  const [addContribution] = useAddFundContributionMutation();
  const [deleteContribution] = useDeleteFundContributionMutation();
  const progress = calculateEmergencyFundProgress(fund);
  const account: SavingsAccount = {
    name: t('navigation.EmergencyFund'),
    color: STATUS_APPEARANCE[progress.status].color,
    progress,
    monthlyAmount: fund.plannedMonthly,
    addContribution: (amount) => addContribution(amount).unwrap(),
    deleteContribution: (id) => deleteContribution(id).unwrap(),
  };
  return (
    <ScrollScreen
      title={account.name}
      actions={
        <IconButton
          icon="create-outline"
          size={22}
          label={t('emergencyFund.edit')}
          onPress={onEdit}
        />
      }
      footer={<ContributionButtons account={account} />}
    >
      <CoverageCard fund={fund} progress={progress} />
      <FundProgressCard fund={fund} progress={progress} />
      <ContributionHistory account={account} contributions={contributions} />
    </ScrollScreen>
  );
}

export function EmergencyFundScreen() {
  const t = useTranslate();
  const navigation = useNavigation();
  const query = useGetEmergencyFundDetailQuery(undefined, useFocusedQueryOptions());
  const openForm = () => navigation.navigate('EmergencyFundForm');
  if (query.data && !query.error) return <FundScreen {...query.data} onEdit={openForm} />;
  return (
    <ScrollScreen title={t('navigation.EmergencyFund')}>
      <QueryContent query={query}>
        {() => (
          <EmptyState
            illustration={<RowsIllustration items={ILLUSTRATION_ITEMS} />}
            title={t('emergencyFund.empty.title')}
            message={t('emergencyFund.empty.message')}
            action={{ label: t('emergencyFund.empty.action'), onPress: openForm }}
          />
        )}
      </QueryContent>
    </ScrollScreen>
  );
}
