import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ErrorState, Skeleton } from '../../../components/QueryContent';
import { useScrollEndPadding } from '../../../components/Screen';
import { useAppTheme } from '../../../theme/appTheme';

/** Scrolling content that stands where the list would be. */
export function ListPlaceholder({ children }: { children: ReactNode }) {
  const { tw } = useAppTheme();
  const paddingBottom = useScrollEndPadding({ hasFab: true });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[tw`grow px-4`, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

/** The error or the skeleton of a query that has no data to show. */
export function QueryPlaceholder({
  query,
}: {
  query: { error?: unknown; refetch: () => unknown };
}) {
  return (
    <ListPlaceholder>
      {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton />}
    </ListPlaceholder>
  );
}
