import { IconButton } from '../../../components/Button';
import { useTranslate } from '../../../i18n/useTranslate';
import { FullScreenOverlay } from './FullScreenOverlay';
import { ReceiptThumbnail } from './ReceiptThumbnail';
import { ZoomableReceipt } from './ZoomableReceipt';

interface ReceiptViewerProps {
  fileNames: string[];
  viewedName: string;
  /** Null closes the viewer. */
  onView: (fileName: string | null) => void;
  onRemove: (fileName: string) => void;
}

export function ReceiptViewer({ fileNames, viewedName, onView, onRemove }: ReceiptViewerProps) {
  const t = useTranslate();
  const viewedIndex = fileNames.indexOf(viewedName);
  const title = t('transactionForm.receipts.position', {
    number: viewedIndex + 1,
    total: fileNames.length,
  });

  function removeViewedReceipt() {
    // Closes instead of advancing, so that a double tap cannot remove a second receipt.
    onView(null);
    onRemove(viewedName);
  }

  return (
    <FullScreenOverlay
      title={title}
      onClose={() => onView(null)}
      action={
        <IconButton
          icon="trash-outline"
          size={22}
          color="danger"
          label={t('transactionForm.receipts.remove')}
          onPress={removeViewedReceipt}
        />
      }
      footer={
        fileNames.length > 1 &&
        fileNames.map((fileName, index) => (
          <ReceiptThumbnail
            key={fileName}
            fileName={fileName}
            index={index}
            isSelected={fileName === viewedName}
            onPress={() => onView(fileName)}
          />
        ))
      }
    >
      <ZoomableReceipt
        key={viewedName}
        fileName={viewedName}
        label={title}
        onSwipe={(indexOffset) => onView(fileNames[viewedIndex + indexOffset] ?? viewedName)}
      />
    </FullScreenOverlay>
  );
}
