import { multiplyAmount } from '@domkrat/core/common/money';
import { isOrderActive } from '@domkrat/core/orders/orderStatus';
import { partEndpoints } from '@domkrat/core/parts/endpoints';
import { supplierEndpoints } from '@domkrat/core/suppliers/endpoints';
import { pick, sumBy, takeWhile } from 'es-toolkit';
import { getTillMethod } from '../model';
import { canBeAwaited, listOrders, pickItems, pickPaymentSource, pickSupplier } from '../records';
import { MANAGERS, type Operations, type Step } from '../step';

function drawStockLines(step: Step) {
  return pickItems(step, 2).map((item) => ({
    item_id: item.id,
    qty: step.random.drawQty(item.unit),
    price: step.random.drawAmount(),
  }));
}

/** The quantity can differ from the shortfall. */
function drawAwaitedLines({ random, tables }: Step) {
  const lines = listOrders(tables)
    .filter(isOrderActive)
    .flatMap((order) => order.lines);
  const awaitedLines = lines.filter((line) => line.shortfall_qty > 0 && canBeAwaited(line));

  return random.pickElements(awaitedLines, 2).map(({ id, item_id, unit }) => ({
    item_id,
    order_line_id: id,
    qty: random.drawQty(unit),
    price: random.drawAmount(),
  }));
}

function sumLines(lines) {
  return sumBy(lines, ({ total, price, qty }) => total ?? multiplyAmount(price, qty));
}

function recordPurchase({ model }: Step, { id, supplier_id }, amount: number) {
  model.recordEntry({ account: 'purchases', ownerId: supplier_id, amount, recordId: id });
}

async function receiveGoods(step: Step, fields, endpoint: object = supplierEndpoints.receiveGoods) {
  const body = { supplier_id: pickSupplier(step).id, ...fields };
  const receipt = await step.sendWrite(endpoint, { body });

  step.history.goodsReceipts.push(receipt);
  recordPurchase(step, receipt, sumLines(body.lines));
  return receipt;
}

function returnGoods(step: Step, supplier_id: string, lines: object[]) {
  const body = { supplier_id, lines };
  return step.sendWrite(supplierEndpoints.returnGoods, { body });
}

/** Returns a goods receipt that is not reversed, and its entry in the model. */
function pickReceipt({ random, model, history }: Step) {
  const candidates = model.listReversibleEntries('purchases').map((entry) => ({
    entry,
    receipt: history.goodsReceipts.find(({ id }) => id === entry.recordId),
  }));
  return random.pickElement(candidates.filter(({ receipt }) => receipt));
}

/** A correction reverses the returns of its changed lines and posts them again at the new price. */
async function recordRepostedReturns(step: Step, replacement) {
  const { model, readData } = step;
  const newestEntries = await readData(`/suppliers/${replacement.supplier_id}/entries`);

  for (const entry of takeWhile(newestEntries, ({ id }) => id !== replacement.id)) {
    if (entry.reversed_entry_id) {
      model.reverseEntry(
        model.entries.find(({ recordId }) => recordId === entry.reversed_entry_id),
      );
    } else {
      recordPurchase(step, entry, -entry.amount);
    }
  }
}

export const purchaseOperations: Operations = {
  receiveStock: {
    roles: MANAGERS,
    weight: 4,
    run: (step) => receiveGoods(step, { lines: drawStockLines(step) }),
  },

  receiveAwaitedParts: {
    roles: MANAGERS,
    weight: 3,
    run: (step) => receiveGoods(step, { lines: drawAwaitedLines(step) }),
  },

  sendSupplierOrder: {
    roles: MANAGERS,
    expectedCodes: ['part_not_awaited'],
    run(step) {
      const lines = drawAwaitedLines(step).map((line) => ({ ...line, qty: 8 }));
      const body = { supplier_id: pickSupplier(step).id, status: 'sent', lines };
      return step.sendWrite(supplierEndpoints.createSupplierOrder, { body });
    },
  },

  receiveSupplierOrder: {
    roles: MANAGERS,
    async run(step) {
      const openOrders = await step.readData('/supplier-orders', { is_open: true });
      const { id, supplier_id, lines } = step.random.pickElement(openOrders);
      const qty = step.random.drawInteger(1, 8);
      await receiveGoods(step, {
        supplier_order_id: id,
        supplier_id,
        lines: lines.map((line) => ({ ...line, qty })),
      });
    },
  },

  buyPartsForCash: {
    roles: MANAGERS,
    expectedCodes: ['insufficient_cash'],
    async run(step) {
      const fields = { lines: drawAwaitedLines(step), payment_source: pickPaymentSource(step) };
      const receipt = await receiveGoods(step, fields, partEndpoints.recordCashPurchase);
      step.model.recordEntry({
        account: 'supplier_payments',
        ownerId: receipt.supplier_id,
        amount: sumLines(fields.lines),
        method: getTillMethod(fields.payment_source),
      });
    },
  },

  correctGoodsReceipt: {
    roles: MANAGERS,
    weight: 3,
    async run(step) {
      const { random, model } = step;
      const { receipt, entry } = pickReceipt(step);
      const lines = receipt.lines.map((line) => ({
        ...pick(line, ['item_id', 'order_line_id', 'qty', 'total']),
        ...random.pickElement([
          {},
          { total: random.drawAmount() },
          { qty: random.drawQty('piece') },
        ]),
      }));

      const fields = { supplier_id: receipt.supplier_id, replaced_entry_id: receipt.id, lines };
      const replacement = await receiveGoods(step, fields);
      model.reverseEntry(entry);
      await recordRepostedReturns(step, replacement);
    },
  },

  returnReceivedGoods: {
    roles: MANAGERS,
    weight: 2,
    async run(step) {
      const { receipt } = pickReceipt(step);
      const { id, item_id, qty } = step.random.pickElement(receipt.lines);
      const lines = [{ item_id, goods_receipt_line_id: id, qty: Math.min(qty, 1) }];

      const entry = await returnGoods(step, receipt.supplier_id, lines);
      recordPurchase(step, entry, -entry.amount);
    },
  },

  returnGoodsAtOwnPrice: {
    roles: MANAGERS,
    async run(step) {
      const lines = drawStockLines(step);
      const entry = await returnGoods(step, pickSupplier(step).id, lines);
      recordPurchase(step, entry, -sumLines(lines));
    },
  },
};
