export const MS_PER_WEEK = 7 * 24 * 60 * 60 * 1000;

/** A Monday at 00:00 UTC, so that whole weeks since it are ISO weeks. */
export const FIRST_MONDAY_MS = Date.UTC(1970, 0, 5);
