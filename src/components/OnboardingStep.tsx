import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useAppTheme } from '../theme/appTheme';
import { useIsKeyboardVisible } from './hooks/useIsKeyboardVisible';
import { Text } from './Text';

interface OnboardingStepProps {
  title: string;
  message: string;
  /** Centres the text below this picture. */
  illustration?: ReactNode;
  /** Buttons, fixed at the bottom. */
  footer: ReactNode;
  /** False when `children` scroll themselves, as a list does. */
  isScrollable?: boolean;
  children?: ReactNode;
}

/** The layout of one onboarding step, below the progress header. */
export function OnboardingStep({
  illustration,
  isScrollable = true,
  ...props
}: OnboardingStepProps) {
  const { tw } = useAppTheme();
  // The keyboard would leave a list no room below the heading.
  const isHeadingHidden = useIsKeyboardVisible() && !isScrollable;
  const textStyle = illustration ? tw`text-center` : undefined;
  const contentStyle = tw.style('grow px-5 py-3 gap-4', Boolean(illustration) && 'justify-center');
  const content = (
    <>
      {illustration}
      <View style={tw.style('gap-2', isHeadingHidden && 'hidden')}>
        <Text role="heading" variant="heading" style={textStyle}>
          {props.title}
        </Text>
        <Text color="textMuted" style={textStyle}>
          {props.message}
        </Text>
      </View>
      {props.children}
    </>
  );
  return (
    <>
      {isScrollable ? (
        <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={contentStyle}>
          {content}
        </ScrollView>
      ) : (
        <View style={[contentStyle, tw`flex-1 pb-0`]}>{content}</View>
      )}
      <View style={tw`px-5 py-3 gap-1`}>{props.footer}</View>
    </>
  );
}
