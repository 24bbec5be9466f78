import { useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackPress } from '../../components/hooks/useBackPress';
import { useLedger } from '../../components/hooks/useLedger';
import { useWriteAction } from '../../components/hooks/useWriteAction';
import { findCurrency } from '../../domain/currencies';
import { useChangeCurrencyMutation } from '../../store/currencyApi';
import { useServiceContext } from '../../store/hooks';
import { useAppTheme } from '../../theme/appTheme';
import { LockOnboardingStep } from '../Lock';
import { ReminderOnboardingStep } from '../Reminders';
import { CurrencyStep } from './components/CurrencyStep';
import { ProgressHeader } from './components/ProgressHeader';
import { ThemeStep } from './components/ThemeStep';
import { WelcomeStep } from './components/WelcomeStep';

const STEPS = ['welcome', 'currency', 'theme', 'lock', 'reminders'] as const;

export function OnboardingScreen() {
  const { tw } = useAppTheme();
  const insets = useSafeAreaInsets();
  const runWrite = useWriteAction();
  const [changeCurrency] = useChangeCurrencyMutation();
  const { deviceInfo } = useServiceContext();
  const [currencyCode, setCurrencyCode] = useState(deviceInfo.currencyCode ?? '');
  const [stepIndex, setStepIndex] = useState(0);

  const fallbackCurrency = useLedger().currency;
  const currency = findCurrency(currencyCode) ?? fallbackCurrency;
  const step = STEPS[stepIndex];
  const showNextStep = () => setStepIndex(stepIndex + 1);
  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  // Storing the currency is what ends onboarding.
  const finish = () => runWrite(async () => void (await changeCurrency(currency.code).unwrap()));
  useBackPress(stepIndex > 0, showPreviousStep);

  return (
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-background`}>
      <View style={[tw`flex-1`, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        {stepIndex > 0 && (
          <ProgressHeader
            stepNumber={stepIndex}
            stepCount={STEPS.length - 1}
            onBack={showPreviousStep}
          />
        )}
        {step === 'welcome' && <WelcomeStep onContinue={showNextStep} />}
        {step === 'currency' && (
          <CurrencyStep
            currencyCode={currency.code}
            onSelect={setCurrencyCode}
            onContinue={showNextStep}
          />
        )}
        {step === 'theme' && <ThemeStep currency={currency} onContinue={showNextStep} />}
        {step === 'lock' && <LockOnboardingStep onContinue={showNextStep} />}
        {step === 'reminders' && <ReminderOnboardingStep onContinue={finish} />}
      </View>
    </KeyboardAvoidingView>
  );
}
