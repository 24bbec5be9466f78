import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { ConfirmProvider } from './ConfirmProvider';
import { OverlayBase, OverlayStack } from './OverlayStack';
import { SnackbarProvider } from './SnackbarProvider';

/** Draws, from bottom to top: `children`, sheets, the confirmation dialog and the snackbar. */
export function OverlayHost({ children }: { children: ReactNode }) {
  return (
    <OverlayStack>
      <SnackbarProvider>
        <ConfirmProvider>
          <Portal.Host>
            <OverlayBase>{children}</OverlayBase>
          </Portal.Host>
        </ConfirmProvider>
      </SnackbarProvider>
    </OverlayStack>
  );
}
