import { convertLookalikesToCyrillic, LATIN_LOOKALIKES } from './lookalikeLetters';

const FIELD_SEPARATOR = '\n';
const IGNORED_CHARACTERS = /[^0-9A-ZÀ-ÖØ-ɏЀ-ӿ\n]/g;

function normalizeSearchText(text: string): string {
  return convertLookalikesToCyrillic(
    text.toUpperCase().replaceAll('Ё', 'Е').replace(IGNORED_CHARACTERS, ''),
  );
}

function splitQueryWords(query: string): string[] {
  return query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
}

/** Joins a record's searchable fields into the text that a query matcher tests. */
export function buildSearchKey(fields: readonly (string | null | undefined)[]): string {
  return normalizeSearchText(fields.join(FIELD_SEPARATOR));
}

/**
 * Returns a predicate that is true when a search key contains every word of `query`.
 * It ignores case, ё/е, punctuation and the alphabet of lookalike letters.
 */
export function createQueryMatcher(query: string): (searchKey: string) => boolean {
  const words = splitQueryWords(query);
  const joinedWords = words.join('');

  // Phones are stored with the country code 7 but often typed with the trunk prefix 8.
  if (/^8\d{3,}$/.test(joinedWords)) {
    const internationalDigits = `7${joinedWords.slice(1)}`;
    return (searchKey) =>
      searchKey.includes(joinedWords) || searchKey.includes(internationalDigits);
  }

  // Groups of digits are one number, not separate words.
  if (words.length <= 1 || /^\d+$/.test(joinedWords)) {
    return (searchKey) => searchKey.includes(joinedWords);
  }

  // Most keys fail on the first word, before the callback of `every` is allocated.
  const [firstWord = '', ...otherWords] = words;
  return (searchKey) =>
    searchKey.includes(firstWord) && otherWords.every((word) => searchKey.includes(word));
}

function buildWordPattern(word: string): string {
  const characterClasses = word.split('').map((character) => {
    const variants = `${LATIN_LOOKALIKES}Ё`
      .split('')
      .filter((variant) => normalizeSearchText(variant) === character);
    const upperCase = character + variants.join('');
    return `[${upperCase}${upperCase.toLowerCase()}]`;
  });
  return characterClasses.join("[ .'-]*");
}

/** `createQueryMatcher` as regular expressions, all of which must match the text in a database. */
export function buildQueryPatterns(query: string): string[] {
  const words = splitQueryWords(query);
  const joinedWords = words.join('');

  if (/^8\d{3,}$/.test(joinedWords)) {
    return [`[78]${buildWordPattern(joinedWords.slice(1))}`];
  }
  return (/^\d+$/.test(joinedWords) ? [joinedWords] : words).map(buildWordPattern);
}
