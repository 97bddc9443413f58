import { buildSearchKey } from '@domkrat/core/common/search';
import { and, gt, not } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';
import type { TenantContext } from '../../../context';
import { matchTenant } from '../../../database/conditions';
import { items, type ItemRow } from '../../../database/schema/stock';
import { listStems, listWords, type LineTerms } from './lineTerms';

// A page is indexed without yielding to other requests.
const PAGE_SIZE = 2000;

export interface IndexedItem {
  id: string;
  skuKey: string;
  manufacturer: string;
  stems: string[];
  isAwaited: boolean;
}

type ItemsByTerm = Map<string, IndexedItem[]>;

/** The active items that share a term with some line of a file. */
export interface ItemIndex {
  bySku: ItemsByTerm;
  byBarcode: ItemsByTerm;
  byName: ItemsByTerm;
  byStem: ItemsByTerm;
  awaitedItems: IndexedItem[];
}

function createTermMap(terms: readonly string[]): ItemsByTerm {
  return new Map(compact(terms).map((term) => [term, []]));
}

function listItemPage(
  context: TenantContext,
  lastId: string | undefined,
): Promise<
  Pick<ItemRow, 'id' | 'name' | 'sku' | 'alternative_skus' | 'barcode' | 'manufacturer'>[]
> {
  const { id, name, sku, alternative_skus, barcode, manufacturer } = items;

  return context.database
    .select({ id, name, sku, alternative_skus, barcode, manufacturer })
    .from(items)
    .where(
      and(matchTenant(context, items), not(items.archived), lastId ? gt(id, lastId) : undefined),
    )
    .orderBy(id)
    .limit(PAGE_SIZE);
}

/** Scans the catalogue, because search keys fold lookalike letters, which no database index does. */
export async function loadItemIndex(
  context: TenantContext,
  lines: readonly LineTerms[],
  awaitedItemIds: ReadonlySet<string | null>,
): Promise<ItemIndex> {
  const index: ItemIndex = {
    bySku: createTermMap(lines.flatMap((line) => [line.skuKey, ...line.nameArticles])),
    byBarcode: createTermMap(lines.map((line) => line.barcode)),
    byName: createTermMap(lines.map((line) => line.nameKey)),
    byStem: createTermMap(lines.flatMap((line) => line.stems)),
    awaitedItems: [],
  };

  let lastId: string | undefined;
  do {
    const rows = await listItemPage(context, lastId);
    lastId = rows[PAGE_SIZE - 1]?.id;

    for (const row of rows) {
      const words = listWords(row.name);
      const item = {
        id: row.id,
        skuKey: buildSearchKey([row.sku]),
        manufacturer: row.manufacturer,
        stems: listStems(words),
        isAwaited: awaitedItemIds.has(row.id),
      };
      const skuKeys = [item.skuKey, ...row.alternative_skus.map((sku) => buildSearchKey([sku]))];

      for (const key of uniq(skuKeys)) index.bySku.get(key)?.push(item);
      for (const stem of item.stems) index.byStem.get(stem)?.push(item);
      index.byBarcode.get(row.barcode)?.push(item);
      index.byName.get(words.join(''))?.push(item);
      if (item.isAwaited) index.awaitedItems.push(item);
    }
  } while (lastId);

  return index;
}
