import { useState } from 'react';

import { useDismissSnackbarOnMount } from '../../components/overlays/SnackbarProvider';
import { ErrorState } from '../../components/QueryContent';
import { ScrollScreen } from '../../components/Screen';
import { useTranslate } from '../../i18n/useTranslate';
import type { RootScreenProps } from '../../navigation/routes';
import { useToday } from '../../store/hooks';
import { useGetTransactionFormDataQuery } from '../../store/transactionFormApi';
import { FormSkeleton } from './components/FormSkeleton';
import { TransactionForm } from './components/TransactionForm';
import { getFormMode } from './formValues';

export function TransactionFormScreen({ route }: RootScreenProps<'TransactionForm'>) {
  const t = useTranslate();
  const [openingDate] = useState(useToday());
  const { currentData, error, refetch } = useGetTransactionFormDataQuery({
    routeKey: route.key,
    sourceId: route.params.transactionId ?? route.params.duplicateOfId,
    today: openingDate,
  });
  useDismissSnackbarOnMount();

  const title = t(`transactionForm.title.${getFormMode(route.params)}`);
  if (currentData) return <TransactionForm title={title} params={route.params} {...currentData} />;
  return (
    <ScrollScreen title={title} navigationButton="close">
      {error ? <ErrorState error={error} onRetry={refetch} /> : <FormSkeleton />}
    </ScrollScreen>
  );
}
