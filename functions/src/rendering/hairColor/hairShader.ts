import { computeRgb, convertLinearToByte, getLuminance, type Rgb } from '../../imaging/color';
import { lerp, smoothstep } from '../../imaging/math';

const MAX_SHADE = 8;
const TABLE_STEPS_PER_SHADE = 256;
/** The reflectance of the cuticle, which does not depend on the pigment. It keeps black hair readable. */
const SURFACE_REFLECTANCE = 0.06;
const REFLECTION_TINT_EXPONENT = 0.35;
/** The part of a highlight that passes through the fiber and takes its color. */
const TINTED_HIGHLIGHT_GAIN = 1.1;
/** Light hair scatters light into its own shadows, which lowers its contrast. */
const CONTRAST_EXPONENTS = { dark: 1.15, light: 1 };
/** Light in the shadows has crossed several fibers, so absorbed channels fall faster. */
const SHADOW_SATURATION = 0.09;
/** Weaker reflections than this are suppressed; otherwise dark hair turns gray all over. */
const SHEEN_KNEE = 0.9;
const HIGHLIGHT_KNEE = 0.55;

/** Returns the 8-bit value of one channel of hair. `shade` is 1 for the median hair pixel. */
export type ShadeHair = (channel: number, shade: number, specular: number) => number;

function compressHighlight(linear: number): number {
  const range = 1 - HIGHLIGHT_KNEE;
  return linear < HIGHLIGHT_KNEE
    ? linear
    : HIGHLIGHT_KNEE + 0.85 * range * Math.tanh((linear - HIGHLIGHT_KNEE) / range);
}

/** Creates the color model that new strands and dyed hair share. Both colors are linear. */
export function createHairShader(hairColor: Rgb, lightColor: Rgb): ShadeHair {
  const albedo = computeRgb(channel => hairColor[channel] / lightColor[channel]);
  const luminance = getLuminance(...albedo);
  const contrast = lerp(
    CONTRAST_EXPONENTS.dark,
    CONTRAST_EXPONENTS.light,
    smoothstep(0.15, 0.7, Math.sqrt(luminance)),
  );
  const tableLength = MAX_SHADE * TABLE_STEPS_PER_SHADE;
  const table = Float32Array.from({ length: tableLength * 3 }, (_, index) => {
    const channel = index % 3;
    const exponent =
      contrast * (1 + SHADOW_SATURATION * Math.tanh(2 * Math.log(luminance / albedo[channel])));
    const shade = Math.floor(index / 3) / TABLE_STEPS_PER_SHADE;
    return lightColor[channel] * compressHighlight(albedo[channel] * shade ** exponent);
  });
  const reflection = Float32Array.from(
    lightColor,
    (value, channel) =>
      value * SURFACE_REFLECTANCE * (albedo[channel] / luminance) ** REFLECTION_TINT_EXPONENT,
  );
  return (channel, shade, specular) => {
    const step = Math.min(
      tableLength - 1,
      ((shade + TINTED_HIGHLIGHT_GAIN * specular) * TABLE_STEPS_PER_SHADE) | 0,
    );
    return convertLinearToByte(
      table[step * 3 + channel] +
        (specular * specular * reflection[channel]) / (specular + SHEEN_KNEE),
    );
  };
}
