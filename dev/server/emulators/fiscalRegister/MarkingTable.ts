import { DeviceError } from './DeviceError';
import type { Position, Receipt } from './taskSchemas';

const GROUP_SEPARATOR = '\u001d';

const POSITIVE_CHECK_RESULT = {
  imcCheckFlag: true,
  imcCheckResult: true,
  imcStatusInfo: true,
  imcEstimatedStatusCorrect: true,
  ecrStandAloneFlag: false,
};

/** The fiscal storage needs the code as it is printed: no prefix, and every separator in place. */
function isWellFormed(imc: string): boolean {
  const [identity = '', ...elements] = Buffer.from(imc, 'base64').toString().split(GROUP_SEPARATOR);
  return (
    /^01\d{14}21[!-z]{1,20}$/.test(identity) && elements.some((element) => /^9[23]./.test(element))
  );
}

/** The fiscal storage's table of checked marking codes. Codes are in base64, as in the protocol. */
export class MarkingTable {
  /** Codes that fail the check although they are well-formed. */
  readonly rejectedCodes = new Set<string>();
  /** The status with which each code was checked. */
  private readonly checkedStatuses = new Map<string, string>();

  clearChecks(): void {
    this.checkedStatuses.clear();
  }

  checkCode({ imc, itemEstimatedStatus }: { imc: string; itemEstimatedStatus: string }): object {
    if (!isWellFormed(imc) || this.rejectedCodes.has(imc)) {
      return { driverError: new DeviceError(409).body };
    }

    this.checkedStatuses.set(imc, itemEstimatedStatus);
    return { driverError: { code: 0 }, itemInfoCheckResult: POSITIVE_CHECK_RESULT };
  }

  validatePosition({ imcParams, paymentObject = '', quantity }: Position, receipt: Receipt): void {
    if (paymentObject.endsWith('WithMarking') !== !!imcParams) throw new DeviceError(195);
    if (!imcParams) return;

    const status = imcParams.itemEstimatedStatus;
    if (!isWellFormed(imcParams.imc)) throw new DeviceError(409);
    if (this.checkedStatuses.get(imcParams.imc) !== status) throw new DeviceError(420);
    if (!imcParams.itemInfoCheckResult) throw new DeviceError(161);
    if (status.endsWith('Return') !== receipt.type.includes('Return')) throw new DeviceError(404);
    if (status.startsWith('itemPiece') && quantity !== 1) throw new DeviceError(195);
  }
}
