import type { Analysis } from '../domain/entities';
import { selectLatestAnalysis } from '../store/selectors';
import { useAppSelector } from './useStore';

/** Omits `steps`, the only part that changes, so that a tick does not render the caller. */
export type AnalysisReading = Omit<Analysis, 'steps'>;

export function useLatestAnalysis(): AnalysisReading | undefined {
  return useAppSelector(selectLatestAnalysis, (previous, next) => previous?.id === next?.id);
}
