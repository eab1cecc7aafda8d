import type { HairColor } from '../../../contract/hairColors';
import type { SalonCard } from '../../../contract/salonCard';
import type { BangsId, CombedGroom, Cut, DrapedGroom, RadialGroom, TextureId } from './Cut';

type CutCard = NonNullable<SalonCard['cut']>;
type Shape = Pick<CutCard, 'lengths' | 'layers' | 'bangs'>;

const BANGS_DESCRIPTIONS: Record<BangsId, string> = {
  blunt: 'Full and blunt, to the brows',
  wispy: 'Point-cut and airy, to the brows, longer at the temples',
  micro: 'Short, about a finger above the brows',
  curtain: 'Parted in the center, from the brows out to the cheekbones',
  side: 'Side-swept, from the brow down to the cheekbone',
};

const TEXTURE_DESCRIPTIONS: Record<TextureId, string> = {
  sleek: 'Straight and smooth',
  straight: 'Straight with natural movement',
  tousled: 'Tousled, with soft bends',
  wavy: 'Loose waves',
  setWaves: 'Set waves, brushed out',
  curly: 'Defined curls; lengths are measured dry, unstretched',
  coily: 'Natural coils; lengths are measured dry, unstretched',
  braids: 'Medium three-strand braids',
  twists: 'Two-strand twists',
  locs: 'Medium locs',
};

/** The CIELAB lightness at which each salon level from 2 to 10 begins. */
const LEVEL_MIN_LIGHTNESS = [12, 16, 20, 26, 35, 41, 54, 66, 73];
/** Permanent color lifts natural hair by this many levels without a lightener. */
const MAX_LIFT_WITHOUT_LIGHTENER = 2;

function describeDrapedShape({
  lengthCm,
  layeringCm = 0,
  frontExtraCm = 0,
  partingCm,
  bangs,
}: DrapedGroom): Shape {
  const lengths = [{ area: 'Parting to ends', lengthCm }];
  if (frontExtraCm !== 0) {
    lengths.push({ area: 'Beside the face', lengthCm: lengthCm + frontExtraCm });
  }
  if (layeringCm > 0) lengths.push({ area: 'Shortest layer', lengthCm: lengthCm - layeringCm });
  const layers =
    layeringCm === 0
      ? 'One length'
      : layeringCm < 6
        ? 'Softened ends'
        : layeringCm < 15
          ? 'Long layers'
          : 'Layered throughout';
  return {
    lengths,
    layers: `${layers}, ${Math.abs(partingCm) < 1 ? 'center' : 'side'} part`,
    bangs: bangs ? BANGS_DESCRIPTIONS[bangs] : 'None',
  };
}

function describeFade(fadeHeightCm: number | undefined): string {
  if (fadeHeightCm === undefined) return 'Blended sides, no fade';
  return `${fadeHeightCm < 2.5 ? 'Low' : fadeHeightCm < 4.5 ? 'Mid' : 'High'} fade, blended into the top`;
}

function describeFront(groom: CombedGroom | RadialGroom): string {
  if (groom.generator === 'radial' || groom.topLengthCm < 2) return 'None, natural hairline';
  if (groom.frontLiftCm) return 'None, lifted off the forehead';
  return groom.comb.sideways > 0.5 ? 'Swept to the side' : 'Textured and worn forward';
}

function describeClippedShape(groom: CombedGroom | RadialGroom): Shape {
  const lengths = [
    { area: 'Top', lengthCm: groom.topLengthCm },
    { area: 'Sides', lengthCm: groom.sideLengthCm },
  ];
  if (groom.generator === 'combed' && groom.napeLengthCm) {
    lengths.push({ area: 'Back', lengthCm: groom.napeLengthCm });
  }
  return { lengths, layers: describeFade(groom.fadeHeightCm), bangs: describeFront(groom) };
}

export function describeCut({ name, groom, textureId, upkeepWeeks }: Cut): CutCard {
  return {
    name,
    ...(groom.generator === 'draped' ? describeDrapedShape(groom) : describeClippedShape(groom)),
    texture: TEXTURE_DESCRIPTIONS[textureId],
    upkeep: `A visit about every ${upkeepWeeks} weeks`,
  };
}

/** `currentLightness` is the CIELAB lightness of the person's hair under neutral light. */
export function describeColor(
  { name, hex, level, tone }: HairColor,
  currentLightness: number,
): NonNullable<SalonCard['color']> {
  const currentLevel =
    1 + LEVEL_MIN_LIGHTNESS.filter(minLightness => currentLightness >= minLightness).length;
  const needsLightening = level - currentLevel > MAX_LIFT_WITHOUT_LIGHTENER;
  const upkeep = needsLightening
    ? 'Roots and toner every 4 to 6 weeks'
    : 'Refresh the color every 6 to 8 weeks';
  return { name, hex, level, tone, currentLevel, needsLightening, upkeep };
}
