import { useFormikContext } from 'formik';
import { View } from 'react-native';
import { object } from 'yup';

import { FormSheet } from '../../../components/forms/FormSheet';
import { TextField } from '../../../components/forms/TextField';
import { createTextSchema } from '../../../domain/fieldSchemas';
import { useTranslate } from '../../../i18n/useTranslate';
import { usePreference, useUpdatePreferences } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';
import { normalizeHexColor } from '../../../theme/color';

const VALIDATION_SCHEMA = object({
  hexColor: createTextSchema((text) =>
    normalizeHexColor(text) === null ? 'settings.accent.invalid' : null,
  ),
});

function TypedColorPreview() {
  const { tw, colors } = useAppTheme();
  const { hexColor } = useFormikContext<{ hexColor: string }>().values;
  const backgroundColor = normalizeHexColor(hexColor) ?? colors.surfaceRaised;
  return <View style={[tw`w-6 h-6 rounded-full border border-border`, { backgroundColor }]} />;
}

export function CustomAccentSheet(props: { isVisible: boolean; onClose: () => void }) {
  const t = useTranslate();
  const accentColor = usePreference('accentColor');
  const updatePreferences = useUpdatePreferences();
  return (
    <FormSheet
      {...props}
      title={t('settings.accent.custom')}
      saveLabel={t('settings.accent.apply')}
      initialValues={{ hexColor: accentColor }}
      validationSchema={VALIDATION_SCHEMA}
      onSave={async ({ hexColor }) =>
        updatePreferences({ accentColor: normalizeHexColor(hexColor) ?? accentColor })
      }
    >
      <TextField
        name="hexColor"
        label={t('settings.accent.hexCode')}
        hint={t('settings.accent.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
        leading={<TypedColorPreview />}
      />
    </FormSheet>
  );
}
