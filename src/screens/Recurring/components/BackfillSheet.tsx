import { Amount } from '../../../components/Amount';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { useDates } from '../../../components/hooks/useDates';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { SheetBody } from '../../../components/overlays/SheetBody';
import { Text } from '../../../components/Text';
import { MAX_OCCURRENCES_PER_RUN } from '../../../domain/recurringRule';
import { getSignedAmount } from '../../../domain/transaction';
import { useTranslate } from '../../../i18n/useTranslate';
import type { BackfillQuestion } from '../hooks/useBackfillQuestion';

export function BackfillSheet({
  isVisible,
  draft,
  count,
  resolve,
}: BackfillQuestion & { isVisible: boolean }) {
  const t = useTranslate();
  const { formatDate } = useDates();
  const sentences = [
    t('recurring.backfill.message', { count, date: formatDate(draft.nextRunDate) }),
  ];
  if (count > MAX_OCCURRENCES_PER_RUN) {
    sentences.push(t('recurring.backfill.capNote', { limit: MAX_OCCURRENCES_PER_RUN }));
  }
  return (
    <Sheet
      isVisible={isVisible}
      title={t('recurring.backfill.title')}
      onClose={() => resolve('cancel')}
    >
      <SheetBody
        footer={
          <>
            <Button
              label={t('recurring.backfill.confirm', { count })}
              onPress={() => resolve('backfill')}
            />
            <Button
              variant="neutral"
              label={t('recurring.backfill.skip')}
              onPress={() => resolve('skip')}
            />
          </>
        }
      >
        <Text color="textMuted">{sentences.join(' ')}</Text>
        <ListCard>
          <ListRow
            title={t('recurring.backfill.total')}
            trailing={<Amount amount={getSignedAmount(draft) * count} isSigned />}
          />
        </ListCard>
      </SheetBody>
    </Sheet>
  );
}
