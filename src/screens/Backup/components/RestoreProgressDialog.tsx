import { View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { useIsTopmostOverlay } from '../../../components/overlays/OverlayStack';
import { useAppTheme } from '../../../theme/appTheme';
import { ProgressPanel, type Progress } from './ProgressPanel';

/** Blocks the app, because a record entered during a restore would be lost. */
export function RestoreProgressDialog({ progress }: { progress: Progress }) {
  const { tw } = useAppTheme();
  useIsTopmostOverlay(true);
  return (
    <Portal>
      <Dialog visible dismissable={false} style={tw`rounded-sheet bg-surface border border-border`}>
        <View style={tw`mt-0 p-5`}>
          <ProgressPanel progress={progress} />
        </View>
      </Dialog>
    </Portal>
  );
}
