import { createNoise2D } from 'simplex-noise';
import { addGrain } from '../../../imaging/blend';
import { computeRgb, getPixel, getTrimmedMeanColor, type Rgb } from '../../../imaging/color';
import { createImage, type RgbImage } from '../../../imaging/image';
import { lerp, smoothstep } from '../../../imaging/math';
import { createWhiteNoise } from '../../../imaging/noise';
import { sampleMaskIndices } from '../../../imaging/planeArithmetic';
import { getDirection, movePoint } from '../../../imaging/polyline';
import type { Body } from '../body/Body';
import { ARMPIT_SECTION_INDEX, getSleeveSections } from '../body/bodyRegions';
import { getSectionsUpTo, type Limb, type LimbSection } from '../body/Limb';
import { COLUMN_POSITIONS, createTubeMesh, getCylinderShade } from '../fit/Mesh';
import { type Canvas, drawLayer, type Layer } from './Layer';
import { EDGE_WIDTH_PX, rasterizeMeshes } from './rasterizeMesh';

/** Beyond the old cuff, drawn skin hides the cuff's shadow and then fades into the real skin. */
const OVERLAP_SECTION_COUNT = 5;
const FADE_SECTION_COUNT = 3;
/** In breadths. */
const SECTION_SPACING = 0.04;
const MIN_PROFILE_SAMPLE_COUNT = 4;
/** Skin stays redder than fabric in shade, because red light scatters furthest under it. */
const SHADE_EXPONENTS: Rgb = [1.7, 2.1, 2.3];
const HIGHLIGHT = { position: -0.15, width: 0.4, strength: 0.09 };
const MOTTLING = { amplitude: 0.028, width: 0.09, length: 0.25 };
const SKIN_GRAIN_LEVELS = 1.4;

const SKIN_QUANTILES = [0.3, 0.9] as const;
/** Keeps the profile's samples inside the arm's edge. */
const PROFILE_INSET = 0.9;
const PROFILE_SAMPLE_SCALES = [0.88, 1];

/** Draws the part of an arm that the old sleeve covered, from the shoulder or from the armpit. */
export function drawBareArm(canvas: Canvas, arm: Limb, start: 'shoulder' | 'armpit'): void {
  const { body } = canvas;
  const coveredCount = getSectionsUpTo(arm.bareSections, arm.coverage).length;
  const tube = getSleeveSections(
    body,
    arm,
    extendIntoHand(body, arm).slice(0, coveredCount + OVERLAP_SECTION_COUNT),
  );
  const getNoise = createNoise2D(() => canvas.random.uniform());
  const mesh = createTubeMesh(tube, tube).map((row, rowIndex) => {
    // Above the armpit, the inner edge merges into the chest.
    const separation = smoothstep(ARMPIT_SECTION_INDEX - 3, ARMPIT_SECTION_INDEX, rowIndex);
    const opacity = Math.min(
      (tube.length - 1 - rowIndex) / FADE_SECTION_COUNT,
      start === 'armpit' && separation < 1 ? separation : Infinity,
    );
    return row.map(({ target, edgeDistancePx }, column) => {
      const position = COLUMN_POSITIONS[column];
      const [x, y] = [target.x / body.breadthPx, target.y / body.breadthPx];
      return {
        target,
        source: { x: position > 0 ? lerp(row.length / 2, column, separation) : column, y: 0 },
        shade: 1 + MOTTLING.amplitude * getNoise(x / MOTTLING.width, y / MOTTLING.length),
        edgeDistancePx: Math.min(
          position > 0 ? lerp(2 * (1 - position), edgeDistancePx, separation) : edgeDistancePx,
          opacity * EDGE_WIDTH_PX,
        ),
      };
    });
  });
  const layer = rasterizeMeshes(canvas, [mesh], {
    image: getSkinProfile(body, arm.bareSections.slice(coveredCount + 1)),
    imageScale: 1,
  });
  drawLayer(canvas, addSkinGrain(layer));
}

export function addSkinGrain(layer: Layer): Layer {
  addGrain(layer.image, createWhiteNoise(layer.box, 1), SKIN_GRAIN_LEVELS, layer.alpha);
  return layer;
}

function extendIntoHand(
  { breadthPx }: Body,
  { bareSections, joints: [, elbow, wrist] }: Limb,
): LimbSection[] {
  const last = bareSections[bareSections.length - 1];
  const hand = Array.from({ length: OVERLAP_SECTION_COUNT }, (_value, index) => ({
    ...last,
    center: movePoint(
      last.center,
      getDirection(elbow, wrist),
      (index + 1) * SECTION_SPACING * breadthPx,
    ),
  }));
  return [...bareSections, ...hand];
}

/** Returns the colors across an arm: those of its `visibleSections`, or else of a lit cylinder. */
function getSkinProfile({ image, masks }: Body, visibleSections: LimbSection[]): RgbImage {
  const getMeanColor = (indices: number[]): Rgb =>
    getTrimmedMeanColor(
      indices.map(index => getPixel(image, index)),
      ...SKIN_QUANTILES,
    );
  const getSkinIndices = (position: number): number[] =>
    visibleSections
      .slice(0, 10)
      .map(({ center, outward, radiusPx }) =>
        movePoint(center, outward, -PROFILE_INSET * position * radiusPx),
      )
      .map(({ x, y }) => Math.round(y) * image.width + Math.round(x))
      .filter(index => masks.bodySkin.data[index] > 0.9);
  const meanColor = getMeanColor(sampleMaskIndices(masks.bodySkin, 500));
  const colors = COLUMN_POSITIONS.map(position => {
    const indices = PROFILE_SAMPLE_SCALES.flatMap(scale => getSkinIndices(scale * position));
    if (indices.length >= MIN_PROFILE_SAMPLE_COUNT) return getMeanColor(indices);
    const highlight =
      HIGHLIGHT.strength * Math.exp(-(((position - HIGHLIGHT.position) / HIGHLIGHT.width) ** 2));
    return computeRgb(channel =>
      lerp(
        meanColor[channel] * getCylinderShade(position) ** SHADE_EXPONENTS[channel],
        1,
        highlight,
      ),
    );
  });
  const profile = createImage({ width: colors.length, height: 2 });
  profile.data.set([...colors, ...colors].flat().map(value => 255 * value));
  return profile;
}
