import { convertToKopecks } from '@domkrat/core/common/money';
import type { FailureReason } from '@domkrat/core/fiscal/failureReasons';
import {
  REGISTER_SHIFT_STATES,
  type RegisterDiagnostics,
  type RegisterShiftState,
} from '@domkrat/core/fiscal/schemas';
import { z } from 'zod';
import type { RegisterClient } from './registerClient';
import { RegisterError, UnknownDriverError } from './registerErrors';

/** Converts roubles, which the register reports as a double, to integer kopecks. */
export const registerSumSchema = z
  .number()
  .transform((roubles) => Math.round(convertToKopecks(roubles)));

const shiftStatusSchema = z.object({
  shiftStatus: z.object({ state: z.enum(REGISTER_SHIFT_STATES) }),
});
const fnStatusSchema = z.object({
  fnStatus: z.object({
    fiscalDocumentNumber: z.number(),
    warnings: z.object({ criticalError: z.boolean().optional() }).nullish(),
  }),
});
const shiftTotalsSchema = z.object({
  shiftTotals: z.object({
    cashDrawerTotals: z.object({ sum: registerSumSchema }),
    incomeTotals: z.object({ count: z.number() }),
    outcomeTotals: z.object({ count: z.number() }),
  }),
});
const deviceStatusSchema = z.object({
  deviceStatus: z.object({
    paperPresent: z.boolean(),
    coverOpened: z.boolean(),
    blocked: z.boolean().optional(),
  }),
});
const fnInfoSchema = z.object({
  fnInfo: z.object({
    serial: z.string(),
    ffdVersion: z.coerce.string().default('unknown'),
    validity: z.object({ validityDate: z.string() }),
  }),
});
const ofdStatusSchema = z.object({ ofdExchangeStatus: z.object({ notSentCount: z.number() }) });

export interface RegisterState {
  shiftState: RegisterShiftState;
  fnNumber: string;
  ffdVersion: string;
  lastDocumentNumber: number;
  /** The register's cash counter, in kopecks. */
  cashAmount: number;
  /** The number of `cashIn` and `cashOut` tasks in the register's shift. */
  cashOperationCount: number;
}

export async function readRegisterState(register: RegisterClient): Promise<RegisterState> {
  const [{ shiftStatus }, { fnStatus }, { shiftTotals }, { fnInfo }] = await Promise.all([
    register.runOperation('queryShiftStatus', shiftStatusSchema),
    register.runOperation('queryFnStatus', fnStatusSchema),
    register.runOperation('queryShiftTotals', shiftTotalsSchema),
    register.runOperation('queryFnInfo', fnInfoSchema),
  ]);

  return {
    shiftState: shiftStatus.state,
    fnNumber: fnInfo.serial,
    ffdVersion: fnInfo.ffdVersion,
    lastDocumentNumber: fnStatus.fiscalDocumentNumber,
    cashAmount: shiftTotals.cashDrawerTotals.sum,
    cashOperationCount: shiftTotals.incomeTotals.count + shiftTotals.outcomeTotals.count,
  };
}

export async function readRegisterDiagnostics(
  register: RegisterClient,
): Promise<RegisterDiagnostics> {
  const [{ shiftStatus }, { deviceStatus }, { fnInfo }, { ofdExchangeStatus }] = await Promise.all([
    register.runOperation('queryShiftStatus', shiftStatusSchema),
    register.runOperation('queryDeviceStatus', deviceStatusSchema),
    register.runOperation('queryFnInfo', fnInfoSchema),
    register.runOperation('queryOfdExchangeStatus', ofdStatusSchema),
  ]);

  return {
    shift_state: shiftStatus.state,
    has_paper: deviceStatus.paperPresent,
    is_cover_open: deviceStatus.coverOpened,
    fn_number: fnInfo.serial,
    fn_valid_until: fnInfo.validity.validityDate.slice(0, 'YYYY-MM-DD'.length),
    ffd_version: fnInfo.ffdVersion,
    ofd_unsent_count: ofdExchangeStatus.notSentCount,
  };
}

async function findRegisterFault(register: RegisterClient): Promise<FailureReason | null> {
  const [{ deviceStatus }, { fnStatus }] = await Promise.all([
    register.runOperation('queryDeviceStatus', deviceStatusSchema),
    register.runOperation('queryFnStatus', fnStatusSchema),
  ]);

  if (fnStatus.warnings?.criticalError) return 'fiscal_storage_failure';
  if (deviceStatus.coverOpened) return 'cover_open';
  if (!deviceStatus.paperPresent) return 'no_paper';
  return deviceStatus.blocked ? 'register_error' : null;
}

/** An unknown error concerns the register if its state shows a fault, and else only the document. */
export async function classifyError(
  register: RegisterClient,
  error: RegisterError,
): Promise<RegisterError> {
  if (!(error instanceof UnknownDriverError)) {
    return error;
  }

  const reason = (await findRegisterFault(register)) ?? 'content_rejected';
  return new RegisterError(reason, error.message, error.detail);
}
