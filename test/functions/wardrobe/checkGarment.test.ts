import { range } from 'es-toolkit';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { analyzePhoto } from '../../../functions/src/analysis/analyzePhoto';
import { createBlankPhoto, createGarmentPhoto, readBodyPhoto } from '../../fixtures/photos';
import { createGarmentRequest } from '../../fixtures/requests';

const TERRACOTTA = '#C2613F';
const FUCHSIA = '#C92A86';
const VIOLET = '#6535A0';
const GRAY = '#8C8C8C';

async function checkPhoto(photo, category?) {
  return analyzePhoto({ ...createGarmentRequest(await photo), category });
}

/** Uneven light turns a product shot into a home photo, which takes the GrabCut path. */
async function addUnevenLight(photo) {
  const shadow = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
    <linearGradient id="shadow"><stop stop-opacity="0"/><stop offset="1" stop-opacity="0.2"/></linearGradient>
    <rect width="600" height="800" fill="url(#shadow)"/></svg>`;
  return sharp(await photo)
    .composite([{ input: Buffer.from(shadow) }])
    .toBuffer();
}

/** A leafy plant on a plain backdrop, which is cut out as cleanly as a garment. */
function createPlantPhoto() {
  const leaves = range(40).map(
    index => `<ellipse cx="${330 + 5 * index}" cy="400" rx="46" ry="17" stroke="#12300f" stroke-width="3"
      fill="hsl(${85 + index}, 55%, ${22 + ((7 * index) % 25)}%)" transform="rotate(${137.5 * index} 300 400)"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
    <rect width="600" height="800" fill="#f4f2ee"/>${leaves.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

test.each([
  [TERRACOTTA, 'suits'],
  [GRAY, 'neutral'],
  [FUCHSIA, 'avoid'],
])('a top in %s gets the verdict %s for a warm palette', async (hex, expected) => {
  expect((await checkPhoto(createGarmentPhoto('top', hex))).verdict).toBe(expected);
});

test.each(['top', 'dress', 'trousers', 'skirt'])('the category %s is detected', async category => {
  expect((await checkPhoto(createGarmentPhoto(category))).category).toBe(category);
});

test('the user’s correction replaces the detected category', async () => {
  expect((await checkPhoto(createGarmentPhoto('top'), 'outerwear')).category).toBe('outerwear');
});

test('an object that is not recognized is checked once the user states its category', async () => {
  expect((await checkPhoto(createPlantPhoto(), 'accessory')).category).toBe('accessory');
});

test.each([
  ['top', 'avoid'],
  ['trousers', 'neutral'],
])('a cool color counts by its distance from the face: %s is %s', async (category, expected) => {
  expect((await checkPhoto(createGarmentPhoto(category, VIOLET))).verdict).toBe(expected);
});

test('a floor in a caution color does not affect the verdict', async () => {
  const check = await checkPhoto(addUnevenLight(createGarmentPhoto('top', '#6E7237', FUCHSIA)));
  expect(check).toMatchObject({ verdict: 'suits', dominantColors: [{ name: 'Olive' }] });
});

test('the tweak names a piece, a best color and the garment’s color', async () => {
  const { tweak } = await checkPhoto(createGarmentPhoto('top', FUCHSIA));
  expect(tweak).toMatch(/scarf in (terracotta|olive|teal|mustard|cream) .*fuchsia/);
});

test('a worn outfit is judged by its clothes, not by the skin', async () => {
  const { category, dominantColors } = await checkPhoto(readBodyPhoto());
  expect(category).toBe('outfit');
  expect(dominantColors[0].name).toMatch(/White|Stone|Silver Gray/);
});

test.each([
  ['a flat wall', () => createBlankPhoto(600, 800)],
  ['an unevenly lit wall', () => addUnevenLight(createBlankPhoto(600, 800))],
  ['a plant', createPlantPhoto],
])('%s is refused with no_garment', async (_description, createPhoto) => {
  await expect(checkPhoto(createPhoto())).rejects.toMatchObject({ code: 'no_garment' });
});
