import { beforeAll, expect, test } from 'vitest';
import { blurPlane } from '../../../functions/src/imaging/blur';
import { getLumaPlane } from '../../../functions/src/imaging/color';
import { applyGuidedFilter } from '../../../functions/src/imaging/guidedFilter';
import { computePlane, mergeChannels, samplePlane } from '../../../functions/src/imaging/image';
import { inpaintImage } from '../../../functions/src/imaging/inpaint';
import { loadOpenCv } from '../../../functions/src/imaging/openCv';
import { invertMask } from '../../../functions/src/imaging/planeArithmetic';
import { fillPushPull } from '../../../functions/src/imaging/pushPull';
import { createRandom } from '../../../functions/src/imaging/random';

const SIZE = { width: 300, height: 300 };

beforeAll(loadOpenCv);

test('fillPushPull extends each known value into the pixels nearest to it', () => {
  const values = computePlane(SIZE, (_, x) => (x >= 280 ? 1 : 0));
  const known = computePlane(SIZE, (_, x) => (x < 20 || x >= 280 ? 1 : 0));
  const [filled] = fillPushPull([values], known);
  expect([samplePlane(filled, 25, 150), samplePlane(filled, 275, 150)]).toEqual([
    expect.closeTo(0, 1),
    expect.closeTo(1, 1),
  ]);
});

test('inpaintImage continues a sharp edge through the hole', () => {
  const hole = computePlane(SIZE, (_, x, y) => (Math.hypot(x - 150, y - 150) < 40 ? 1 : 0));
  const gray = computePlane(SIZE, (index, _, y) => (hole.data[index] ? 0.5 : Number(y >= 150)));
  const result = getLumaPlane(
    inpaintImage(mergeChannels([gray, gray, gray]), hole, invertMask(hole), createRandom(1)),
  );
  expect(samplePlane(result, 150, 162) - samplePlane(result, 150, 138)).toBeGreaterThan(0.9);
});

test('applyGuidedFilter moves a soft mask edge onto the edge of the guide', () => {
  const gray = computePlane(SIZE, (_, x) => Number(x >= 150));
  const result = applyGuidedFilter(mergeChannels([gray, gray, gray]), blurPlane(gray, 6), 16);
  expect(samplePlane(result, 151, 150) - samplePlane(result, 148, 150)).toBeGreaterThan(0.5);
});
