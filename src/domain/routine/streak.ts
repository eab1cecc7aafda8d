import { countDaysBetween, type CalendarDate } from '../calendarDate';

export interface Streak {
  current: number;
  best: number;
  lastCompleteDate: CalendarDate | null;
}

/**
 * Derives the streak from the complete days. An incomplete `today` does not end it, and neither
 * does a complete day after `today`, which occurs after travelling west.
 */
export function getStreak(completeDates: CalendarDate[], today: CalendarDate): Streak {
  let runLength = 0;
  let best = 0;
  let lastCompleteDate: CalendarDate | null = null;
  for (const date of [...completeDates].sort()) {
    const isConsecutive =
      lastCompleteDate !== null && countDaysBetween(lastCompleteDate, date) === 1;
    runLength = isConsecutive ? runLength + 1 : 1;
    best = Math.max(best, runLength);
    lastCompleteDate = date;
  }
  const isActive = lastCompleteDate !== null && countDaysBetween(lastCompleteDate, today) <= 1;
  return { current: isActive ? runLength : 0, best, lastCompleteDate };
}
