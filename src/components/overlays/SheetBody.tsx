import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppTheme } from '../../theme/appTheme';
import { KeyboardScrollView } from '../KeyboardScrollView';

/** Scrolling sheet content with the standard gutter, above an optional fixed `footer`. */
export function SheetBody({ children, footer }: { children: ReactNode; footer?: ReactNode }) {
  const { tw } = useAppTheme();
  return (
    <>
      <KeyboardScrollView contentContainerStyle={tw`px-4 pt-1 pb-4 gap-3`}>
        {children}
      </KeyboardScrollView>
      {footer && <View style={tw`px-4 pb-3 gap-2`}>{footer}</View>}
    </>
  );
}
