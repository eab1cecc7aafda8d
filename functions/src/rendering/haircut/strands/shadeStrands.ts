import { createGridSampler, type Grid } from './lightGrid';
import type { Strands, StrandShading } from './Strands';

/** Light that multiple scattering carries into full shadow. */
const AMBIENT_LIGHT = 0.045;
const HIGHLIGHT_SHARPNESS = 40;
const SPECULAR_GAIN = 1.25;
const OVERHEAD_WEIGHT = 0.55;

/** A Kajiya-Kay lobe: it peaks where the fiber is perpendicular to the half vector. */
function getLobe(tangentDotHalfVector: number): number {
  const falloff = 1 / (1 + HIGHLIGHT_SHARPNESS * tangentDotHalfVector * tangentDotHalfVector);
  return falloff * falloff;
}

/** Lights each segment with two soft lights beside the camera and one overhead, dimmed by `lightGrid`. */
export function shadeStrands(
  strands: Strands,
  lightGrid: Grid,
  gloss: number,
  sideBalance: number,
): StrandShading {
  const { vertexCount, positions, opacities, tones, glints, highlightShifts } = strands;
  const sampleLight = createGridSampler(lightGrid);
  const diffuse = new Float32Array(vertexCount);
  const specular = new Float32Array(vertexCount);
  const leftGain = SPECULAR_GAIN * gloss * (0.5 - 0.4 * sideBalance);
  const rightGain = SPECULAR_GAIN * gloss * (0.5 + 0.4 * sideBalance);
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    if (opacities[vertex] <= 0) continue;
    const offset = vertex * 3;
    const deltaX = positions[offset + 3] - positions[offset];
    const deltaY = positions[offset + 4] - positions[offset + 1];
    const deltaZ = positions[offset + 5] - positions[offset + 2];
    const inverseLength = 1 / Math.sqrt(deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ + 1e-9);
    const light = sampleLight(positions[offset], positions[offset + 1], positions[offset + 2]);
    // The two half vectors are (±0.34, -0.33, -0.88); their mean is the direction of the diffuse light.
    const alongLight = -(0.33 * deltaY + 0.88 * deltaZ) * inverseLength;
    const lateral = 0.34 * deltaX * inverseLength;
    const shifted = alongLight + highlightShifts[vertex];
    const tone = tones[vertex];
    diffuse[vertex] = tone * (AMBIENT_LIGHT + light * (1 - 0.55 * alongLight * alongLight));
    const overhead = highlightShifts[vertex] - (0.66 * deltaY + 0.75 * deltaZ) * inverseLength;
    const lobes =
      leftGain * getLobe(shifted - lateral) +
      rightGain * getLobe(shifted + lateral) +
      OVERHEAD_WEIGHT * gloss * getLobe(overhead);
    specular[vertex] = glints[vertex] * tone * light * light * lobes;
  }
  return { diffuse, specular };
}
