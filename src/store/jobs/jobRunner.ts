import { isEqual } from 'es-toolkit';
import {
  getJobKey,
  isJobExpired,
  type Job,
  type JobInput,
  type JobOutcome,
} from '../../domain/job';
import { getProblem, isRetryable } from '../../domain/problem';
import { removeRecord, updateRecord } from '../persistence/recordThunks';
import { recordRemoved, recordSaved } from '../recordsSlice';
import { selectJob } from '../selectors';
import { jobSettled, problemsCleared } from '../sessionSlice';
import type { AppThunk } from '../types';
import { runAnalysis } from './runAnalysis';
import { runGeneration } from './runGeneration';
import { runWardrobeCheck } from './runWardrobeCheck';

function runRequest({ id, input }: Job, signal: AbortSignal): AppThunk<JobOutcome> {
  switch (input.kind) {
    case 'analysis':
      return runAnalysis(id, input, signal);
    case 'wardrobeCheck':
      return runWardrobeCheck(id, input, signal);
    default:
      return runGeneration(id, input, signal);
  }
}

/**
 * Keeps a job that may have been charged, so that a retry repeats its id, and removes any other.
 * If the write fails, only the state changes; the next launch then repeats the request uncharged.
 */
function settleJob(job: Job, outcome: JobOutcome): AppThunk {
  return async dispatch => {
    dispatch(jobSettled({ job, outcome }));
    const reference = { collection: 'jobs', id: job.id } as const;
    if (
      outcome.status === 'failed' &&
      isRetryable(outcome.problem) &&
      job.input.kind !== 'wardrobeCheck'
    ) {
      const record: Job = { ...job, status: 'failed' };
      await dispatch(updateRecord('jobs', job.id, stored => stored && record)).catch(() =>
        dispatch(recordSaved({ ...reference, record })),
      );
    } else {
      await dispatch(removeRecord('jobs', job.id)).catch(() => dispatch(recordRemoved(reference)));
    }
  };
}

/** Returns null if the job is already running or is aborted. */
function runJob(job: Job): AppThunk<JobOutcome | null> {
  return async (dispatch, _getState, { abortController: { signal }, runningJobIds }) => {
    if (runningJobIds.has(job.id)) return null;
    runningJobIds.add(job.id);
    dispatch(problemsCleared([getJobKey(job.input)]));
    try {
      const outcome = await dispatch(runRequest(job, signal)).catch(
        (error: unknown): JobOutcome => ({ status: 'failed', problem: getProblem(error) }),
      );
      if (signal.aborted) return null;
      await dispatch(settleJob(job, outcome));
      return outcome;
    } finally {
      runningJobIds.delete(job.id);
    }
  };
}

/** Repeats a failed job with the same `requestId`, which the server does not charge twice. */
export function retryJob(job: Job): AppThunk<JobOutcome | null> {
  return async dispatch => {
    await dispatch(
      updateRecord('jobs', job.id, stored => stored && { ...stored, status: 'pending' }),
    );
    return dispatch(runJob(job));
  };
}

/** Stores a job and runs it. Returns null if a job with the same key is pending. */
export function startJob(input: JobInput): AppThunk<JobOutcome | null> {
  return async (dispatch, getState, { services }) => {
    const jobKey = getJobKey(input);
    const previous = selectJob(getState(), jobKey);
    if (previous?.status === 'failed') {
      if (isEqual(previous.input, input)) {
        return dispatch(retryJob(previous));
      }
      await dispatch(dismissJob(previous));
    }
    const job: Job = {
      id: services.createUuid(),
      createdAt: new Date().toISOString(),
      status: 'pending',
      input,
    };
    // Tested inside the write lock, so that a double tap stores one job.
    await dispatch(
      updateRecord('jobs', job.id, () => (selectJob(getState(), jobKey) ? undefined : job)),
    );
    return getState().records.jobs[job.id] ? dispatch(runJob(job)) : null;
  };
}

export function dismissJob(job: Job): AppThunk {
  return async dispatch => {
    await dispatch(removeRecord('jobs', job.id));
    dispatch(problemsCleared([getJobKey(job.input)]));
  };
}

/** Removes the jobs that have expired, and those whose result was stored just before a kill. */
export function removeObsoleteJobs(): AppThunk {
  return async (dispatch, getState, { runningJobIds }) => {
    const { jobs, analyses, results } = getState().records;
    for (const job of Object.values(jobs)) {
      const isObsolete = job.id in analyses || job.id in results || isJobExpired(job, new Date());
      if (isObsolete && !runningJobIds.has(job.id)) {
        await dispatch(dismissJob(job));
      }
    }
  };
}

/** Runs the jobs that an earlier app run left pending. */
export function resumeJobs(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(removeObsoleteJobs());
    const pendingJobs = Object.values(getState().records.jobs).filter(
      job => job.status === 'pending',
    );
    await Promise.all(pendingJobs.map(job => dispatch(runJob(job))));
  };
}
