import { useEffect, useState } from 'react';

import { useDevice } from './useDevice';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the time in milliseconds, updated each minute and on return to the foreground. */
export function useNow(): number {
  const { lifecycle } = useDevice().gateways;
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setInterval(updateNow, UPDATE_INTERVAL_MS);
    const unsubscribe = lifecycle.onForeground(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [lifecycle]);

  return now;
}
