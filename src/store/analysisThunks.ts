import type { GlowStep } from '../domain/entities';
import { updateRecord } from './persistence/recordThunks';
import type { AppThunk } from './types';

function toggleStep(step: GlowStep): GlowStep {
  return { ...step, done: !step.done, doneAt: step.done ? null : new Date().toISOString() };
}

export function toggleGlowStep(analysisId: string, stepId: string): AppThunk {
  return updateRecord(
    'analyses',
    analysisId,
    analysis =>
      analysis && {
        ...analysis,
        steps: analysis.steps.map(step => (step.id === stepId ? toggleStep(step) : step)),
      },
  );
}
