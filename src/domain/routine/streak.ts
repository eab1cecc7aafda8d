import { sortBy } from 'es-toolkit';
import { countDaysBetween, type CalendarDate } from '../calendarDate';

export interface Streak {
  current: number;
  best: number;
  lastCompleteDate: CalendarDate | null;
}

export interface LocalDay {
  date: CalendarDate;
  utcOffsetMinutes: number;
}

/** A journey that sets the clock this far ahead, as across the date line, can skip a whole date. */
const DATE_SKIP_MIN_OFFSET_MINUTES = 12 * 60;

function hasNoMissedDay(earlier: LocalDay | undefined, later: LocalDay): boolean {
  if (!earlier) return false;
  const canSkipDate =
    later.utcOffsetMinutes - earlier.utcOffsetMinutes >= DATE_SKIP_MIN_OFFSET_MINUTES;
  return countDaysBetween(earlier.date, later.date) <= (canSkipDate ? 2 : 1);
}

/**
 * Derives the streak from the complete days. An incomplete `today` does not end it, and neither
 * does a complete day after `today`, which occurs when the clock is set back.
 */
export function getStreak(completeDays: LocalDay[], today: LocalDay): Streak {
  let runLength = 0;
  let best = 0;
  let lastDay: LocalDay | undefined;
  for (const day of sortBy(completeDays, ['date'])) {
    runLength = hasNoMissedDay(lastDay, day) ? runLength + 1 : 1;
    best = Math.max(best, runLength);
    lastDay = day;
  }
  return {
    current: hasNoMissedDay(lastDay, today) ? runLength : 0,
    best,
    lastCompleteDate: lastDay?.date ?? null,
  };
}
