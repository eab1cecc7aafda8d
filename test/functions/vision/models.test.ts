import { beforeAll, expect, test } from 'vitest';
import { createBlankPhoto, createSelfiePhoto, readGroupPhoto } from '../../fixtures/photos';
import { decodePhoto } from '../../../functions/src/imaging/codec';
import { getDistance, getEnclosingSquare } from '../../../functions/src/imaging/geometry';
import { samplePlane } from '../../../functions/src/imaging/image';
import { extractSquare } from '../../../functions/src/imaging/resample';
import { detectSingleFace } from '../../../functions/src/vision/faceDetection';
import { LANDMARK } from '../../../functions/src/vision/faceLandmarks';
import {
  convertToHeadSpace,
  getHeadAngles,
  getHeadFrame,
  projectToImage,
} from '../../../functions/src/vision/headFrame';
import { getNudityScores } from '../../../functions/src/vision/mobileNet';
import { segmentParts } from '../../../functions/src/vision/partMasks';

// LiteRT logs an unsupported operator and still resolves, so each model's output is checked here.

let selfie;
let face;

async function decodeFixture(bytes) {
  return decodePhoto(await bytes, { maxLongSidePx: 1100 });
}

beforeAll(async () => {
  selfie = await decodeFixture(createSelfiePhoto());
  face = await detectSingleFace(selfie);
});

test('the mesh puts the nose tip on the nose', () => {
  expect(getDistance(face.landmarks[LANDMARK.noseTip], { x: 445, y: 540 })).toBeLessThan(35);
});

test('detectSingleFace refuses a group', async () => {
  await expect(detectSingleFace(await decodeFixture(readGroupPhoto()))).rejects.toMatchObject({
    code: 'multiple_faces',
  });
});

test('detectSingleFace refuses a blank wall', async () => {
  await expect(detectSingleFace(await decodeFixture(createBlankPhoto()))).rejects.toMatchObject({
    code: 'no_face',
  });
});

test('the head frame follows a rotation of the photo by 15 degrees', async () => {
  const rotated = extractSquare(
    selfie,
    { ...getEnclosingSquare(selfie), angleRad: Math.PI / 12 },
    800,
  );
  const [before, after] = [face, await detectSingleFace(rotated)].map(
    mesh => getHeadAngles(getHeadFrame(mesh)).rollDeg,
  );
  expect(Math.abs(after - before - 15)).toBeLessThan(2);
});

test('convertToHeadSpace inverts projectToImage', () => {
  const frame = getHeadFrame(face);
  expect(convertToHeadSpace(frame, projectToImage(frame, [1, 2, 3]))).toEqual(
    [1, 2, 3].map(value => expect.closeTo(value)),
  );
});

test('segmentParts labels the wall, hair, face and shirt', async () => {
  const masks = await segmentParts(selfie);
  const getLabel = ([x, y]) =>
    Object.keys(masks).find(part => samplePlane(masks[part], x, y) > 0.5);
  expect(
    [
      [60, 60],
      [450, 260],
      [450, 520],
      [450, 950],
    ].map(getLabel),
  ).toEqual(['background', 'hair', 'faceSkin', 'clothes']);
});

test('the nudity model finds a clothed selfie harmless', async () => {
  const { neutral, drawing } = await getNudityScores(selfie);
  expect(neutral + drawing).toBeGreaterThan(0.8);
});
