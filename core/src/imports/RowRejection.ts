import type { RowError } from './schemas';

/** Rejects one row of a file. `message` is Russian because the preview shows it. */
export class RowRejection extends Error {
  constructor(
    message: string,
    readonly code: RowError['code'] = 'invalid_value',
  ) {
    super(message);
  }
}
