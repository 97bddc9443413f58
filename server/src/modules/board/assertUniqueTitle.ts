import type { BoardColumnRow } from '../../database/schema/board';
import { ConflictError } from '../../errors';

export function assertUniqueTitle(otherColumns: BoardColumnRow[], title: string): void {
  if (otherColumns.some((column) => column.title.toLowerCase() === title.toLowerCase())) {
    throw new ConflictError('column_title_taken', `Another column has title "${title}"`);
  }
}
