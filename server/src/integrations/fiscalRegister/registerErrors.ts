import type { FailureReason } from '@domkrat/core/fiscal/failureReasons';

/** The register could not be reached, or it refused a call. */
export class RegisterError extends Error {
  constructor(
    readonly reason: FailureReason,
    message: string,
    /** The register's own description, in Russian. */
    readonly detail: string | null = null,
  ) {
    super(message);
  }
}

/** The driver returned a code that is not listed here. See `classifyError`. */
export class UnknownDriverError extends RegisterError {}

export interface DriverError {
  code: number;
  description: string;
}

/** The driver lost the device or its fiscal storage, possibly after the task was executed. */
export const CONNECTION_ERROR_CODES = [1, 2, 3, 4, 115, 116, 159, 166, 177, 241];

/** The shift has expired (68, 141), is closed (73) or open (83), or cash is short (80). */
export const STATE_ERROR_CODES = [68, 141, 73, 83, 80];

const ERROR_CODES_BY_REASON: [FailureReason, number[]][] = [
  ['register_disconnected', CONNECTION_ERROR_CODES],
  ['register_busy', [55]],
  ['no_paper', [44]],
  ['cover_open', [45]],
  ['document_open', [82]],
  ['fiscal_storage_failure', [118, 120, 121, 136]],
  ['ofd_overdue', [137, 140]],
  ['licence_missing', [189]],
  ['register_error', [46, 114, ...STATE_ERROR_CODES]],
  ['tax_settings_rejected', [143, 144]],
  ['content_rejected', [8, 13, 16, 17, 48, 52, 60, 63, 66, 128, 134, 145, 147, 148, 158, 161]],
  ['content_rejected', [190, 195, 215, 216, 217, 227, 243, 261, 270, 271, 412, 413, 426, 501]],
  ['marking_code_rejected', [404, 405, 409]],
  ['marking_unavailable', [401, 402, 403, 406, 407, 408, 410, 411, 414, 415, 416, 417, 418, 419]],
  ['marking_unavailable', [420, 421, 422, 423, 424, 425]],
];

export function convertDriverError({ code, description }: DriverError): RegisterError {
  const reason = ERROR_CODES_BY_REASON.find(([, codes]) => codes.includes(code))?.[0];
  const message = `The driver returned error ${code}`;
  const detail = `${description} (код ${code})`;

  return reason
    ? new RegisterError(reason, message, detail)
    : new UnknownDriverError('register_error', message, detail);
}

export function isPrinterFailure({ reason }: RegisterError): boolean {
  return reason === 'no_paper' || reason === 'cover_open';
}
