import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslate } from '../i18n/useTranslate';
import { useAppTheme } from '../theme/appTheme';
import { Card, ListCard } from './Card';
import { EmptyState } from './EmptyState';
import { FadeInView } from './FadeInView';
import { useErrorMessage } from './hooks/useErrorMessage';
import { IconIllustration } from './Illustration';

const SKELETON_ROW_KEYS = [0, 1, 2, 3];

export function Skeleton() {
  const t = useTranslate();
  const { tw } = useAppTheme();
  return (
    <FadeInView accessible aria-busy aria-label={t('common.loading')} style={tw`gap-3`}>
      <Card>
        <View style={tw`h-3 w-24 rounded-full bg-surfaceRaised`} />
        <View style={tw`h-8 w-44 rounded-xl bg-surfaceRaised`} />
        <View style={tw`h-2 rounded-full bg-surfaceRaised`} />
      </Card>
      <ListCard>
        {SKELETON_ROW_KEYS.map((key) => (
          <View key={key} style={tw`flex-row items-center gap-3 px-4 py-3`}>
            <View style={tw`w-10 h-10 rounded-tile bg-surfaceRaised`} />
            <View style={tw`flex-1 gap-2`}>
              <View style={tw`h-3 w-28 rounded-full bg-surfaceRaised`} />
              <View style={tw`h-2.5 w-20 rounded-full bg-surfaceRaised`} />
            </View>
            <View style={tw`h-3 w-14 rounded-full bg-surfaceRaised`} />
          </View>
        ))}
      </ListCard>
    </FadeInView>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      illustration={<IconIllustration icon="alert-circle-outline" color={colors.danger} />}
      title={t('common.loadFailedTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

interface QueryContentProps<Data> {
  query: { data?: Data; error?: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders the error state, the skeleton, or `children` with the query's latest data. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return query.data === undefined ? <Skeleton /> : children(query.data);
}
