import { meanBy, range } from 'es-toolkit';
import { blurPlane } from '../../imaging/blur';
import { computeRgb, convertLinearToByte, getLuminance, type Rgb } from '../../imaging/color';
import {
  computePlane,
  createImage,
  createPlane,
  type Plane,
  type RgbImage,
  type Size,
} from '../../imaging/image';
import { clamp, lerp } from '../../imaging/math';
import { dilateMask } from '../../imaging/morphology';
import { cv, filterPlane } from '../../imaging/openCv';
import { smoothstepPlane, thresholdPlane } from '../../imaging/planeArithmetic';
import { fillPushPull } from '../../imaging/pushPull';
import { createRandom, type Random } from '../../imaging/random';
import { mirrorImage, resizePlane } from '../../imaging/resample';
import type { SceneRequest, TimeOfDay } from './SceneRequest';
import { CAMERA_POSITION, getCameraRay } from './tracing/camera';
import { applyLensBlur, drawBokeh } from './tracing/lens';
import { PathTracer } from './tracing/PathTracer';
import { buildWorld, LOCATIONS, resolveConditions } from './world/buildWorld';
import { parseLinearColor } from './world/World';

/** The traced resolution follows the blur: its radius spans this many traced pixels. */
const TRACED_BLUR_RADIUS_PX = 2.4;
const MAX_TRACED_SIZE_PX = 300;
const RAY_BUDGET = 130_000;
const LENS_SIZE: Size = { width: 512, height: 512 };
const BRIGHTNESS_BY_TIME: Record<TimeOfDay, number> = {
  morning: 1,
  day: 1,
  sunset: 0.8,
  night: 0.2,
};
const MIN_INDOOR_BRIGHTNESS = 0.55;
const MIN_EXPOSURE = 0.4;
const BLOOM = { sigmaPx: 14, weight: 0.1 };
/** How far a named color tints the whole picture. */
const ACCENT_TINT = 0.08;

/** Returns linear radiance. Pixels that the person hides are filled from their neighbors. */
function traceRadiance(tracer: PathTracer, visible: Plane, random: Random): Plane[] {
  const sizePx = visible.width;
  const sampleCount = clamp(Math.round(RAY_BUDGET / sizePx ** 2), 1, 8);
  const channels = [createPlane(visible), createPlane(visible), createPlane(visible)];
  for (let index = 0; index < visible.data.length; index++) {
    if (visible.data[index] === 0) continue;
    for (let sample = 0; sample < sampleCount; sample++) {
      const direction = getCameraRay(
        ((index % sizePx) + random.uniform()) / sizePx,
        (Math.floor(index / sizePx) + (sample + random.uniform()) / sampleCount) / sizePx,
      );
      const color = tracer.traceCameraRay(CAMERA_POSITION, direction);
      for (let channel = 0; channel < 3; channel++)
        channels[channel].data[index] += color[channel] / sampleCount;
    }
  }
  return fillPushPull(channels, visible);
}

function getExposureGains(
  [red, green, blue]: Plane[],
  { location, accentHex }: SceneRequest,
  time: TimeOfDay,
): Rgb {
  const { brightness, room } = LOCATIONS[location];
  if (brightness === undefined) return [1, 1, 1];
  const indices = range(0, red.data.length, 7);
  const logAverage = Math.exp(
    meanBy(indices, index =>
      Math.log(1e-3 + getLuminance(red.data[index], green.data[index], blue.data[index])),
    ),
  );
  const gain =
    (brightness * Math.max(BRIGHTNESS_BY_TIME[time], room ? MIN_INDOOR_BRIGHTNESS : 0)) /
    logAverage;
  const accent = parseLinearColor(accentHex ?? '#FFFFFF');
  return computeRgb(
    channel => gain * lerp(1, Math.min(3, accent[channel] / getLuminance(...accent)), ACCENT_TINT),
  );
}

function applyToneCurve(channels: Plane[]): RgbImage {
  const image = createImage(channels[0]);
  channels.forEach((plane, channel) => {
    const bloom = blurPlane(plane, BLOOM.sigmaPx).data;
    for (let index = 0; index < bloom.length; index++) {
      const value = lerp(plane.data[index], bloom[index], BLOOM.weight);
      image.data[index * 3 + channel] = convertLinearToByte(value / Math.sqrt(1 + value * value));
    }
  });
  return image;
}

export interface BackdropInput {
  request: SceneRequest;
  /** Square. */
  personAlpha: Plane;
  isLitFromRight: boolean;
  /** The exposure of the selfie; a dim one gets a dimmer scene. */
  exposure: number;
  seed: number;
}

/** Renders the out-of-focus scene behind a person. Worlds are lit from the left, and mirrored on request. */
export function renderBackdrop({
  request,
  personAlpha,
  isLitFromRight,
  exposure,
  seed,
}: BackdropInput): RgbImage {
  const random = createRandom(seed);
  const location = LOCATIONS[request.location];
  const conditions = resolveConditions(request);
  const accentHex =
    request.accentHex ?? location.accentHexes[Math.abs(seed) % location.accentHexes.length];
  const world = buildWorld(location, conditions, accentHex, random);
  const tracer = new PathTracer(world, random);

  const sizePx = Math.min(
    MAX_TRACED_SIZE_PX,
    Math.round(TRACED_BLUR_RADIUS_PX / location.blurRadius),
  );
  const coverage = resizePlane(personAlpha, { width: sizePx, height: sizePx });
  const uncovered = smoothstepPlane(
    1,
    0.98,
    isLitFromRight ? filterPlane(coverage, (input, output) => cv.flip(input, output, 1)) : coverage,
  );
  const radiance = traceRadiance(
    tracer,
    thresholdPlane(dilateMask(uncovered, 2 * TRACED_BLUR_RADIUS_PX), 0.5),
    random,
  );
  const gains = getExposureGains(radiance, request, conditions.time);
  const channels = radiance.map((plane, channel) => {
    const exposed = computePlane(
      plane,
      index => plane.data[index] * gains[channel] * Math.max(MIN_EXPOSURE, exposure),
    );
    return blurPlane(
      resizePlane(applyLensBlur(exposed, location.blurRadius * sizePx), LENS_SIZE),
      (0.6 * LENS_SIZE.width) / sizePx,
    );
  });
  drawBokeh(channels, world.lights, tracer.solidIndex, location.blurRadius);
  const image = applyToneCurve(channels);
  return isLitFromRight ? mirrorImage(image) : image;
}
