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
  ['tax_settings_rejected', [143, 144]],
  ['content_rejected', [8, 13, 16, 17, 52, 60, 66, 216, 217, 227, 271, 412, 420, 501]],
];

export function convertDriverError({ code, description }: DriverError): RegisterError {
  const reason = ERROR_CODES_BY_REASON.find(([, codes]) => codes.includes(code))?.[0];

  return new RegisterError(
    reason ?? 'register_error',
    `The driver returned error ${code}`,
    `${description} (код ${code})`,
  );
}

export function isPrinterFailure({ reason }: RegisterError): boolean {
  return reason === 'no_paper' || reason === 'cover_open';
}
