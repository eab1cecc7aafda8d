import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { selfieAnalysisSchema } from '../../../contract/analyze';
import { analyzePhoto } from '../../../functions/src/analysis/analyzePhoto';
import { analyzeSelfie } from '../../../functions/src/analysis/analyzeSelfie';
import { drawOverlay } from '../../../functions/src/imaging/blend';
import { decodePhoto } from '../../../functions/src/imaging/codec';
import { cloneImage } from '../../../functions/src/imaging/image';
import { cropImage, mirrorImage, resizeImage } from '../../../functions/src/imaging/resample';
import { segmentParts } from '../../../functions/src/vision/partMasks';
import { applyLinearGains } from '../../fixtures/alterations';
import { createBlankPhoto, createSelfiePhoto, readGroupPhoto } from '../../fixtures/photos';
import { createSelfieRequest } from '../../fixtures/requests';

const jpeg = await createSelfiePhoto();
const photo = await decodePhoto(jpeg, { maxLongSidePx: 1440 });
const masks = await segmentParts(photo);
const analysis = await analyzeSelfie(photo);

const analyzeBytes = async bytes => analyzePhoto(createSelfieRequest(await bytes));
const getLengthRatio = ({ faceShapeDetails }) => faceShapeDetails.measurements[0].ratio;

function analyzeWithOverlay(overlay, mask) {
  const canvas = cloneImage(photo);
  drawOverlay(canvas, overlay, mask);
  return analyzeSelfie(canvas);
}

function analyzeWearing({ hex }) {
  return analyzeWithOverlay(
    { ...photo, data: Buffer.alloc(photo.data.length, hex.slice(1), 'hex') },
    masks.clothes,
  );
}

test('the analysis satisfies the contract', () => {
  expect(selfieAnalysisSchema.parse(analysis)).toEqual(analysis);
});

test('a mirrored photo changes only faceBounds', async () => {
  const offCenterPhoto = cropImage(photo, { left: 150, top: 0, width: 750, height: 1100 });
  const { faceBounds, ...expected } = await analyzeSelfie(offCenterPhoto);
  expect(await analyzeSelfie(mirrorImage(offCenterPhoto))).toEqual({
    ...expected,
    faceBounds: { ...faceBounds, x: expect.closeTo(1 - faceBounds.x - faceBounds.width) },
  });
});

test.each([
  ['rotated by EXIF', sharp(jpeg).rotate(270).withMetadata({ orientation: 6 })],
  ['in Display P3', sharp(jpeg).withIccProfile('p3')],
  ['of 12 megapixels', sharp(jpeg).resize(3132)],
])('a photo %s gives the same reading', async (_description, pipeline) => {
  const { faceShape, undertone } = analysis;
  expect(await analyzeBytes(pipeline.jpeg({ quality: 95 }).toBuffer())).toMatchObject({
    faceShape,
    undertone,
  });
});

test.each([
  ['no_face', () => createBlankPhoto()],
  ['multiple_faces', readGroupPhoto],
  ['grayscale_photo', () => sharp(jpeg).grayscale().toBuffer()],
])('the analysis refuses with %s', async (code, createPhoto) => {
  await expect(analyzeBytes(createPhoto())).rejects.toMatchObject({ code });
});

test.each([-4, -8])('a photo at %i EV is too dark', async stopCount => {
  const darkPhoto = applyLinearGains(photo, Array(3).fill(2 ** stopCount));
  await expect(analyzeSelfie(darkPhoto)).rejects.toMatchObject({ code: 'photo_underexposed' });
});

describe('face shape', () => {
  test('the reasoning cites the measured length', () => {
    expect(analysis.reasoning).toContain(getLengthRatio(analysis).toFixed(2));
  });

  test('a vertically stretched face is longer and oblong', async () => {
    const stretched = await analyzeSelfie(resizeImage(photo, { width: 900, height: 1380 }));
    expect(getLengthRatio(stretched)).toBeGreaterThan(1.1 * getLengthRatio(analysis));
    expect(stretched.faceShape).toBe('oblong');
  });
});

describe('undertone', () => {
  test.each([
    ['warm', [1, 1.08, 0.72]],
    ['cool', [1, 0.95, 1.1]],
  ])('tinting the skin alone gives %s', async (expected, gains) => {
    expect(
      (await analyzeWithOverlay(applyLinearGains(photo, gains), masks.faceSkin)).undertone,
    ).toBe(expected);
  });

  test('strongly yellow light keeps the label and is named as a doubt', async () => {
    const { undertone, undertoneDetails } = await analyzeSelfie(
      applyLinearGains(photo, [1, 0.9, 0.5]),
    );
    expect(undertone).toBe(analysis.undertone);
    expect(undertoneDetails.uncertaintyReason).toContain('yellow');
  });
});

describe('glow', () => {
  test('wearing a caution color makes a best color the first step', async () => {
    const { steps, bestColors } = await analyzeWearing(analysis.cautionColors[0]);
    expect(steps[0].text).toContain(bestColors[0].name.toLowerCase());
  });

  test('following the color step raises the level', async () => {
    const before = await analyzeWearing(analysis.cautionColors[0]);
    const after = await analyzeWearing(analysis.bestColors[0]);
    expect(after.glowLevel).toBeGreaterThan(before.glowLevel + 5);
  });
});
