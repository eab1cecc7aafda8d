import type { BestLookAdvice } from '../../../../contract/bestLookAdvice';
import type { AppliedItem, MakeupIntensity } from '../../../../contract/generate';
import { getLipColor } from './applyMakeup';

const BASE_DESCRIPTIONS = {
  matte: 'Sheer matte base, with concealer under the eyes',
  satin: 'Sheer satin base, with concealer under the eyes',
};
const BROW_DESCRIPTIONS = {
  softArch: 'a soft arch',
  highArch: 'a high arch',
  straight: 'a straight line',
};
const EYE_DESCRIPTIONS = {
  lifted: 'angled up toward the temples',
  extended: 'drawn straight out past the corners',
};
const CHEEK_DESCRIPTIONS = {
  apples: 'on the apples of the cheeks',
  cheekbones: 'along the cheekbones',
  horizontal: 'across the middle of the cheeks',
};

/** Lists what `applyMakeup` applies, in the user's words. */
export function describeMakeup(advice: BestLookAdvice, intensity: MakeupIntensity): AppliedItem[] {
  const { base, brows, eyes, cheeks } = advice;
  if (intensity === 'none') {
    return [
      { area: 'base', description: 'Moisturized, with shine blotted', colors: [] },
      {
        area: 'brows',
        description: `Brushed into ${BROW_DESCRIPTIONS[brows.shape]} and set with gel`,
        colors: [],
      },
    ];
  }
  const isEvening = intensity === 'evening';
  return [
    { area: 'base', description: BASE_DESCRIPTIONS[base.finish], colors: [] },
    {
      area: 'brows',
      description: `Filled with light strokes along ${BROW_DESCRIPTIONS[brows.shape]}`,
      colors: [brows.color],
    },
    {
      area: 'eyes',
      description: `${isEvening ? 'Deep shadow and winged liner' : 'Soft shadow and thin liner'}, ${EYE_DESCRIPTIONS[eyes.placement]}`,
      colors: [eyes.shadowColor, eyes.linerColor],
    },
    {
      area: 'cheeks',
      description: `Blush ${CHEEK_DESCRIPTIONS[cheeks.placement]}`,
      colors: [cheeks.color],
    },
    {
      area: 'lips',
      description: isEvening ? 'Full-coverage lipstick' : 'A sheer tint',
      colors: [getLipColor(advice, intensity)],
    },
  ];
}
