import { getLocalDate } from '@domkrat/core/common/localTime';
import { convertToRoubles } from '@domkrat/core/common/money';
import { normalizePhone } from '@domkrat/core/common/phone';
import { ROLE_LABELS, type Role } from '@domkrat/core/employees/permissions';
import { supportsMarking } from '@domkrat/core/fiscal/ffdVersions';
import type { ReceiptContent, ReceiptPosition } from '@domkrat/core/fiscal/schemas';
import { isMeasuredUnit } from '@domkrat/core/marking/lineMarking';
import type { TaxSystem, VatRate } from '@domkrat/core/organisations/schemas';
import { MAX_CONTACT_LENGTH } from '@domkrat/core/payments/requestSchemas';
import { MAX_DECLARATION_LENGTH } from '@domkrat/core/stock/origin';
import { sumBy } from 'es-toolkit';
import type { OrganisationRow } from '../../../database/schema/organisations';
import { sanitizeText } from '../../../integrations/fiscalRegister/sanitizeText';
import type {
  MarkingParams,
  Operator,
  PositionItem,
  ReceiptTask,
  ReceiptTaskType,
} from '../../../integrations/fiscalRegister/tasks';
import type { FiscalDocumentDetail } from '../../fiscal/queries';
import { getReceiptTaskType } from './receiptTaskType';

const MAX_POSITION_NAME_LENGTH = 128;
const MAX_OPERATOR_NAME_LENGTH = 64;
const MAX_BUYER_NAME_LENGTH = 256;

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

export type TaskSource = Pick<
  FiscalDocumentDetail,
  | 'id'
  | 'kind'
  | 'amount'
  | 'content'
  | 'reversed_task_type'
  | 'operator_name'
  | 'operator_role'
  | 'tax_settings'
  | 'corrected_document_id'
  | 'corrected_document'
  | 'created_at'
>;

export interface TaskContext {
  organisation: Pick<OrganisationRow, 'tax_system' | 'vat_rate' | 'time_zone'>;
  now: string;
  ffdVersion: string;
}

/** The law requires the job title before the name. */
export function buildOperator(role: Role, employeeName: string): Operator {
  return { name: sanitizeText(`${ROLE_LABELS[role]} ${employeeName}`, MAX_OPERATOR_NAME_LENGTH) };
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

function buildMarkingParams(
  { marking_code, unit }: ReceiptPosition,
  type: ReceiptTaskType,
): MarkingParams | undefined {
  if (!marking_code) {
    return undefined;
  }

  const saleStatus = isMeasuredUnit(unit) ? 'itemDryForSale' : 'itemPieceSold';
  const returnStatus = isMeasuredUnit(unit) ? 'itemDryReturn' : 'itemPieceReturn';
  return {
    imcType: 'auto',
    imc: Buffer.from(marking_code).toString('base64'),
    itemEstimatedStatus: type.startsWith('sellReturn') ? returnStatus : saleStatus,
    imcModeProcessing: 0,
  };
}

/** The values of tag 1212 for marked goods exist only in FFD 1.2. */
function getPaymentObject({ payment_object }: ReceiptPosition, ffdVersion: string): string {
  return payment_object.endsWith('Marking') && !supportsMarking(ffdVersion)
    ? 'commodity'
    : payment_object;
}

function buildPositions(
  content: ReceiptContent,
  { type, vatRate, ffdVersion }: { type: ReceiptTaskType; vatRate: VatRate; ffdVersion: string },
): PositionItem[] {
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
    paymentObject: getPaymentObject(position, ffdVersion),
    tax: { type: getVatType(content.payment_method, vatRate) },
    imcParams: buildMarkingParams(position, type),
    countryCode: position.country_code || undefined,
    customsDeclaration:
      sanitizeText(position.customs_declaration ?? '', MAX_DECLARATION_LENGTH) || undefined,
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

function buildClientInfo({ contact, buyer }: ReceiptContent): ReceiptTask['clientInfo'] {
  const address = contact && (normalizePhone(contact) ?? contact);
  const emailOrPhone = address && address.length <= MAX_CONTACT_LENGTH ? address : undefined;

  if (buyer) {
    const name = sanitizeText(buyer.name, MAX_BUYER_NAME_LENGTH);
    return { emailOrPhone, name, vatin: buyer.tax_id };
  }
  return emailOrPhone ? { emailOrPhone } : undefined;
}

export function buildReceiptTask(
  context: TaskContext,
  document: TaskSource,
  content: ReceiptContent,
): ReceiptTask {
  const { organisation, ffdVersion } = context;
  const { tax_system, vat_rate } = document.tax_settings ?? organisation;
  const type = getReceiptTaskType(document, context);
  const correctedSign = document.corrected_document?.fiscal_details?.fiscal_sign;

  const task: ReceiptTask = {
    type,
    taxationType: TAXATION_TYPES[tax_system],
    operator: buildOperator(document.operator_role, document.operator_name),
    clientInfo: buildClientInfo(content),
    items: [
      ...buildPositions(content, { type, vatRate: vat_rate, ffdVersion }),
      { type: 'userAttribute', name: 'documentId', value: document.id, print: false },
    ],
    payments: buildPayments(content),
    total: convertToRoubles(sumBy(content.positions, (position) => position.amount)),
  };
  if (correctedSign) {
    task.items.push({ type: 'additionalAttribute', value: correctedSign });
  }
  if (!type.endsWith('Correction')) {
    return task;
  }

  const { created_at } = document.corrected_document ?? document;
  return {
    ...task,
    correctionType: 'self',
    correctionBaseDate: getLocalDate(created_at, organisation.time_zone).replaceAll('-', '.'),
  };
}
