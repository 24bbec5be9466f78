import { useEffect, useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import { ANIMATION_DURATION_MS } from '../../../theme/tokens';

const ACTIONS_WIDTH = 152;
const ACTIVATION_DISTANCE = 12;
/** How far ahead the release velocity is projected when choosing between open and closed. */
const PROJECTION_SECONDS = 0.1;
const TIMING_CONFIG = { duration: ANIMATION_DURATION_MS };

interface ActionButtonProps {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

function ActionButton({ label, icon, isDestructive, onPress }: ActionButtonProps) {
  const { tw } = useAppTheme();
  const color = isDestructive ? 'onDanger' : 'text';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={tw.style(
        'flex-1 items-center justify-center gap-0.5',
        isDestructive ? 'bg-danger' : 'bg-surfaceRaised',
      )}
    >
      <Icon name={icon} color={color} />
      <Text variant="micro" weight="semibold" color={color} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

interface SwipeActionsProps {
  /** Changes when FlashList recycles the row for another record. */
  rowId: string;
  isEnabled: boolean;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onEdit: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** Reveals Edit and Delete on a swipe to the left. `isOpen` is true from the start of the drag. */
export function SwipeActions({ rowId, isOpen, onOpenChange, ...props }: SwipeActionsProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const resetOffset = useEffectEvent(() => offset.set(isOpen ? -ACTIONS_WIDTH : 0));
  useLayoutEffect(() => resetOffset(), [rowId]);
  useEffect(() => {
    if (!isOpen) offset.set(withTiming(0, TIMING_CONFIG));
  }, [isOpen, offset]);

  const panGesture = Gesture.Pan()
    .withTestId(`swipe-${rowId}`)
    .enabled(props.isEnabled)
    // A closed row leaves swipes to the right to the drawer and to the back gesture.
    .activeOffsetX(isOpen ? [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE] : -ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(onOpenChange, true))
    .onChange(({ changeX }) => {
      offset.set(Math.min(0, Math.max(-ACTIONS_WIDTH, offset.get() + changeX)));
    })
    .onEnd(({ velocityX }) => {
      const shouldOpen = offset.get() + velocityX * PROJECTION_SECONDS < -ACTIONS_WIDTH / 2;
      offset.set(withTiming(shouldOpen ? -ACTIONS_WIDTH : 0, TIMING_CONFIG));
      if (!shouldOpen) scheduleOnRN(onOpenChange, false);
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false}>
        {isOpen && (
          <View style={[tw`absolute top-0 bottom-0 right-0 flex-row`, { width: ACTIONS_WIDTH }]}>
            <ActionButton label={t('common.edit')} icon="create-outline" onPress={props.onEdit} />
            <ActionButton
              label={t('common.delete')}
              icon="trash-outline"
              isDestructive
              onPress={props.onDelete}
            />
          </View>
        )}
        <Animated.View style={[tw`bg-surface`, rowStyle]}>
          {props.children}
          {isOpen && (
            <Pressable
              aria-hidden
              onPress={() => onOpenChange(false)}
              style={tw`absolute inset-0`}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
