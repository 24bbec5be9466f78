import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components/EmptyState';
import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { RowsIllustration, type IllustrationItem } from '../../components/Illustration';
import { QueryContent } from '../../components/QueryContent';
import { ScrollScreen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { RECORD_COLORS } from '../../domain/category';
import type { RecurringRule } from '../../domain/recurringRule';
import { useTranslate } from '../../i18n/useTranslate';
import { useListRecurringRulesQuery } from '../../store/recurringApi';
import { MonthlySummaryCard } from './components/MonthlySummaryCard';
import { RuleCard } from './components/RuleCard';
import { RunBanners } from './components/RunBanners';

const ILLUSTRATION_ITEMS: IllustrationItem[] = [
  { icon: 'briefcase-outline', color: RECORD_COLORS.emerald },
  { icon: 'home-outline', color: RECORD_COLORS.violet },
  { icon: 'flash-outline', color: RECORD_COLORS.orange },
];

function RuleSection({ title, rules }: { title: string; rules: RecurringRule[] }) {
  if (rules.length === 0) return null;
  return (
    <>
      <SectionLabel title={title} />
      {rules.map((rule) => (
        <RuleCard key={rule.id} rule={rule} />
      ))}
    </>
  );
}

export function RecurringScreen() {
  const t = useTranslate();
  const navigation = useNavigation();
  const query = useListRecurringRulesQuery(undefined, useFocusedQueryOptions());
  const openForm = () => navigation.navigate('RecurringForm', {});

  return (
    <ScrollScreen
      title={t('navigation.Recurring')}
      fab={{ label: t('recurring.add'), onPress: openForm }}
    >
      <QueryContent query={query}>
        {(rules) =>
          rules.length === 0 ? (
            <EmptyState
              illustration={<RowsIllustration items={ILLUSTRATION_ITEMS} />}
              title={t('recurring.emptyTitle')}
              message={t('recurring.emptyMessage')}
              action={{ label: t('recurring.emptyAction'), onPress: openForm }}
            />
          ) : (
            <>
              <RunBanners rules={rules} />
              <MonthlySummaryCard rules={rules} />
              <RuleSection
                title={t('common.income')}
                rules={rules.filter(({ type }) => type === 'income')}
              />
              <RuleSection
                title={t('common.expenses')}
                rules={rules.filter(({ type }) => type === 'expense')}
              />
            </>
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}
