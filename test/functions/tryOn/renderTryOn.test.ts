import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { decodePhoto } from '../../../functions/src/imaging/codec';
import { getPixel } from '../../../functions/src/imaging/color';
import { getCentroid } from '../../../functions/src/imaging/geometry';
import { erodeMask } from '../../../functions/src/imaging/morphology';
import { sampleMaskIndices } from '../../../functions/src/imaging/planeArithmetic';
import { cropImage } from '../../../functions/src/imaging/resample';
import { renderTryOn } from '../../../functions/src/rendering/tryOn/renderTryOn';
import { localSafetyCheck } from '../../../functions/src/safety/localSafetyCheck';
import { JOINT } from '../../../functions/src/vision/pose';
import {
  createBlankPhoto,
  createGarmentPhoto,
  createSelfiePhoto,
  readBodyPhoto,
} from '../../fixtures/photos';

const { leftShoulder, rightShoulder, leftElbow, leftWrist, leftHip, leftKnee, leftAnkle } = JOINT;
/** Each body part is the centroid of these joints. */
const JOINTS_BY_PART = {
  chest: [leftShoulder, rightShoulder, leftHip],
  upperArm: [leftShoulder, leftShoulder, leftShoulder, leftElbow],
  forearm: [leftElbow, leftWrist],
  thigh: [leftHip, leftHip, leftKnee],
  shin: [leftKnee, leftAnkle, leftAnkle],
};

const decode = async jpeg => decodePhoto(await jpeg, { maxLongSidePx: 1024 });
const photo = await decode(readBodyPhoto());

async function renderGarment(category) {
  return renderTryOn({
    photo,
    garmentPhoto: await decode(createGarmentPhoto(category, '#10A040')),
    seed: 1,
  });
}

function findGreenParts({ image, sourcePose }) {
  return Object.keys(JOINTS_BY_PART).filter(part => {
    const { x, y } = getCentroid(JOINTS_BY_PART[part].map(joint => sourcePose.landmarks[joint]));
    const [red, green] = getPixel(image, Math.round(y) * image.width + Math.round(x));
    return green > 2 * red;
  });
}

describe.each([
  ['top', ['chest', 'upperArm']],
  ['dress', ['chest', 'thigh']],
  ['trousers', ['thigh', 'shin']],
  ['skirt', ['thigh']],
])('a %s', async (category, expectedParts) => {
  const rendering = await renderGarment(category);

  test(`covers ${expectedParts.join(' and ')}`, () => {
    expect(findGreenParts(rendering)).toEqual(expectedParts);
  });

  test.each(['faceSkin', 'hair'])('leaves %s unchanged', part => {
    const indices = sampleMaskIndices(erodeMask(rendering.sourceMasks[part], 4), 300);
    expect(indices).not.toHaveLength(0);
    expect(indices.map(index => getPixel(rendering.image, index))).toEqual(
      indices.map(index => getPixel(photo, index)),
    );
  });

  test('passes the safety check', async () => {
    expect(await localSafetyCheck.findViolations(rendering)).toEqual([]);
  });
});

test('a top is taken from a photo of someone who wears it', async () => {
  const { image: garmentPhoto } = await renderGarment('top');
  expect(findGreenParts(await renderTryOn({ photo, garmentPhoto, seed: 1 }))).toEqual([
    'chest',
    'upperArm',
  ]);
});

test('trousers are refused with body_out_of_frame when the photo ends at the hips', async () => {
  const { sourcePose } = await renderGarment('top');
  const height = Math.round(sourcePose.landmarks[leftHip].y);
  const input = {
    photo: cropImage(photo, { left: 0, top: 0, width: photo.width, height }),
    garmentPhoto: await decode(createGarmentPhoto('trousers')),
    seed: 1,
  };
  await expect(renderTryOn(input)).rejects.toMatchObject({
    code: 'body_out_of_frame',
    message: expect.stringContaining('hips'),
  });
});

test('equal inputs give equal pixels', async () => {
  const [first, second] = [await renderGarment('skirt'), await renderGarment('skirt')];
  expect(Buffer.from(first.image.data).equals(Buffer.from(second.image.data))).toBe(true);
});

test.each([
  ['no_body', async () => ({ photo: await decode(createBlankPhoto()) })],
  ['body_out_of_frame', async () => ({ photo: await decode(createSelfiePhoto()) })],
  [
    'body_not_frontal',
    async () => ({
      photo: await decode(
        sharp(await readBodyPhoto())
          .rotate(45)
          .toBuffer(),
      ),
    }),
  ],
  ['no_garment', async () => ({ garmentPhoto: await decode(createBlankPhoto()) })],
  ['garment_unsupported', async () => ({ category: 'shoes' })],
])('refuses with %s', async (code, createOverrides) => {
  const input = {
    photo,
    garmentPhoto: await decode(createGarmentPhoto()),
    seed: 1,
    ...(await createOverrides()),
  };
  await expect(renderTryOn(input)).rejects.toMatchObject({ code });
});
