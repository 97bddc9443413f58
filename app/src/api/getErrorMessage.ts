import type { Details } from '@domkrat/core/api/envelope';
import { ApiError } from './ApiError';
import type { CodeMessage } from './codeMessage';
import { codeMessages } from './codeMessages';

const UNKNOWN_ERROR_MESSAGE = 'Что-то пошло не так. Повторите попытку.';

/** `code` can be unknown when the server is newer than the app. */
export function getCodeMessage({
  code,
  details = {},
}: {
  code: string;
  details?: Details;
}): string {
  const messagesByCode: Partial<Record<string, CodeMessage>> = codeMessages;
  const message = messagesByCode[code] ?? UNKNOWN_ERROR_MESSAGE;

  return typeof message === 'string' ? message : message(details);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? getCodeMessage(error) : UNKNOWN_ERROR_MESSAGE;
}
