import { capitalize, maxBy, meanBy } from 'es-toolkit';
import type { GarmentCategory, Verdict } from '../../../contract/analyze';
import type { ClosetItem } from '../entities';
import { getHarmony, HARMONY_SCORES } from './colorHarmony';
import { getGarments, getOutfitPairs, type Garment, type OutfitPair } from './garment';

export interface OutfitCombo {
  id: string;
  itemIds: string[];
  note: string;
}

type UseCounts = Map<Garment, number>;

export const MIN_COMBO_CLOSET_SIZE = 3;
const MAX_COMBO_COUNT = 30;
const MAX_COMBO_SIZE = 4;
/** Keeps a large closet's list from repeating its few best pieces. */
const MAX_PAIR_USES_PER_ITEM = 4;
const REUSE_PENALTY = 0.15;
const EXTRA_CATEGORIES: GarmentCategory[] = ['outerwear', 'shoes', 'accessory'];
const VERDICT_SCORES: Record<Verdict, number> = { suits: 0.4, neutral: 0, avoid: -0.6 };

function getHarmonyScore(first: Garment, second: Garment): number {
  return HARMONY_SCORES[getHarmony(first.color, second.color)];
}

function describeHarmony({ lead, partner }: OutfitPair): string {
  const [first, second] = [lead.color.name, partner.color.name];
  if (first === second) {
    return `${first} from top to bottom makes one long, clean line.`;
  }
  switch (getHarmony(lead.color, partner.color)) {
    case 'accent':
      return lead.color.isNeutral
        ? `${first} keeps things calm, so ${second} stands out.`
        : `${first} leads and ${second} grounds it.`;
    case 'neutralContrast':
      return `${first} against ${second} is crisp and easy to wear.`;
    case 'analogous':
      return `${first} and ${second} are neighbors on the color wheel.`;
    case 'complementary':
      return `${first} and ${second} are opposites that lift each other.`;
    default:
      return `${first} with ${second} makes a soft, tonal look.`;
  }
}

function writeNote(pair: OutfitPair): string {
  const note = capitalize(describeHarmony(pair));
  return pair.lead.verdict === 'suits' ? `${note} The color by your face suits you.` : note;
}

/** Adds the best jacket, shoes and accessory that clash with nothing in the outfit. */
function completeOutfit(pair: OutfitPair, garments: Garment[], useCounts: UseCounts): Garment[] {
  const outfit = [pair.lead, pair.partner];
  for (const category of EXTRA_CATEGORIES.filter(extra => extra !== pair.partner.category)) {
    const candidates = garments.filter(
      garment =>
        garment.category === category && outfit.every(worn => getHarmonyScore(worn, garment) > 0),
    );
    const extra = maxBy(
      candidates,
      garment =>
        meanBy(outfit, worn => getHarmonyScore(worn, garment)) +
        VERDICT_SCORES[garment.verdict] -
        REUSE_PENALTY * (useCounts.get(garment) ?? 0),
    );
    if (extra && outfit.length < MAX_COMBO_SIZE) {
      outfit.push(extra);
    }
  }
  return outfit;
}

function countUses(useCounts: UseCounts, garments: Garment[]): void {
  garments.forEach(garment => useCounts.set(garment, (useCounts.get(garment) ?? 0) + 1));
}

/** Orders pairs by score in rounds, so that each piece appears once before any appears twice. */
function selectPairs(garments: Garment[]): Set<OutfitPair> {
  const rankedPairs = getOutfitPairs(garments)
    .map(pair => ({
      pair,
      score: getHarmonyScore(pair.lead, pair.partner) + VERDICT_SCORES[pair.lead.verdict],
    }))
    .sort((first, second) => second.score - first.score);

  const selectedPairs = new Set<OutfitPair>();
  for (let round = 0; round < MAX_PAIR_USES_PER_ITEM; round += 1) {
    const usedGarments = new Set<Garment>();
    for (const { pair } of rankedPairs) {
      if (
        !selectedPairs.has(pair) &&
        !usedGarments.has(pair.lead) &&
        !usedGarments.has(pair.partner)
      ) {
        selectedPairs.add(pair);
        usedGarments.add(pair.lead).add(pair.partner);
      }
    }
  }
  return selectedPairs;
}

/** Builds outfits of 2 to 4 checked items. */
export function buildCombos(items: ClosetItem[]): OutfitCombo[] {
  if (items.length < MIN_COMBO_CLOSET_SIZE) {
    return [];
  }
  const garments = getGarments(items);
  const combos = new Map<string, OutfitCombo>();
  const useCounts: UseCounts = new Map();
  for (const pair of selectPairs(garments)) {
    if (combos.size === MAX_COMBO_COUNT) break;
    const outfit = completeOutfit(pair, garments, useCounts);
    const itemIds = outfit.map(garment => garment.id);
    // Two pairs around one dress can complete to the same outfit, which the id merges.
    const id = [...itemIds].sort().join('+');
    combos.set(id, { id, itemIds, note: writeNote(pair) });
    countUses(useCounts, outfit);
  }
  return [...combos.values()];
}
