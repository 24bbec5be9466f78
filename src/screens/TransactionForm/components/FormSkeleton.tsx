import { View } from 'react-native';

import { FadeInView } from '../../../components/FadeInView';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

export function FormSkeleton() {
  const t = useTranslate();
  const { tw } = useAppTheme();
  return (
    <FadeInView accessible aria-busy aria-label={t('common.loading')} style={tw`grow gap-3`}>
      <View style={tw`h-11.5 rounded-field bg-surface`} />
      <View style={tw`grow items-center pt-6`}>
        <View style={tw`h-12 w-36 rounded-field bg-surface`} />
      </View>
      <View style={tw`h-52 rounded-button bg-surface`} />
      <View style={tw`h-13 rounded-button bg-surface`} />
    </FadeInView>
  );
}
