import { randomUUID } from 'node:crypto';
import type { CreateBankTransferInput } from '@domkrat/core/bankTransfers/schemas';
import {
  hasSameNumber,
  hasSamePayer,
  type TransferIdentity,
} from '@domkrat/core/bankTransfers/statementRules';
import type { LocalDate } from '@domkrat/core/common/localTime';
import type { Invoice } from '@domkrat/core/invoices/schemas';
import { getToday, type TenantContext, type WriteContext } from '../../context';
import { ConflictError, ValidationError } from '../../errors';
import { getClient } from '../clients/queries';
import { recordBankTransfers } from '../clients/transferLedger';
import { getInvoice } from '../invoices/queries';
import { allocateTransfer } from './allocateTransfer';
import { listReceivedTransfers } from './queries';

export function assertTransferDate(context: TenantContext, date: LocalDate): void {
  const today = getToday(context);
  if (date > today) {
    throw new ValidationError('transfer_date_in_future', `date ${date} is after ${today}`);
  }
}

function assertInvoicePayable(invoice: Invoice, clientId: string): void {
  if (invoice.client_id !== clientId) {
    throw new ValidationError(
      'invoice_client_mismatch',
      `Invoice ${invoice.id} does not belong to client ${clientId}`,
    );
  }
  if (invoice.status === 'cancelled') {
    throw new ConflictError('invoice_cancelled', `Invoice ${invoice.id} has status cancelled`);
  }
}

/** Without a number and an account, nothing tells a repeated transfer from a second one. */
async function assertNotRecorded(
  context: TenantContext,
  transfer: TransferIdentity,
): Promise<void> {
  if (transfer.number === '' && transfer.payer_account === '') {
    return;
  }

  const storedTransfers = await listReceivedTransfers(context, [transfer.date]);
  const duplicate = storedTransfers.find(
    (stored) =>
      hasSameNumber(stored, transfer) &&
      stored.amount === transfer.amount &&
      hasSamePayer(stored, transfer),
  );
  if (duplicate) {
    throw new ConflictError(
      'transfer_already_recorded',
      `Transfer ${duplicate.id} has the same number, date, amount and payer`,
      {
        bank_transfer_id: duplicate.id,
      },
    );
  }
}

/** Records a company's transfer as revenue of its own date, and allocates it. */
export async function createBankTransfer(
  context: WriteContext,
  input: CreateBankTransferInput,
): Promise<string> {
  const { id = randomUUID(), client_id, invoice_id, amount, date } = input;
  const transfer = {
    ...input,
    id,
    number: input.number ?? '',
    payer_account: input.payer_account ?? '',
  };
  const client = await getClient(context, client_id);
  const invoice = invoice_id ? await getInvoice(context, invoice_id) : undefined;

  if (client.kind !== 'company') {
    throw new ValidationError(
      'client_not_company',
      `Client ${client_id} is a person; use a bank_transfer tender of POST /payments`,
    );
  }
  if (invoice) {
    assertInvoicePayable(invoice, client_id);
  }
  assertTransferDate(context, date);
  await assertNotRecorded(context, transfer);

  await recordBankTransfers(context, [{ ...transfer, kind: 'incoming' }]);
  await allocateTransfer(context, client_id, { bank_transfer_id: id, amount }, invoice?.lines);

  context.auditEvents.push({
    action: 'bank_transfer.recorded',
    entity_id: id,
    details: { name: client.name, number: transfer.number, amount },
  });
  return id;
}
