import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslate } from '../i18n/useTranslate';
import { useAppTheme } from '../theme/appTheme';
import { GUTTER } from '../theme/tokens';
import { IconButton } from './Button';
import { Fab, FAB_CLEARANCE, type FabProps } from './Fab';
import { KeyboardScrollView } from './KeyboardScrollView';
import { Text } from './Text';

const NAVIGATION_BUTTONS = {
  menu: { icon: 'menu-outline', labelKey: 'common.openMenu' },
  back: { icon: 'arrow-back', labelKey: 'common.back' },
  close: { icon: 'close', labelKey: 'common.close' },
} as const;

export interface ScreenProps {
  title: string;
  /** `menu` for drawer screens, `back` for details, `close` for forms. */
  navigationButton?: keyof typeof NAVIGATION_BUTTONS;
  /** Replaces opening the drawer or going back. */
  onNavigationPress?: () => void;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Fixed content between the header and `children`, such as a segmented control. */
  toolbar?: ReactNode;
  /** Fixed content at the bottom. It stays above the keyboard. */
  footer?: ReactNode;
  fab?: FabProps;
  children: ReactNode;
}

/** The bottom padding that keeps the end of a scrolling list clear of the home bar and the FAB. */
export function useScrollEndPadding({ hasFab }: { hasFab: boolean }): number {
  return useSafeAreaInsets().bottom + (hasFab ? FAB_CLEARANCE : GUTTER);
}

/** A header above content that does its own scrolling, such as a FlashList. */
export function Screen({ navigationButton = 'menu', footer, fab, ...props }: ScreenProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { icon, labelKey } = NAVIGATION_BUTTONS[navigationButton];

  function navigateOut() {
    if (navigationButton === 'menu') navigation.dispatch(DrawerActions.openDrawer());
    else navigation.goBack();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The footer's bottom inset lies behind the open keyboard.
      keyboardVerticalOffset={-insets.bottom}
      style={[tw`flex-1 bg-background`, { paddingTop: insets.top }]}
    >
      <View style={tw`flex-row items-center gap-1.5 px-2.5 min-h-14`}>
        <IconButton
          icon={icon}
          label={t(labelKey)}
          onPress={props.onNavigationPress ?? navigateOut}
        />
        <Text role="heading" variant="title" numberOfLines={1} style={tw`flex-1`}>
          {props.title}
        </Text>
        <View style={tw`flex-row items-center`}>{props.actions}</View>
      </View>
      {props.toolbar && <View style={tw`px-4 pt-1 pb-2 gap-2`}>{props.toolbar}</View>}
      <View style={tw`flex-1`}>{props.children}</View>
      {footer && (
        <View style={[tw`px-4 pt-2 gap-2`, { paddingBottom: insets.bottom + 12 }]}>{footer}</View>
      )}
      {fab && <Fab {...fab} />}
    </KeyboardAvoidingView>
  );
}

interface ScrollScreenProps extends ScreenProps {
  /** A change, such as of the selected tab, remounts the content at the top. */
  scrollKey?: string;
}

/** A `Screen` whose children scroll in one column with the standard gutter and gap. */
export function ScrollScreen({ children, scrollKey, ...props }: ScrollScreenProps) {
  const { tw } = useAppTheme();
  const endPadding = useScrollEndPadding({ hasFab: props.fab !== undefined });
  return (
    <Screen {...props}>
      <KeyboardScrollView
        key={scrollKey}
        contentContainerStyle={[
          tw`grow px-4 pt-1 gap-3`,
          { paddingBottom: props.footer ? GUTTER : endPadding },
        ]}
      >
        {children}
      </KeyboardScrollView>
    </Screen>
  );
}
