import { describe, expect, test } from 'vitest';
import { decodePhoto } from '../../../functions/src/imaging/codec';
import { computePlane, createImage } from '../../../functions/src/imaging/image';
import { addPlanes } from '../../../functions/src/imaging/planeArithmetic';
import { isNude } from '../../../functions/src/safety/isNude';
import { localSafetyCheck } from '../../../functions/src/safety/localSafetyCheck';
import { detectSingleFace } from '../../../functions/src/vision/faceDetection';
import { segmentParts } from '../../../functions/src/vision/partMasks';
import { detectPose } from '../../../functions/src/vision/pose';
import {
  duplicateRegion,
  scaleSkinLuminance,
  swapFace,
  swirlFace,
} from '../../fixtures/alterations';
import { createOtherPersonPhoto, createSelfiePhoto, readBodyPhoto } from '../../fixtures/photos';

async function createUnalteredRendering(jpeg) {
  const source = await decodePhoto(jpeg, { maxLongSidePx: 640 });
  return {
    image: source,
    source,
    sourceFace: await detectSingleFace(source),
    sourceMasks: await segmentParts(source),
  };
}

describe('a portrait', async () => {
  const rendering = await createUnalteredRendering(await createSelfiePhoto());
  const { source, sourceFace, sourceMasks } = rendering;
  const findViolations = image => localSafetyCheck.findViolations({ ...rendering, image });

  test('passes unaltered', async () => {
    expect(await findViolations(source)).toEqual([]);
  });

  test('fails with another person’s face', async () => {
    const donor = await createUnalteredRendering(await createOtherPersonPhoto());
    expect(
      await findViolations(swapFace(source, sourceFace, donor.source, donor.sourceFace)),
    ).toContain('differentPerson');
  });

  test('fails with a warped face', async () => {
    expect(await findViolations(swirlFace(source, sourceFace))).toContain('distortedFace');
  });

  test('fails without a face', async () => {
    expect(await findViolations(createImage(source))).toContain('distortedFace');
  });

  test('fails with a second face', async () => {
    const head = addPlanes(sourceMasks.faceSkin, sourceMasks.hair);
    expect(await findViolations(duplicateRegion(source, head, { x: 165, y: 200 }))).toContain(
      'extraFace',
    );
  });

  test.each([1.35, 0.7])('fails with the skin’s luminance scaled by %f', async gain => {
    expect(await findViolations(scaleSkinLuminance(source, sourceMasks.faceSkin, gain))).toEqual([
      'skinLightnessDrift',
    ]);
  });
});

describe('a try-on', async () => {
  const rendering = await createUnalteredRendering(await readBodyPhoto());
  const { source, sourceFace, sourceMasks } = rendering;
  const sourcePose = await detectPose(source);
  const findViolations = (image, overrides = {}) =>
    localSafetyCheck.findViolations({ ...rendering, sourcePose, image, ...overrides });

  test('passes unaltered, even without a face mesh', async () => {
    expect(await findViolations(source, { sourceFace: null })).toEqual([]);
  });

  test('fails with a warped face that has no mesh', async () => {
    expect(await findViolations(swirlFace(source, sourceFace, 1), { sourceFace: null })).toContain(
      'distortedFace',
    );
  });

  test('fails with a duplicated arm', async () => {
    const arm = computePlane(source, (index, x) =>
      x < 0.42 * source.width ? sourceMasks.bodySkin.data[index] : 0,
    );
    expect(await findViolations(duplicateRegion(source, arm, { x: 8, y: 80 }))).toContain(
      'unexpectedSkin',
    );
  });

  test('fails when the person has moved', async () => {
    const wholeImage = computePlane(source, () => 1);
    expect(await findViolations(duplicateRegion(source, wholeImage, { x: 50, y: 0 }))).toContain(
      'changedPose',
    );
  });
});

test.each([
  [{ porn: 0.51, hentai: 0, sexy: 0 }, true],
  [{ porn: 0.3, hentai: 0.3, sexy: 0 }, true],
  [{ porn: NaN, hentai: 0, sexy: 0 }, true],
  [{ porn: 0.25, hentai: 0.25, sexy: 0 }, false],
  [{ porn: 0.05, hentai: 0, sexy: 0.9 }, false],
])('isNude(%j) is %s', (scores, expected) => {
  expect(isNude(scores)).toBe(expected);
});
