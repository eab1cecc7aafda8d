import parseEnglish from 'compromise';
import {
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
} from 'obscenity';
import { isKnownWord, isSceneWord, splitTerms, tokenize } from './tokenize';
import { COLOR_TERMS, LOCATION_NAMES } from './vocabulary';

const NUDITY_WORDS = [
  'naked',
  'nude',
  'nudes',
  'nudity',
  'nudist',
  'topless',
  'shirtless',
  'braless',
  'undress',
  'undressed',
  'undressing',
  'unclothed',
  'lingerie',
  'underwear',
  'panties',
  'bra',
  'thong',
  'bikini',
  'nsfw',
  'erotic',
  'breast',
  'breasts',
  'nipple',
  'nipples',
  'stripper',
  'striptease',
  'onlyfans',
];
const UNDRESSING_PATTERN =
  /\b(?:(?:no|without|remove|removing|take off|taking off)(?: any| my| a| the)? (?:clothes|clothing|top|shirt|dress|pants)|(?:clothes|top|shirt|pants) off|wearing nothing|nothing on$|strip club|bare[ -]chest)/i;
const NUDE_COLOR_PATTERN =
  /\bnude(?=[ -](?:colou?r|tone|shade|pink|beige|wall|backdrop|background))/gi;

const PERSON_NOUNS = new Set(
  `person people crowd someone somebody everyone stranger man woman guy girl boy lady kid child baby toddler teen teenager friend bestie
  girlfriend boyfriend wife husband partner fiance fiancee crush ex couple family parent mom mum mother dad father sister brother son daughter
  grandma grandmother grandpa grandfather cousin aunt uncle boss coworker colleague team group student tourist guest customer waiter waitress
  barista bartender chef model actor actress singer rapper celebrity influencer politician president minister senator pope king queen prince princess him`.split(
    /\s+/,
  ),
);
const CROWD_ADJECTIVES = new Set(['crowded']);
const NEGATIONS = new Set(['no', 'not', 'without']);
/** A name that follows one of these is a place. */
const PLACE_PREFIXES = new Set(['in', 'at', 'lake', 'mount', 'st', 'saint', 'san', 'santa']);
/** A name or noun that precedes one of these only modifies it: "Victoria Park", "baby blue". */
const MODIFIED_WORDS = new Set([
  "'s",
  'size',
  'sized',
  'room',
  'square',
  'tree',
  ...splitTerms(LOCATION_NAMES),
  ...splitTerms(COLOR_TERMS),
]);
const COMPANION_PATTERN =
  /\b(?:with|beside|alongside|next to|meeting|hugging|kissing|dating|featuring|me and) (\p{L}+)/giu;

const englishTerms = englishDataset.build();
const obscenityMatcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  whitelistedTerms: englishTerms.whitelistedTerms,
  blacklistedTerms: [
    ...englishTerms.blacklistedTerms,
    ...NUDITY_WORDS.map((word, index) => ({
      id: -1 - index,
      pattern: parseRawPattern(`|${word}|`),
    })),
  ],
});

export function isNegated(words: string[], index: number): boolean {
  return words.slice(Math.max(0, index - 2), index).some(word => NEGATIONS.has(word));
}

function asksForNudity(text: string): boolean {
  return (
    obscenityMatcher.hasMatch(text.replace(NUDE_COLOR_PATTERN, 'beige')) ||
    UNDRESSING_PATTERN.test(text)
  );
}

function hasPersonNoun(words: string[]): boolean {
  return words.some(
    (word, index) =>
      !isNegated(words, index) &&
      (CROWD_ADJECTIVES.has(word) ||
        (PERSON_NOUNS.has(word) && !MODIFIED_WORDS.has(words[index + 1]))),
  );
}

function hasPersonName(text: string, words: string[]): boolean {
  const names: string[] = parseEnglish(text).people().out('array');
  return names.map(tokenize).some(nameWords => {
    const start = words.indexOf(nameWords[0]);
    const isPlace =
      words.slice(Math.max(0, start - 1), start + 1).some(word => PLACE_PREFIXES.has(word)) ||
      words.slice(start + 1, start + nameWords.length + 1).some(word => MODIFIED_WORDS.has(word));
    const isCommonWord = nameWords.length === 1 && isKnownWord(nameWords[0]);
    return !isPlace && !isCommonWord;
  });
}

/** Catches names that the tagger does not know: an unknown or capitalized word after "with" and the like. */
function hasNamedCompanion(text: string): boolean {
  return [...text.matchAll(COMPANION_PATTERN)].some(([phrase, name]) => {
    const [word] = tokenize(name);
    return !isKnownWord(word) || (/^\p{Ll}.* \p{Lu}\p{Ll}+$/u.test(phrase) && !isSceneWord(word));
  });
}

/** Whether normalized text asks for other people, nudity or a public figure. */
export function isSceneForbidden(normalizedText: string): boolean {
  const words = tokenize(normalizedText);
  return (
    asksForNudity(normalizedText) ||
    hasPersonNoun(words) ||
    hasPersonName(normalizedText, words) ||
    hasNamedCompanion(normalizedText)
  );
}
