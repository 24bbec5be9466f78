import { useState } from 'react';

import { ListCard } from '../../../components/Card';
import { useMoney } from '../../../components/hooks/useMoney';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { RECORD_COLORS } from '../../../domain/category';
import { simulateExtraPayment, suggestExtraAmounts } from '../../../domain/extraPayment';
import type { LoanSummary } from '../../../domain/loan';
import { useTranslate } from '../../../i18n/useTranslate';
import { WhatIfCalculator } from './WhatIfCalculator';

export function WhatIfCard({ summary }: { summary: LoanSummary }) {
  const t = useTranslate();
  const money = useMoney();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const extraAmounts = suggestExtraAmounts(summary.loan.installmentAmount);
  const exampleAmount = extraAmounts[1] ?? 1;
  const { savedMonthCount } = simulateExtraPayment(summary, exampleAmount);
  return (
    <>
      <ListCard>
        <ListRow
          title={t('loans.whatIf.title')}
          subtitle={
            savedMonthCount > 0
              ? t('loans.whatIf.teaser', {
                  amount: money.format(exampleAmount),
                  count: savedMonthCount,
                })
              : t('loans.whatIf.teaserPlain')
          }
          isSubtitleMultiline
          leading={<IconTile name="flash-outline" color={RECORD_COLORS.violet} />}
          hasChevron
          onPress={() => setIsSheetVisible(true)}
        />
      </ListCard>
      <Sheet
        isVisible={isSheetVisible}
        title={t('loans.whatIf.sheetTitle')}
        onClose={() => setIsSheetVisible(false)}
      >
        <WhatIfCalculator
          summary={summary}
          presetAmounts={extraAmounts}
          initialAmount={exampleAmount}
        />
      </Sheet>
    </>
  );
}
