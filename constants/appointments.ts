/** In code points, as the server counts them. */
export const MAX_TEXT_LENGTHS = { note: 500, reason: 300, review: 500 } as const;

/** Free slots and allowed actions change as time passes, without an event. */
export const CLOCK_REFETCH_INTERVAL_MS = 60_000;
