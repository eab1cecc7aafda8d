import { sortBy, sumBy } from 'es-toolkit';
import type { SelfieAnalysis } from '../../../../contract/analyze';
import type { Palette } from '../../../../contract/color';
import { clamp, lerp } from '../../imaging/math';
import {
  BEST_COLOR_PLACEHOLDER,
  GLOW_FACTOR_IDS,
  GLOW_FACTORS,
  type GlowFactorId,
} from './glowFactors';
import type { GlowMeasurements } from './measureGlow';
import skinLightnessTrends from './skinLightnessTrends.json';

const MIN_SCORE = 25;
const MAX_SCORE = 100;
const STEP_COUNT = 4;

export function scoreGlow(
  measurements: GlowMeasurements,
  skinLightness: number,
  { bestColors }: Palette,
): Pick<SelfieAnalysis, 'glowLevel' | 'glowFactors' | 'steps'> {
  const factors = GLOW_FACTOR_IDS.flatMap(id => {
    const value = measurements[id];
    return value === null
      ? []
      : { id, ...GLOW_FACTORS[id], score: scoreFactor(id, value, skinLightness) };
  });
  const weakestFirst = sortBy(
    GLOW_FACTOR_IDS.map(id => ({
      id,
      score: factors.find(factor => factor.id === id)?.score ?? Infinity,
    })),
    ['score'],
  );
  return {
    glowLevel: Math.round(
      sumBy(factors, ({ score, weight }) => score * weight) /
        sumBy(factors, ({ weight }) => weight),
    ),
    glowFactors: factors.map(({ id, label, score }) => ({ id, label, score: Math.round(score) })),
    steps: weakestFirst.slice(0, STEP_COUNT).map(({ id }) => ({
      id,
      text: GLOW_FACTORS[id].step.replace(BEST_COLOR_PLACEHOLDER, bestColors[0].name.toLowerCase()),
    })),
  };
}

/** Removes the part of `value` that skin lightness predicts: deep skin shows more shine, for one. */
function scoreFactor(id: GlowFactorId, value: number, skinLightness: number): number {
  const { meanLightness, minLightness, maxLightness, slopes } = skinLightnessTrends;
  const { worstValue, bestValue } = GLOW_FACTORS[id];
  const adjustedValue =
    value - slopes[id] * (clamp(skinLightness, minLightness, maxLightness) - meanLightness);
  return lerp(MIN_SCORE, MAX_SCORE, clamp((adjustedValue - worstValue) / (bestValue - worstValue)));
}
