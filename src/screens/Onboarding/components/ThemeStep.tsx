import { Button } from '../../../components/Button';
import { GradientCard } from '../../../components/GradientCard';
import { OnboardingStep } from '../../../components/OnboardingStep';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import type { RecordCurrency } from '../../../domain/money';
import { createMoneyFormatter } from '../../../domain/moneyFormatter';
import { useTranslate } from '../../../i18n/useTranslate';
import { useServiceContext } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';
import { applyAlpha } from '../../../theme/color';
import { AppearanceCard } from '../../Settings';

const EXAMPLE_WHOLE_UNITS = 2480;

interface ThemeStepProps {
  currency: RecordCurrency;
  onContinue: () => void;
}

export function ThemeStep({ currency, onContinue }: ThemeStepProps) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  const money = createMoneyFormatter(useServiceContext().deviceInfo.languageTag, currency);
  return (
    <OnboardingStep
      title={t('onboarding.theme.title')}
      message={t('onboarding.theme.message')}
      footer={<Button label={t('common.continue')} onPress={onContinue} />}
    >
      <GradientCard style={tw`gap-1`}>
        <Text weight="medium" color="onGradientMuted">
          {t('onboarding.theme.preview')}
        </Text>
        <Text variant="display" color="onGradient" style={tw`mb-3`}>
          {money.format(EXAMPLE_WHOLE_UNITS * 10 ** currency.decimalCount)}
        </Text>
        <ProgressBar
          ratio={0.64}
          color={colors.onGradient}
          trackColor={applyAlpha(colors.onGradient, 0.2)}
        />
      </GradientCard>
      <AppearanceCard />
    </OnboardingStep>
  );
}
