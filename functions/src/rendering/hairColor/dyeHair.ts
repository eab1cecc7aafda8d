import { blurPlane } from '../../imaging/blur';
import { getLuminance } from '../../imaging/color';
import { getBoundingBox, growBox } from '../../imaging/geometry';
import { cloneImage, createPlane, type Plane, type RgbImage } from '../../imaging/image';
import { clamp, lerp, smoothstep } from '../../imaging/math';
import { getMaskBox } from '../../imaging/morphology';
import { visitPolygonPixels } from '../../imaging/paint';
import { addPlanes, smoothstepPlane } from '../../imaging/planeArithmetic';
import { pasteImage } from '../../imaging/resample';
import { EYES, getBrowOutline, getEyeOutline } from '../../vision/faceLandmarks';
import { getLandmarks } from '../../vision/faceMesh';
import { projectToImage } from '../../vision/headFrame';
import type { HairEditInput } from '../HairEditInput';
import { estimateMatte } from '../matte';
import { cropSubject, type Subject } from '../subject';
import { measureHairColor } from './hairPigment';
import { extractHairShade } from './hairShade';
import { createHairShader } from './hairShader';

const FLYAWAY_MARGIN_CM = 2.5;
/** The shade above which hair shows a surface highlight, and that highlight's share of the excess. */
const HIGHLIGHT = { minShade: 1, fraction: 0.95 };
const EDGE_NOISE_GAIN = 0.6;
const HAIRLINE_SIGMA_CM = 0.28;
const MIN_ROOT_DEPTH = 0.35;
/** In dark hair, pixels on top of the head that are this much redder than the hair are scalp. */
const PARTING = { maxHairLevel: 70, rednessLevels: [14, 34], radiusCm: 5 } as const;

/** The matte follows color alone, so it would include dark brows, eyes, glasses and clothes near the hair. */
function excludeOtherParts(alpha: Plane, { masks, face, frame }: Subject): void {
  for (let index = 0; index < alpha.data.length; index++) {
    if (alpha.data[index] > 0) {
      alpha.data[index] *= smoothstep(
        0,
        0.3,
        masks.hair.data[index] + masks.background.data[index] ** 4,
      );
    }
  }
  for (const outline of [...EYES.map(getEyeOutline), ...EYES.map(getBrowOutline)]) {
    visitPolygonPixels(
      alpha,
      [getLandmarks(face, outline)],
      0.15 * frame.pixelsPerCm,
      (index, coverage) => {
        alpha.data[index] *=
          1 - Math.min(1, 2 * coverage) * smoothstep(0.8, 0.4, masks.hair.data[index]);
      },
    );
  }
}

/** Removes the scalp along a parting from `alpha`, and returns its mask. */
function excludeParting(alpha: Plane, { image, frame }: Subject, foreground: RgbImage): Plane {
  const scalp = createPlane(alpha);
  const box = getBoundingBox(
    [projectToImage(frame, [0, 11, 2])],
    PARTING.radiusCm * frame.pixelsPerCm,
    image,
  );
  for (let y = box.top; y < box.top + box.height; y++) {
    for (let index = y * image.width + box.left, end = index + box.width; index < end; index++) {
      const offset = index * 3;
      if (foreground.data[offset + 1] > PARTING.maxHairLevel) continue;
      const redness =
        image.data[offset] -
        image.data[offset + 1] -
        (foreground.data[offset] - foreground.data[offset + 1]);
      scalp.data[index] =
        alpha.data[index] * smoothstep(PARTING.rednessLevels[0], PARTING.rednessLevels[1], redness);
      alpha.data[index] -= scalp.data[index];
    }
  }
  return scalp;
}

/** Softens `alpha` toward the skin, where the hair thins out over a few millimeters. */
function featherHairline(
  alpha: Plane,
  nearSkin: Plane,
  strandNoise: Plane,
  pixelsPerCm: number,
): Plane {
  const result = blurPlane(alpha, HAIRLINE_SIGMA_CM * pixelsPerCm);
  for (let index = 0; index < alpha.data.length; index++) {
    const coverage = lerp(alpha.data[index], result.data[index], 0.75 * nearSkin.data[index]);
    result.data[index] = clamp(
      coverage + EDGE_NOISE_GAIN * strandNoise.data[index] * coverage * (1 - coverage),
    );
  }
  return result;
}

function dyeCrop({ subject, lighting, hairColor, seed }: HairEditInput): RgbImage {
  const {
    image,
    masks,
    frame: { pixelsPerCm },
  } = subject;
  const { alpha, confidence, foreground, background } = estimateMatte(
    image,
    masks.hair,
    pixelsPerCm,
  );
  excludeOtherParts(alpha, subject);
  const skin = addPlanes(
    masks.faceSkin,
    masks.bodySkin,
    excludeParting(alpha, subject, foreground),
  );
  const nearSkin = smoothstepPlane(0, 0.25, blurPlane(skin, 0.4 * pixelsPerCm));
  const lightening = getLuminance(...hairColor) / getLuminance(...measureHairColor(subject));
  const rootDepth = lerp(MIN_ROOT_DEPTH, 1, smoothstep(0.5, 5, lightening));
  const { shade, strandNoise } = extractHairShade({
    image,
    alpha,
    skin,
    rootDepth,
    pixelsPerCm,
    seed,
  });
  const opacities = featherHairline(alpha, nearSkin, strandNoise, pixelsPerCm).data;

  const shadeHair = createHairShader(hairColor, lighting.lightColor);
  const canvas = cloneImage(image);
  for (let index = 0; index < opacities.length; index++) {
    if (opacities[index] === 0) continue;
    const specular = HIGHLIGHT.fraction * Math.max(0, shade.data[index] - HIGHLIGHT.minShade);
    // Under a wisp lies the background, not the pixel, which still contains the old color.
    const unmixing =
      confidence.data[index] * smoothstep(0, 0.15, opacities[index]) * (1 - nearSkin.data[index]);
    for (let channel = 0, offset = index * 3; channel < 3; channel++, offset++) {
      const behind = lerp(image.data[offset], background.data[offset], unmixing);
      canvas.data[offset] = lerp(
        behind,
        shadeHair(channel, shade.data[index] - specular, specular),
        opacities[index],
      );
    }
  }
  return canvas;
}

/** Recolors the person's own hair. */
export function dyeHair(input: HairEditInput): RgbImage {
  const { image, masks, frame } = input.subject;
  const box = growBox(getMaskBox(masks.hair), FLYAWAY_MARGIN_CM * frame.pixelsPerCm, image);
  return pasteImage(image, dyeCrop({ ...input, subject: cropSubject(input.subject, box) }), box);
}
