/** Every refresh is an entry in the access log. A hidden tab refreshes when it is shown again. */
export const AGENDA_REFRESH_INTERVAL_MS = 2 * 60_000;
