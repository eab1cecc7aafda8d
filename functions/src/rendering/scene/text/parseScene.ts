import { uniq } from 'es-toolkit';
import { ApiError } from '../../../../../contract/errors';
import type { SceneLocationLabel } from '../../../../../contract/scene';
import type { SceneRequest } from '../SceneRequest';
import { isNegated, isSceneForbidden } from './moderateScene';
import { normalizeText, tokenize } from './tokenize';
import {
  COLOR_TERMS,
  LOCATION_HINTS,
  LOCATION_NAMES,
  SEASON_TERMS,
  TIME_TERMS,
  UNSUPPORTED_PLACES,
  WEATHER_TERMS,
} from './vocabulary';

const DEFAULT_SUGGESTIONS: SceneLocationLabel[] = ['Café', 'Seaside', 'Park'];
const SUGGESTION_COUNT = 3;
const BACKDROP_WORDS = ['background', 'backdrop', 'wall'];

interface TermMatch<Key> {
  key: Key;
  start: number;
  end: number;
}

/** Returns the terms of `table` that occur in `words` without a negation: earliest, then longest, first. */
function findTerms<Key extends string>(
  words: string[],
  table: Partial<Record<Key, string>>,
): TermMatch<Key>[] {
  const matches: TermMatch<Key>[] = [];
  for (const [key, terms] of Object.entries(table) as [Key, string][]) {
    for (const termWords of terms.split(', ').map(term => term.split(' '))) {
      const start = words.findIndex((_, index) =>
        termWords.every((word, offset) => words[index + offset] === word),
      );
      if (start >= 0 && !isNegated(words, start)) {
        matches.push({ key, start, end: start + termWords.length });
      }
    }
  }
  return matches.sort((first, second) => first.start - second.start || second.end - first.end);
}

function isInsideLongerTerm(
  { start, end }: TermMatch<string>,
  others: TermMatch<string>[],
): boolean {
  return others.some(
    other => other.start <= start && other.end >= end && other.end - other.start > end - start,
  );
}

function findLocation(words: string[], colors: TermMatch<string>[]): SceneLocationLabel {
  const unsupported = findTerms(words, UNSUPPORTED_PLACES);
  // "Car park" is no park, and "forest green" no forest.
  const named = findTerms(words, LOCATION_NAMES).find(
    match => !isInsideLongerTerm(match, [...unsupported, ...colors]),
  );
  if (named && !unsupported.some(({ start }) => start < named.start)) return named.key;
  const hints = findTerms(words, LOCATION_HINTS);
  // "Background" alone implies nothing; with a color it implies the studio.
  const hinted =
    hints.find(({ key }) => key !== 'Studio') ??
    hints.find(({ start }) => colors.length > 0 || !BACKDROP_WORDS.includes(words[start]));
  if (hinted && unsupported.length === 0) return hinted.key;
  const nearest = [...(named ? [named] : []), ...unsupported, ...hints].map(({ key }) => key);
  throw new ApiError(
    'scene_unsupported',
    'params.scene names no supported location',
    uniq([...nearest, ...DEFAULT_SUGGESTIONS]).slice(0, SUGGESTION_COUNT),
  );
}

/** Reads a scene description; throws `scene_rejected` or `scene_unsupported`. */
export function parseScene(description: string): SceneRequest {
  const text = normalizeText(description);
  if (isSceneForbidden(text)) {
    throw new ApiError(
      'scene_rejected',
      'params.scene asks for other people, nudity or a public figure',
    );
  }
  const words = tokenize(text);
  const colors = findTerms(words, COLOR_TERMS).filter(({ end }) => words[end] !== 'sky');
  return {
    location: findLocation(words, colors),
    time: findTerms(words, TIME_TERMS).at(0)?.key,
    season: findTerms(words, SEASON_TERMS).at(0)?.key,
    weather: findTerms(words, WEATHER_TERMS).at(0)?.key,
    accentHex: colors.at(0)?.key,
  };
}
