import { maxBy } from 'es-toolkit';
import type { GarmentCategory, Verdict } from '../../../contract/analyze';
import type { Color, Palette, Undertone } from '../../../contract/color';
import type { Lab } from '../imaging/color';
import { convertHexToLab, findColorName } from './namedColors';

const METAL_BY_UNDERTONE: Record<Undertone, string> = {
  warm: 'gold',
  cool: 'silver',
  neutral: 'gold or silver',
};

/** In L*: more contrast than this adds nothing to a pairing. */
const SUFFICIENT_CONTRAST = 30;
/** The summed chroma of a calm pair: a vivid piece takes a muted partner, and the reverse. */
const IDEAL_PAIR_CHROMA = 55;

interface TweakWords {
  own: string;
  partner: string;
  metal: string;
}

const TWEAKS: Record<GarmentCategory, (words: TweakWords) => Record<Verdict, string>> = {
  top: ({ own, partner, metal }) => ({
    suits: `This ${own} works next to your face. Finish it with a chain or watch in ${metal}.`,
    neutral: `Lift the ${own} with a scarf or an open shirt in ${partner}.`,
    avoid: `Put a jacket or scarf in ${partner} between the ${own} and your face.`,
  }),
  outerwear: ({ own, partner }) => ({
    suits: `This ${own} frames your face well. Try it over a top in ${partner}.`,
    neutral: `Wear the ${own} open over a top in ${partner}.`,
    avoid: `Cover the ${own} collar with a scarf in ${partner}.`,
  }),
  dress: ({ own, partner, metal }) => ({
    suits: `Let the ${own} lead, and add one piece of jewelry in ${metal}.`,
    neutral: `Give the ${own} a lift with a cardigan or earrings in ${partner}.`,
    avoid: `Layer a jacket in ${partner} over it, so the ${own} sits away from your face.`,
  }),
  trousers: getBottomTweaks,
  shorts: getBottomTweaks,
  skirt: getBottomTweaks,
  shoes: ({ own, partner }) => ({
    suits: `Echo the ${own} with a belt or bag in the same shade.`,
    neutral: `Keep the ${own} as a base and let a top in ${partner} lead.`,
    avoid: `Draw the eye up from the ${own} with a top in ${partner}.`,
  }),
  accessory: ({ own, partner }) => ({
    suits: `Wear this ${own} near your face, with a top in ${partner}.`,
    neutral: `Set off the ${own} with a top in ${partner}.`,
    avoid: `Keep the ${own} as a small accent against a top in ${partner}.`,
  }),
  outfit: ({ own, partner, metal }) => ({
    suits: `The ${own} carries this outfit. Finish it with a chain or watch in ${metal}.`,
    neutral: `Add a scarf or jacket in ${partner} to lift the ${own}.`,
    avoid: `Swap the ${own} nearest your face for a top in ${partner}.`,
  }),
};

function getBottomTweaks({ own, partner }: TweakWords): Record<Verdict, string> {
  return {
    suits: `This ${own} is a good base for you. Pair it with a top in ${partner}.`,
    neutral: `The ${own} sits far from your face, so let a top in ${partner} do the work.`,
    avoid: `Balance the ${own} with a longer top in ${partner}.`,
  };
}

export function writeTweak(
  category: GarmentCategory,
  verdict: Verdict,
  color: Lab,
  { undertone, bestColors }: Palette,
): string {
  return TWEAKS[category]({
    own: findColorName(color).toLowerCase(),
    partner: selectPartner(color, bestColors).name.toLowerCase(),
    metal: METAL_BY_UNDERTONE[undertone],
  })[verdict];
}

function selectPartner(color: Lab, bestColors: Color[]): Color {
  return maxBy(bestColors, ({ hex }) => {
    const { l, a, b } = convertHexToLab(hex);
    const pairChroma = Math.hypot(a, b) + Math.hypot(color.a, color.b);
    return (
      Math.min(Math.abs(l - color.l), SUFFICIENT_CONTRAST) -
      Math.abs(pairChroma - IDEAL_PAIR_CHROMA) / 2
    );
  })!;
}
