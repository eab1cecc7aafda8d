import { nanoid } from '@reduxjs/toolkit';
import { getCalendarDate, getMonthId, type CalendarDate } from '../domain/calendarDate';
import type { Analysis, RoutineDay } from '../domain/entities';
import { buildRoutineSteps } from '../domain/routine/buildRoutineSteps';
import { createRoutineDay, toggleStepId } from '../domain/routine/schedule';
import { SINGLETON_ID } from './persistence/collections';
import { updateRecord } from './persistence/recordThunks';
import { selectRoutineDay, selectRoutinePlan } from './selectors';
import type { AppThunk } from './types';

function updateTicks(
  date: CalendarDate,
  getStepIds: (day: RoutineDay | undefined) => string[],
): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      updateRecord('tickMonths', getMonthId(date), month => {
        const plan = selectRoutinePlan(getState());
        return (
          plan && { ...month, [date]: createRoutineDay(plan, date, getStepIds(month?.[date])) }
        );
      }),
    );
}

/** Returns whether the day is complete afterwards. */
export function toggleRoutineStep(stepId: string, date: CalendarDate): AppThunk<boolean> {
  return async (dispatch, getState) => {
    await dispatch(updateTicks(date, day => toggleStepId(day, stepId)));
    return selectRoutineDay(getState(), date)?.isComplete ?? false;
  };
}

/** Builds the plan from `analysis`. An existing plan keeps its start date, and so its week. */
export function buildRoutinePlan(analysis: Analysis): AppThunk {
  return async (dispatch, getState) => {
    const today = getCalendarDate(new Date());
    await dispatch(
      updateRecord('routinePlan', SINGLETON_ID, previous => ({
        id: nanoid(),
        startDate: previous?.startDate ?? today,
        analysisId: analysis.id,
        steps: buildRoutineSteps(analysis),
      })),
    );
    // Today's ticks may cover all of the new steps. A day that is already complete stays complete.
    if (selectRoutineDay(getState(), today)?.isComplete === false) {
      await dispatch(updateTicks(today, day => day?.stepIds ?? []));
    }
  };
}
