import { minBy } from 'es-toolkit';
import type { BestLookAdvice } from '../../../../contract/bestLookAdvice';
import type { FaceShape } from '../../../../contract/faceShape';
import { HAIR_COLORS, type HairColorId } from '../../../../contract/hairColors';
import { getDeltaE2000, type Lab } from '../../imaging/color';
import { convertHexToLab } from '../../wardrobe/namedColors';
import type { Coloring } from '../coloring/measureColoring';
import { BROW_SHADES, LINER_SHADES, MAKEUP_SHADES } from './makeupShades';

/** Stands in for hair that the photo does not show. */
const DARK_BROWN_HAIR: Lab = { l: 17, a: 4, b: 6 };

// In CIELAB units.
const GRAY_HAIR = { minLightness: 40, maxChroma: 7 };
const RED_HAIR = { minRedness: 8, minRedToYellowRatio: 0.62 };
const RED_COLOR_IDS: HairColorId[] = ['copper', 'burgundy'];

interface Placements {
  brows: BestLookAdvice['brows']['shape'];
  eyes: BestLookAdvice['eyes']['placement'];
  cheeks: BestLookAdvice['cheeks']['placement'];
}

const PLACEMENTS_BY_SHAPE: Record<FaceShape, Placements> = {
  oval: { brows: 'softArch', eyes: 'lifted', cheeks: 'cheekbones' },
  round: { brows: 'highArch', eyes: 'lifted', cheeks: 'cheekbones' },
  square: { brows: 'softArch', eyes: 'lifted', cheeks: 'apples' },
  heart: { brows: 'softArch', eyes: 'extended', cheeks: 'apples' },
  oblong: { brows: 'straight', eyes: 'extended', cheeks: 'horizontal' },
  diamond: { brows: 'softArch', eyes: 'extended', cheeks: 'apples' },
};

export function createBestLookAdvice(
  faceShape: FaceShape,
  coloring: Coloring,
  hasShine: boolean,
): BestLookAdvice {
  const { undertone, depth } = coloring;
  const hair = coloring.hair ?? DARK_BROWN_HAIR;
  const placements = PLACEMENTS_BY_SHAPE[faceShape];
  const shades = MAKEUP_SHADES[undertone][depth];
  // A brow shade lighter than deep skin would look gray, whatever the hair's color.
  const browShade = BROW_SHADES.find(
    ({ maxHairLightness }) => depth === 'deep' || hair.l <= maxHairLightness,
  )!;
  return {
    base: { finish: hasShine ? 'matte' : 'satin' },
    brows: {
      color: undertone === 'warm' ? browShade.warm : browShade.ash,
      shape: placements.brows,
    },
    eyes: {
      shadowColor: shades.shadow,
      linerColor: LINER_SHADES[depth === 'deep' ? depth : undertone],
      placement: placements.eyes,
    },
    cheeks: { color: shades.blush, placement: placements.cheeks },
    lips: { naturalColor: shades.naturalLip, eveningColor: shades.eveningLip },
    hair: { faceShape, colorId: selectHairColor(hair, coloring) },
  };
}

/** Of the colors that suit the undertone, selects the nearest in the family of the person's hair. */
function selectHairColor(hair: Lab, { undertone }: Coloring): HairColorId {
  const isGray =
    hair.l > GRAY_HAIR.minLightness && Math.hypot(hair.a, hair.b) < GRAY_HAIR.maxChroma;
  const isRed = hair.a > RED_HAIR.minRedness && hair.a > RED_HAIR.minRedToYellowRatio * hair.b;
  const candidates = HAIR_COLORS.filter(
    ({ id, undertones }) =>
      (id === 'silver' ? isGray : undertones.includes(undertone)) &&
      (id === 'chestnut' || RED_COLOR_IDS.includes(id) === isRed),
  );
  return minBy(candidates, ({ hex }) => getDeltaE2000(convertHexToLab(hex), hair))!.id;
}
