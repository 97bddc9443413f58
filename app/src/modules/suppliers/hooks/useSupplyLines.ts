import { sumQuantities } from '@domkrat/core/common/quantity';
import type { Item } from '@domkrat/core/stock/schemas';
import type { SupplyDocumentInput, SupplyLine } from '@domkrat/core/suppliers/schemas';
import { differenceBy } from 'es-toolkit';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';

export type SupplyForm = UseFormReturn<SupplyDocumentInput>;

interface SupplyLines {
  fields: (SupplyLine & { id: string })[];
  /** Adds one unit. */
  addItem: (item: Item) => void;
  /** Skips the items that already have a line, and returns the number of added lines. */
  addLines: (lines: SupplyLine[]) => number;
  removeLine: (index: number) => void;
}

export function useSupplyLines({ control, getValues, setValue }: SupplyForm): SupplyLines {
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });

  function addItem({ id, cost = 0 }: Item): void {
    const lines = getValues('lines');
    const index = lines.findIndex((line) => line.item_id === id);
    if (index < 0) {
      append({ item_id: id, qty: 1, price: cost }, { shouldFocus: false });
      return;
    }

    // A quantity that is being typed can be null or NaN.
    const qty = lines[index]?.qty || 0;
    setValue(`lines.${index}.qty`, sumQuantities([qty, 1]), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  function addLines(lines: SupplyLine[]): number {
    const newLines = differenceBy(lines, getValues('lines'), (line) => line.item_id);
    append(newLines, { shouldFocus: false });
    return newLines.length;
  }

  return { fields, addItem, addLines, removeLine: remove };
}
