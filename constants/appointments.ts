/** In code points, as the server counts them. */
export const maxTextLengths = { note: 500, reason: 300, review: 500 } as const;

/** Free slots and allowed actions change as time passes, without an event. */
export const clockRefetchIntervalMs = 60_000;
