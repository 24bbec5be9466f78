import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Logo } from '../../components/Logo';
import { OverlayHost } from '../../components/overlays/OverlayHost';
import { baseApi } from '../../store/baseApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { clearDatabaseCorruption, setLocked } from '../../store/sessionSlice';
import { useAppTheme } from '../../theme/appTheme';
import { LockScreen } from './components/LockScreen';
import { useBackgroundLock } from './hooks/useBackgroundLock';
import { useLaunchLock } from './hooks/useLaunchLock';

/**
 * Mounts `children` only after the first unlock. A later lock hides them but keeps them mounted,
 * so that a half-filled form survives.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const { tw } = useAppTheme();
  const dispatch = useAppDispatch();
  const isLaunchDecided = useLaunchLock();
  const { isCovered, resumeLockCount } = useBackgroundLock();
  const isLocked = useAppSelector((state) => state.session.isLocked);
  const [isContentMounted, setIsContentMounted] = useState(false);
  if (isLaunchDecided && !isLocked && !isContentMounted) setIsContentMounted(true);

  const unlock = () => void dispatch(setLocked(false));
  // Screens below the lock can still hold erased records, so they are mounted afresh.
  const [eraseCount, setEraseCount] = useState(0);
  function unlockAfterErase() {
    dispatch(baseApi.util.resetApiState());
    dispatch(clearDatabaseCorruption());
    setEraseCount(eraseCount + 1);
    unlock();
  }

  const isContentHidden = isLocked || isCovered;
  return (
    <>
      <View
        key={eraseCount}
        aria-hidden={isContentHidden}
        style={[tw`flex-1`, isContentHidden && { opacity: 0, pointerEvents: 'none' }]}
      >
        {isContentMounted && children}
      </View>
      {isLocked && (
        <View style={tw`absolute inset-0 bg-background`}>
          {/* The key discards a PIN reset that was left unfinished. */}
          <OverlayHost key={resumeLockCount}>
            <LockScreen onUnlock={unlock} onErased={unlockAfterErase} />
          </OverlayHost>
        </View>
      )}
      {isCovered && !isLocked && (
        <View
          testID="privacy-cover"
          style={tw`absolute inset-0 items-center justify-center bg-background`}
        >
          <Logo size={96} />
        </View>
      )}
    </>
  );
}
