import type { NudityScores } from '../vision/mobileNet';

const MAX_EXPLICIT_PROBABILITY = 0.5;

/** The `sexy` class is left out, since it covers ordinary summer clothes. */
export function isNude({ porn, hentai }: NudityScores): boolean {
  const explicitProbability = porn + hentai;
  return Number.isNaN(explicitProbability) || explicitProbability > MAX_EXPLICIT_PROBABILITY;
}
