import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, useWindowDimensions, View } from 'react-native';

import { Logo } from '../../../components/Logo';
import { Text } from '../../../components/Text';
import { useAppTheme } from '../../../theme/appTheme';

const MIN_HEIGHT_FOR_LOGO = 720;

interface PinLayoutProps {
  title: string;
  message: string;
  /** Replaces `message`. */
  errorMessage: string | null;
  dots: ReactNode;
  pad: ReactNode;
  footer: ReactNode;
}

export function PinLayout({ title, message, errorMessage, dots, pad, footer }: PinLayoutProps) {
  const { tw } = useAppTheme();
  const hasLogo = useWindowDimensions().height >= MIN_HEIGHT_FOR_LOGO;

  // A phone does not read out role="alert". One announcement per error keeps the countdown quiet.
  const hasError = errorMessage !== null;
  const announceError = useEffectEvent(() =>
    AccessibilityInfo.announceForAccessibility(errorMessage ?? ''),
  );
  useEffect(() => {
    if (hasError) announceError();
  }, [hasError]);

  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      contentContainerStyle={tw`grow px-5 pb-3 gap-4`}
    >
      <View style={tw`grow items-center justify-center gap-2`}>
        {hasLogo && (
          <View style={tw`mb-2`}>
            <Logo size={60} />
          </View>
        )}
        <Text role="heading" variant="title" style={tw`text-center`}>
          {title}
        </Text>
        <Text
          role={hasError ? 'alert' : undefined}
          color={hasError ? 'danger' : 'textMuted'}
          style={tw`min-h-10.5 text-center`}
        >
          {errorMessage ?? message}
        </Text>
        {dots}
      </View>
      {pad}
      <View style={tw`min-h-13 justify-center`}>{footer}</View>
    </ScrollView>
  );
}
