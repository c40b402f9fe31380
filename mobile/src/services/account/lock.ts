import { verifyPassword } from '../../api/account';
import type { ClockReading, UnlockPrompt } from '../../gateways/device';
import type { Gateways } from '../../gateways/Gateways';
import type { SessionStore } from '../../store/sessionStore';
import { runInBackground } from '../backgroundTasks';
import { createSecureJson } from '../secureJson';
import { getSessionClient } from './session';

export const LOCK_TIMEOUT_MS = 5 * 60_000;
const CLOCK_DRIFT_TOLERANCE_MS = 5_000;

/** Returns true after the timeout on either clock, a restart, or a wall clock that was set back. */
export function isLockDue(lastActivity: ClockReading, now: ClockReading): boolean {
  const wallElapsed = now.wallTime - lastActivity.wallTime;
  const monotonicElapsed = now.monotonicTime - lastActivity.monotonicTime;
  return (
    Math.max(wallElapsed, monotonicElapsed) >= LOCK_TIMEOUT_MS ||
    monotonicElapsed < 0 ||
    wallElapsed < monotonicElapsed - CLOCK_DRIFT_TOLERANCE_MS
  );
}

export function createLockService(
  { biometrics, lifecycle, secureStore }: Gateways,
  store: SessionStore,
) {
  // Absent while the app is locked, so that no restart or change of the clock unlocks it.
  const savedActivity = createSecureJson<ClockReading>(secureStore, 'lastActivity');
  let backgroundStart: ClockReading | null = null;

  function lockApp(): void {
    store.setState({ isLocked: true });
    runInBackground(savedActivity.delete());
  }

  async function recordActivity(): Promise<void> {
    const { client, isLocked } = store.getState();
    if (client && !isLocked) await savedActivity.save(lifecycle.readClock());
  }

  function unlockApp(): void {
    // Android's passcode screen puts the app in the background.
    backgroundStart = null;
    store.setState({ isLocked: false });
    runInBackground(recordActivity());
  }

  async function unlockWithDevice(prompt: UnlockPrompt, allowPasscode: boolean): Promise<boolean> {
    const isAuthenticated = await biometrics.authenticate(prompt, { allowPasscode });
    if (isAuthenticated) unlockApp();
    return isAuthenticated;
  }

  const actions = {
    unlockWithBiometrics: (prompt: UnlockPrompt) => unlockWithDevice(prompt, false),
    unlockWithDevicePasscode: (prompt: UnlockPrompt) => unlockWithDevice(prompt, true),
    unlockWithPassword: async (password: string) => {
      await verifyPassword(getSessionClient(store), password);
      unlockApp();
    },
  };

  return {
    actions,
    recordActivity,

    async restoreLock(): Promise<void> {
      const lastActivity = await savedActivity.load();
      if (!lastActivity || isLockDue(lastActivity, lifecycle.readClock())) lockApp();
    },

    handleBackground(): void {
      backgroundStart ??= lifecycle.readClock();
      runInBackground(recordActivity());
    },

    handleForeground(): void {
      const isSignedIn = store.getState().client !== null;
      if (isSignedIn && backgroundStart && isLockDue(backgroundStart, lifecycle.readClock())) {
        lockApp();
      }
      backgroundStart = null;
    },
  };
}

export type LockActions = ReturnType<typeof createLockService>['actions'];
