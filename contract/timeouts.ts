export const CLIENT_TIMEOUT_MS = 60_000;

/** Shorter than CLIENT_TIMEOUT_MS, so that a charged result can still reach the client. */
export const SERVER_DEADLINE_MS = 45_000;
