import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { DrawerRouteName } from '../../navigation/routes';

/** Returns a function that shows a drawer screen and closes any stack screens above it. */
export function useOpenDrawerScreen(): (screen: DrawerRouteName) => void {
  const navigation = useNavigation();
  return useCallback(
    (screen) => navigation.navigate('Main', { screen }, { pop: true }),
    [navigation],
  );
}
