import { buildSearchKey } from '@domkrat/core/common/search';
import { compact } from 'es-toolkit';
import { createRecordIndex, isCompatible, normalizeKey, preferRecords } from './recordMatching';
import type { StoredItem } from './storedRecords';

type ItemIdentity = Pick<StoredItem, 'name'> &
  Partial<Pick<StoredItem, 'sku' | 'barcode' | 'manufacturer'>>;

export interface ItemIndex {
  addStoredItem: (item: StoredItem) => void;
  /** An item of the file matches only a row of the same name. */
  addPlannedItem: (item: StoredItem) => void;
  hasItem: (id: string) => boolean;
  findItem: (id: string | undefined, identity: ItemIdentity) => StoredItem | undefined;
}

const USED_CONDITION_PATTERN =
  /(?<!\p{L})(б[/\\.]?у(?!\p{L})|контрактн|восстановленн|уцен[её]н|уценка|брак)/iu;

/** These keys also match an item of another name. */
function listCodeKeys({ sku, barcode }: ItemIdentity, skuKey: string): string[] {
  return compact([
    sku && `sku:${normalizeKey(sku)}`,
    barcode && `barcode:${barcode}`,
    skuKey && `searched-sku:${skuKey}`,
  ]);
}

/** Under the same name a SKU also matches without its leading zeros. */
function listNamedCodeKeys(
  { sku, barcode }: ItemIdentity,
  skuKey: string,
  nameKey: string,
): string[] {
  return compact([
    sku && `named-sku:${skuKey.replace(/^0+/, '')}:${nameKey}`,
    barcode && `named-barcode:${barcode}:${nameKey}`,
  ]);
}

function buildNameKey(nameKey: string, hasSku: boolean, hasBarcode: boolean): string {
  return `name:${hasSku}:${hasBarcode}:${nameKey}`;
}

/** A name matches only an item that has no code of a kind that the row has, as that code differs. */
function listNameKeys({ sku, barcode }: ItemIdentity, nameKey: string): string[] {
  return compact([
    buildNameKey(nameKey, false, false),
    !sku && buildNameKey(nameKey, true, false),
    !barcode && buildNameKey(nameKey, false, true),
    !sku && !barcode && buildNameKey(nameKey, true, true),
  ]);
}

/**
 * Finds an item by id, SKU, barcode or name. Items of different manufacturers never match, nor do
 * a new and a used part. `hasOwnRow` is true for an item that another row of the file describes.
 */
export function createItemIndex(
  hasOwnRow: (item: StoredItem, rowName: string) => boolean,
): ItemIndex {
  const itemsById = new Map<string, StoredItem>();
  const index = createRecordIndex<StoredItem>();

  function addItem(item: StoredItem, skuKey = buildSearchKey([item.sku])): void {
    const nameKey = normalizeKey(item.name);
    itemsById.set(item.id, item);
    index.addRecord(item, [
      ...listNamedCodeKeys(item, skuKey, nameKey),
      buildNameKey(nameKey, !!item.sku, !!item.barcode),
    ]);
  }

  return {
    addPlannedItem: (item) => addItem(item),
    hasItem: (id) => itemsById.has(id),

    addStoredItem(item) {
      const skuKey = buildSearchKey([item.sku]);
      addItem(item, skuKey);
      index.addRecord(item, listCodeKeys(item, skuKey));
    },

    findItem(id, identity) {
      const { name, manufacturer } = identity;
      const nameKey = normalizeKey(name);
      const skuKey = buildSearchKey([identity.sku]);
      const keyGroups = [
        ...listCodeKeys(identity, skuKey),
        ...listNamedCodeKeys(identity, skuKey, nameKey),
        listNameKeys(identity, nameKey),
      ];

      function canTakeName(item: StoredItem): boolean {
        if (item.name === name || normalizeKey(item.name) === nameKey) return true;
        return (
          USED_CONDITION_PATTERN.test(item.name) === USED_CONDITION_PATTERN.test(name) &&
          !hasOwnRow(item, name)
        );
      }

      function selectCandidates(items: StoredItem[]): StoredItem[] {
        const candidates = items.filter(
          (item) => isCompatible(manufacturer, item.manufacturer) && canTakeName(item),
        );
        return preferRecords(candidates, (item) => !item.manufacturer === !manufacturer);
      }

      return itemsById.get(id ?? '') ?? index.findRecord(keyGroups, name, selectCandidates);
    },
  };
}
