import { Button } from '../../../components/Button';
import { OnboardingStep } from '../../../components/OnboardingStep';
import { useTranslate } from '../../../i18n/useTranslate';
import { CurrencyList } from '../../Settings';

interface CurrencyStepProps {
  currencyCode: string;
  onSelect: (code: string) => void;
  onContinue: () => void;
}

export function CurrencyStep({ currencyCode, onSelect, onContinue }: CurrencyStepProps) {
  const t = useTranslate();
  return (
    <OnboardingStep
      title={t('onboarding.currency.title')}
      message={t('onboarding.currency.message')}
      isScrollable={false}
      footer={
        <Button
          label={t('onboarding.currency.continue', { code: currencyCode })}
          onPress={onContinue}
        />
      }
    >
      <CurrencyList selectedCode={currencyCode} onSelect={onSelect} />
    </OnboardingStep>
  );
}
