import { getFramingHint } from '../../../src/domain/faceFraming';
import { filterCuts, formatHairLength, suggestCuts } from '../../../src/domain/hairCuts';
import { FRONTAL_FACE } from '../../fakes/createFakeServices';
import { CATALOG } from '../../fakes/responses';

test.each([
  [{}, ['French Bob', 'Long Layers', 'Box Braids']],
  [{ length: 'long' }, ['Long Layers', 'Box Braids']],
  [{ length: 'long', texture: 'wavy' }, ['Long Layers']],
  [{ isBarberOnly: true }, []],
  [{ list: 'trending' }, ['Box Braids']],
  [{ list: 'weekly', length: 'long' }, ['Wolf Cut']],
])('filterCuts with %j returns %j for an oval face', (changes, expectedNames) => {
  const filter = {
    list: 'faceMatch',
    length: null,
    texture: null,
    isBarberOnly: false,
    ...changes,
  };
  expect(filterCuts(CATALOG.cuts, 'oval', filter).map(cut => cut.name)).toEqual(expectedNames);
});

test('suggestCuts alternates salon and barber cuts', () => {
  const cuts = CATALOG.cuts.map(cut => ({ ...cut, shapes: ['oval'] }));
  expect(suggestCuts(cuts, 'oval').map(cut => cut.isBarberCut)).toEqual([
    false,
    true,
    false,
    false,
  ]);
});

test.each([
  [0, '0 cm · 0 in'],
  [0.3, '0.3 cm · ⅛ in'],
  [2.54, '2.5 cm · 1 in'],
  [14, '14 cm · 5½ in'],
])('formatHairLength(%d) is %s', (lengthCm, expected) => {
  expect(formatHairLength(lengthCm)).toBe(expected);
});

test.each([
  [[], 'selfie', 'noFace'],
  [[{}, {}], 'selfie', 'severalFaces'],
  [[{ sizeRatio: 0.05 }, {}], 'selfie', 'ready'],
  [[{ sizeRatio: 0.2 }], 'selfie', 'tooFar'],
  [[{ sizeRatio: 0.6 }], 'headAndShoulders', 'tooClose'],
  [[{ yawDegrees: -25 }], 'selfie', 'turned'],
])('getFramingHint of %j for a %s is %s', (faceChanges, framing, expected) => {
  expect(
    getFramingHint(
      faceChanges.map(changes => ({ ...FRONTAL_FACE, ...changes })),
      framing,
    ),
  ).toBe(expected);
});
