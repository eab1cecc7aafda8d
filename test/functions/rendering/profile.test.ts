import { beforeAll, expect, test } from 'vitest';
import { SCENE_LOCATION_LABELS } from '../../../contract/scene';
import { getLumaPlane } from '../../../functions/src/imaging/color';
import { getBoundingBox } from '../../../functions/src/imaging/geometry';
import { computePlane } from '../../../functions/src/imaging/image';
import { sumPlane } from '../../../functions/src/imaging/planeArithmetic';
import { cropImage } from '../../../functions/src/imaging/resample';
import { renderProfile } from '../../../functions/src/rendering/renderProfile';
import { frameProfile } from '../../../functions/src/rendering/scene/frameProfile';
import { renderBackdrop } from '../../../functions/src/rendering/scene/renderBackdrop';
import { cropSubject } from '../../../functions/src/rendering/subject';
import { getMeanLab, loadSelfieCrop } from './support';

let rendering;

beforeAll(async () => {
  rendering = await renderProfile((await loadSelfieCrop()).photo, { scene: 'a blue studio' }, 1);
});

/** Only a strip at the left is traced, which keeps the test fast. */
async function renderStrip(request, seed = 1) {
  const backgroundMask = computePlane({ width: 64, height: 64 }, (_, x) => Number(x < 6));
  return getLumaPlane(
    cropImage(
      await renderBackdrop({ request, backgroundMask, isLitFromRight: false, exposure: 1, seed }),
      {
        left: 0,
        top: 0,
        width: 48,
        height: 512,
      },
    ),
  );
}

test('a profile photo is square', () => {
  expect(rendering.image).toMatchObject({ width: 1024, height: 1024 });
});

test('the backdrop has the described color', () => {
  expect(getMeanLab(rendering.image, rendering.sourceMasks.background).b).toBeLessThan(-15);
});

test('relighting keeps the lightness of the face', () => {
  const { image, source, sourceMasks } = rendering;
  expect(
    Math.abs(
      getMeanLab(image, sourceMasks.faceSkin).l - getMeanLab(source, sourceMasks.faceSkin).l,
    ),
  ).toBeLessThan(1.5);
});

test('a photo cropped to the face is refused', async () => {
  const { subject } = await loadSelfieCrop();
  const closeUp = cropSubject(subject, getBoundingBox(subject.face.landmarks, 0, subject.image));
  expect(() => frameProfile(closeUp, 1024)).toThrow(
    expect.objectContaining({ code: 'framing_too_tight' }),
  );
});

test.each(SCENE_LOCATION_LABELS)('another seed gives another variation of %s', async location => {
  expect(sumPlane(await renderStrip({ location }, 1))).not.toBe(
    sumPlane(await renderStrip({ location }, 2)),
  );
});

test('night is darker than day', async () => {
  expect(sumPlane(await renderStrip({ location: 'Seaside', time: 'night' }))).toBeLessThan(
    0.7 * sumPlane(await renderStrip({ location: 'Seaside' })),
  );
});
