import { sum, sumBy } from 'es-toolkit';
import type { Color, Palette, Undertone } from '../../../contract/color';
import { getDeltaE2000, type Lab } from '../imaging/color';
import { clamp } from '../imaging/math';
import { convertHexToLab, NAMED_COLORS } from './namedColors';

// Gaussian kernel widths, in CIEDE2000 units.
const PALETTE_KERNEL_WIDTH = 13;
const TEMPERATURE_KERNEL_WIDTH = 8;

const TEMPERATURE_SCORES_BY_UNDERTONE: Record<Undertone, Record<Undertone, number>> = {
  warm: { warm: 0.4, neutral: 0, cool: -0.5 },
  cool: { warm: -0.5, neutral: 0.1, cool: 0.4 },
  neutral: { warm: 0.05, neutral: 0.25, cool: 0.05 },
};

/** Returns how well `lab` suits `palette`, from -1 to 1. It is continuous in `lab`. */
export function scoreColor(lab: Lab, { undertone, bestColors, cautionColors }: Palette): number {
  const weights = NAMED_COLORS.map(color =>
    getSimilarity(lab, color.lab, TEMPERATURE_KERNEL_WIDTH),
  );
  const scores = TEMPERATURE_SCORES_BY_UNDERTONE[undertone];
  const temperatureScore =
    sumBy(NAMED_COLORS, ({ temperature }, index) => weights[index] * scores[temperature]) /
    sum(weights);
  return clamp(
    temperatureScore + getMaxSimilarity(lab, bestColors) - getMaxSimilarity(lab, cautionColors),
    -1,
    1,
  );
}

function getMaxSimilarity(lab: Lab, colors: Color[]): number {
  return Math.max(
    ...colors.map(({ hex }) => getSimilarity(lab, convertHexToLab(hex), PALETTE_KERNEL_WIDTH)),
  );
}

function getSimilarity(first: Lab, second: Lab, kernelWidth: number): number {
  return Math.exp(-((getDeltaE2000(first, second) / kernelWidth) ** 2));
}
