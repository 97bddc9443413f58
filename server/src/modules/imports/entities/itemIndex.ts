import { buildSearchKey } from '@domkrat/core/common/search';
import { compact } from 'es-toolkit';
import { createRecordIndex, normalizeKey, preferRecords } from './recordMatching';
import type { StoredItem } from './storedRecords';

type ItemIdentity = Pick<StoredItem, 'name'> &
  Partial<Pick<StoredItem, 'sku' | 'barcode' | 'manufacturer'>>;

export interface ItemIndex {
  addItem: (item: StoredItem) => void;
  findItem: (id: string | undefined, identity: ItemIdentity) => StoredItem | undefined;
}

function listCodeKeys({ sku, barcode }: ItemIdentity, nameKey: string): string[] {
  return compact([
    sku && `sku:${normalizeKey(sku)}`,
    barcode && `barcode:${barcode}`,
    // Under the same name a SKU also matches without its punctuation and its leading zeros.
    sku && `similar-sku:${buildSearchKey([sku]).replace(/^0+/, '')}:${nameKey}`,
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

function isCompatible(value: string | undefined, storedValue: string): boolean {
  return !value || !storedValue || normalizeKey(value) === normalizeKey(storedValue);
}

/** Finds an item by id, SKU, barcode or name. Items of different manufacturers never match. */
export function createItemIndex(): ItemIndex {
  const itemsById = new Map<string, StoredItem>();
  const index = createRecordIndex<StoredItem>();

  return {
    addItem(item) {
      const nameKey = normalizeKey(item.name);
      itemsById.set(item.id, item);
      index.addRecord(item, [
        ...listCodeKeys(item, nameKey),
        buildNameKey(nameKey, !!item.sku, !!item.barcode),
      ]);
    },

    findItem(id, identity) {
      const { name, manufacturer } = identity;
      const nameKey = normalizeKey(name);
      const keyGroups = [...listCodeKeys(identity, nameKey), listNameKeys(identity, nameKey)];

      function selectCandidates(items: StoredItem[]): StoredItem[] {
        const candidates = items.filter((item) => isCompatible(manufacturer, item.manufacturer));
        return preferRecords(candidates, (item) => !item.manufacturer === !manufacturer);
      }

      return itemsById.get(id ?? '') ?? index.findRecord(keyGroups, name, selectCandidates);
    },
  };
}
