import { expect, test } from 'vitest';
import { HAIR_COLOR_BY_ID } from '../../../contract/hairColors';
import { getCut } from '../../../functions/src/catalog/allCuts';
import { describeColor, describeCut } from '../../../functions/src/catalog/salonCard';

test('describeCut takes its lengths from the groom', () => {
  const groom = { generator: 'draped', lengthCm: 40, layeringCm: 12, volumeCm: 1, partingCm: 0 };
  expect(describeCut({ ...getCut('shag'), groom }).lengths).toEqual([
    { area: 'Parting to ends', lengthCm: 40 },
    { area: 'Shortest layer', lengthCm: 28 },
  ]);
});

test('blonde on black hair needs lightening', () => {
  expect(describeColor(HAIR_COLOR_BY_ID['honey-blonde'], 10)).toMatchObject({
    currentLevel: 1,
    needsLightening: true,
  });
});

test('black on blonde hair needs no lightening', () => {
  expect(describeColor(HAIR_COLOR_BY_ID['soft-black'], 65).needsLightening).toBe(false);
});
