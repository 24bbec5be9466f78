import { createContext, useContext, useEffect, useId, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAppTheme } from '../../theme/appTheme';

const OpenOverlayIdsContext = createContext<string[]>([]);
const SetOpenOverlayIdsContext = createContext<(update: (ids: string[]) => string[]) => void>(
  () => undefined,
);

/** Tracks open sheets and dialogs, so that screen readers reach only the topmost one. */
export function OverlayStack({ children }: { children: ReactNode }) {
  const [openIds, setOpenIds] = useState<string[]>([]);
  return (
    <SetOpenOverlayIdsContext value={setOpenIds}>
      <OpenOverlayIdsContext value={openIds}>{children}</OpenOverlayIdsContext>
    </SetOpenOverlayIdsContext>
  );
}

/** Registers an overlay while `isOpen`, and returns whether it is the topmost open one. */
export function useIsTopmostOverlay(isOpen: boolean): boolean {
  const id = useId();
  const setOpenIds = useContext(SetOpenOverlayIdsContext);
  useEffect(() => {
    if (!isOpen) return;
    setOpenIds((ids) => [...ids, id]);
    return () => setOpenIds((ids) => ids.filter((openId) => openId !== id));
  }, [id, isOpen, setOpenIds]);
  return useContext(OpenOverlayIdsContext).at(-1) === id;
}

export function OverlayBase({ children }: { children: ReactNode }) {
  const { tw } = useAppTheme();
  const isCovered = useContext(OpenOverlayIdsContext).length > 0;
  return (
    <View aria-hidden={isCovered} style={tw`flex-1`}>
      {children}
    </View>
  );
}
