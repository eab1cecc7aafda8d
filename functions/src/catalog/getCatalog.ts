import type { Catalog, HairCut } from '../../../contract/catalog';
import { faceShapeSchema } from '../../../contract/faceShape';
import { HAIR_COLORS } from '../../../contract/hairColors';
import { FIRST_MONDAY_MS, MS_PER_WEEK } from '../../../contract/week';
import { ALL_CUTS } from './allCuts';
import type { Cut, Season } from './Cut';
import { getCutLength, TEXTURE_FAMILIES } from './cutAttributes';

/** A prime above the number of cuts: the rotation visits each cut, and skips between families. */
const ROTATION_STRIDE = 101;
/** The meteorological seasons of the northern hemisphere, from December. */
const SEASONS: Season[] = ['winter', 'spring', 'summer', 'autumn'];

function getWeeklyCut(now: Date): Cut {
  const weekIndex = Math.floor((now.getTime() - FIRST_MONDAY_MS) / MS_PER_WEEK);
  return ALL_CUTS[(weekIndex * ROTATION_STRIDE) % ALL_CUTS.length];
}

function getSeason(now: Date): Season {
  return SEASONS[Math.floor((now.getUTCMonth() + 1) / 3) % SEASONS.length];
}

function getCategory(cut: Cut, now: Date): HairCut['category'] {
  if (cut === getWeeklyCut(now)) return 'weekly';
  return cut.trendingSeason === getSeason(now) ? 'trending' : 'faceMatch';
}

export function getCatalog(now: Date): Catalog {
  const cuts = ALL_CUTS.map(cut => ({
    id: cut.id,
    name: cut.name,
    category: getCategory(cut, now),
    shapes: faceShapeSchema.options.filter(shape => shape in cut.reasons),
    reasons: cut.reasons,
    length: getCutLength(cut),
    texture: TEXTURE_FAMILIES[cut.textureId],
    isBarberCut: cut.isBarberCut ?? false,
  }));
  return { cuts, colors: HAIR_COLORS };
}
