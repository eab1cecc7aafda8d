import type { MakeupTips } from '../../../../contract/analyze';
import type { BestLookAdvice } from '../../../../contract/bestLookAdvice';
import type { Color, Undertone } from '../../../../contract/color';
import type { FaceShape } from '../../../../contract/faceShape';
import type { Coloring } from '../coloring/measureColoring';

const BROW_TECHNIQUES: Record<BestLookAdvice['brows']['shape'], string> = {
  softArch: 'Brush your brows up and out into a soft arch',
  highArch: 'Brush your brows up into a clear, high arch',
  straight: 'Brush your brows outward and keep them fairly straight',
};

const EYE_TECHNIQUES: Record<BestLookAdvice['eyes']['placement'], string> = {
  lifted: 'up toward your temples',
  extended: 'straight out past the outer corners',
};

const CHEEK_TECHNIQUES: Record<BestLookAdvice['cheeks']['placement'], string> = {
  apples: 'on the apples of your cheeks and blend in small circles',
  cheekbones: 'along your cheekbones and blend upward',
  horizontal: 'across the middle of your cheeks and blend toward your ears',
};

const EFFECTS_BY_SHAPE: Record<FaceShape, Record<'brows' | 'eyes' | 'cheeks', string>> = {
  oval: {
    brows: 'follow the balance of your oval face',
    eyes: 'a gentle lift',
    cheeks: 'traces your natural structure',
  },
  round: {
    brows: 'add length to your round face',
    eyes: 'lift and length',
    cheeks: 'gives full cheeks definition',
  },
  square: {
    brows: 'offset the strong jaw of your square face',
    eyes: 'a line that draws the gaze upward',
    cheeks: 'adds a curve above a defined jaw',
  },
  heart: {
    brows: 'soften the top of your heart-shaped face',
    eyes: 'a calm, level line',
    cheeks: 'balances a tapered chin',
  },
  oblong: {
    brows: 'add width to your oblong face',
    eyes: 'extra width',
    cheeks: 'makes a long face look fuller',
  },
  diamond: {
    brows: 'open up the top of your diamond face',
    eyes: 'width above your cheekbones',
    cheeks: 'softens high cheekbones',
  },
};

const BASE_TONES: Record<Undertone, string> = {
  warm: 'golden or olive shades, often marked W',
  cool: 'rosy or red-based shades, often marked C',
  neutral: 'balanced shades, often marked N',
};

const FINISH_ADVICE: Record<BestLookAdvice['base']['finish'], string> = {
  matte: 'Your forehead and nose catch the light, so choose a matte finish there.',
  satin: 'A sheer satin finish, or just moisturizer, is all you need.',
};

export function writeMakeupTips(
  { brows, eyes, lips, cheeks, base, hair }: BestLookAdvice,
  { undertone, depth, contrast }: Coloring,
): MakeupTips {
  const effects = EFFECTS_BY_SHAPE[hair.faceShape];
  const linerStyle = contrast === 'high' ? 'crisp' : 'smudged';
  return {
    brows: `${BROW_TECHNIQUES[brows.shape]} to ${effects.brows}. Set them with clear gel, or fill any gaps with ${formatShade(brows.color)}.`,
    eyes: `Blend ${formatShade(eyes.shadowColor)} ${EYE_TECHNIQUES[eyes.placement]} for ${effects.eyes}. A ${linerStyle} ${formatShade(eyes.linerColor)} line matches your ${contrast} contrast.`,
    lips: `A ${formatShade(lips.naturalColor)} tint or balm echoes your ${undertone} undertone by day. For more impact, try ${formatShade(lips.eveningColor)}.`,
    cheeks: `Tap a little ${formatShade(cheeks.color)} ${CHEEK_TECHNIQUES[cheeks.placement]}. That ${effects.cheeks}.`,
    base: `For ${depth} skin with a ${undertone} undertone, look for ${BASE_TONES[undertone]}, and test them on your jaw. ${FINISH_ADVICE[base.finish]}`,
  };
}

function formatShade({ name }: Color): string {
  return name.toLowerCase();
}
