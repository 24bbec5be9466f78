import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslate } from '../../i18n/useTranslate';
import { useAppTheme } from '../../theme/appTheme';
import { SCRIM_OPACITY } from '../../theme/paperTheme';
import { GUTTER } from '../../theme/tokens';
import { IconButton } from '../Button';
import { useAnimatedRatio } from '../hooks/useAnimatedRatio';
import { useBackPress } from '../hooks/useBackPress';
import { Text } from '../Text';
import { useIsTopmostOverlay } from './OverlayStack';
import { useDismissSnackbarOnMount } from './SnackbarProvider';

const CLOSING_DRAG_DISTANCE = 80;
const CLOSING_DRAG_VELOCITY = 800;

interface SheetPanelProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  isTall?: boolean;
}

export function SheetPanel({ isOpen, title, onClose, children, isTall }: SheetPanelProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isTopmost = useIsTopmostOverlay(isOpen);
  useBackPress(isTopmost, onClose);
  useDismissSnackbarOnMount();

  const openRatio = useAnimatedRatio(isOpen ? 1 : 0);
  const dragOffset = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: openRatio.get() * SCRIM_OPACITY }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openRatio.get()) * height + dragOffset.get() }],
  }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      dragOffset.set(withTiming(0));
      if (translationY > CLOSING_DRAG_DISTANCE || velocityY > CLOSING_DRAG_VELOCITY) onClose();
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-hidden={!isTopmost}
      style={[
        tw`absolute inset-0 justify-end overflow-hidden`,
        { paddingTop: insets.top + GUTTER, pointerEvents: isOpen ? 'auto' : 'none' },
      ]}
    >
      <Animated.View aria-hidden style={[tw`absolute inset-0 bg-scrim`, scrimStyle]}>
        <Pressable testID="sheet-backdrop" onPress={onClose} style={tw`flex-1`} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          tw.style(
            'shrink rounded-t-sheet bg-background border-t border-border',
            isTall && 'flex-1',
          ),
          { paddingBottom: insets.bottom },
          panelStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={tw`self-center mt-2 w-9 h-1 rounded-full bg-neutralFill/50`} />
            <View style={tw`flex-row items-center pl-5 pr-2 py-1`}>
              <Text role="heading" variant="title" numberOfLines={2} style={tw`flex-1`}>
                {title}
              </Text>
              <IconButton
                icon="close"
                color="textMuted"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
