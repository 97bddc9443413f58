import { buildSearchKey } from '@domkrat/core/common/search';
import type { PrintedLine } from '@domkrat/core/deliveryNotes/schemas';
import { compact, uniq } from 'es-toolkit';

// Cuts off the ending of a Russian word.
const STEM_LENGTH = 5;
const MIN_WORD_LENGTH = 3;
const ARTICLE_WORD_COUNTS = [1, 2, 3, 4];
/** The articles after these words are those of other parts. */
const ANALOGUE_PATTERN = /(аналог|замен|вместо|кросс|ориг\.|OEM?\b).*/i;

/** What a printed line is looked up by, as search keys. */
export interface LineTerms {
  skuKey: string;
  barcode: string;
  nameKey: string;
  /** The words and runs of words of the name that could be an article. */
  nameArticles: string[];
  stems: string[];
}

export function listWords(name: string): string[] {
  return compact(buildSearchKey(name.split(/[\s,;()]+/)).split('\n'));
}

export function listStems(words: readonly string[]): string[] {
  return uniq(
    words
      .filter((word) => word.length >= MIN_WORD_LENGTH)
      .map((word) => (/\d/.test(word) ? word : word.slice(0, STEM_LENGTH))),
  );
}

/** False for a short or zero-padded code, which each accounting program issues on its own. */
export function isDistinctiveArticle(key: string): boolean {
  const minLength = /\D/.test(key) ? 4 : 6;
  return key.length >= minLength && /\d/.test(key) && !/^\D{0,3}000/.test(key);
}

export function buildLineTerms({ name, sku, barcode, manufacturer }: PrintedLine): LineTerms {
  const words = listWords(name.replace(ANALOGUE_PATTERN, ''));
  const wordRuns = words.flatMap((_word, index) =>
    ARTICLE_WORD_COUNTS.map((wordCount) => words.slice(index, index + wordCount).join('')),
  );

  return {
    skuKey: buildSearchKey([sku]),
    barcode,
    nameKey: buildSearchKey([name]),
    nameArticles: uniq(wordRuns.filter(isDistinctiveArticle)),
    stems: listStems(listWords(`${name} ${manufacturer}`)),
  };
}
