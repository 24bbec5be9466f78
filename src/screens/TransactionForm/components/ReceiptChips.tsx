import { useState } from 'react';

import { Chip } from '../../../components/Chip';
import { MenuSheet } from '../../../components/overlays/MenuSheet';
import { LIMITS } from '../../../domain/limits';
import { useTranslate } from '../../../i18n/useTranslate';
import { useServiceContext } from '../../../store/hooks';
import type { Receipts } from '../hooks/useReceipts';
import { CameraOverlay } from './CameraOverlay';
import { ReceiptThumbnail } from './ReceiptThumbnail';
import { ReceiptViewer } from './ReceiptViewer';

function AddReceiptChip({ receipts }: { receipts: Receipts }) {
  const t = useTranslate();
  const { cameraPermission, imagePicker } = useServiceContext();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isCameraVisible, setIsCameraVisible] = useState(false);
  const { fileNames, isImporting, addImages, setNoticeName } = receipts;
  const remainingCount = LIMITS.maxReceiptCount - fileNames.length;

  async function openCamera() {
    const isGranted = await cameraPermission.request();
    setNoticeName(isGranted ? null : 'cameraDenied');
    setIsCameraVisible(isGranted);
  }

  async function pickImages() {
    setNoticeName(null);
    const result = await imagePicker.pickImages(remainingCount);
    if (result === 'denied') setNoticeName('galleryDenied');
    else addImages(result);
  }

  const idleLabelName = fileNames.length === 0 ? 'add' : 'addAnother';
  return (
    <>
      <Chip
        aria-label={t('transactionForm.receipts.add')}
        aria-busy={isImporting}
        label={t(`transactionForm.receipts.${isImporting ? 'adding' : idleLabelName}`)}
        icon="camera-outline"
        disabled={isImporting || remainingCount === 0}
        onPress={() => setIsMenuVisible(true)}
      />
      <MenuSheet
        isVisible={isMenuVisible}
        title={t('transactionForm.receipts.add')}
        items={[
          {
            label: t('transactionForm.receipts.takePhoto'),
            icon: 'camera-outline',
            onPress: () => void openCamera().catch(() => setNoticeName('cameraFailed')),
          },
          {
            label: t('transactionForm.receipts.chooseFromGallery'),
            description: t('transactionForm.receipts.remaining', { count: remainingCount }),
            icon: 'images-outline',
            onPress: () => void pickImages().catch(() => setNoticeName('failed')),
          },
        ]}
        onClose={() => setIsMenuVisible(false)}
      />
      {isCameraVisible && (
        <CameraOverlay
          onPhoto={(uri) => addImages([uri])}
          onError={() => setNoticeName('cameraFailed')}
          onClose={() => setIsCameraVisible(false)}
        />
      )}
    </>
  );
}

export function ReceiptChips({ receipts }: { receipts: Receipts }) {
  const [viewedName, setViewedName] = useState<string | null>(null);
  return (
    <>
      {receipts.fileNames.map((fileName, index) => (
        <ReceiptThumbnail
          key={fileName}
          fileName={fileName}
          index={index}
          onPress={() => setViewedName(fileName)}
        />
      ))}
      <AddReceiptChip receipts={receipts} />
      {viewedName !== null && (
        <ReceiptViewer
          fileNames={receipts.fileNames}
          viewedName={viewedName}
          onView={setViewedName}
          onRemove={receipts.removeFile}
        />
      )}
    </>
  );
}
