import { getPracticeDate, type CalendarDate } from '@kiem/common/dates';
import { useSyncExternalStore } from 'react';

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, 60_000);
  return () => clearInterval(intervalId);
}

/** Returns the practice's date, and renders again after midnight. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () => getPracticeDate(Date.now()));
}
