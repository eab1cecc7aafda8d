import { useEffect } from 'react';
import { showErrorToast } from '../components/Toast';
import type { JobInput } from '../domain/job';
import type { Problem } from '../domain/problem';
import { dismissJob, retryJob, startJob } from '../store/jobs/jobRunner';
import { selectJob } from '../store/selectors';
import { problemsCleared } from '../store/sessionSlice';
import { useAppDispatch, useAppSelector } from './useStore';

export interface JobControls {
  isPending: boolean;
  problem: Problem | undefined;
  start(input: JobInput): void;
  /** Present while the last attempt can be repeated without a second charge. */
  retry: (() => void) | undefined;
  /** Gives up a failed job. */
  dismiss(): void;
  clearProblem(): void;
}

/** Connects a screen to the job under `jobKey`. The job outlives the screen; its message does not. */
export function useJob(jobKey: string): JobControls {
  const dispatch = useAppDispatch();
  const job = useAppSelector(state => selectJob(state, jobKey));
  const problem = useAppSelector(state => state.session.problems[jobKey]);

  useEffect(() => () => void dispatch(problemsCleared([jobKey])), [dispatch, jobKey]);

  return {
    isPending: job?.status === 'pending',
    problem,
    start: input => void dispatch(startJob(input)).catch(showErrorToast),
    retry:
      job?.status === 'failed'
        ? () => void dispatch(retryJob(job)).catch(showErrorToast)
        : undefined,
    dismiss: () => void (job && dispatch(dismissJob(job)).catch(showErrorToast)),
    clearProblem: () => void dispatch(problemsCleared([jobKey])),
  };
}
