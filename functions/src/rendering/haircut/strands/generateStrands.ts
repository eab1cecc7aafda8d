import { sumBy } from 'es-toolkit';
import { clamp, lerp } from '../../../imaging/math';
import type { Random } from '../../../imaging/random';
import type { Texture } from '../textures';
import type { ProjectedGuide } from './projectGuides';
import type { Strands } from './Strands';

/** Strands are one pixel wide; their count and opacity are given for this scale. */
const REFERENCE_PIXELS_PER_CM = 24;
const STRAND_OPACITY = 0.55;
const FLYAWAY_OPACITY = 0.13;
const FLYAWAY_DISTANCE_CM = 0.45;
const LOOSE_RATE = 0.25;
const LOOSE_FRIZZ_GAIN = 2.6;
const STRAND_TONE_SIGMA = 0.36;
const HIGHLIGHT_SHIFT_SIGMA = 0.06;
const BASE_GLINT = 0.6;
const MAX_GLINT = 7;
const ROOT_FADE_CM = 0.5;
const TIP_FADE_CM = 2;
const ROOT_TONE = 0.42;
const ROOT_TONE_LENGTH_CM = 8;
/** The spread and frizz of hair shorter than this shrink with its length. */
const FULL_FRIZZ_LENGTH_CM = 10;
const HIDDEN_LEAD_POINT_COUNT = 3;

export interface StrandInput {
  guides: ProjectedGuide[];
  texture: Texture;
  strandCount: number;
  pixelsPerCm: number;
  random: Random;
}

/** Appends one strand: the guide plus a constant offset, a sinusoidal frizz and a drift toward the tip. */
function appendStrand(
  strands: Strands,
  guide: ProjectedGuide,
  { texture, pixelsPerCm, random }: StrandInput,
): void {
  const { positions, opacities, tones, glints, highlightShifts } = strands;
  const guideLengthCm = guide.stepCm * (guide.pointCount - 1);
  const lengthCm =
    guideLengthCm -
    Math.min(texture.taperCm, (0.1 + 0.06 * texture.taperCm) * guideLengthCm) *
      random.uniform() ** 2;
  const lastIndex = clamp(Math.ceil(lengthCm / guide.stepCm), 1, guide.pointCount - 1);
  const isFlyaway = random.uniform() < texture.flyawayRate;
  const lengthScale = clamp(lengthCm / FULL_FRIZZ_LENGTH_CM, 0.25, 1);
  const spreadPx = texture.spreadCm * pixelsPerCm;
  const frizzPx =
    texture.frizzCm *
    pixelsPerCm *
    lengthScale *
    (isFlyaway || random.uniform() < LOOSE_RATE ? LOOSE_FRIZZ_GAIN : 1);
  const driftPx = lengthScale * (isFlyaway ? FLYAWAY_DISTANCE_CM * pixelsPerCm : 0.5 * spreadPx);
  const [offsetX, offsetY, offsetZ] = [
    random.normal(spreadPx),
    random.normal(spreadPx),
    random.normal(spreadPx),
  ];
  const [frizzX, frizzY, frizzZ] = [
    random.normal(frizzPx),
    random.normal(frizzPx),
    random.normal(frizzPx),
  ];
  const [driftX, driftY, driftZ] = [
    random.normal(driftPx),
    random.normal(driftPx),
    random.normal(driftPx),
  ];
  const frizzStepRad = random.uniform(0.25, 0.9);
  const frizzPhaseRad = random.uniform(0, 2 * Math.PI);
  const tone = Math.exp(guide.logTone + random.normal(STRAND_TONE_SIGMA));
  const highlightShift = guide.highlightShift + random.normal(HIGHLIGHT_SHIFT_SIGMA);
  const opacity =
    guide.density *
    (isFlyaway ? FLYAWAY_OPACITY : STRAND_OPACITY) *
    Math.min(1.3, Math.sqrt(pixelsPerCm / REFERENCE_PIXELS_PER_CM));
  const glint = MAX_GLINT * random.uniform() ** 5;
  const tipFadeCm = Math.min(TIP_FADE_CM, texture.taperCm, 0.3 * lengthCm);
  const rootToneLengthCm = Math.min(ROOT_TONE_LENGTH_CM, lengthCm);

  // The sinusoid advances by its recurrence, which is several times faster than Math.sin.
  const recurrenceFactor = 2 * Math.cos(frizzStepRad);
  let [frizz, previousFrizz] = [Math.sin(frizzPhaseRad), Math.sin(frizzPhaseRad - frizzStepRad)];
  let vertex = strands.vertexCount;
  for (
    let index = Math.max(0, guide.firstVisibleIndex - HIDDEN_LEAD_POINT_COUNT);
    index <= lastIndex;
    index++, vertex++
  ) {
    const distanceCm = index * guide.stepCm;
    const progress = index / lastIndex;
    const drift = progress * (2 - progress);
    const spread = 1 - 0.3 * progress;
    const wave = frizz * Math.min(1, 4 * progress);
    positions[vertex * 3] =
      guide.positions[index * 3] + offsetX * spread + frizzX * wave + driftX * drift;
    positions[vertex * 3 + 1] =
      guide.positions[index * 3 + 1] + offsetY * spread + frizzY * wave + driftY * drift;
    positions[vertex * 3 + 2] =
      guide.positions[index * 3 + 2] + offsetZ * spread + frizzZ * wave + driftZ * drift;
    opacities[vertex] =
      index === lastIndex
        ? 0
        : opacity *
          Math.min(1, 0.5 + distanceCm / ROOT_FADE_CM, (lengthCm - distanceCm) / tipFadeCm);
    tones[vertex] =
      tone * lerp(ROOT_TONE, 1, Math.min(1, distanceCm / rootToneLengthCm)) * (1 + 0.15 * frizz);
    glints[vertex] = BASE_GLINT + glint * Math.max(0, frizz) ** 2;
    highlightShifts[vertex] = highlightShift;
    const nextFrizz = recurrenceFactor * frizz - previousFrizz;
    previousFrizz = frizz;
    frizz = nextFrizz;
  }
  strands.vertexCount = vertex;
}

/** Surrounds each visible guide with its bundle of strands. */
export function generateStrands(input: StrandInput): Strands {
  const resolutionScale = Math.sqrt(input.pixelsPerCm / REFERENCE_PIXELS_PER_CM);
  const strandsPerGuide = Math.ceil((input.strandCount * resolutionScale) / input.guides.length);
  const visibleGuides = input.guides.filter(guide => guide.firstVisibleIndex >= 0);
  const capacity = strandsPerGuide * sumBy(visibleGuides, guide => guide.pointCount);
  const strands: Strands = {
    vertexCount: 0,
    positions: new Float32Array(capacity * 3),
    opacities: new Float32Array(capacity),
    tones: new Float32Array(capacity),
    glints: new Float32Array(capacity),
    highlightShifts: new Float32Array(capacity),
  };
  for (const guide of visibleGuides) {
    for (let count = 0; count < strandsPerGuide; count++) appendStrand(strands, guide, input);
  }
  return strands;
}
