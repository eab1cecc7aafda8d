import { beforeAll, describe, expect, test } from 'vitest';
import { getCutLength } from '../../../functions/src/catalog/cutAttributes';
import { rasterizePolygons } from '../../../functions/src/imaging/morphology';
import { padPlane } from '../../../functions/src/imaging/resample';
import { getBareSkinMask } from '../../../functions/src/rendering/bareSkin';
import { renderBestLook } from '../../../functions/src/rendering/renderBestLook';
import { selectBestLookHair } from '../../../functions/src/rendering/selectBestLookHair';
import { getEyeOutline, LEFT_EYE, OUTER_LIPS } from '../../../functions/src/vision/faceLandmarks';
import { getLandmarks } from '../../../functions/src/vision/faceMesh';
import { getMaxDifference, getMeanLab, loadSelfieCrop, relabelPart } from './support';

const BROWN = { name: 'Brown', hex: '#553B2A' };
const RUBY = { name: 'Ruby', hex: '#9C2233' };
const ADVICE = {
  base: { finish: 'satin' },
  brows: { color: BROWN, shape: 'softArch' },
  eyes: { shadowColor: BROWN, linerColor: BROWN, placement: 'lifted' },
  cheeks: { color: { name: 'Rose', hex: '#CF6A84' }, placement: 'apples' },
  lips: { naturalColor: { name: 'Rosewood', hex: '#A85A5A' }, eveningColor: RUBY },
  hair: { faceShape: 'round', colorId: 'espresso' },
};

let crop;

beforeAll(async () => {
  crop = await loadSelfieCrop();
});

function renderLook(makeupIntensity, keepHair = true) {
  return renderBestLook(crop.photo, { bestLookAdvice: ADVICE, makeupIntensity, keepHair }, 1);
}

function getLipRednessChange({ image, source, sourceFace }) {
  const lips = rasterizePolygons(image, [getLandmarks(sourceFace, OUTER_LIPS)]);
  return getMeanLab(image, lips).a - getMeanLab(source, lips).a;
}

describe('an evening look that keeps the hair', () => {
  let rendering;

  beforeAll(async () => {
    rendering = await renderLook('evening');
  });

  test('reddens the lips', () => {
    expect(getLipRednessChange(rendering)).toBeGreaterThan(5);
  });

  test('moves mean skin lightness by less than 1 L*', () => {
    const skin = padPlane(getBareSkinMask(crop.subject), crop.box, crop.photo);
    expect(
      Math.abs(getMeanLab(rendering.image, skin).l - getMeanLab(crop.photo, skin).l),
    ).toBeLessThan(1);
  });

  test('leaves the inside of the eye unchanged', () => {
    expect(
      getMaxDifference(
        crop.photo,
        rendering.image,
        getLandmarks(rendering.sourceFace, getEyeOutline(LEFT_EYE)),
      ),
    ).toBe(0);
  });

  test('lists the lipstick that it applied', () => {
    expect(rendering.appliedItems).toContainEqual(
      expect.objectContaining({ area: 'lips', colors: [RUBY] }),
    );
  });

  test('lists no hair change', () => {
    expect(rendering.appliedItems.map(item => item.area)).not.toContain('hair');
  });
});

test('grooming only leaves the lips their own color', async () => {
  expect(Math.abs(getLipRednessChange(await renderLook('none')))).toBeLessThan(0.5);
});

test('a look with new hair has a salon card in the advised color', async () => {
  expect((await renderLook('natural', false)).salonCard.color.name).toBe('Espresso');
});

test('the selected cut suits the face shape', () => {
  expect(selectBestLookHair(crop.subject, ADVICE.hair).cut.reasons).toHaveProperty('round');
});

test('short hair gets a short cut', () => {
  expect(getCutLength(selectBestLookHair(crop.subject, ADVICE.hair).cut)).toBe('short');
});

test('a covered head gets no hair change', () => {
  expect(
    selectBestLookHair(relabelPart(crop.subject, 'hair', 'accessories'), ADVICE.hair),
  ).toBeNull();
});
