import { useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useDismissSnackbarOnMount } from '../../components/overlays/SnackbarProvider';
import { useOpenDrawerScreen } from '../../components/hooks/useOpenDrawerScreen';
import { useWriteAction } from '../../components/hooks/useWriteAction';
import { Screen } from '../../components/Screen';
import { useTranslate } from '../../i18n/useTranslate';
import type { RootScreenProps } from '../../navigation/routes';
import { removePin } from '../../services/pinService';
import { useServiceContext, useUpdatePreferences } from '../../store/hooks';
import { useAppTheme } from '../../theme/appTheme';
import { PinCreation } from './components/PinCreation';
import { PinVerification } from './components/PinVerification';
import { usePinReset } from './hooks/usePinReset';

export function PinSetupScreen({ navigation, route }: RootScreenProps<'PinSetup'>) {
  const { mode } = route.params;
  const t = useTranslate();
  const { tw } = useAppTheme();
  const context = useServiceContext();
  const runWrite = useWriteAction();
  const updatePreferences = useUpdatePreferences();
  const openDrawerScreen = useOpenDrawerScreen();
  const [isAuthorized, setIsAuthorized] = useState(mode === 'set');
  useDismissSnackbarOnMount();

  async function finishSetup() {
    if (mode === 'remove') {
      await removePin(context);
      updatePreferences({ isLockEnabled: false, isBiometricEnabled: false });
    }
    navigation.goBack();
    return { text: t(`lock.setup.${mode}.done`) };
  }

  const authorize = () => (mode === 'remove' ? void runWrite(finishSetup) : setIsAuthorized(true));
  const resetPin = usePinReset({
    onAuthenticated: authorize,
    onErased: () => openDrawerScreen('Home'),
  });

  return (
    <Screen title={t(`lock.setup.${mode}.title`)} navigationButton="close">
      <SafeAreaView edges={['bottom']} style={tw`flex-1`}>
        {isAuthorized ? (
          <PinCreation onCreated={() => runWrite(finishSetup)} />
        ) : (
          <PinVerification
            title={t('lock.current.title')}
            message={t('lock.current.message')}
            isBiometricsAllowed={false}
            onVerified={authorize}
            onForgotPin={resetPin}
          />
        )}
      </SafeAreaView>
    </Screen>
  );
}
