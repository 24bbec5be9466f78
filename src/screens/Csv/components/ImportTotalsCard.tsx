import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { Card, Divider } from '../../../components/Card';
import { IconTile } from '../../../components/Icon';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import type { ImportSummary } from '../../../domain/csv/importPreview';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import { useFormatDateRange } from '../hooks/useFormatDateRange';

interface ImportTotalsCardProps {
  fileName: string;
  summary: ImportSummary;
}

/** The dates and totals against which the user can check that the file was read correctly. */
export function ImportTotalsCard({ fileName, summary }: ImportTotalsCardProps) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  const formatDateRange = useFormatDateRange();
  const { dateRange, totals } = summary;
  return (
    <Card>
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile name="document-text-outline" color={colors.accent} />
        <View style={tw`flex-1 gap-0.5`}>
          <Text weight="semibold" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </Text>
          <Text variant="caption" color="textMuted">
            {dateRange ? formatDateRange(dateRange) : t('csv.preview.noNewRows')}
          </Text>
        </View>
      </View>
      {dateRange && (
        <>
          <Divider />
          <StatRow>
            <Stat label={t('common.income')}>
              <Amount amount={totals.income} isSigned variant="title" maxWidthRatio={0.7} />
            </Stat>
            <Stat label={t('common.expenses')}>
              <Amount amount={-totals.expense} variant="title" maxWidthRatio={0.7} />
            </Stat>
          </StatRow>
        </>
      )}
    </Card>
  );
}
