import { addMilliseconds, DAY_MS, getLocalDate } from '@domkrat/core/common/localTime';
import { convertToRoubles } from '@domkrat/core/common/money';
import { normalizePhone } from '@domkrat/core/common/phone';
import type { ReceiptContent, ReceiptPosition } from '@domkrat/core/fiscal/schemas';
import type { TaxSystem, VatRate } from '@domkrat/core/organisations/schemas';
import { MAX_CONTACT_LENGTH } from '@domkrat/core/payments/requestSchemas';
import { sumBy } from 'es-toolkit';
import type { OrganisationRow } from '../../../database/schema/organisations';
import { sanitizeText } from '../../../integrations/fiscalRegister/sanitizeText';
import type {
  Operator,
  PositionItem,
  ReceiptTask,
  ReceiptTaskType,
} from '../../../integrations/fiscalRegister/tasks';
import type { FiscalDocumentDetail } from '../../fiscal/queries';

const MAX_POSITION_NAME_LENGTH = 128;
const MAX_OPERATOR_NAME_LENGTH = 64;

/** Cash is last because only cash may exceed the unpaid remainder. */
const TENDER_TYPES = ['prepaid', 'credit', 'electronically', 'cash'] as const;

const TAXATION_TYPES: Record<TaxSystem, string> = {
  osn: 'osn',
  usn_income: 'usnIncome',
  usn_income_outcome: 'usnIncomeOutcome',
  patent: 'patent',
};

/** The rates for money received in advance, such as 22/122. */
const CALCULATED_VAT_RATES: Record<VatRate, string> = {
  none: 'none',
  vat5: 'vat105',
  vat7: 'vat107',
  vat22: 'vat122',
};

/** For a position whose name has no printable character. */
const FALLBACK_NAMES: Partial<Record<ReceiptPosition['payment_object'], string>> = {
  service: 'Услуга',
  payment: 'Платёж',
};

const OPPOSITE_TASK_TYPES: Record<ReceiptTaskType, ReceiptTaskType> = {
  sell: 'sellReturn',
  sellReturn: 'sell',
  sellCorrection: 'sellReturnCorrection',
  sellReturnCorrection: 'sellCorrection',
};

export type TaskSource = Pick<
  FiscalDocumentDetail,
  'id' | 'kind' | 'amount' | 'content' | 'reversed_task_type' | 'operator_name' | 'created_at'
>;

export interface TaskContext {
  organisation: Pick<OrganisationRow, 'tax_system' | 'vat_rate' | 'time_zone'>;
  now: string;
}

export function buildOperator(employeeName: string): Operator {
  return { name: sanitizeText(employeeName, MAX_OPERATOR_NAME_LENGTH) || 'Кассир' };
}

/** A receipt that is over 24 hours late is a correction receipt. */
export function getReceiptTaskType(document: TaskSource, now: string): ReceiptTaskType {
  const ownType = document.kind === 'return' ? 'sellReturn' : 'sell';
  const type = document.reversed_task_type
    ? OPPOSITE_TASK_TYPES[document.reversed_task_type]
    : ownType;
  const isLate = now > addMilliseconds(document.created_at, DAY_MS);

  return isLate && (type === 'sell' || type === 'sellReturn') ? `${type}Correction` : type;
}

function getVatType(paymentMethod: ReceiptContent['payment_method'], vatRate: VatRate): string {
  switch (paymentMethod) {
    case 'advance':
    case 'prepayment':
    case 'fullPrepayment':
      return CALCULATED_VAT_RATES[vatRate];
    case 'creditPayment':
      // The settlement receipt has already reported the tax.
      return 'none';
    default:
      return vatRate;
  }
}

function buildPositions(content: ReceiptContent, vatRate: VatRate): PositionItem[] {
  return content.positions.map((position) => ({
    type: 'position',
    name:
      sanitizeText(position.name, MAX_POSITION_NAME_LENGTH) ||
      (FALLBACK_NAMES[position.payment_object] ?? 'Товар'),
    price: convertToRoubles(position.price),
    quantity: position.quantity,
    amount: convertToRoubles(position.amount),
    measurementUnit: position.unit === 'set' ? 'piece' : position.unit,
    paymentMethod: content.payment_method,
    paymentObject: position.payment_object,
    tax: { type: getVatType(content.payment_method, vatRate) },
  }));
}

function buildPayments({ tenders }: ReceiptContent): ReceiptTask['payments'] {
  const payments = TENDER_TYPES.filter((type) => tenders[type] > 0).map((type) => ({
    type,
    sum: convertToRoubles(tenders[type]),
  }));

  // The receipt of an order paid wholly in points still needs one payment.
  return payments.length > 0 ? payments : [{ type: 'cash', sum: 0 }];
}

function buildClientInfo({ contact }: ReceiptContent): ReceiptTask['clientInfo'] {
  const emailOrPhone = contact && (normalizePhone(contact) ?? contact);
  return emailOrPhone && emailOrPhone.length <= MAX_CONTACT_LENGTH ? { emailOrPhone } : undefined;
}

/** Combines the stored amounts with the organisation's current tax settings. */
export function buildReceiptTask(
  { organisation, now }: TaskContext,
  document: TaskSource,
  content: ReceiptContent,
): ReceiptTask {
  const task: ReceiptTask = {
    type: getReceiptTaskType(document, now),
    taxationType: TAXATION_TYPES[organisation.tax_system],
    operator: buildOperator(document.operator_name),
    clientInfo: buildClientInfo(content),
    items: [
      ...buildPositions(content, organisation.vat_rate),
      { type: 'userAttribute', name: 'documentId', value: document.id, print: false },
    ],
    payments: buildPayments(content),
    total: convertToRoubles(sumBy(content.positions, (position) => position.amount)),
  };
  if (!task.type.endsWith('Correction')) {
    return task;
  }

  const settlementDate = getLocalDate(document.created_at, organisation.time_zone);
  return {
    ...task,
    correctionType: 'self',
    correctionBaseDate: settlementDate.replaceAll('-', '.'),
  };
}
