import type { Invoice } from '@domkrat/core/invoices/schemas';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useNow } from '../../../common/useNow';
import { useSession } from '../../../session/SessionContext';
import { findRow } from '../../../sync/findRow';
import { useCurrentEmployee, useOrganisation, useRow, useTable } from '../../../sync/useCache';
import { useSharePdf } from '../../documents/hooks/useSharePdf';
import type { PdfDocument } from '../../documents/model/printLayout';
import { buildCompletionActDocument } from '../../orderDocuments/model/completionActDocument';
import { buildGetOrderRequest } from '../../orders/services/orderRequests';
import { buildInvoiceDocument } from '../model/invoiceDocument';

interface InvoiceSharing {
  shareInvoice: () => Promise<void>;
  /** Adds the completion act of each order that was handed over. */
  shareWithActs: () => Promise<void>;
  isSharing: boolean;
}

export function useShareInvoice(invoice: Invoice): InvoiceSharing {
  const { api } = useSession();
  const orders = useTable('work_orders');
  const vehicles = useTable('vehicles');
  const sharedData = {
    client: useRow('clients', invoice.client_id),
    organisation: useOrganisation(),
    employees: useTable('employees'),
    printedBy: useCurrentEmployee(),
    printedAt: useNow(),
  };
  const { sharePdf, isSharing } = useSharePdf();
  const { runAction, isRunning } = useAsyncAction();

  async function buildActs(): Promise<PdfDocument[]> {
    const acts: PdfDocument[] = [];

    for (const id of invoice.order_ids) {
      const order = orders.get(id) ?? (await api.readData(buildGetOrderRequest(id)));
      if (order.status === 'closed' && order.kind !== 'imported') {
        acts.push(
          buildCompletionActDocument({
            ...sharedData,
            order,
            vehicle: findRow(vehicles, order.vehicle_id),
          }),
        );
      }
    }
    return acts;
  }

  async function shareWithActs(): Promise<void> {
    const acts = await runAction(buildActs);
    if (acts) {
      await sharePdf(buildInvoiceDocument(invoice), ...acts);
    }
  }

  return {
    shareInvoice: () => sharePdf(buildInvoiceDocument(invoice)),
    shareWithActs,
    isSharing: isSharing || isRunning,
  };
}
