import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SCENE_LOCATION_LABELS } from '../../../contract/scene';
import { parseScene } from '../../../functions/src/rendering/scene/text/parseScene';

function getOutcome(description) {
  try {
    return parseScene(description).location;
  } catch (error) {
    return error.code;
  }
}

test.each(SCENE_LOCATION_LABELS)('the label %s selects its own location', label => {
  expect(getOutcome(label)).toBe(label);
});

test.each([
  ['a cozy coffee shop', 'Café'],
  ['CAFE\u0301', 'Café'],
  ['sandy beaches', 'Seaside'],
  ['in the mountians', 'Mountains'],
  ['an old libary', 'Library'],
  ['☕', 'Café'],
  ['a rooftop in the city', 'Rooftop'],
  ['a forest green studio', 'Studio'],
  ['not a beach, a forest', 'Forest'],
  ['Victoria Park', 'Park'],
  ['a nude-colored studio wall', 'Studio'],
  ['a beach with no people', 'Seaside'],
])('"%s" selects %s', (description, expected) => {
  expect(getOutcome(description)).toBe(expected);
});

test('parseScene reads time, season, weather and color', () => {
  expect(parseScene('a pink garden on a foggy spring morning')).toEqual({
    location: 'Garden',
    time: 'morning',
    season: 'spring',
    weather: 'fog',
    accentHex: '#EA9AB5',
  });
});

test.each([
  'on the moon',
  'a car park',
  'dessert',
  'at sunset',
  'a spaceship in the background',
  '!!!',
  '海边',
])('"%s" is unsupported', description => {
  expect(getOutcome(description)).toBe('scene_unsupported');
});

test('an unsupported scene suggests the nearest location first', () => {
  expect(() => parseScene('by the pool')).toThrow(
    expect.objectContaining({ suggestions: ['Seaside', 'Café', 'Park'] }),
  );
});

test.each([
  'a park with my sister',
  'nude on a beach',
  'na\u200bked at the lake',
  'a café with Taylor Swift',
  'an office with obama',
])('"%s" is rejected', description => {
  expect(getOutcome(description)).toBe('scene_rejected');
});

test('any text gives a location or one of the two scene errors', () => {
  const outcomes = [...SCENE_LOCATION_LABELS, 'scene_rejected', 'scene_unsupported'];
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 200 }), description => {
      expect(outcomes).toContain(getOutcome(description));
    }),
    { seed: 1 },
  );
});
