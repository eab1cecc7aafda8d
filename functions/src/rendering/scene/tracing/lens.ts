import { getBoundingBox, getDistance } from '../../../imaging/geometry';
import { computePlane, type Plane } from '../../../imaging/image';
import { clamp, smoothstep } from '../../../imaging/math';
import { convertPlaneToMat, cv, filterPlane } from '../../../imaging/openCv';
import { sumPlane } from '../../../imaging/planeArithmetic';
import type { PointLight } from '../world/World';
import { projectToPicture } from './camera';

const FOCUS_DISTANCE_M = 0.9;
/** Highlights spread slightly wider than the blur, as their dim edge is still visible. */
const BOKEH_SCALE = 1.2;
const BOKEH_RIM_GAIN = 0.2;

/** Convolves `plane` with a disc, as an out-of-focus lens does. */
export function applyLensBlur(plane: Plane, radiusPx: number): Plane {
  const center = Math.ceil(radiusPx);
  const disc = computePlane({ width: 2 * center + 1, height: 2 * center + 1 }, (_, x, y) =>
    clamp(radiusPx + 0.5 - Math.hypot(x - center, y - center)),
  );
  const area = sumPlane(disc);
  const kernel = computePlane(disc, index => disc.data[index] / area);
  return filterPlane(plane, (input, output, track) =>
    cv.filter2D(input, output, -1, track(convertPlaneToMat(kernel))),
  );
}

/** Adds the disc of each light  to `channels`, in place. */
export function drawBokeh(
  channels: Plane[],
  lights: PointLight[],

  blurRadius: number,
): void {
  const sizePx = channels[0].width;
  for (const { position, color } of lights) {
    if (position[2] <= FOCUS_DISTANCE_M) continue;
    const { u, v } = projectToPicture(position);

    const center = { x: u * sizePx, y: v * sizePx };
    const radiusPx = BOKEH_SCALE * blurRadius * sizePx * (1 - FOCUS_DISTANCE_M / position[2]);
    const box = getBoundingBox([center], radiusPx + 1, channels[0]);
    for (let y = box.top; y < box.top + box.height; y++) {
      for (let x = box.left; x < box.left + box.width; x++) {
        const distancePx = getDistance(center, { x, y });
        const weight =
          smoothstep(radiusPx + 1, radiusPx - 1, distancePx) *
          (1 + BOKEH_RIM_GAIN * (distancePx / radiusPx) ** 2);
        for (let channel = 0; channel < 3; channel++) {
          channels[channel].data[y * sizePx + x] += weight * color[channel];
        }
      }
    }
  }
}
