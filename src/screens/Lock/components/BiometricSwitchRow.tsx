import { IconTile } from '../../../components/Icon';
import { SwitchRow } from '../../../components/SwitchRow';
import { RECORD_COLORS } from '../../../domain/category';
import { useTranslate } from '../../../i18n/useTranslate';
import { usePreference, useUpdatePreferences } from '../../../store/hooks';
import { useBiometrics } from '../hooks/useBiometrics';

/** Turning it on prompts once, which also brings up the system's permission request. */
export function BiometricSwitchRow() {
  const t = useTranslate();
  const { authenticate } = useBiometrics();
  const updatePreferences = useUpdatePreferences();
  return (
    <SwitchRow
      label={t('lock.settings.biometrics')}
      description={t('lock.settings.biometricsDescription')}
      leading={<IconTile name="finger-print" color={RECORD_COLORS.cyan} />}
      isOn={usePreference('isBiometricEnabled')}
      onChange={async (isOn) =>
        updatePreferences({ isBiometricEnabled: isOn && (await authenticate(t('common.cancel'))) })
      }
    />
  );
}
