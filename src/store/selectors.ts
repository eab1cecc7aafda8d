import { createSelector } from '@reduxjs/toolkit';
import { orderBy } from 'es-toolkit';
import type { Catalog } from '../../contract/catalog';
import { getMonthId, getUtcOffsetMinutes, type CalendarDate } from '../domain/calendarDate';
import { buildCombos } from '../domain/closet/buildCombos';
import { MAX_CLOSET_ITEM_COUNT, needsCheck } from '../domain/closet/closetItem';
import { suggestAdditions } from '../domain/closet/suggestAdditions';
import {
  DEFAULT_SETTINGS,
  type Analysis,
  type BodyPhoto,
  type GeneratedResult,
  type PhotoFile,
  type RoutineDay,
  type RoutinePlan,
  type Settings,
} from '../domain/entities';
import { getJobKey, type Job } from '../domain/job';
import { getStreak } from '../domain/routine/streak';
import { SINGLETON_ID } from './persistence/collections';
import type { RootState } from './types';

export function selectSettings(state: RootState): Settings {
  return state.records.settings[SINGLETON_ID] ?? DEFAULT_SETTINGS;
}

export function selectIsOnline(state: RootState): boolean {
  return state.session.connection === 'online';
}

export function selectCatalog(state: RootState): Catalog | undefined {
  return state.records.catalog[SINGLETON_ID];
}

function selectBodyPhoto(state: RootState): BodyPhoto | undefined {
  return state.records.bodyPhoto[SINGLETON_ID];
}

export function selectPersonPhoto(
  state: RootState,
  subject: 'selfie' | 'body',
): PhotoFile | undefined {
  return subject === 'body' ? selectBodyPhoto(state) : state.session.uploads.selfie;
}

/** Newest first, as are results and closet items. */
export const selectAnalyses = createSelector(
  (state: RootState) => state.records.analyses,
  analyses => orderBy(Object.values(analyses), ['createdAt'], ['desc']),
);

export function selectLatestAnalysis(state: RootState): Analysis | undefined {
  return selectAnalyses(state)[0];
}

/** Returns the glow level of `analysis` minus that of the one before it, or null for the first. */
export function selectGlowChange(
  state: RootState,
  analysis: Pick<Analysis, 'createdAt' | 'glowLevel'>,
): number | null {
  const previous = selectAnalyses(state).find(({ createdAt }) => createdAt < analysis.createdAt);
  return previous ? analysis.glowLevel - previous.glowLevel : null;
}

export const selectResults = createSelector(
  (state: RootState) => state.records.results,
  results => orderBy(Object.values(results), ['createdAt'], ['desc']),
);

export function selectResult(state: RootState, id: string): GeneratedResult | undefined {
  return state.records.results[id] ?? state.session.unsavedResults[id];
}

/** Returns the full-size source of `result` while it exists, and its thumbnail afterwards. */
export function selectSourcePath(state: RootState, result: GeneratedResult): string {
  const existingPaths = [state.session.uploads.selfie?.path, selectBodyPhoto(state)?.path];
  return existingPaths.includes(result.sourcePath) ? result.sourcePath : result.sourceThumbnailPath;
}

export const selectClosetItems = createSelector(
  (state: RootState) => state.records.closetItems,
  items => orderBy(Object.values(items), ['addedAt'], ['desc']),
);

/** Returns how many more items the closet can take. */
export function selectClosetCapacity(state: RootState): number {
  return MAX_CLOSET_ITEM_COUNT - selectClosetItems(state).length;
}

export function selectLatestAnalysisId(state: RootState): string | undefined {
  return selectLatestAnalysis(state)?.id;
}

export const selectUncheckedItems = createSelector(
  selectClosetItems,
  selectLatestAnalysisId,
  (items, analysisId) => items.filter(item => needsCheck(item, analysisId)),
);

export const selectCombos = createSelector(selectClosetItems, buildCombos);

export const selectSuggestions = createSelector(
  selectClosetItems,
  (state: RootState) => selectLatestAnalysis(state)?.bestColors,
  (items, bestColors) => suggestAdditions(items, bestColors ?? []),
);

export function selectRoutinePlan(state: RootState): RoutinePlan | undefined {
  return state.records.routinePlan[SINGLETON_ID];
}

export function selectRoutineDay(state: RootState, date: CalendarDate): RoutineDay | undefined {
  return state.records.tickMonths[getMonthId(date)]?.[date];
}

export const selectStreak = createSelector(
  (state: RootState) => state.records.tickMonths,
  (_state: RootState, today: CalendarDate) => today,
  (tickMonths, today) => {
    const days = Object.values(tickMonths).flatMap(month => Object.entries(month));
    return getStreak(
      days.filter(([, day]) => day.isComplete).map(([date, day]) => ({ ...day, date })),
      { date: today, utcOffsetMinutes: getUtcOffsetMinutes(today) },
    );
  },
);

export function selectJob(state: RootState, jobKey: string): Job | undefined {
  return Object.values(state.records.jobs).find(job => getJobKey(job.input) === jobKey);
}
