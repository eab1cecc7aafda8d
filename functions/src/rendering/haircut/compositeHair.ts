import { median } from 'simple-statistics';
import { blurPlane } from '../../imaging/blur';
import type { Rgb } from '../../imaging/color';
import { cloneImage, createPlane, type Plane, type RgbImage } from '../../imaging/image';
import { clamp } from '../../imaging/math';
import { invertMask, multiplyPlanes, sampleMaskIndices } from '../../imaging/planeArithmetic';
import { createHairShader, type ShadeHair } from '../hairColor/hairShader';
import type { PhotoLighting } from '../photoLighting';
import { shadeSkin } from './plate/shadeSkin';
import type { HairLayer } from './strands/Strands';

/** The scales of the contact shadow and of the gaps: between bundles, and between locks. */
const SIGMA_CM = { near: 0.35, far: 1.1 };
const GAP_DARKENING_PER_CM = { near: 0.6, far: 0.2 };
/** Hair that turns toward the face and neck receives less light. */
const INNER_SHADE = { sigmaCm: 1.3, strength: 1.35 };

const SHADOW_STRENGTH = { near: 0.26, far: 0.36 };
const SHADOW_DROP_CM = 0.35;

/** The shade of the roots that lie under the strands. */
const SCALP_SHADE = 0.33;
const STUBBLE_CONTRAST = 0.55;

type BlurredPlanes = Record<keyof typeof SIGMA_CM, Float32Array>;

export interface CompositeInput {
  /** The person without hair. */
  plate: RgbImage;
  hair: HairLayer;
  scalpDensity: Plane;
  /** The pixels that hair casts a shadow on. */
  shadowReceiver: Plane;
  /** The face and neck. */
  skin: Plane;
  /** Linear. */
  hairColor: Rgb;
  lighting: PhotoLighting;
  pixelsPerCm: number;
  /** White noise for stubble and grain. */
  noise: Plane;
}

function blurAtBothScales(plane: Plane, pixelsPerCm: number): BlurredPlanes {
  return {
    near: blurPlane(plane, SIGMA_CM.near * pixelsPerCm).data,
    far: blurPlane(plane, SIGMA_CM.far * pixelsPerCm).data,
  };
}

/** Returns the factor from the premultiplied layer to shade. An unsharp mask of depth darkens the gaps between locks. */
function getShadeGains(
  { hair, skin, pixelsPerCm }: CompositeInput,
  blurredCoverage: BlurredPlanes,
): Plane {
  const nearbySkin = blurPlane(
    multiplyPlanes(skin, invertMask(hair.coverage)),
    INNER_SHADE.sigmaCm * pixelsPerCm,
  ).data;
  const dropOffset = Math.round(INNER_SHADE.sigmaCm * pixelsPerCm) * skin.width;
  const blurredDepth = blurAtBothScales(hair.depth, pixelsPerCm);
  const gains = createPlane(hair.coverage);
  for (let index = 0; index < gains.data.length; index++) {
    const coverage = hair.coverage.data[index];
    if (coverage < 1e-3) continue;
    const depthPx = hair.depth.data[index] / coverage;
    const nearRecessPx = depthPx - blurredDepth.near[index] / blurredCoverage.near[index];
    const farRecessPx = depthPx - blurredDepth.far[index] / blurredCoverage.far[index];
    const darkening =
      (GAP_DARKENING_PER_CM.near * nearRecessPx + GAP_DARKENING_PER_CM.far * farRecessPx) /
      pixelsPerCm;
    const innerGain = Math.max(
      0.2,
      1 - INNER_SHADE.strength * nearbySkin[Math.max(0, index - dropOffset)],
    );
    gains.data[index] = (innerGain * clamp(1 - darkening * coverage, 0.28, 1.3)) / coverage;
  }
  return gains;
}

function drawShadow(
  canvas: RgbImage,
  { hair, shadowReceiver, pixelsPerCm }: CompositeInput,
  blurredCoverage: BlurredPlanes,
): void {
  const { near: nearCoverage, far: farCoverage } = blurredCoverage;
  const dropOffset = Math.round(SHADOW_DROP_CM * pixelsPerCm) * canvas.width;
  const gains = createPlane(canvas);
  for (let index = 0; index < farCoverage.length; index++) {
    const occlusion =
      SHADOW_STRENGTH.near * nearCoverage[index] +
      SHADOW_STRENGTH.far * farCoverage[index < dropOffset ? index : index - dropOffset];
    gains.data[index] = 1 - occlusion * shadowReceiver.data[index];
  }
  shadeSkin(canvas, gains);
}

function drawScalp(
  { data }: RgbImage,
  scalpDensity: Plane,
  noise: Plane,
  shadeHair: ShadeHair,
): void {
  const rootColor = [0, 1, 2].map(channel => shadeHair(channel, SCALP_SHADE, 0));
  for (let index = 0; index < scalpDensity.data.length; index++) {
    const density = scalpDensity.data[index];
    if (density === 0) continue;
    const opacity = clamp(density + STUBBLE_CONTRAST * noise.data[index] * density * (1 - density));
    for (let channel = 0; channel < 3; channel++) {
      data[index * 3 + channel] += opacity * (rootColor[channel] - data[index * 3 + channel]);
    }
  }
}

function drawStrands(
  { data }: RgbImage,
  { hair, lighting }: CompositeInput,
  gains: Plane,
  noise: Plane,
  shadeHair: ShadeHair,
): void {
  const shades = sampleMaskIndices(hair.coverage, 3000).map(
    index => (hair.diffuse.data[index] + hair.specular.data[index]) * gains.data[index],
  );
  const exposure = 1 / median([0.5, ...shades]);
  for (let index = 0; index < gains.data.length; index++) {
    const gain = gains.data[index] * exposure;
    if (gain === 0) continue;
    const grain = noise.data[index] * lighting.grainLevels;
    for (let channel = 0; channel < 3; channel++) {
      const value =
        shadeHair(channel, hair.diffuse.data[index] * gain, hair.specular.data[index] * gain) +
        grain;
      data[index * 3 + channel] += hair.coverage.data[index] * (value - data[index * 3 + channel]);
    }
  }
}

export function compositeHair(input: CompositeInput): RgbImage {
  const { plate, hair, hairColor, lighting, pixelsPerCm, noise } = input;
  const canvas = cloneImage(plate);
  const shadeHair = createHairShader(hairColor, lighting.lightColor);
  const blurredCoverage = blurAtBothScales(hair.coverage, pixelsPerCm);
  drawShadow(canvas, input, blurredCoverage);
  drawScalp(canvas, input.scalpDensity, noise, shadeHair);
  drawStrands(canvas, input, getShadeGains(input, blurredCoverage), noise, shadeHair);
  return canvas;
}
