import { useEffect } from 'react';
import { isIdle, recordActivity } from './activity';
import { signOutIdleUser } from './sessionLifecycle';

const IDLE_CHECK_INTERVAL_MS = 10_000;
const ACTIVITY_EVENTS = ['pointerdown', 'keydown', 'wheel'];

function checkIdleTimeout(): void {
  if (isIdle()) void signOutIdleUser();
}

// Timers stop while the computer sleeps, so the first input after waking must not count as activity.
function handleActivity(): void {
  if (isIdle()) void signOutIdleUser();
  else recordActivity();
}

export function useIdleSignOut(): void {
  useEffect(() => {
    const controller = new AbortController();
    const options = { signal: controller.signal, capture: true, passive: true };
    ACTIVITY_EVENTS.forEach((type) => document.addEventListener(type, handleActivity, options));
    document.addEventListener('visibilitychange', checkIdleTimeout, options);
    const intervalId = setInterval(checkIdleTimeout, IDLE_CHECK_INTERVAL_MS);
    return () => {
      controller.abort();
      clearInterval(intervalId);
    };
  }, []);
}
