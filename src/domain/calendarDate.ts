const DAY_MS = 24 * 60 * 60 * 1000;

/** A local calendar date as `yyyy-MM-dd`. Arithmetic on it is in UTC, which has no daylight saving. */
export type CalendarDate = string;

function formatUtcDate(timeMs: number): CalendarDate {
  return new Date(timeMs).toISOString().slice(0, 'yyyy-MM-dd'.length);
}

export function getCalendarDate(time: Date): CalendarDate {
  return formatUtcDate(Date.UTC(time.getFullYear(), time.getMonth(), time.getDate()));
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function getMonthId(date: CalendarDate): string {
  return date.slice(0, 'yyyy-MM'.length);
}

/** Returns how far the phone's current time zone is ahead of UTC on `date`. */
export function getUtcOffsetMinutes(date: CalendarDate): number {
  return 0 - new Date(date).getTimezoneOffset();
}
