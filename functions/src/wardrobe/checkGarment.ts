import { maxBy, sumBy } from 'es-toolkit';
import type { GarmentCategory, Verdict, WardrobeCheck } from '../../../contract/analyze';
import type { Palette } from '../../../contract/color';
import { convertLabToRgb, formatHexColor } from '../imaging/color';
import type { RgbImage } from '../imaging/image';
import { classifyGarment } from './classifyGarment';
import { extractGarment } from './extractGarment';
import { findDominantColors } from './findDominantColors';
import { findColorName } from './namedColors';
import { scoreColor } from './scoreColor';
import { writeTweak } from './writeTweak';

const MIN_SUITS_SCORE = 0.35;
const MAX_AVOID_SCORE = -0.35;

/** How much a poor color matters, by the garment's distance from the face. */
const FACE_PROXIMITY: Record<GarmentCategory, number> = {
  top: 1,
  outerwear: 1,
  dress: 1,
  outfit: 1,
  accessory: 0.8,
  trousers: 0.4,
  shorts: 0.4,
  skirt: 0.4,
  shoes: 0.3,
};

export async function checkGarment(
  photo: RgbImage,
  palette: Palette,
  correctedCategory?: GarmentCategory,
): Promise<WardrobeCheck> {
  const garment = await extractGarment(photo, correctedCategory);
  const category =
    correctedCategory ?? (garment.source === 'worn' ? 'outfit' : classifyGarment(garment));
  const colors = findDominantColors(photo, garment.mask).map(color => ({
    ...color,
    weightedScore: color.prominence * scoreColor(color.lab, palette),
  }));
  const score =
    sumBy(colors, ({ weightedScore }) => weightedScore) /
    sumBy(colors, ({ prominence }) => prominence);
  const verdict = getVerdict(score, category);
  const decisiveColor = maxBy(colors, ({ prominence, weightedScore }) =>
    verdict === 'neutral' ? prominence : weightedScore * score,
  )!;
  return {
    verdict,
    category,
    tweak: writeTweak(category, verdict, decisiveColor.lab, palette),
    dominantColors: colors.map(({ lab }) => ({
      name: findColorName(lab),
      hex: formatHexColor(convertLabToRgb(lab)),
    })),
  };
}

function getVerdict(score: number, category: GarmentCategory): Verdict {
  if (score >= MIN_SUITS_SCORE) return 'suits';
  return score * FACE_PROXIMITY[category] <= MAX_AVOID_SCORE ? 'avoid' : 'neutral';
}
