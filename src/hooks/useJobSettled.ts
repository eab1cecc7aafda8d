import { addListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import type { Job, JobOutcome } from '../domain/job';
import { jobSettled } from '../store/sessionSlice';
import { useAppDispatch } from './useStore';

export function useJobSettled(listener: (job: Job, outcome: JobOutcome) => void): void {
  const dispatch = useAppDispatch();
  const onSettled = useEffectEvent(listener);
  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: jobSettled,
          effect: ({ payload }) => onSettled(payload.job, payload.outcome),
        }),
      ),
    [dispatch],
  );
}
