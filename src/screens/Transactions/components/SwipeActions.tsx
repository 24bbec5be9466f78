import { useEffect, useRef, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';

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
        'min-w-19 px-2 items-center justify-center gap-0.5',
        isDestructive ? 'bg-danger' : 'bg-surfaceRaised',
      )}
    >
      <Icon name={icon} color={color} />
      <Text variant="micro" weight="semibold" color={color}>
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

/** Reveals Edit and Delete on a swipe to the left. */
export function SwipeActions({ rowId, isOpen, onOpenChange, ...props }: SwipeActionsProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { width } = useWindowDimensions();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const openRowIdRef = useRef<string | null>(null);

  useEffect(() => {
    const openRowId = openRowIdRef.current;
    openRowIdRef.current = isOpen ? rowId : null;
    if (isOpen || openRowId === null) return;
    if (openRowId === rowId) swipeableRef.current?.close();
    else swipeableRef.current?.reset();
  }, [isOpen, rowId]);

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={props.isEnabled}
      overshootRight={false}
      // A closed row leaves swipes to the right to the drawer and to the back gesture.
      dragOffsetFromLeftEdge={isOpen ? undefined : width}
      childrenContainerStyle={tw`bg-surface`}
      onSwipeableWillOpen={() => onOpenChange(true)}
      onSwipeableWillClose={() => isOpen && onOpenChange(false)}
      renderRightActions={() => (
        <View aria-hidden={!isOpen} style={tw`flex-row`}>
          <ActionButton label={t('common.edit')} icon="create-outline" onPress={props.onEdit} />
          <ActionButton
            label={t('common.delete')}
            icon="trash-outline"
            isDestructive
            onPress={props.onDelete}
          />
        </View>
      )}
    >
      {props.children}
    </Swipeable>
  );
}
