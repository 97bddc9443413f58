import type { ModuleResponseCode } from '@domkrat/core/api/codes';
import type { Details } from '@domkrat/core/api/envelope';
import { ApiError } from './ApiError';
import type { CodeMessage, CodeMessages } from './codeMessage';
import { generalCodeMessages } from './generalCodeMessages';

const UNKNOWN_ERROR_MESSAGE = 'Что-то пошло не так. Повторите попытку.';

const messagesByCode: Partial<Record<string, CodeMessage>> = { ...generalCodeMessages };

/** Called once at startup. Errors are also worded outside React, where no context is available. */
export function registerCodeMessages(messages: CodeMessages<ModuleResponseCode>): void {
  Object.assign(messagesByCode, messages);
}

/** `code` can be unknown when the server is newer than the app. */
export function getCodeMessage({
  code,
  details = {},
}: {
  code: string;
  details?: Details;
}): string {
  const message = messagesByCode[code] ?? UNKNOWN_ERROR_MESSAGE;

  return typeof message === 'string' ? message : message(details);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? getCodeMessage(error) : UNKNOWN_ERROR_MESSAGE;
}
