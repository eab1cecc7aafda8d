import type { UndertoneDetails } from '../../../../contract/analyze';
import type { Undertone } from '../../../../contract/color';
import { convertLabToRgb, formatHexColor, type Rgb } from '../../imaging/color';
import { type Coloring, type Contrast, NEUTRAL_HUE_RANGE_DEG } from './measureColoring';

const MAX_RELIABLE_CAST_STRENGTH = 0.35;
const MAX_RELIABLE_EXPOSURE_GAIN = 2.5;
const MIN_SCLERA_VISIBILITY = 0.2;
const PLAUSIBLE_HUE_RANGE_DEG = [20, 75];
const RESCAN_ADVICE = 'Scan again facing a window in daylight for a surer reading.';

const DESCRIPTION_BY_UNDERTONE: Record<Undertone, string> = {
  warm: 'leans golden rather than pink, so your undertone is warm',
  cool: 'leans pink rather than golden, so your undertone is cool',
  neutral: 'sits between pink and golden, so your undertone is neutral',
};

const DESCRIPTION_BY_CONTRAST: Record<Contrast, string> = {
  high: 'stands out clearly from your hair and eyes, so your best colors are clear and strong',
  soft: 'blends softly with your hair and eyes, so your best colors are tonal and rich rather than stark',
};

export function describeUndertone(coloring: Coloring): UndertoneDetails {
  const { undertone, hueDeg, depth, contrast, skin } = coloring;
  const [coolLimitDeg, warmLimitDeg] = NEUTRAL_HUE_RANGE_DEG;
  return {
    reasoning: [
      `With the color of the light taken out, the skin of your face and neck ${DESCRIPTION_BY_UNDERTONE[undertone]}.`,
      `Its hue measures ${Math.round(hueDeg)}°, where ${Math.ceil(coolLimitDeg)}° to ${Math.floor(warmLimitDeg)}° is neutral.`,
      `Your ${depth} skin ${DESCRIPTION_BY_CONTRAST[contrast]}.`,
    ].join(' '),
    skinHex: formatHexColor(convertLabToRgb(skin)),
    uncertaintyReason: findUncertaintyReason(coloring),
  };
}

function findUncertaintyReason({ illuminant, exposureGain, hueDeg }: Coloring): string | null {
  const [minHueDeg, maxHueDeg] = PLAUSIBLE_HUE_RANGE_DEG;
  if (illuminant.castStrength > MAX_RELIABLE_CAST_STRENGTH) {
    return `The light in this photo is strongly ${getCastName(illuminant.color)}, which tints your skin. ${RESCAN_ADVICE}`;
  }
  if (hueDeg < minHueDeg || hueDeg > maxHueDeg) {
    return `Colored light or a filter seems to tint your skin in this photo. ${RESCAN_ADVICE}`;
  }
  if (exposureGain > MAX_RELIABLE_EXPOSURE_GAIN) {
    return `This photo is dim, which makes skin color harder to read. ${RESCAN_ADVICE}`;
  }
  if (illuminant.scleraVisibility < MIN_SCLERA_VISIBILITY) {
    return 'We judge the color of the light from the whites of your eyes, and they are hard to see here. Scan again with a relaxed face and no tinted glasses.';
  }
  return null;
}

function getCastName([red, green, blue]: Rgb): string {
  if (green > red && green > blue) return 'green';
  if (blue > red) return 'blue';
  return blue > green ? 'pink' : 'yellow';
}
