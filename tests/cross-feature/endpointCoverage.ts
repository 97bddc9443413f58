// A new write endpoint of these modules needs an operation, or a name in LEDGER_FREE_ENDPOINTS.
import { PATH_PARAMETER_PATTERN } from '@domkrat/core/api/endpoint';
import { balanceEndpoints } from '@domkrat/core/balances/endpoints';
import { bankTransferEndpoints } from '@domkrat/core/bankTransfers/endpoints';
import { financeEndpoints } from '@domkrat/core/finance/endpoints';
import { invoiceEndpoints } from '@domkrat/core/invoices/endpoints';
import { markingEndpoints } from '@domkrat/core/marking/endpoints';
import { orderEndpoints } from '@domkrat/core/orders/endpoints';
import { partEndpoints } from '@domkrat/core/parts/endpoints';
import { paymentEndpoints } from '@domkrat/core/payments/endpoints';
import { payrollEndpoints } from '@domkrat/core/payroll/endpoints';
import { shiftEndpoints } from '@domkrat/core/shifts/endpoints';
import { stockEndpoints } from '@domkrat/core/stock/endpoints';
import { supplierEndpoints } from '@domkrat/core/suppliers/endpoints';
import type { SequenceLog } from './runSequence';

const MODULE_ENDPOINTS = [
  balanceEndpoints,
  bankTransferEndpoints,
  financeEndpoints,
  invoiceEndpoints,
  markingEndpoints,
  orderEndpoints,
  partEndpoints,
  paymentEndpoints,
  payrollEndpoints,
  shiftEndpoints,
  stockEndpoints,
  supplierEndpoints,
];

const LEDGER_FREE_ENDPOINTS = [
  'addOrderPhotos',
  'removeOrderPhoto',
  'reportUnconfirmedWrites',
  'addItemPhotos',
  'removeItemPhoto',
  'createCategory',
  'renameCategory',
  'deleteCategory',
  'createSupplier',
  'updateSupplier',
  'updateSupplierOrder',
  'deleteSupplierOrder',
];

export function listUnusedEndpoints(requests: SequenceLog['acceptedRequests']) {
  function isUsed({ method, path }) {
    const pattern = new RegExp(`^${path.replace(PATH_PARAMETER_PATTERN, '[0-9a-f-]+')}$`);
    return requests.some((request) => request.method === method && pattern.test(request.path));
  }

  return MODULE_ENDPOINTS.flatMap((endpoints) => Object.entries(endpoints))
    .filter(([, endpoint]) => endpoint.envelope === 'write' && !isUsed(endpoint))
    .map(([name]) => name)
    .filter((name) => !LEDGER_FREE_ENDPOINTS.includes(name));
}
