import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { ANIMATION_DURATION_MS } from '../../theme/tokens';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { SheetPanel } from './SheetPanel';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Called on a drag, a backdrop tap, the close button and Back. */
  onClose: () => void;
  /** Mounted only while the sheet is open. Keep the state of text inputs inside it. */
  children: ReactNode;
  /** Fixes the height near the full screen, for virtualized or searchable lists. */
  isTall?: boolean;
}

/** A bottom sheet. Wrap ordinary content in `SheetBody`. */
export function Sheet({ isVisible, ...panelProps }: SheetProps) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isOpen = useIsScreenFocused() && isVisible;
  // Stays true during the closing animation, and while a blur hides a sheet that holds input.
  const [isMounted, setIsMounted] = useState(false);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return;
    Keyboard.dismiss();
    if (isVisible) return;
    const timeoutId = setTimeout(() => setIsMounted(false), ANIMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isMounted, isVisible]);

  if (!isMounted) return null;
  // Portal renders at its host, above the navigator, so the screen's contexts are passed along.
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetPanel isOpen={isOpen} {...panelProps} />
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
