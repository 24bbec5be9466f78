import { BlockingDialog } from '../../../components/overlays/BlockingDialog';
import { ProgressPanel, type Progress } from './ProgressPanel';

/** Blocks the app, because a record entered during a restore would be lost. */
export function RestoreProgressDialog({ progress }: { progress: Progress }) {
  return (
    <BlockingDialog>
      <ProgressPanel progress={progress} />
    </BlockingDialog>
  );
}
