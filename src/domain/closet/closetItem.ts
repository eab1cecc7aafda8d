import { capitalize } from 'es-toolkit';
import type { GarmentCategory } from '../../../contract/analyze';
import type { ClosetItem } from '../entities';

export const MAX_CLOSET_ITEM_COUNT = 200;
export const MAX_LABEL_LENGTH = 60;

export const CATEGORY_LABELS: Record<GarmentCategory, string> = {
  top: 'Top',
  outerwear: 'Jacket',
  dress: 'Dress',
  trousers: 'Trousers',
  shorts: 'Shorts',
  skirt: 'Skirt',
  shoes: 'Shoes',
  accessory: 'Accessory',
  outfit: 'Outfit',
};

export function describeGarment(colorName: string, category: GarmentCategory): string {
  return capitalize(`${colorName} ${CATEGORY_LABELS[category]}`);
}

/** Returns the user's label, or else a description from the wardrobe check. */
export function getItemName({ label, category, dominantColors: [color] }: ClosetItem): string {
  if (label) return label;
  if (!category) return 'New piece';
  return color ? describeGarment(color.name, category) : CATEGORY_LABELS[category];
}

/** Returns whether `item` is unchecked, or was checked against other colors than the latest. */
export function needsCheck(item: ClosetItem, latestAnalysisId: string | undefined): boolean {
  return item.checkedAgainstAnalysisId !== latestAnalysisId;
}

export function canTryOn({ category }: ClosetItem): boolean {
  return category !== 'shoes' && category !== 'accessory';
}
