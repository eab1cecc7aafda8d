import { compact, partition, uniqBy, zip } from 'es-toolkit';
import type { HairCut, HairLength, HairTexture } from '../../contract/catalog';
import type { FaceShape } from '../../contract/faceShape';

const SUGGESTED_CUT_COUNT = 8;
const CM_PER_INCH = 2.54;
const EIGHTH_GLYPHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];
/** Lengths below this are rounded to an eighth of an inch, as clipper guards are; others to a half. */
const FINE_ROUNDING_LIMIT_INCHES = 2;

export interface CutFilter {
  list: HairCut['category'];
  length: HairLength | null;
  texture: HairTexture | null;
  isBarberOnly: boolean;
}

export function filterCuts(cuts: HairCut[], faceShape: FaceShape, filter: CutFilter): HairCut[] {
  if (filter.list === 'weekly') {
    return cuts.filter(cut => cut.category === 'weekly');
  }
  return cuts.filter(
    cut =>
      (filter.list === 'faceMatch'
        ? cut.shapes.includes(faceShape)
        : cut.category === 'trending') &&
      (filter.length === null || cut.length === filter.length) &&
      (filter.texture === null || cut.texture === filter.texture) &&
      (!filter.isBarberOnly || cut.isBarberCut),
  );
}

function getDistinctCuts(cuts: HairCut[]): HairCut[] {
  return uniqBy(cuts, ({ length, texture }) => `${length}/${texture}`);
}

/** Returns a few cuts for `faceShape`, alternating salon and barber cuts to assume no gender. */
export function suggestCuts(cuts: HairCut[], faceShape: FaceShape): HairCut[] {
  const [barberCuts, salonCuts] = partition(
    cuts.filter(cut => cut.shapes.includes(faceShape)),
    cut => cut.isBarberCut,
  );
  return compact(zip(getDistinctCuts(salonCuts), getDistinctCuts(barberCuts)).flat()).slice(
    0,
    SUGGESTED_CUT_COUNT,
  );
}

/** Formats a hair length in both units, as in "14 cm · 5½ in". */
export function formatHairLength(lengthCm: number): string {
  const inches = lengthCm / CM_PER_INCH;
  const eighthCount =
    inches < FINE_ROUNDING_LIMIT_INCHES ? Math.round(inches * 8) : Math.round(inches * 2) * 4;
  const inchText = `${Math.floor(eighthCount / 8) || ''}${EIGHTH_GLYPHS[eighthCount % 8]}` || '0';
  return `${Number(lengthCm.toFixed(1))} cm · ${inchText} in`;
}
