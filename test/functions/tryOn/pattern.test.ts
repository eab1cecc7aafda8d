import sharp from 'sharp';
import { expect, test } from 'vitest';
import { decodePhoto } from '../../../functions/src/imaging/codec';
import { samplePlane } from '../../../functions/src/imaging/image';
import { clearLegGap } from '../../../functions/src/rendering/tryOn/pattern/clearLegGap';
import { createTexture } from '../../../functions/src/rendering/tryOn/pattern/createTexture';
import { createFlatGarment } from '../../../functions/src/rendering/tryOn/pattern/straightenGarment';
import { traceUpperPattern } from '../../../functions/src/rendering/tryOn/pattern/traceUpperPattern';
import { cutOutFromBackdrop } from '../../../functions/src/wardrobe/cutout/cutOutFromBackdrop';

const HOOD_BASE_Y = 210;
const HOODED_JACKET = `<path d="M290 60 H414 L430 ${HOOD_BASE_Y} L540 260 L570 650 H134 L164 260 L274 ${HOOD_BASE_Y}Z"/>`;
const TOP_WITH_HIDDEN_CUFFS = '<path d="M280 80 H424 L560 130 L570 640 H134 L144 130Z"/>';
const T_SHIRT =
  '<path d="M292 100 H412 L502 130 L612 260 L542 315 L492 260 V620 H212 V260 L162 315 L92 260 L202 130Z"/>';
const JOINED_LEGS = '<path d="M240 50 H464 L500 660 H204Z"/>';

async function drawGarment(shapes) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="704" height="704">
    <rect width="704" height="704" fill="#fff"/><g fill="#27506b">${shapes}</g></svg>`;
  const jpeg = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  const photo = await decodePhoto(jpeg, { maxLongSidePx: 704 });
  return createFlatGarment('homePhoto', createTexture(photo, cutOutFromBackdrop(photo)));
}

test('the shoulders of a hooded jacket start at the base of its hood', async () => {
  const pattern = traceUpperPattern(await drawGarment(HOODED_JACKET), 'outerwear');
  expect(Math.abs(pattern.getShoulderY(0) - HOOD_BASE_Y)).toBeLessThan(20);
});

test.each([
  ['long', true],
  ['short', false],
])('hidden cuffs follow the predicted sleeve length %s', async (label, expectedFullLength) => {
  const garment = await drawGarment(TOP_WITH_HIDDEN_CUFFS);
  const { sleeveReach } = traceUpperPattern(garment, 'top', { label, probability: 0.55 });
  expect(sleeveReach === 1).toBe(expectedFullLength);
});

test('two visible short cuffs outrank an uncertain prediction of long sleeves', async () => {
  const garment = await drawGarment(T_SHIRT);
  const { sleeveReach } = traceUpperPattern(garment, 'top', { label: 'long', probability: 0.55 });
  expect(sleeveReach).toBeLessThan(0.7);
});

test('the floor between two trouser legs is removed', async () => {
  const floor = '<path d="M352 290 L400 660 H304Z" fill="#b08850"/>';
  const { texture } = clearLegGap(await drawGarment(JOINED_LEGS + floor));
  expect(samplePlane(texture.alpha, 352, 560)).toBe(0);
});

test('a print near the inseam is kept', async () => {
  const print = '<circle cx="330" cy="450" r="30" fill="#b08850"/>';
  const { texture } = clearLegGap(await drawGarment(JOINED_LEGS + print));
  expect(samplePlane(texture.alpha, 330, 450)).toBe(1);
});
