import { clamp, xor } from 'es-toolkit';
import { countDaysBetween, getUtcOffsetMinutes, type CalendarDate } from '../calendarDate';
import type { RoutineDay, RoutinePlan, RoutineStep } from '../entities';

export const ROUTINE_WEEK_COUNT = 4;
export const DAYS_PER_WEEK = 7;

/** Returns the 1-based week of the plan that contains `date`. */
export function getRoutineWeek(plan: RoutinePlan, date: CalendarDate): number {
  const week = Math.floor(countDaysBetween(plan.startDate, date) / DAYS_PER_WEEK) + 1;
  return clamp(week, 1, ROUTINE_WEEK_COUNT);
}

export function getVisibleSteps(plan: RoutinePlan, date: CalendarDate): RoutineStep[] {
  const week = getRoutineWeek(plan, date);
  return plan.steps.filter(step => step.unlockWeek <= week);
}

/** Returns next week's step and the days until it unlocks, or null in the last week. */
export function getNextUnlock(
  plan: RoutinePlan,
  date: CalendarDate,
): { step: RoutineStep; dayCount: number } | null {
  const week = getRoutineWeek(plan, date);
  const step = plan.steps.find(({ unlockWeek }) => unlockWeek === week + 1);
  const dayCount = week * DAYS_PER_WEEK - countDaysBetween(plan.startDate, date);
  return step ? { step, dayCount } : null;
}

export function createRoutineDay(
  plan: RoutinePlan,
  date: CalendarDate,
  stepIds: string[],
): RoutineDay {
  return {
    stepIds,
    utcOffsetMinutes: getUtcOffsetMinutes(date),
    isComplete: getVisibleSteps(plan, date).every(step => stepIds.includes(step.id)),
  };
}

export function toggleStepId(day: RoutineDay | undefined, stepId: string): string[] {
  return xor(day?.stepIds ?? [], [stepId]);
}
