import { meanBy, range } from 'es-toolkit';
import { blurPlane } from '../../imaging/blur';
import { computeRgb, convertLinearToByte, getLuminance, type Rgb } from '../../imaging/color';
import {
  computePlane,
  createImage,
  type Plane,
  type RgbImage,
  type Size,
} from '../../imaging/image';
import { lerp } from '../../imaging/math';
import { dilateMask } from '../../imaging/morphology';
import { cv, filterPlane } from '../../imaging/openCv';
import { thresholdPlane } from '../../imaging/planeArithmetic';
import { fillPushPull } from '../../imaging/pushPull';
import { mirrorImage, resizePlane } from '../../imaging/resample';
import { runInWorker } from '../../worker/runInWorker';
import type { SceneRequest, TimeOfDay } from './SceneRequest';
import { applyLensBlur, drawBokeh } from './tracing/lens';
import { LOCATIONS, resolveConditions } from './world/buildWorld';
import { parseLinearColor, scaleColor } from './world/World';

/** The traced resolution follows the blur: its radius spans this many traced pixels. */
const TRACED_BLUR_RADIUS_PX = 2.4;
const MAX_TRACED_SIZE_PX = 300;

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

function getExposureGains([red, green, blue]: Plane[], request: SceneRequest): Rgb {
  const { location, accentHex } = request;
  const { time } = resolveConditions(request);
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
  /** The square mask of the area beside the person. */
  backgroundMask: Plane;
  isLitFromRight: boolean;
  /** The exposure of the selfie; a dim one gets a dimmer scene. */
  exposure: number;
  seed: number;
}

/** Returns the pixels to trace: those beside the person, and those that the lens blurs into them. */
function getTracedMask({ backgroundMask, isLitFromRight }: BackdropInput, sizePx: number): Plane {
  const mask = resizePlane(backgroundMask, { width: sizePx, height: sizePx });
  const worldMask = isLitFromRight
    ? filterPlane(mask, (input, output) => cv.flip(input, output, 1))
    : mask;
  return thresholdPlane(dilateMask(worldMask, 3 * TRACED_BLUR_RADIUS_PX), 0.5);
}

/** Renders the out-of-focus scene behind a person. Worlds are lit from the left, and mirrored on request. */
export async function renderBackdrop(input: BackdropInput): Promise<RgbImage> {
  const { request, isLitFromRight, exposure, seed } = input;
  const { blurRadius } = LOCATIONS[request.location];
  const sizePx = Math.min(MAX_TRACED_SIZE_PX, Math.round(TRACED_BLUR_RADIUS_PX / blurRadius));
  const mask = getTracedMask(input, sizePx);
  const traced = await runInWorker('traceScene', { request, mask, seed });

  const radiance = fillPushPull(traced.radiance, mask);
  const gains = scaleColor(getExposureGains(radiance, request), Math.max(MIN_EXPOSURE, exposure));
  const channels = radiance.map((plane, channel) => {
    const exposed = computePlane(plane, index => plane.data[index] * gains[channel]);
    return blurPlane(
      resizePlane(applyLensBlur(exposed, blurRadius * sizePx), LENS_SIZE),
      (0.6 * LENS_SIZE.width) / sizePx,
    );
  });
  drawBokeh(channels, traced.visibleLights, blurRadius);
  const image = applyToneCurve(channels);
  return isLitFromRight ? mirrorImage(image) : image;
}
