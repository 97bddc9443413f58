import { randomUUID } from 'node:crypto';
import type { TransferFields } from '@domkrat/core/bankTransfers/schemas';
import type { WriteContext } from '../../context';
import { ValidationError } from '../../errors';
import { getClient } from '../clients/queries';
import {
  addToAdvance,
  listAdvanceParts,
  negateParts,
  recordBankTransfers,
  takeParts,
} from '../clients/transferLedger';
import { assertTransferDate } from './createBankTransfer';
import { issueRepaymentReceipt } from './repaymentReceipts';

/** Records a transfer that pays a part of the advance back. It lowers the revenue of its date. */
export async function repayAdvance(
  context: WriteContext,
  clientId: string,
  { amount, date, number }: TransferFields,
): Promise<string> {
  const { name, kind, phone, advance_balance } = await getClient(context, clientId);

  assertTransferDate(context, date);
  if (amount > advance_balance) {
    throw new ValidationError(
      'amount_exceeds_advance',
      `amount ${amount} exceeds advance_balance ${advance_balance}`,
      { advance_balance },
    );
  }

  const id = randomUUID();
  const repaid_parts = takeParts(await listAdvanceParts(context, clientId), amount);
  await recordBankTransfers(context, [
    { id, client_id: clientId, kind: 'repayment', amount: -amount, date, number, repaid_parts },
  ]);
  await addToAdvance(context, clientId, negateParts(repaid_parts));
  if (kind === 'person') {
    await issueRepaymentReceipt(context, { id, amount }, phone);
  }

  context.auditEvents.push({
    action: 'advance.repaid',
    entity_id: id,
    details: { name, number, amount },
  });
  return id;
}
