import type { AnalysisReading } from '../domain/entities';
import { selectLatestAnalysis } from '../store/selectors';
import { useAppSelector } from './useStore';

/** Compares by id, so that ticking a step does not render the caller. */
export function useLatestAnalysis(): AnalysisReading | undefined {
  return useAppSelector(selectLatestAnalysis, (previous, next) => previous?.id === next?.id);
}
