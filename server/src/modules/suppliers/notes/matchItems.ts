import { buildSearchKey } from '@domkrat/core/common/search';
import { convertPackQuantity } from '@domkrat/core/deliveryNotes/convertPackQuantity';
import type { MatchedLine, PrintedLine } from '@domkrat/core/deliveryNotes/schemas';
import { maxBy, sortBy, uniq } from 'es-toolkit';
import type { SupplierItemMatchRow } from '../../../database/schema/supplierItemMatches';
import { buildLineTerms, isDistinctiveArticle, listWords, type LineTerms } from './lineTerms';
import type { IndexedItem, ItemIndex } from './loadItemIndex';

const MIN_SIMILARITY = 0.6;
// A part that an order awaits is often named in a word or two, and is likely to be in the note.
const AWAITED_SIMILARITY_BONUS = 0.35;
const SEARCHED_STEM_COUNT = 3;
const MAX_ITEM_COUNT_PER_STEM = 100;

export type LineWithItem = Omit<MatchedLine, 'order_line_id'>;

/** The Dice coefficient of the two names, from 0 to 1. */
function calculateSimilarity({ stems }: LineTerms, item: IndexedItem): number {
  const sharedCount = item.stems.filter((stem) => stems.includes(stem)).length;
  return sharedCount && (2 * sharedCount) / (stems.length + item.stems.length);
}

function hasOtherArticle({ skuKey }: LineTerms, item: IndexedItem): boolean {
  return skuKey !== item.skuKey && [skuKey, item.skuKey].every(isDistinctiveArticle);
}

/** Returns the items that the first of barcode, article, article in the name, and name identifies. */
function listIdentifiedItems(
  terms: LineTerms,
  index: ItemIndex,
  isNameUnique: boolean,
): IndexedItem[] {
  const { barcode, skuKey, nameArticles, nameKey } = terms;
  const candidateLists = [
    index.byBarcode.get(barcode) ?? [],
    (index.bySku.get(skuKey) ?? []).filter(
      (item) => isDistinctiveArticle(skuKey) || calculateSimilarity(terms, item) > 0,
    ),
    // When the name repeats the line's own article, its other articles are those of analogues.
    uniq(nameArticles.flatMap((key) => index.bySku.get(key) ?? [])).filter(
      (item) => !nameArticles.includes(skuKey) && calculateSimilarity(terms, item) > 0,
    ),
    (index.byName.get(nameKey) ?? []).filter(
      (item) => isNameUnique && !hasOtherArticle(terms, item),
    ),
  ];
  return candidateLists.find((candidates) => candidates.length > 0) ?? [];
}

/** Two manufacturers can use one article, so the line's manufacturer decides between items. */
function selectCertainItem(line: PrintedLine, candidates: IndexedItem[]): IndexedItem | undefined {
  const lineKey = buildSearchKey([line.name, line.manufacturer]);
  const namedItems = candidates.filter((item) =>
    lineKey.includes(listWords(item.manufacturer.replace('-', ' '))[0] ?? ''),
  );
  const possibleItems = namedItems.length > 0 || line.manufacturer ? namedItems : candidates;

  return [possibleItems, possibleItems.filter((item) => item.isAwaited)].find(
    (items) => items.length === 1,
  )?.[0];
}

/** A saved article still identifies its only item under a new name that keeps a word of the old one. */
function findRenamedItemId(
  { skuKey, stems }: LineTerms,
  skuMatches: readonly SupplierItemMatchRow[],
): string | undefined {
  const [itemId, otherItemId] = uniq(skuMatches.map((match) => match.item_id));
  const keepsWord = skuMatches.some(({ name_key }) =>
    stems.some((stem) => name_key.includes(stem)),
  );
  return skuKey && keepsWord && !otherItemId ? itemId : undefined;
}

function findSimilarItem(terms: LineTerms, index: ItemIndex): IndexedItem | undefined {
  function calculateScore(item: IndexedItem): number {
    const isSameKind = item.isAwaited && terms.stems.includes(item.stems[0] ?? '');
    return calculateSimilarity(terms, item) + (isSameKind ? AWAITED_SIMILARITY_BONUS : 0);
  }

  const stemItems = terms.stems.map((stem) => index.byStem.get(stem) ?? []);
  const rareStemItems = sortBy(stemItems, [(items) => items.length || Infinity])
    .slice(0, SEARCHED_STEM_COUNT)
    .flatMap((items) => items.slice(0, MAX_ITEM_COUNT_PER_STEM));
  const bestItem = maxBy(
    [...index.awaitedItems, ...rareStemItems].filter((item) => !hasOtherArticle(terms, item)),
    calculateScore,
  );
  return bestItem && calculateScore(bestItem) >= MIN_SIMILARITY ? bestItem : undefined;
}

/** Sets `item_id` only where the match is certain, since the user accepts it without a tap. */
export function matchItems(
  lines: readonly PrintedLine[],
  index: ItemIndex,
  savedMatches: readonly SupplierItemMatchRow[],
): LineWithItem[] {
  return lines.map((line) => {
    const terms = buildLineTerms(line);
    const skuMatches = savedMatches.filter(({ sku_key }) => sku_key === terms.skuKey);
    const isNameUnique = lines.every(({ name, sku }) => name !== line.name || sku === line.sku);
    const candidates = listIdentifiedItems(terms, index, isNameUnique);

    const savedMatch = skuMatches.find(({ name_key }) => name_key === terms.nameKey);
    const itemId =
      savedMatch?.item_id ??
      selectCertainItem(line, candidates)?.id ??
      findRenamedItemId(terms, skuMatches);
    if (itemId || line.is_service) {
      const pack_size = savedMatch?.pack_size ?? 1;
      return {
        ...line,
        is_service: !itemId,
        item_id: itemId ?? null,
        suggested_item_id: null,
        pack_size,
        qty: convertPackQuantity(line.qty, 1, pack_size),
      };
    }

    const savedItemId = terms.skuKey ? skuMatches[0]?.item_id : undefined;
    const similarItem =
      maxBy(candidates, (item) => calculateSimilarity(terms, item)) ??
      findSimilarItem(terms, index);
    return {
      ...line,
      item_id: null,
      suggested_item_id: savedItemId ?? similarItem?.id ?? null,
      pack_size: 1,
    };
  });
}
