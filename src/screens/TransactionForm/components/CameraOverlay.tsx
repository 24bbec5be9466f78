import { useRef, useState } from 'react';
import { View } from 'react-native';

import type { CameraHandle } from '../../../adapters/receipts/receiptAdapters';
import { IconButton } from '../../../components/Button';
import { playSelectionHaptic } from '../../../components/haptics';
import { Touchable } from '../../../components/Touchable';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppSelector, useServiceContext } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';
import { FullScreenOverlay } from './FullScreenOverlay';

interface CameraOverlayProps {
  onPhoto: (uri: string) => void;
  onError: () => void;
  /** Also called after `onPhoto` and `onError`. */
  onClose: () => void;
}

export function CameraOverlay({ onPhoto, onError, onClose }: CameraOverlayProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { CameraView } = useServiceContext();
  const isLocked = useAppSelector((state) => state.session.isLocked);
  const cameraRef = useRef<CameraHandle>(null);
  const isCaptureStartedRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  function closeWithError() {
    onError();
    onClose();
  }

  function takePhoto() {
    if (isCaptureStartedRef.current || cameraRef.current === null) return;
    isCaptureStartedRef.current = true;
    playSelectionHaptic();
    cameraRef.current.takePhoto().then(onPhoto).then(onClose, closeWithError);
  }

  return (
    <FullScreenOverlay
      title={t('transactionForm.receipts.cameraTitle')}
      onClose={onClose}
      action={
        <IconButton
          icon={isTorchOn ? 'flash' : 'flash-off-outline'}
          size={22}
          color={isTorchOn ? 'accent' : 'text'}
          label={t(`transactionForm.receipts.${isTorchOn ? 'torchOff' : 'torchOn'}`)}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      footer={
        <Touchable
          aria-label={t('transactionForm.receipts.shutter')}
          disabled={!isReady}
          onPress={takePhoto}
          style={tw`w-19 h-19 p-1 rounded-full border-4 border-accent`}
        >
          <View style={tw`flex-1 rounded-full bg-accent`} />
        </Touchable>
      }
    >
      {/* The camera must not keep running behind the lock. */}
      {!isLocked && (
        <CameraView
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onReady={() => setIsReady(true)}
          onError={closeWithError}
        />
      )}
    </FullScreenOverlay>
  );
}
