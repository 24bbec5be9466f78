import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { useAppTheme } from '../../theme/appTheme';
import { Text } from '../Text';
import { useIsTopmostOverlay } from './OverlayStack';

/** Blocks all input while mounted, for a write that changes every record. */
export function BlockingDialog({ children }: { children: ReactNode }) {
  const { tw } = useAppTheme();
  useIsTopmostOverlay(true);
  return (
    <Portal>
      <Dialog visible dismissable={false} style={tw`rounded-sheet bg-surface border border-border`}>
        <View style={tw`mt-0 p-5`}>{children}</View>
      </Dialog>
    </Portal>
  );
}

export function BusyDialog({ message }: { message: string }) {
  const { tw, colors } = useAppTheme();
  return (
    <BlockingDialog>
      <View accessible aria-busy aria-live="polite" style={tw`flex-row items-center gap-3`}>
        <ActivityIndicator color={colors.accent} />
        <Text weight="semibold" style={tw`flex-1`}>
          {message}
        </Text>
      </View>
    </BlockingDialog>
  );
}
