import { useEffect } from 'react';
import { showErrorToast } from '../components/Toast';
import { removeObsoleteJobs, resumeJobs } from '../store/jobs/jobRunner';
import { selectIsOnline } from '../store/selectors';
import { useAppDispatch, useAppSelector } from './useStore';

export function useJobResumption(): void {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  useEffect(() => {
    dispatch(isOnline ? resumeJobs() : removeObsoleteJobs()).catch(showErrorToast);
  }, [dispatch, isOnline]);
}
