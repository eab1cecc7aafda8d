import sharp from 'sharp';
import { expect, test } from 'vitest';
import { decodePhoto, encodeJpeg } from '../../../functions/src/imaging/codec';

const OPTIONS = { maxLongSidePx: 1024 };

function createSwatch(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: { r: 200, g: 120, b: 80 } } });
}

test('decodePhoto applies the EXIF orientation', async () => {
  const bytes = await createSwatch().withMetadata({ orientation: 6 }).jpeg().toBuffer();
  expect(await decodePhoto(bytes, OPTIONS)).toMatchObject({ width: 20, height: 40 });
});

test.each([
  ['Display P3', createSwatch().withIccProfile('p3').png()],
  ['16-bit', createSwatch().toColourspace('rgb16').png()],
  ['transparent-capable', createSwatch().ensureAlpha().png()],
])('decodePhoto converts a %s photo to 8-bit sRGB', async (_, pipeline) => {
  const { data } = await decodePhoto(await pipeline.toBuffer(), OPTIONS);
  expect(Math.hypot(data[3] - 200, data[4] - 120, data[5] - 80)).toBeLessThan(3);
});

test('decodePhoto gives a grayscale photo three channels', async () => {
  const bytes = await createSwatch().toColourspace('b-w').jpeg().toBuffer();
  expect((await decodePhoto(bytes, OPTIONS)).data).toHaveLength(40 * 20 * 3);
});

test('decodePhoto reduces a 48-megapixel photo to maxLongSidePx', async () => {
  const bytes = await createSwatch(8000, 6000).jpeg().toBuffer();
  expect(await decodePhoto(bytes, OPTIONS)).toMatchObject({ width: 1024, height: 768 });
});

test('decodePhoto refuses a selfie with a short side of 719 px', async () => {
  const bytes = await createSwatch(719, 900).jpeg().toBuffer();
  await expect(decodePhoto(bytes, { ...OPTIONS, kind: 'selfie' })).rejects.toMatchObject({
    code: 'photo_too_small',
  });
});

test('decodePhoto names an unsupported format', async () => {
  await expect(decodePhoto(await createSwatch().gif().toBuffer(), OPTIONS)).rejects.toThrow('gif');
});

test('a decoded and encoded photo has no camera metadata', async () => {
  const bytes = await createSwatch()
    .withExif({ IFD0: { Make: 'Camera' } })
    .jpeg()
    .toBuffer();
  const jpeg = await encodeJpeg(await decodePhoto(bytes, OPTIONS));
  expect((await sharp(jpeg).metadata()).exif).toBeUndefined();
});
