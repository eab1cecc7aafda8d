import { describe, expect, test } from 'vitest';
import { bestLookAdviceSchema } from '../../../contract/bestLookAdvice';
import { paletteSchema, undertoneSchema } from '../../../contract/color';
import { faceShapeSchema } from '../../../contract/faceShape';
import { HAIR_COLORS } from '../../../contract/hairColors';
import { createBestLookAdvice } from '../../../functions/src/analysis/advice/createBestLookAdvice';
import { selectPalette } from '../../../functions/src/analysis/advice/selectPalette';
import { writeMakeupTips } from '../../../functions/src/analysis/advice/writeMakeupTips';
import { scoreColor } from '../../../functions/src/wardrobe/scoreColor';
import { convertHexToLab } from '../../../functions/src/wardrobe/namedColors';

const COLORINGS = undertoneSchema.options.flatMap(undertone =>
  ['light', 'medium', 'deep'].flatMap(depth =>
    ['soft', 'high'].map(contrast => ({ undertone, depth, contrast, hair: null })),
  ),
);

test('each coloring has its own palette', () => {
  expect(
    new Set(COLORINGS.map(coloring => JSON.stringify(selectPalette(coloring).bestColors))).size,
  ).toBe(COLORINGS.length);
});

describe.each(COLORINGS)('$undertone, $depth, $contrast', coloring => {
  test('the wardrobe check agrees with the palette', () => {
    const palette = paletteSchema.parse(selectPalette(coloring));
    const getScores = colors => colors.map(({ hex }) => scoreColor(convertHexToLab(hex), palette));
    expect(Math.min(...getScores(palette.bestColors))).toBeGreaterThan(0.5);
    expect(Math.max(...getScores(palette.cautionColors))).toBeLessThan(-0.5);
  });

  test('the hair color suits the undertone', () => {
    const { hair } = bestLookAdviceSchema.parse(createBestLookAdvice('oval', coloring, false));
    expect(HAIR_COLORS.find(({ id }) => id === hair.colorId).undertones).toContain(
      coloring.undertone,
    );
  });
});

test.each(['brows', 'eyes', 'cheeks'])('the tip for %s differs for every face shape', area => {
  const [coloring] = COLORINGS;
  const tips = faceShapeSchema.options.map(
    shape => writeMakeupTips(createBestLookAdvice(shape, coloring, false), coloring)[area],
  );
  expect(new Set(tips).size).toBe(faceShapeSchema.options.length);
});

test.each([
  ['#C0A070', 'warm', 'honey-blonde'],
  ['#C0A880', 'cool', 'platinum'],
  ['#A8A6A4', 'warm', 'silver'],
  ['#6A3424', 'cool', 'burgundy'],
  ['#3C2C26', 'cool', 'espresso'],
])('hair in %s with a %s undertone is advised %s', (hex, undertone, expected) => {
  const coloring = { ...COLORINGS[0], undertone, hair: convertHexToLab(hex) };
  expect(createBestLookAdvice('oval', coloring, false).hair.colorId).toBe(expected);
});
