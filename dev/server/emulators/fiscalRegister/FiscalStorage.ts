import { randomInt } from 'node:crypto';
import { formatTimeOfDay } from '@domkrat/core/common/dateFormat';
import { getLocalDate, getLocalMinutes, MINUTE_MS } from '@domkrat/core/common/localTime';
import { convertToRoubles } from '@domkrat/core/common/money';
import { formatReceiptQr, OPERATION_TYPES } from '@domkrat/core/fiscal/receiptQr';
import type { Clock } from '@domkrat/server/services';
import { DeviceError } from './DeviceError';
import { calculateReceiptTotal, type Receipt } from './taskSchemas';

interface FiscalParams {
  fiscalDocumentNumber: number;
  fiscalDocumentSign: string;
  fiscalDocumentDateTime: string;
  fnNumber: string;
  registrationNumber: string;
  fnsUrl: string;
  total?: number;
}

function generateDigits(digitCount: number): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

/** Formats as `2027-01-15T14:30:00+03:00`. */
function formatDeviceTime(instant: Date, timeZone: string): string {
  const time = formatTimeOfDay(getLocalMinutes(instant, timeZone));
  const wallClock = `${getLocalDate(instant, timeZone)}T${time}:00`;
  const offsetMinutes = Math.ceil((Date.parse(`${wallClock}Z`) - instant.getTime()) / MINUTE_MS);

  return `${wallClock}${offsetMinutes < 0 ? '-' : '+'}${formatTimeOfDay(Math.abs(offsetMinutes))}`;
}

/** The module (FN) that numbers, signs and keeps fiscal documents. */
export class FiscalStorage {
  readonly serial = `99990789${generateDigits(8)}`;
  private readonly registrationNumber = `00000000${generateDigits(8)}`;
  private readonly documents: Record<string, unknown>[] = [{ fiscalDocumentType: 'registration' }];

  constructor(
    private readonly clock: Clock,
    private readonly timeZone: string,
  ) {}

  get lastDocumentNumber(): number {
    return this.documents.length;
  }

  getDocument(documentNumber: number): Record<string, unknown> {
    const document = this.documents[documentNumber - 1];
    if (!document) {
      throw new DeviceError(501);
    }
    return document;
  }

  storeShiftReport(fiscalDocumentType: 'openShift' | 'closeShift'): FiscalParams {
    const params = this.signNextDocument();
    this.documents.push({ fiscalDocumentType });
    return params;
  }

  storeReceipt(receipt: Receipt): FiscalParams {
    const params = this.signNextDocument();
    const amount = calculateReceiptTotal(receipt);
    const attribute = receipt.items.find((item) => item.type === 'userAttribute');
    const isReturn = receipt.type.startsWith('sellReturn');

    this.documents.push({
      fiscalDocumentType: receipt.type.endsWith('Correction') ? 'receiptCorrection' : 'receipt',
      qr: formatReceiptQr({
        issued_at: params.fiscalDocumentDateTime.slice(0, 'YYYY-MM-DDTHH:mm'.length),
        amount,
        fn_number: params.fnNumber,
        document_number: String(params.fiscalDocumentNumber),
        fiscal_sign: params.fiscalDocumentSign,
        operation_type: isReturn ? OPERATION_TYPES.saleReturn : OPERATION_TYPES.sale,
      }),
      1084: attribute && { 1085: attribute.name, 1086: attribute.value },
    });
    return { ...params, total: convertToRoubles(amount) };
  }

  private signNextDocument(): FiscalParams {
    return {
      fiscalDocumentNumber: this.lastDocumentNumber + 1,
      fiscalDocumentSign: generateDigits(10),
      fiscalDocumentDateTime: formatDeviceTime(this.clock.now(), this.timeZone),
      fnNumber: this.serial,
      registrationNumber: this.registrationNumber,
      fnsUrl: 'www.nalog.gov.ru',
    };
  }
}
