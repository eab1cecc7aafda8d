import { nanoid } from '@reduxjs/toolkit';
import { delay } from 'es-toolkit';
import { RATE_LIMITS } from '../../contract/allowance';
import type { GarmentCategory } from '../../contract/analyze';
import { getProblem, isRetryable, ProblemError, type Problem } from '../domain/problem';
import { startJob } from './jobs/jobRunner';
import { createRecordWithFiles, updateRecord } from './persistence/recordThunks';
import { createThumbnail, normalizePhoto } from './photoThunks';
import { selectClosetCapacity, selectUncheckedItems } from './selectors';
import { closetProgressChanged, type ClosetTask } from './sessionSlice';
import type { AppThunk } from './types';

/** Leaves a fifth of the server's rate limit for scans and single checks. */
const CHECK_INTERVAL_MS = 60_000 / (0.8 * RATE_LIMITS.analyzePerMinute);

function reportProgress(
  task: ClosetTask,
  doneCount: number,
  totalCount: number,
): ReturnType<typeof closetProgressChanged> {
  return closetProgressChanged({ task, progress: { doneCount, totalCount } });
}

/** Returns the id of the new item. */
export function addClosetItem(uri: string): AppThunk<string> {
  return async (dispatch, getState, { services, abortController: { signal } }) => {
    const { base64, aspectRatio } = await normalizePhoto(services, uri, 'garment');
    if (selectClosetCapacity(getState()) <= 0) {
      throw new ProblemError('closet_full');
    }
    const id = nanoid();
    await dispatch(
      createRecordWithFiles('closetItems', id, signal, async saveFile => {
        const imagePath = await saveFile('closet', base64);
        return {
          id,
          imagePath,
          thumbnailPath: await saveFile('closet', await createThumbnail(services, imagePath)),
          aspectRatio,
          label: null,
          addedAt: new Date().toISOString(),
          verdict: null,
          tweak: null,
          checkedAgainstAnalysisId: null,
          category: null,
          isCategoryCorrected: false,
          dominantColors: [],
        };
      }),
    );
    return id;
  };
}

/** Adds each photo that can be added, and returns a problem for each of the others. */
export function addClosetItems(uris: string[]): AppThunk<Problem[]> {
  return async (dispatch, _getState, { abortController: { signal } }) => {
    const problems: Problem[] = [];
    for (const [index, uri] of uris.entries()) {
      if (signal.aborted) break;
      dispatch(reportProgress('import', index, uris.length));
      try {
        await dispatch(addClosetItem(uri));
      } catch (error) {
        problems.push(getProblem(error));
      }
    }
    dispatch(closetProgressChanged({ task: 'import' }));
    return problems;
  };
}

export function setItemLabel(itemId: string, label: string): AppThunk {
  return updateRecord(
    'closetItems',
    itemId,
    item => item && { ...item, label: label.trim() || null },
  );
}

/** The verdict depends on the category, so a correction makes it stale. */
export function correctItemCategory(itemId: string, category: GarmentCategory): AppThunk {
  return updateRecord(
    'closetItems',
    itemId,
    item =>
      item && { ...item, category, isCategoryCorrected: true, checkedAgainstAnalysisId: null },
  );
}

/**
 * Checks every unchecked item in turn. Returns the number of photos that the server refused, and
 * rejects at the first failure that the remaining items would meet too.
 */
export function checkAllItems(): AppThunk<number> {
  return async (dispatch, getState, { abortController: { signal } }) => {
    const items = selectUncheckedItems(getState());
    let refusedCount = 0;
    try {
      for (const [index, { id: itemId }] of items.entries()) {
        if (signal.aborted) break;
        if (!selectUncheckedItems(getState()).some(({ id }) => id === itemId)) continue;
        dispatch(reportProgress('check', index, items.length));
        const isLast = index === items.length - 1;
        const [outcome] = await Promise.all([
          dispatch(startJob({ kind: 'wardrobeCheck', itemId })),
          delay(isLast ? 0 : CHECK_INTERVAL_MS),
        ]);
        if (outcome?.status !== 'failed') continue;
        if (
          isRetryable(outcome.problem) ||
          ['subscription_required', 'rate_limited'].includes(outcome.problem.code)
        ) {
          throw new ProblemError(outcome.problem.code);
        }
        refusedCount += 1;
      }
      return refusedCount;
    } finally {
      dispatch(closetProgressChanged({ task: 'check' }));
    }
  };
}
