import { idSchema } from '@domkrat/core/common/fieldSchemas';
import { addMarkingCode } from '@domkrat/core/marking/lineMarking';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { Item } from '@domkrat/core/stock/schemas';
import { without } from 'es-toolkit';
import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { deleteDraft } from '../../../drafts/draftStore';
import { useDraft, type Draft } from '../../../drafts/useDraft';
import { showToast } from '../../../stores/toastStore';
import type { UnconfirmedWrite } from '../../../sync/syncState';
import { useRow, useTable } from '../../../sync/useCache';
import type { MarkingEditor } from '../../orders/model/markedLines';
import {
  addUnit,
  appendLine,
  basketSchema,
  changeLine,
  EMPTY_BASKET,
  removeLine,
  type Basket,
  type BasketLine,
} from '../model/basket';
import { priceBasket, type PricedSale } from '../model/pricedSale';

const sentSaleSchema = basketSchema.extend({ id: idSchema });

export interface BasketEditor {
  sale: PricedSale;
  /** The order of this basket, once the sync has delivered it. */
  soldOrder: WorkOrder | undefined;
  draft: Draft;
  marking: MarkingEditor;
  addItem: (item: Item, markingCode: string | null) => void;
  changeItem: (item: Item, changes: Partial<BasketLine>) => void;
  removeItem: (item: Item) => void;
  setClient: (clientId: string | null) => void;
}

function createMarkingEditor(
  { id, entries }: PricedSale,
  setBasket: Dispatch<SetStateAction<Basket>>,
): MarkingEditor {
  function updateLine(itemId: string, getChanges: (line: BasketLine) => Partial<BasketLine>): void {
    setBasket((basket) => changeLine(basket, itemId, getChanges));
  }

  return {
    order: { id, lines: entries.map(({ line }) => line) },
    entries: entries.filter(({ item }) => item.is_marked),
    isEditable: true,
    attachCode: ({ id: itemId, unit }, code) =>
      updateLine(itemId, (line) => ({
        marking_codes: addMarkingCode({ ...line, unit }, code).marking_codes,
      })),
    removeCode: ({ id: itemId }, code) =>
      updateLine(itemId, (line) => ({ marking_codes: without(line.marking_codes, code) })),
    setExemption({ id: itemId }, reason) {
      updateLine(itemId, () => ({ marking_exemption_reason: reason ?? undefined }));
      return Promise.resolve(true);
    },
  };
}

/** A sale that is unconfirmed when the screen opens refills the basket, in case it never arrived. */
export function useBasket(unconfirmedWrite: UnconfirmedWrite | undefined): BasketEditor {
  const [sentSale] = useState(() => sentSaleSchema.safeParse(unconfirmedWrite?.request.body).data);
  const [basket, setBasket] = useState(() =>
    sentSale ? basketSchema.parse(sentSale) : EMPTY_BASKET,
  );
  const sentOrder = useRow('work_orders', sentSale?.id);
  const draft = useDraft({
    formName: 'counter-sale',
    schema: basketSchema,
    values: basket,
    hasInput: basket.lines.length > 0 && !unconfirmedWrite && !sentOrder,
    onRestore: setBasket,
  });
  const draftOrder = useRow('work_orders', draft.id);
  const sale = priceBasket(
    draft.id,
    basket,
    useTable('items'),
    useRow('clients', basket.client_id),
  );

  // An app that ended during the request has left a draft of the same basket.
  useEffect(() => {
    if (sentSale) deleteDraft(sentSale.id);
  }, [sentSale]);

  function removeItem({ id, name }: Item): void {
    const removedLine = basket.lines.find((line) => line.item_id === id);
    if (!removedLine) return;

    setBasket((current) => removeLine(current, id));
    showToast('success', 'Убрано из продажи', name, {
      label: 'Отменить',
      onPress: () => setBasket((current) => appendLine(current, removedLine)),
    });
  }

  return {
    sale,
    soldOrder: sentOrder ?? draftOrder,
    draft,
    marking: createMarkingEditor(sale, setBasket),
    addItem: (item, markingCode) => setBasket((current) => addUnit(current, item, markingCode)),
    changeItem: ({ id }, changes) => setBasket((current) => changeLine(current, id, () => changes)),
    removeItem,
    setClient: (client_id) => setBasket((current) => ({ ...current, client_id })),
  };
}
