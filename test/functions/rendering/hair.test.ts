import { beforeAll, describe, expect, test } from 'vitest';
import { applyLinearGains } from '../../fixtures/alterations';
import { getMaxDifference, getMeanLab, loadSelfieCrop, relabelPart } from './support';
import { HAIR_COLOR_BY_ID, HAIR_COLORS } from '../../../contract/hairColors';
import { getCut } from '../../../functions/src/catalog/allCuts';
import {
  convertRgbToLab,
  getDeltaE2000,
  parseHexColor,
} from '../../../functions/src/imaging/color';
import { computePlane, samplePlane } from '../../../functions/src/imaging/image';
import { dilateMask, erodeMask } from '../../../functions/src/imaging/morphology';
import { multiplyPlanes } from '../../../functions/src/imaging/planeArithmetic';
import { dyeHair } from '../../../functions/src/rendering/hairColor/dyeHair';
import { getDyedColor } from '../../../functions/src/rendering/hairColor/hairPigment';
import { restyleHair } from '../../../functions/src/rendering/restyleHair';
import { cropHead, cropSubject, segmentSubject } from '../../../functions/src/rendering/subject';
import { NOSE_AND_MOUTH } from '../../../functions/src/vision/faceLandmarks';
import { getLandmarks } from '../../../functions/src/vision/faceMesh';
import { projectToImage } from '../../../functions/src/vision/headFrame';
import { segmentParts } from '../../../functions/src/vision/partMasks';

const MEDIAN_RANKS = [0.48, 0.52];

let subject;

beforeAll(async () => {
  ({ subject } = await loadSelfieCrop());
});

async function renderCut(cutId, target = subject) {
  return (await restyleHair(target, { cut: getCut(cutId), color: null }, 1)).image;
}

describe.each(['bob-with-bangs', 'quiff', 'afro', 'box-braids'])('the cut %s', cutId => {
  let image;

  beforeAll(async () => {
    image = await renderCut(cutId);
  });

  test('leaves the nose and mouth unchanged', () => {
    expect(getMaxDifference(subject.image, image, getLandmarks(subject.face, NOSE_AND_MOUTH))).toBe(
      0,
    );
  });

  test("has the color of the person's own hair", () => {
    const newHair = computePlane(image, index =>
      Number(Math.abs(image.data[index * 3] - subject.image.data[index * 3]) > 20),
    );
    const color = getMeanLab(image, newHair, MEDIAN_RANKS);
    expect(
      getDeltaE2000(color, getMeanLab(subject.image, subject.masks.hair, MEDIAN_RANKS)),
    ).toBeLessThan(10);
  });
});

test('the mask model sees a long cut as hair beside the neck', async () => {
  const { x, y } = projectToImage(subject.frame, [8, -10, -3]);
  expect(
    samplePlane((await segmentParts(await renderCut('beach-waves'))).hair, x, y),
  ).toBeGreaterThan(0.5);
});

test('a short cut restores the background behind long hair', async () => {
  const longHaired = await segmentSubject(await renderCut('long-curls'), subject.face);
  const area = [
    [10, -3],
    [11, -3],
    [11, -6],
    [10, -6],
  ].map(([x, y]) => projectToImage(subject.frame, [x, y, -3]));
  expect(
    getMaxDifference(subject.image, await renderCut('buzz-cut', longHaired), area),
  ).toBeLessThan(12);
});

test('equal seeds give equal images, so that a replayed request gets its first result', async () => {
  expect(
    Buffer.from((await renderCut('crew-cut')).data).equals(
      Buffer.from((await renderCut('crew-cut')).data),
    ),
  ).toBe(true);
});

test('a cut is refused on a covered head', async () => {
  await expect(renderCut('quiff', relabelPart(subject, 'hair', 'clothes'))).rejects.toMatchObject({
    code: 'hair_not_visible',
  });
});

test('a cut is refused when hair hides the eyes', async () => {
  await expect(renderCut('quiff', relabelPart(subject, 'faceSkin', 'hair'))).rejects.toMatchObject({
    code: 'hair_not_tied_back',
  });
});

test('a tall cut is refused without room above the head', async () => {
  const top = Math.round(projectToImage(subject.frame, [0, 14, -3]).y);
  const closeUp = cropSubject(subject, {
    left: 0,
    top,
    width: subject.image.width,
    height: subject.image.height - top,
  });
  await expect(renderCut('afro', closeUp)).rejects.toMatchObject({ code: 'framing_too_tight' });
});

test('a photo that is four stops too dark is refused', async () => {
  const darkPhoto = applyLinearGains(subject.image, [1 / 16, 1 / 16, 1 / 16]);
  await expect(cropHead(darkPhoto)).rejects.toMatchObject({ code: 'photo_underexposed' });
});

test('a color is refused on a bald head', async () => {
  await expect(
    restyleHair(relabelPart(subject, 'hair', 'faceSkin'), { cut: null, color: HAIR_COLORS[0] }, 1),
  ).rejects.toMatchObject({ code: 'hair_not_visible' });
});

describe.each(['soft-black', 'copper', 'honey-blonde'])(
  'the color %s under neutral light',
  colorId => {
    const color = HAIR_COLOR_BY_ID[colorId];
    let image;

    beforeAll(() => {
      const lighting = { lightColor: [1, 1, 1] };
      image = dyeHair({
        subject,
        lighting,
        hairColor: getDyedColor(color, lighting.lightColor),
        seed: 1,
      });
    });

    test('is within ΔE2000 12 of its chip', () => {
      expect(
        getDeltaE2000(
          getMeanLab(image, subject.masks.hair, MEDIAN_RANKS),
          convertRgbToLab(parseHexColor(color.hex)),
        ),
      ).toBeLessThan(12);
    });

    test('does not spill onto the wall', () => {
      const wall = multiplyPlanes(
        dilateMask(subject.masks.hair, 40),
        erodeMask(subject.masks.background, 8),
      );
      expect(getDeltaE2000(getMeanLab(image, wall), getMeanLab(subject.image, wall))).toBeLessThan(
        0.5,
      );
    });
  },
);
