import { orderBy } from 'es-toolkit';
import type { GarmentCategory } from '../../../contract/analyze';
import type { Color } from '../../../contract/color';
import type { ClosetItem } from '../entities';
import { describeGarment } from './closetItem';
import {
  areColorsSimilar,
  createGarmentColor,
  getHarmony,
  type GarmentColor,
} from './colorHarmony';
import {
  getGarments,
  getOutfitPairs,
  isOutfitPair,
  type Garment,
  type OutfitPair,
} from './garment';

const SUGGESTED_CATEGORIES = [
  'top',
  'outerwear',
  'trousers',
  'shoes',
] as const satisfies GarmentCategory[];
export type SuggestedCategory = (typeof SUGGESTED_CATEGORIES)[number];

export interface AddNextSuggestion {
  id: string;
  description: string;
  colorHex: string;
  category: SuggestedCategory;
  newOutfitCount: number;
  /** True when the closet has nothing in `category`. */
  isMissingCategory: boolean;
}

const MAX_SUGGESTION_COUNTS: Record<SuggestedCategory, number> = {
  top: 2,
  outerwear: 2,
  trousers: 2,
  shoes: 1,
};

/** Counts the pairs that the piece would form, plus the top-and-bottom pairs it could be added to. */
function countNewOutfits(
  piece: { category: SuggestedCategory; color: GarmentColor },
  garments: Garment[],
  pairs: OutfitPair[],
): number {
  const pairCount = garments.filter(
    owned => isOutfitPair(piece, owned) || isOutfitPair(owned, piece),
  ).length;
  if (piece.category === 'top' || piece.category === 'trousers') {
    return pairCount;
  }
  const matches = new Set(
    garments.filter(owned => getHarmony(owned.color, piece.color) !== 'clash'),
  );
  const extendedPairs = pairs.filter(
    ({ lead, partner }) => lead.category === 'top' && matches.has(lead) && matches.has(partner),
  );
  return pairCount + extendedPairs.length;
}

/** Suggests one piece in each of `bestColors` that the closet lacks, most useful first. */
export function suggestAdditions(items: ClosetItem[], bestColors: Color[]): AddNextSuggestion[] {
  const garments = getGarments(items);
  const pairs = getOutfitPairs(garments);
  const candidates = SUGGESTED_CATEGORIES.flatMap(category => {
    const ownedGarments = garments.filter(garment => garment.category === category);
    return bestColors
      .map(bestColor => ({ hex: bestColor.hex, color: createGarmentColor(bestColor) }))
      .filter(({ color }) => !ownedGarments.some(owned => areColorsSimilar(owned.color, color)))
      .map(({ hex, color }) => ({
        id: `${category}/${hex}`,
        description: describeGarment(color.name, category),
        colorHex: hex,
        category,
        newOutfitCount: countNewOutfits({ category, color }, garments, pairs),
        isMissingCategory: ownedGarments.length === 0,
      }));
  }).filter(candidate => candidate.newOutfitCount > 0);

  const suggestions: AddNextSuggestion[] = [];
  for (const candidate of orderBy(
    candidates,
    ['isMissingCategory', 'newOutfitCount'],
    ['desc', 'desc'],
  )) {
    const categoryCount = suggestions.filter(
      ({ category }) => category === candidate.category,
    ).length;
    const isColorUsed = suggestions.some(({ colorHex }) => colorHex === candidate.colorHex);
    if (categoryCount < MAX_SUGGESTION_COUNTS[candidate.category] && !isColorUsed) {
      suggestions.push(candidate);
    }
  }
  return suggestions;
}
