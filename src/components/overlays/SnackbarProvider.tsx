import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslate } from '../../i18n/useTranslate';
import { useAppTheme } from '../../theme/appTheme';
import { FONT_FAMILIES } from '../../theme/tokens';
import { FAB_CLEARANCE } from '../Fab';
import { playErrorHaptic, playSuccessHaptic } from '../haptics';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { Icon } from '../Icon';
import { Text } from '../Text';

export const UNDO_DURATION_MS = 8000;
const PLAIN_DURATION_MS = 3500;

export interface SnackbarMessage {
  text: string;
  /** Shows a warning icon in place of the check mark. */
  isWarning?: boolean;
  /** Adds an Undo button. A rejection is shown as an error. */
  undo?: () => Promise<unknown>;
}

interface SnackbarController {
  showSuccess: (message: SnackbarMessage) => void;
  showError: (error: unknown) => void;
  dismiss: () => void;
}

const SnackbarContext = createContext<SnackbarController | null>(null);

export function useSnackbar(): SnackbarController {
  const controller = useContext(SnackbarContext);
  if (controller === null) throw new Error('useSnackbar requires a SnackbarProvider');
  return controller;
}

/** Removes an earlier snackbar, which would cover the controls of a form, sheet or dialog. */
export function useDismissSnackbarOnMount(): void {
  const dismiss = useEffectEvent(useSnackbar().dismiss);
  useEffect(() => dismiss(), []);
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const getErrorMessage = useErrorMessage();
  const [current, setCurrent] = useState<(SnackbarMessage & { key: number }) | null>(null);

  const controller = useMemo((): SnackbarController => {
    const show = (message: SnackbarMessage) =>
      setCurrent((previous) => ({ ...message, key: (previous?.key ?? 0) + 1 }));
    return {
      showSuccess(message) {
        playSuccessHaptic();
        show(message);
      },
      showError(error) {
        playErrorHaptic();
        show({ text: getErrorMessage(error), isWarning: true });
      },
      dismiss: () => setCurrent(null),
    };
  }, [getErrorMessage]);

  const undo = current?.undo;
  return (
    <SnackbarContext value={controller}>
      {children}
      {current && (
        <Snackbar
          key={current.key}
          visible
          onDismiss={controller.dismiss}
          duration={undo || current.isWarning ? UNDO_DURATION_MS : PLAIN_DURATION_MS}
          wrapperStyle={{ paddingBottom: insets.bottom + FAB_CLEARANCE - 12 }}
          style={tw`mx-4 rounded-button bg-inverseSurface`}
          action={
            undo && {
              label: t('common.undo'),
              textColor: colors.inverseAccent,
              labelStyle: { fontFamily: FONT_FAMILIES.semibold },
              onPress: () => void undo().catch(controller.showError),
            }
          }
        >
          <View style={tw`flex-row items-center gap-2.5`}>
            <Icon
              name={current.isWarning ? 'alert-circle' : 'checkmark-circle'}
              color={current.isWarning ? 'warningFill' : 'successFill'}
            />
            <Text weight="medium" color="onGradient" style={tw`flex-1`}>
              {current.text}
            </Text>
          </View>
        </Snackbar>
      )}
    </SnackbarContext>
  );
}
