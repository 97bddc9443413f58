import { addMilliseconds, DAY_MS } from '@domkrat/core/common/localTime';
import { convertToRoubles } from '@domkrat/core/common/money';
import type { RegisterShiftState } from '@domkrat/core/fiscal/schemas';
import type { Clock } from '@domkrat/server/services';
import { DeviceError } from './DeviceError';
import { FiscalStorage } from './FiscalStorage';
import { MarkingTable } from './MarkingTable';
import { calculatePaidAmount, TAXATION_TYPES, validateReceipt, type Receipt } from './taskSchemas';

export interface DeviceShift {
  expiresAt: string;
  isClosed: boolean;
  receipts: Receipt[];
  /** Kopecks; negative for `cashOut`. */
  cashMovements: number[];
}

/** The shifts, the cash counter and the fiscal storage of one register. */
export class RegisterDevice {
  readonly storage: FiscalStorage;
  readonly shifts: DeviceShift[] = [];
  readonly markingTable = new MarkingTable();
  ffdVersion: '1.05' | '1.2' = '1.2';
  isMarkingRegistered = true;
  /** `getFnDocument` then answers `short: true`, without tags. */
  readsShortDocuments = false;
  isBlocked = false;
  /** The tax systems that the device is registered for. */
  taxationTypes = TAXATION_TYPES;
  /** Kopecks. Closing a shift does not reset it. */
  cashAmount = 0;
  hasPaper = true;
  hasUnprintedDocument = false;

  constructor(
    readonly clock: Clock,
    timeZone: string,
  ) {
    this.storage = new FiscalStorage(clock, timeZone);
  }

  get shiftState(): RegisterShiftState {
    const shift = this.findOpenShift();
    if (!shift) return 'closed';
    return this.clock.now().toISOString() < shift.expiresAt ? 'opened' : 'expired';
  }

  openShift(): object {
    if (this.findOpenShift()) {
      throw new DeviceError(83);
    }

    const expiresAt = addMilliseconds(this.clock.now(), DAY_MS);
    this.shifts.push({ expiresAt, isClosed: false, receipts: [], cashMovements: [] });
    return this.buildFiscalResult(this.storage.storeShiftReport('openShift'));
  }

  closeShift(): object {
    const shift = this.findOpenShift();
    if (!shift) {
      throw new DeviceError(73);
    }

    shift.isClosed = true;
    const params = this.storage.storeShiftReport('closeShift');
    return this.buildFiscalResult({ ...params, receiptsCount: shift.receipts.length });
  }

  assertMarkingSupported(): void {
    if (this.ffdVersion !== '1.2') throw new DeviceError(413);
    if (!this.isMarkingRegistered) throw new DeviceError(414);
  }

  registerReceipt(receipt: Receipt): object {
    validateReceipt(receipt, this.taxationTypes);
    this.validateFormat(receipt);
    const shift = this.ensureOpenShift();

    const cashAmount = calculatePaidAmount(receipt, 'cash');
    this.changeCashCounter(receipt.type.startsWith('sellReturn') ? -cashAmount : cashAmount);
    shift.receipts.push(receipt);
    this.markingTable.clearChecks();

    const params = this.storage.storeReceipt(receipt);
    return this.buildFiscalResult({ ...params, fiscalReceiptNumber: shift.receipts.length });
  }

  moveCash(signedAmount: number): object {
    const shift = this.ensureOpenShift();

    this.changeCashCounter(signedAmount);
    shift.cashMovements.push(signedAmount);
    return { counters: { cashSum: convertToRoubles(this.cashAmount) } };
  }

  private validateFormat(receipt: Receipt): void {
    const isOldFormat = this.ffdVersion === '1.05';
    if (isOldFormat && receipt.type.endsWith('Correction')) throw new DeviceError(190);

    for (const position of receipt.items.filter((item) => item.type === 'position')) {
      if (isOldFormat && position.paymentObject?.endsWith('Marking')) throw new DeviceError(413);
      if (position.imcParams) this.assertMarkingSupported();
      this.markingTable.validatePosition(position, receipt);
    }
  }

  private findOpenShift(): DeviceShift | undefined {
    return this.shifts.find((shift) => !shift.isClosed);
  }

  /** A closed shift opens by itself, as on a real register. */
  private ensureOpenShift(): DeviceShift {
    if (this.shiftState === 'closed') {
      this.openShift();
    }

    const shift = this.findOpenShift();
    if (!shift || this.shiftState === 'expired') {
      throw new DeviceError(68);
    }
    return shift;
  }

  private changeCashCounter(signedAmount: number): void {
    if (this.cashAmount + signedAmount < 0) {
      throw new DeviceError(80);
    }
    this.cashAmount += signedAmount;
  }

  private buildFiscalResult(params: object): object {
    return { fiscalParams: { ...params, shiftNumber: this.shifts.length } };
  }
}
