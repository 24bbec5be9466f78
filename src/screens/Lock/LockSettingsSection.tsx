import { useNavigation } from '@react-navigation/native';

import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { SwitchRow } from '../../components/SwitchRow';
import { RECORD_COLORS } from '../../domain/category';
import { useTranslate } from '../../i18n/useTranslate';
import { usePreference } from '../../store/hooks';
import { BiometricSwitchRow } from './components/BiometricSwitchRow';
import { useBiometrics } from './hooks/useBiometrics';

export function LockSettingsSection() {
  const t = useTranslate();
  const navigation = useNavigation();
  const isLockEnabled = usePreference('isLockEnabled');
  const { hasBiometrics } = useBiometrics();
  return (
    <>
      <SectionLabel title={t('lock.settings.section')} />
      <ListCard>
        <SwitchRow
          label={t('lock.settings.appLock')}
          description={t('lock.settings.appLockDescription')}
          leading={<IconTile name="lock-closed-outline" color={RECORD_COLORS.blue} />}
          isOn={isLockEnabled}
          onChange={(isOn) => navigation.navigate('PinSetup', { mode: isOn ? 'set' : 'remove' })}
        />
        {isLockEnabled && hasBiometrics && <BiometricSwitchRow />}
        {isLockEnabled && (
          <ListRow
            title={t('lock.setup.change.title')}
            leading={<IconTile name="keypad-outline" color={RECORD_COLORS.indigo} />}
            hasChevron
            onPress={() => navigation.navigate('PinSetup', { mode: 'change' })}
          />
        )}
      </ListCard>
    </>
  );
}
