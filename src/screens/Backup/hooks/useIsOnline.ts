import { useEffect, useState } from 'react';

import { useServiceContext } from '../../../store/hooks';

export function useIsOnline(): boolean {
  const { networkMonitor } = useServiceContext();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => networkMonitor.subscribeToConnectivity(setIsOnline), [networkMonitor]);
  return isOnline;
}
