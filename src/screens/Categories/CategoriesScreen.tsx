import { useState } from 'react';

import { useFocusedQueryOptions } from '../../components/hooks/useIsScreenFocused';
import { QueryContent } from '../../components/QueryContent';
import { ScrollScreen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { TransactionType } from '../../domain/transaction';
import { useTranslate } from '../../i18n/useTranslate';
import { useGetUsageCountsQuery } from '../../store/categoryApi';
import { CategoryList } from './components/CategoryList';
import { PaymentMethodList } from './components/PaymentMethodList';
import { useRecordEditor } from './hooks/useRecordEditor';

type Segment = TransactionType | 'paymentMethod';

export function CategoriesScreen() {
  const t = useTranslate();
  const [segment, setSegment] = useState<Segment>('expense');
  const usageQuery = useGetUsageCountsQuery(undefined, useFocusedQueryOptions());
  const kind = segment === 'paymentMethod' ? 'paymentMethod' : 'category';
  const editor = useRecordEditor(kind);
  const addButton = { label: t(`categories.${kind}.new`), onPress: () => editor.openForm(null) };

  return (
    <ScrollScreen
      title={t('navigation.Categories')}
      toolbar={
        <SegmentedControl<Segment>
          choices={[
            { value: 'expense', label: t('common.expense') },
            { value: 'income', label: t('common.income') },
            { value: 'paymentMethod', label: t('categories.paymentSegment') },
          ]}
          value={segment}
          onChange={setSegment}
        />
      }
      // The form sheet belongs to the list, which the error state replaces.
      fab={usageQuery.error ? undefined : addButton}
    >
      <QueryContent query={usageQuery}>
        {({ byCategoryId, byPaymentMethodId }) =>
          segment === 'paymentMethod' ? (
            <PaymentMethodList usageCounts={byPaymentMethodId} editor={editor} />
          ) : (
            <CategoryList type={segment} usageCounts={byCategoryId} editor={editor} />
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}
