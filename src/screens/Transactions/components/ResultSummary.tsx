import { View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { TotalsCard } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useTranslate } from '../../../i18n/useTranslate';
import type { SearchResult } from '../../../services/transactionSearchService';
import { useAppTheme } from '../../../theme/appTheme';

export function ResultSummary({ result: { totals, correction } }: { result: SearchResult }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  return (
    <View style={tw`gap-2`}>
      {correction && (
        <Banner
          tone="info"
          icon="sparkles-outline"
          title={t('transactions.correction.title', { text: correction.correctedText })}
          message={t('transactions.correction.message', { text: correction.typedText })}
        />
      )}
      <TotalsCard totals={totals} />
      <Text aria-live="polite" variant="micro" color="textMuted" style={tw`-mb-1.5 text-center`}>
        {t('common.transactionCount', { count: totals.transactionCount })}
      </Text>
    </View>
  );
}
