import { sortBy } from 'es-toolkit';
import type { Analysis, RoutineSlot, RoutineStep } from '../entities';
import { getBasicSteps, getStepTemplates } from './stepTemplates';

/** Week 1 has two steps in each slot; each later week adds one, in alternating slots. */
const UNLOCK_WEEKS: Record<RoutineSlot, number[]> = { morning: [1, 1, 2, 4], evening: [1, 1, 3] };
const UNMEASURED_FACTOR_SCORE = 100;

function getFactorScore({ glowFactors }: Analysis, factorId: string): number {
  return glowFactors.find(factor => factor.id === factorId)?.score ?? UNMEASURED_FACTOR_SCORE;
}

function buildSlotSteps(analysis: Analysis, slot: RoutineSlot): RoutineStep[] {
  const templates = sortBy(getStepTemplates(analysis)[slot], [
    template => getFactorScore(analysis, template.factorId),
  ]);
  return [getBasicSteps(analysis)[slot], ...templates].flatMap(({ id, text, reason }, index) => {
    const unlockWeek = UNLOCK_WEEKS[slot][index];
    return unlockWeek ? [{ id, slot, text, reason, unlockWeek }] : [];
  });
}

/** Builds the four weeks of steps. The weakest glow factors are addressed first. */
export function buildRoutineSteps(analysis: Analysis): RoutineStep[] {
  return [...buildSlotSteps(analysis, 'morning'), ...buildSlotSteps(analysis, 'evening')];
}
