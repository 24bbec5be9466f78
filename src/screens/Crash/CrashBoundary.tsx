import { Component, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '../../components/EmptyState';
import { IconIllustration } from '../../components/Illustration';
import { useTranslate } from '../../i18n/useTranslate';
import { baseApi } from '../../store/baseApi';
import { useAppDispatch, useServiceContext } from '../../store/hooks';
import { useAppTheme } from '../../theme/appTheme';

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  const dispatch = useAppDispatch();

  // The cached data can be what made rendering fail.
  function restart() {
    dispatch(baseApi.util.resetApiState());
    onRestart();
  }

  return (
    <SafeAreaView style={tw`flex-1 bg-background`}>
      <ScrollView contentContainerStyle={tw`grow px-4`}>
        <EmptyState
          illustration={<IconIllustration icon="bandage-outline" color={colors.warningFill} />}
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('crash.restart'), onPress: restart }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

// React offers error boundaries only as class components.
class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

/** Reports a rendering error and offers to mount `children` afresh. */
export function CrashBoundary({ children }: { children: ReactNode }) {
  const { crashReporter } = useServiceContext();
  return (
    <ErrorBoundary onError={(error) => crashReporter.captureError(error)}>{children}</ErrorBoundary>
  );
}
