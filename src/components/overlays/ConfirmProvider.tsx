import { createContext, useCallback, useContext, useRef, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { useTranslate } from '../../i18n/useTranslate';
import { useAppTheme } from '../../theme/appTheme';
import { Button } from '../Button';
import { useBackPress } from '../hooks/useBackPress';
import { IconTile, type IconName } from '../Icon';
import { Text } from '../Text';
import { useIsTopmostOverlay } from './OverlayStack';
import { useDismissSnackbarOnMount } from './SnackbarProvider';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  icon?: IconName;
  /** Extra content below the message. */
  details?: ReactNode;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that shows a dialog and resolves with true when the user confirms. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (confirm === null) throw new Error('useConfirm requires a ConfirmProvider');
  return confirm;
}

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

function ConfirmDialog({ resolve, isDestructive, ...options }: ConfirmRequest) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  useBackPress(useIsTopmostOverlay(true), () => resolve(false));
  useDismissSnackbarOnMount();
  return (
    <Dialog
      visible
      dismissableBackButton={false}
      onDismiss={() => resolve(false)}
      style={tw`max-h-[86%] rounded-sheet bg-surface border border-border`}
    >
      <ScrollView style={tw`mt-0 grow-0`} contentContainerStyle={tw`p-5 gap-3`}>
        <IconTile
          name={options.icon ?? (isDestructive ? 'trash-outline' : 'help-circle-outline')}
          color={isDestructive ? colors.danger : colors.accent}
          size={48}
        />
        <Text role="heading" variant="title">
          {options.title}
        </Text>
        <Text color="textMuted">{options.message}</Text>
        {options.details}
        <View style={tw`flex-row flex-wrap gap-2 mt-2`}>
          <Button
            variant="neutral"
            label={options.cancelLabel ?? t('common.cancel')}
            onPress={() => resolve(false)}
            style={tw`grow min-w-[45%]`}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={options.confirmLabel}
            onPress={() => resolve(true)}
            style={tw`grow min-w-[45%]`}
          />
        </View>
      </ScrollView>
    </Dialog>
  );
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const isOpenRef = useRef(false);

  const confirm = useCallback<Confirm>(async (options) => {
    // A double tap asks twice; only the first request can be confirmed.
    if (isOpenRef.current) return false;
    isOpenRef.current = true;
    Keyboard.dismiss();
    const isConfirmed = await new Promise<boolean>((resolve) =>
      setRequest({ ...options, resolve }),
    );
    isOpenRef.current = false;
    setRequest(null);
    return isConfirmed;
  }, []);

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <ConfirmDialog {...request} />}
    </ConfirmContext>
  );
}
