import { vec3 } from 'gl-matrix';
import { type HeadFrame, projectToImage } from '../../../vision/headFrame';
import type { Guide } from '../groom/generateGuides';
import type { Occluder } from './Strands';

/** Strands lie up to about this far from their guide. */
const VISIBILITY_MARGIN_CM = 0.5;

export interface ProjectedGuide extends Omit<Guide, 'path'> {
  /** x, y and z of each point, in image pixels. */
  positions: Float32Array;
  pointCount: number;
  stepCm: number;
  /** The first point that the person does not hide, or -1 if the whole guide is hidden. */
  firstVisibleIndex: number;
}

export function projectGuides(
  guides: Guide[],
  frame: HeadFrame,
  { alpha, depth }: Occluder,
): ProjectedGuide[] {
  const marginPx = VISIBILITY_MARGIN_CM * frame.pixelsPerCm;
  return guides.map(({ path, density, logTone, highlightShift }) => {
    const positions = new Float32Array(path.length * 3);
    let firstVisibleIndex = -1;
    for (let index = 0; index < path.length; index++) {
      const { x, y, z } = projectToImage(frame, path[index]);
      positions[index * 3] = x;
      positions[index * 3 + 1] = y;
      positions[index * 3 + 2] = z;
      if (firstVisibleIndex >= 0 || x < 0 || y < 0 || x >= alpha.width || y >= alpha.height) {
        continue;
      }
      const pixelIndex = (y | 0) * alpha.width + (x | 0);
      if (alpha.data[pixelIndex] < 1 || z < depth.data[pixelIndex] + marginPx) {
        firstVisibleIndex = index;
      }
    }
    return {
      positions,
      pointCount: path.length,
      stepCm: vec3.distance(path[0], path[1]),
      firstVisibleIndex,
      density,
      logTone,
      highlightShift,
    };
  });
}
