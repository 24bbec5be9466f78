import { View } from 'react-native';

import { ListCard } from '../../components/Card';
import { useOpenDrawerScreen } from '../../components/hooks/useOpenDrawerScreen';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { ScrollScreen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { RECORD_COLORS } from '../../domain/category';
import { useTranslate } from '../../i18n/useTranslate';
import { usePreference, useServiceContext, useUpdatePreferences } from '../../store/hooks';
import { useAppTheme } from '../../theme/appTheme';
import { DeleteAllDataRow } from '../DeleteAllData';
import { LockSettingsSection } from '../Lock';
import { ReminderSettingsRow } from '../Reminders';
import { AppearanceCard } from './components/AppearanceCard';
import { CurrencySettingsRow } from './components/CurrencySettingsRow';

function HideAmountsRow() {
  const t = useTranslate();
  const updatePreferences = useUpdatePreferences();
  return (
    <SwitchRow
      label={t('settings.hideAmounts')}
      description={t('settings.hideAmountsDescription')}
      leading={<IconTile name="eye-off-outline" color={RECORD_COLORS.violet} />}
      isOn={usePreference('areAmountsHidden')}
      onChange={(areAmountsHidden) => updatePreferences({ areAmountsHidden })}
    />
  );
}

function DataRow() {
  const t = useTranslate();
  const openDrawerScreen = useOpenDrawerScreen();
  return (
    <ListRow
      title={t('settings.backupAndFiles')}
      subtitle={t('settings.backupAndFilesDescription')}
      isSubtitleMultiline
      leading={<IconTile name="cloud-upload-outline" color={RECORD_COLORS.blue} />}
      hasChevron
      onPress={() => openDrawerScreen('Data')}
    />
  );
}

function VersionFooter() {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { appVersion } = useServiceContext().deviceInfo;
  return (
    <View style={tw`items-center gap-2 py-4`}>
      <Logo size={36} />
      <Text variant="caption" color="textMuted">
        {t('settings.version', { version: appVersion })}
      </Text>
    </View>
  );
}

export function SettingsScreen() {
  const t = useTranslate();
  return (
    <ScrollScreen title={t('navigation.Settings')}>
      <SectionLabel title={t('settings.general')} />
      <ListCard>
        <CurrencySettingsRow />
        <ReminderSettingsRow />
        <HideAmountsRow />
      </ListCard>
      <SectionLabel title={t('settings.appearance')} />
      <AppearanceCard />
      <LockSettingsSection />
      <SectionLabel title={t('settings.yourData')} />
      <ListCard>
        <DataRow />
        <DeleteAllDataRow />
      </ListCard>
      <VersionFooter />
    </ScrollScreen>
  );
}
