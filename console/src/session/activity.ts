const IDLE_TIMEOUT_MS = 30 * 60_000;

// In localStorage, so that activity in one tab counts for all and the timeout outlives a closed tab.
const LAST_ACTIVITY_KEY = 'kiem.lastActivityAt';

export function recordActivity(): void {
  localStorage.setItem(LAST_ACTIVITY_KEY, String(Date.now()));
}

export function clearActivity(): void {
  localStorage.removeItem(LAST_ACTIVITY_KEY);
}

/** Also true when no activity is recorded. */
export function isIdle(): boolean {
  return Date.now() - Number(localStorage.getItem(LAST_ACTIVITY_KEY)) >= IDLE_TIMEOUT_MS;
}
