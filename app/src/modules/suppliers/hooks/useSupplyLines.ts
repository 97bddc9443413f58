import { sumQuantities } from '@domkrat/core/common/quantity';
import type { Item } from '@domkrat/core/stock/schemas';
import {
  goodsReceiptSchema,
  supplyDocumentSchema,
  type SupplyLine,
} from '@domkrat/core/suppliers/schemas';
import { differenceBy } from 'es-toolkit';
import { useRef } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export const supplyFormSchema = goodsReceiptSchema.extend(supplyDocumentSchema.shape);
export type SupplyFormValues = z.output<typeof supplyFormSchema>;

/** The form of an order, a goods receipt or a return. */
export type SupplyForm = UseFormReturn<SupplyFormValues>;

interface SupplyLines {
  fields: (SupplyLine & { id: string })[];
  /** Adds one unit. */
  addItem: (item: Item) => void;
  /** Skips the items that already have a line, and returns the number of added lines. */
  addLines: (lines: SupplyLine[]) => number;
  removeLine: (index: number) => void;
}

/** `expectedLines` were filled in from an order, so counting such an item starts again from 1. */
export function useSupplyLines(
  { control, getValues, setValue }: SupplyForm,
  expectedLines: SupplyLine[],
): SupplyLines {
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const countedItemIds = useRef(new Set<string>());

  function addItem({ id, cost = 0 }: Item): void {
    const lines = getValues('lines');
    const index = lines.findIndex((line) => line.item_id === id);
    if (index < 0) {
      append({ item_id: id, qty: 1, price: cost }, { shouldFocus: false });
      countedItemIds.current.add(id);
      return;
    }

    // A quantity that is being typed can be null or NaN.
    const qty = lines[index]?.qty || 0;
    const isPrefilled =
      !countedItemIds.current.has(id) &&
      expectedLines.some((line) => line.item_id === id && line.qty === qty);
    countedItemIds.current.add(id);
    setValue(`lines.${index}.qty`, isPrefilled ? 1 : sumQuantities([qty, 1]), {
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
