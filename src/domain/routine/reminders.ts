import { addWeeks } from 'date-fns/addWeeks';
import { set } from 'date-fns/set';
import { setDay } from 'date-fns/setDay';

export interface WeeklyReminder {
  /** Constant for a weekday, so that scheduling again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  firstTime: Date;
}

const REMINDERS = [
  {
    id: 'routine-monday',
    weekday: 1,
    title: 'A fresh week',
    body: 'Your routine is here whenever you have two minutes.',
  },
  {
    id: 'routine-wednesday',
    weekday: 3,
    title: 'A moment for you',
    body: 'A few small steps, if today has room for them.',
  },
  {
    id: 'routine-friday',
    weekday: 5,
    title: 'Ease into the weekend',
    body: 'Your routine is ready when you are.',
  },
];

/** Returns `day` at the local time `time`, which is `HH:mm`. */
export function setTimeOfDay(day: Date, time: string): Date {
  const [hours, minutes] = time.split(':').map(Number);
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
}

export function getWeeklyReminders(reminderTime: string, now: Date): WeeklyReminder[] {
  return REMINDERS.map(({ weekday, ...content }) => {
    const timeThisWeek = setTimeOfDay(setDay(now, weekday), reminderTime);
    return { ...content, firstTime: timeThisWeek > now ? timeThisWeek : addWeeks(timeThisWeek, 1) };
  });
}
