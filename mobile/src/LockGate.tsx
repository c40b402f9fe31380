import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BehindLockContext } from './hooks/device/useIsBehindLock';
import { useServices } from './hooks/useServices';
import { LockScreen } from './screens/lock/LockScreen';

/**
 * Covers `children` with the lock screen. They stay mounted, so unlocking returns to them.
 * A native modal would draw above the lock, which is why the app's sheets are ordinary views.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const isLocked = useStore(useServices().sessionStore, (state) => state.isLocked);

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    // Android's back button would otherwise navigate under the lock.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked]);

  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}
      >
        <BehindLockContext value={isLocked}>{children}</BehindLockContext>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
