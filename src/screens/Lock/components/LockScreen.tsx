import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useTranslate } from '../../../i18n/useTranslate';
import { useServiceContext } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';
import { usePinReset } from '../hooks/usePinReset';
import { PinCreation } from './PinCreation';
import { PinVerification } from './PinVerification';

interface LockScreenProps {
  onUnlock: () => void;
  onErased: () => void;
}

export function LockScreen({ onUnlock, onErased }: LockScreenProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { appLifecycle } = useServiceContext();
  const [isResetting, setIsResetting] = useState(false);
  const resetPin = usePinReset({ onAuthenticated: () => setIsResetting(true), onErased });

  useEffect(() => {
    Keyboard.dismiss();
    // Back must not reach the navigator, a sheet or a dialog below the lock.
    return appLifecycle.subscribeToBackPress(() => true);
  }, [appLifecycle]);

  return (
    <SafeAreaView style={tw`flex-1 bg-background`}>
      {isResetting ? (
        <PinCreation onCreated={onUnlock} />
      ) : (
        <PinVerification
          title={t('lock.unlockTitle')}
          message={t('lock.unlockMessage')}
          isBiometricsAllowed
          onVerified={onUnlock}
          onForgotPin={resetPin}
        />
      )}
    </SafeAreaView>
  );
}
