import { useSyncExternalStore } from 'react';
import { getCalendarDate, type CalendarDate } from '../domain/calendarDate';
import { subscribeToAppState } from './useIsAppActive';

/** Polling covers midnight, a changed clock and a changed time zone alike. */
const POLL_INTERVAL_MS = 5_000;

function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, POLL_INTERVAL_MS);
  const unsubscribe = subscribeToAppState(onChange);
  return () => {
    clearInterval(interval);
    unsubscribe();
  };
}

export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () => getCalendarDate(new Date()));
}
