import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton } from '../../components/Button';
import { useAppResume } from '../../components/hooks/useAppResume';
import { ScrollScreen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useTranslate } from '../../i18n/useTranslate';
import { useServiceContext } from '../../store/hooks';
import { AnalyticsTab } from '../Analytics';
import { OverviewTab } from './components/OverviewTab';

const TABS = ['overview', 'analytics'] as const;

function useGreetingKey() {
  const { clock } = useServiceContext();
  const [hour, setHour] = useState(() => clock.getNow().getHours());
  useAppResume(() => setHour(clock.getNow().getHours()));
  if (hour < 5 || hour >= 18) return 'home.greetings.evening';
  return hour < 12 ? 'home.greetings.morning' : 'home.greetings.afternoon';
}

export function HomeScreen() {
  const t = useTranslate();
  const navigation = useNavigation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('overview');
  return (
    <ScrollScreen
      title={t(useGreetingKey())}
      scrollKey={tab}
      actions={
        <IconButton
          icon="search-outline"
          size={22}
          label={t('home.search')}
          onPress={() => navigation.navigate('TransactionSearch', { shouldFocusSearch: true })}
        />
      }
      toolbar={
        <SegmentedControl
          choices={TABS.map((value) => ({ value, label: t(`home.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
      fab={{
        label: t('common.addTransaction'),
        onPress: () => navigation.navigate('TransactionForm', {}),
      }}
    >
      {tab === 'overview' ? <OverviewTab /> : <AnalyticsTab />}
    </ScrollScreen>
  );
}
