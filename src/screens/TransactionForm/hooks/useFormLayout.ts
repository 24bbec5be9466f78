import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../../../components/hooks/useIsKeyboardVisible';
import { calculateFormLayout, type FormContent, type FormLayout } from '../formLayout';

export function useFormLayout(content: FormContent): FormLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeArea = { width, height: height - insets.top - insets.bottom, fontScale };
  return { ...calculateFormLayout(safeArea, content), isKeyboardVisible: useIsKeyboardVisible() };
}
