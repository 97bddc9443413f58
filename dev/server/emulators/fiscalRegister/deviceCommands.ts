import { addMilliseconds, DAY_MS } from '@domkrat/core/common/localTime';
import { convertToRoubles } from '@domkrat/core/common/money';
import { partition, pick, sum, sumBy } from 'es-toolkit';
import { DeviceError } from './DeviceError';
import type { RegisterDevice } from './RegisterDevice';
import {
  calculatePaidAmount,
  calculateReceiptTotal,
  PAYMENT_TYPES,
  type Receipt,
  type Task,
} from './taskSchemas';

const STORAGE_VALIDITY_MS = 400 * DAY_MS;

function summarizeAmounts(amounts: number[]): object {
  return { count: amounts.length, sum: convertToRoubles(Math.abs(sum(amounts))) };
}

function summarizeReceipts(receipts: Receipt[]): object {
  const paymentEntries = PAYMENT_TYPES.map((type): [string, number] => [
    type,
    convertToRoubles(sumBy(receipts, (receipt) => calculatePaidAmount(receipt, type))),
  ]);

  return {
    ...summarizeAmounts(receipts.map(calculateReceiptTotal)),
    payments: Object.fromEntries(paymentEntries),
  };
}

function getShiftTotals(
  device: RegisterDevice,
): Record<'cashDrawer' | 'income' | 'outcome' | 'receipts', object> {
  const { receipts = [], cashMovements = [] } = device.shifts.at(-1) ?? {};
  const [returns, sales] = partition(receipts, (receipt) => receipt.type.startsWith('sellReturn'));
  const [inflows, outflows] = partition(cashMovements, (amount) => amount > 0);

  return {
    cashDrawer: { sum: convertToRoubles(device.cashAmount) },
    income: summarizeAmounts(inflows),
    outcome: summarizeAmounts(outflows),
    receipts: { sell: summarizeReceipts(sales), sellReturn: summarizeReceipts(returns) },
  };
}

/** The task and the operation name the expiry time differently. */
function getShiftStatus(device: RegisterDevice, expiryField: 'expiredTime' | 'expiredAt'): object {
  const { shiftState, shifts } = device;
  return {
    shiftStatus: {
      state: shiftState,
      number: shifts.length,
      [expiryField]: shifts.at(-1)?.expiresAt,
    },
  };
}

function getFnStatus({ storage }: RegisterDevice): object {
  return { fnStatus: { fiscalDocumentNumber: storage.lastDocumentNumber } };
}

function getDeviceStatus({ shiftState, hasPaper, isBlocked }: RegisterDevice): object {
  return {
    deviceStatus: {
      shift: shiftState,
      paperPresent: hasPaper,
      coverOpened: false,
      blocked: isBlocked,
    },
  };
}

function readDocument(device: RegisterDevice, documentNumber: number): object {
  const document = device.storage.getDocument(documentNumber);

  return device.readsShortDocuments
    ? { ...pick(document, ['fiscalDocumentType', 'qr']), short: true }
    : { ...document, short: false };
}

/** Answers `POST /operations/<name>`. Returns undefined for an unknown name. */
export function runOperation(device: RegisterDevice, name: string): object | undefined {
  switch (name) {
    case 'queryShiftStatus':
      return getShiftStatus(device, 'expiredAt');
    case 'queryFnStatus':
      return getFnStatus(device);
    case 'queryDeviceStatus':
      return getDeviceStatus(device);
    case 'queryOfdExchangeStatus':
      return { ofdExchangeStatus: { notSentCount: 0 } };
    case 'queryFnInfo': {
      const validityDate = addMilliseconds(device.clock.now(), STORAGE_VALIDITY_MS);
      return {
        fnInfo: {
          serial: device.storage.serial,
          ffdVersion: device.ffdVersion,
          validity: { validityDate },
        },
      };
    }
    case 'queryShiftTotals': {
      const { cashDrawer, income, outcome, receipts } = getShiftTotals(device);
      return {
        shiftTotals: {
          cashDrawerTotals: cashDrawer,
          incomeTotals: income,
          outcomeTotals: outcome,
          receiptsTotals: receipts,
        },
      };
    }
    default:
      return undefined;
  }
}

/** Returns the task's `result`, or throws a `DeviceError`. */
export function executeTask(device: RegisterDevice, task: Task): object | null {
  const isPrinting = !/^(get|validateMarks|clearMarking)/.test(task.type);
  if (isPrinting && !device.hasPaper) {
    throw new DeviceError(44);
  }

  switch (task.type) {
    case 'openShift':
      return device.openShift();
    case 'closeShift':
      return device.closeShift();
    case 'cashIn':
      return device.moveCash(task.cashSum);
    case 'cashOut':
      return device.moveCash(-task.cashSum);
    case 'reportX':
      return null;
    case 'continuePrint':
      device.hasUnprintedDocument = false;
      return null;
    case 'getShiftStatus':
      return getShiftStatus(device, 'expiredTime');
    case 'getShiftTotals':
      return { shiftTotals: { shiftNumber: device.shifts.length, ...getShiftTotals(device) } };
    case 'getFnStatus':
      return getFnStatus(device);
    case 'getDeviceStatus':
      return getDeviceStatus(device);
    case 'getFnDocument':
      return { documentTLV: readDocument(device, task.fiscalDocumentNumber) };
    case 'clearMarkingCodeValidationResult':
      device.assertMarkingSupported();
      device.markingTable.clearChecks();
      return null;
    case 'validateMarks':
      device.assertMarkingSupported();
      return task.params.map((params) => device.markingTable.checkCode(params));
    default:
      return device.registerReceipt(task);
  }
}
