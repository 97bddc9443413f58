import type { Details } from '@domkrat/core/api/envelope';
import type { Tables } from '../sync/tables';

/** Returns one line of text for each recorded value. A false entry is skipped. */
type DetailsFormatter = (details: Details, tables: Tables) => (string | false)[];

/** The Russian title and the details formatter of each audit action. */
export type ActionDescriptions = Partial<
  Record<string, [title: string, formatDetails?: DetailsFormatter]>
>;
