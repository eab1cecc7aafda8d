import fc from 'fast-check';
import { garmentCategorySchema } from '../../../contract/analyze';
import { buildCombos } from '../../../src/domain/closet/buildCombos';
import { createGarmentColor, getHarmony } from '../../../src/domain/closet/colorHarmony';
import { suggestAdditions } from '../../../src/domain/closet/suggestAdditions';
import { createClosetItem, createUncheckedItem } from '../../fakes/records';
import { COLORS } from '../../fakes/responses';

function createItem(id, category, color, changes = {}) {
  return createClosetItem(id, { category, dominantColors: [color], ...changes });
}

const SHIRT = createItem('shirt', 'top', COLORS.terracotta);
const JEANS = createItem('jeans', 'trousers', COLORS.navy);
const BOOTS = createItem('boots', 'shoes', COLORS.black);

test.each([
  ['terracotta', 'navy', 'accent'],
  ['cream', 'black', 'neutralContrast'],
  ['navy', 'black', 'neutralTonal'],
  ['terracotta', 'marigold', 'analogous'],
  ['terracotta', 'teal', 'complementary'],
  ['fuchsia', 'lime', 'clash'],
])('getHarmony of %s and %s is %s', (first, second, expected) => {
  expect(getHarmony(createGarmentColor(COLORS[first]), createGarmentColor(COLORS[second]))).toBe(
    expected,
  );
});

describe('buildCombos', () => {
  test('returns nothing below 3 items', () => {
    expect(buildCombos([SHIRT, JEANS])).toEqual([]);
  });

  test('completes a top and trousers with shoes and a note', () => {
    expect(buildCombos([SHIRT, JEANS, BOOTS])).toMatchObject([
      {
        itemIds: ['shirt', 'jeans', 'boots'],
        note: expect.stringMatching(/^Terracotta leads and navy/),
      },
    ]);
  });

  test('leaves out clashing colors', () => {
    expect(
      buildCombos([
        createItem('tee', 'top', COLORS.fuchsia),
        createItem('skirt', 'skirt', COLORS.lime),
        BOOTS,
      ]),
    ).toEqual([]);
  });

  test('leaves out unchecked items', () => {
    expect(buildCombos([SHIRT, JEANS, createUncheckedItem('new')])).toMatchObject([
      { itemIds: ['shirt', 'jeans'] },
    ]);
  });

  test('ranks a top that suits above one to avoid', () => {
    const combos = buildCombos([
      createItem('tee', 'top', COLORS.fuchsia, { verdict: 'avoid' }),
      SHIRT,
      JEANS,
    ]);
    expect(combos.map(combo => combo.itemIds[0])).toEqual(['shirt', 'tee']);
  });

  test('shows each top once before repeating one', () => {
    const tee = createItem('tee', 'top', COLORS.teal, { verdict: 'neutral' });
    const combos = buildCombos([SHIRT, tee, JEANS, createItem('skirt', 'skirt', COLORS.black)]);
    expect(combos.map(combo => combo.itemIds[0])).toEqual(['shirt', 'tee', 'shirt', 'tee']);
  });

  test('every combo has 2 to 4 items and covers the torso and the legs exactly once', () => {
    const itemArbitrary = fc.tuple(
      fc.constantFrom(...garmentCategorySchema.options),
      fc.constantFrom(...Object.values(COLORS)),
    );
    const property = fc.property(
      fc.array(itemArbitrary, { minLength: 3, maxLength: 30 }),
      styles => {
        const items = styles.map(([category, color], index) =>
          createItem(`${category}-${index}`, category, color),
        );
        for (const { itemIds } of buildCombos(items)) {
          expect([2, 3, 4]).toContain(itemIds.length);
          expect(itemIds.filter(id => /^(top|dress|outfit)/.test(id))).toHaveLength(1);
          expect(
            itemIds.filter(id => /^(trousers|shorts|skirt|dress|outfit)/.test(id)),
          ).toHaveLength(1);
        }
      },
    );
    fc.assert(property, { seed: 20270107 });
  });
});

describe('suggestAdditions', () => {
  test('counts one new outfit for each bottom that a new top matches', () => {
    const suggestions = suggestAdditions(
      [JEANS, createItem('skirt', 'skirt', COLORS.black)],
      [COLORS.teal],
    );
    expect(suggestions).toMatchObject([
      { description: 'Teal top', colorHex: COLORS.teal.hex, newOutfitCount: 2 },
    ]);
  });

  test('puts a missing category first', () => {
    expect(suggestAdditions([SHIRT, JEANS, BOOTS], [COLORS.cream])).toMatchObject([
      { description: 'Cream jacket', isMissingCategory: true },
    ]);
  });

  test('suggests no piece that the closet already has', () => {
    const items = ['top', 'trousers', 'outerwear', 'shoes'].map(category =>
      createItem(category, category, COLORS.teal),
    );
    expect(suggestAdditions(items, [COLORS.teal])).toEqual([]);
  });
});
