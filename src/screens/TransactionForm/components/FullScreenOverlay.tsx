import { useEffect, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/Button';
import { FadeInView } from '../../../components/FadeInView';
import { useBackPress } from '../../../components/hooks/useBackPress';
import { useIsScreenFocused } from '../../../components/hooks/useIsScreenFocused';
import { useIsTopmostOverlay } from '../../../components/overlays/OverlayStack';
import { Text } from '../../../components/Text';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

interface FullScreenOverlayProps {
  title: string;
  action: ReactNode;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

function OverlayPanel({ title, action, footer, onClose, children }: FullScreenOverlayProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isTopmost = useIsTopmostOverlay(true);
  useBackPress(isTopmost, onClose);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <FadeInView
      role="dialog"
      aria-label={title}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      style={[
        tw`absolute inset-0 bg-background`,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <View style={tw`flex-row items-center gap-1.5 px-2.5 min-h-14`}>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        <Text role="heading" variant="title" numberOfLines={1} style={tw`flex-1`}>
          {title}
        </Text>
        {action}
      </View>
      <View style={tw`flex-1 mx-2 rounded-sheet overflow-hidden bg-surfaceRaised`}>{children}</View>
      <View style={tw`flex-row justify-center gap-2 py-4`}>{footer}</View>
    </FadeInView>
  );
}

/** Covers the form, below the lock overlay. */
export function FullScreenOverlay(props: FullScreenOverlayProps) {
  if (!useIsScreenFocused()) return null;
  return (
    <Portal>
      <OverlayPanel {...props} />
    </Portal>
  );
}
