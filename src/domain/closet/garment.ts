import type { GarmentCategory, Verdict } from '../../../contract/analyze';
import type { ClosetItem } from '../entities';
import { createGarmentColor, getHarmony, type GarmentColor } from './colorHarmony';

/** A checked closet item, reduced to what outfit building needs. */
export interface Garment {
  id: string;
  category: GarmentCategory;
  color: GarmentColor;
  verdict: Verdict;
}

type GarmentStyle = Pick<Garment, 'category' | 'color'>;

/** For each category that leads an outfit, the categories that complete it. */
const PARTNER_CATEGORIES: Partial<Record<GarmentCategory, GarmentCategory[]>> = {
  top: ['trousers', 'shorts', 'skirt'],
  dress: ['outerwear', 'shoes', 'accessory'],
  outfit: ['outerwear', 'shoes', 'accessory'],
};

export function getGarments(items: ClosetItem[]): Garment[] {
  return items.flatMap(({ id, category, verdict, dominantColors: [color] }) =>
    category && verdict && color
      ? [{ id, category, verdict, color: createGarmentColor(color) }]
      : [],
  );
}

/** Returns whether `lead` and `partner` are a wearable outfit on their own. */
export function isOutfitPair(lead: GarmentStyle, partner: GarmentStyle): boolean {
  const isComplete = PARTNER_CATEGORIES[lead.category]?.includes(partner.category) ?? false;
  return isComplete && getHarmony(lead.color, partner.color) !== 'clash';
}

export interface OutfitPair {
  lead: Garment;
  partner: Garment;
}

export function getOutfitPairs(garments: Garment[]): OutfitPair[] {
  return garments.flatMap(lead =>
    garments.filter(partner => isOutfitPair(lead, partner)).map(partner => ({ lead, partner })),
  );
}
