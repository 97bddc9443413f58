import {
  calculatePaidAmount,
  PAYMENT_TYPES,
} from '@domkrat/dev/emulators/fiscalRegister/taskSchemas';
import { keyBy } from 'es-toolkit';
import { listOrders } from '../records';
import type { Shop } from '../shop';

/** Returns the receipts in the emulator's storage, joined by tag 1084 to their documents. */
async function listRegisteredReceipts({ register, queryRows }: Shop) {
  const documents = await queryRows(
    'select id, order_id, shift_id from fiscal_documents where org_id = $1',
  );
  const documentsById = keyBy(documents, ({ id }) => id);

  return register.device.shifts
    .flatMap(({ receipts }) => receipts)
    .map((receipt) => ({
      ...documentsById[receipt.items.find(({ type }) => type === 'userAttribute').value],
      sign: receipt.type.startsWith('sellReturn') ? -1 : 1,
      payment_method: receipt.items[0].paymentMethod,
      tenders: Object.fromEntries(
        PAYMENT_TYPES.map((type) => [type, calculatePaidAmount(receipt, type)]),
      ),
      positions: receipt.items
        .filter(({ type }) => type === 'position')
        .map(({ amount, paymentObject, imcParams }) => ({
          amount,
          payment_object: paymentObject,
          marking_code: imcParams && Buffer.from(imcParams.imc, 'base64').toString(),
        })),
    }));
}

/** Includes the sales that were issued on another register. */
export async function listAllReceipts(shop: Shop) {
  const externalReceipts = await Promise.all(
    shop.history.externalReceiptIds.map((id) => shop.readData(`/fiscal-documents/${id}`)),
  );
  return [
    ...(await listRegisteredReceipts(shop)),
    ...externalReceipts.map(({ content, ...document }) => ({ ...document, ...content, sign: 1 })),
  ];
}

/** Returns each order that has a settlement receipt, with the register's receipts and positions. */
export async function listSettledOrders(shop: Shop) {
  const allReceipts = await listAllReceipts(shop);

  return listOrders(shop.getTables())
    .filter((order) => order.receipts.some(({ kind }) => kind === 'settlement'))
    .map((order) => {
      const receipts = allReceipts.filter(({ order_id }) => order_id === order.id);
      const positions = receipts.flatMap((receipt) =>
        receipt.positions.map((position) => ({ ...position, sign: receipt.sign })),
      );
      return { ...order, receipts, positions };
    });
}
