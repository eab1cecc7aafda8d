import { existsSync } from 'node:fs';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { catalogSchema } from '../../../contract/catalog';
import { faceShapeSchema } from '../../../contract/faceShape';
import { getCatalog } from '../../../functions/src/catalog/getCatalog';

const { cuts, colors } = catalogSchema.parse(getCatalog(new Date('2027-01-07')));

function listCutIds(category, date) {
  return getCatalog(new Date(date))
    .cuts.filter(cut => cut.category === category)
    .map(cut => cut.id);
}

test('the catalog has at least 36 distinct cuts', () => {
  expect(new Set(cuts.map(cut => cut.id)).size).toBeGreaterThanOrEqual(36);
});

test('the catalog has exactly 10 colors', () => {
  expect(colors).toHaveLength(10);
});

test('the catalog has at least 10 barber cuts', () => {
  expect(cuts.filter(cut => cut.isBarberCut).length).toBeGreaterThanOrEqual(10);
});

test.each(faceShapeSchema.options)(
  'at least 10 face-match cuts give a reason for the %s shape',
  shape => {
    expect(
      cuts.filter(cut => cut.category === 'faceMatch' && cut.reasons[shape]).length,
    ).toBeGreaterThanOrEqual(10);
  },
);

test('every cut has a picture in every color', () => {
  const paths = cuts.flatMap(cut =>
    colors.map(color => `src/assets/cuts/${cut.id}/${color.id}.webp`),
  );
  expect(paths.filter(picturePath => !existsSync(picturePath))).toEqual([]);
});

test('the cut of the week stays through an ISO week that spans the new year', () => {
  expect(listCutIds('weekly', '2027-01-03T23:59:59Z')).toEqual(
    listCutIds('weekly', '2026-12-28T00:00:00Z'),
  );
});

test('the cut of the week changes on Monday at 00:00 UTC', () => {
  expect(listCutIds('weekly', '2027-01-04T00:00:00Z')).not.toEqual(
    listCutIds('weekly', '2027-01-03T23:59:59Z'),
  );
});

test('the weekly rotation visits every cut before it repeats', () => {
  const weeklyIds = range(cuts.length).flatMap(week =>
    listCutIds('weekly', Date.UTC(2027, 0, 4 + 7 * week)),
  );
  expect(new Set(weeklyIds).size).toBe(cuts.length);
});

test('each season has its own trending cuts', () => {
  const lists = ['01', '04', '07', '10'].map(month =>
    listCutIds('trending', `2027-${month}-15`).join(),
  );
  expect(new Set(lists).size).toBe(4);
});
