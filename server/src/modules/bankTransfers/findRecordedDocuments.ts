import {
  hasSameNumber,
  hasSamePayer,
  type TransferIdentity,
} from '@domkrat/core/bankTransfers/statementRules';
import { addDays, countDaysBetween, type LocalDate } from '@domkrat/core/common/localTime';
import { listRangeDates } from '@domkrat/core/finance/dateRanges';
import { groupBy, sortBy, uniq } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { listReceivedTransfers } from './queries';

/** The form's default date is today, so a typed transfer can be dated after its arrival. */
const MAX_ENTRY_DELAY_DAYS = 5;

interface DocumentIdentity extends TransferIdentity {
  document_date: LocalDate;
}

function countDelayDays(stored: TransferIdentity, document: DocumentIdentity): number {
  return stored.date === document.document_date ? 0 : countDaysBetween(document.date, stored.date);
}

function canBeDocumentOf(stored: TransferIdentity, document: DocumentIdentity): boolean {
  const isTypedForPayer = stored.payer_account === '' && stored.client_id === document.client_id;
  const delayDays = countDelayDays(stored, document);

  return (
    delayDays >= 0 &&
    delayDays <= (isTypedForPayer ? MAX_ENTRY_DELAY_DAYS : 0) &&
    hasSamePayer(stored, document)
  );
}

function listEntryDates(documents: readonly DocumentIdentity[]): LocalDate[] {
  const laterDates = uniq(documents.map(({ date }) => date)).flatMap((date) =>
    listRangeDates({ start_date: date, end_date: addDays(date, MAX_ENTRY_DELAY_DAYS) }),
  );
  return uniq([...documents.map(({ document_date }) => document_date), ...laterDates]);
}

/** Each stored transfer accounts for one document: first by its number, then by the nearest date. */
export async function findRecordedDocuments(
  context: TenantContext,
  documents: readonly DocumentIdentity[],
): Promise<Set<DocumentIdentity>> {
  const documentsByAmount = groupBy(documents, ({ amount }) => amount);
  const storedTransfers = await listReceivedTransfers(context, listEntryDates(documents));
  const pairs = storedTransfers.flatMap((stored) =>
    (documentsByAmount[stored.amount] ?? [])
      .filter((document) => stored.number === '' || hasSameNumber(stored, document))
      .filter((document) => canBeDocumentOf(stored, document))
      .map((document) => ({ stored, document })),
  );
  const rankedPairs = sortBy(pairs, [
    ({ stored }) => Number(stored.number === ''),
    ({ stored, document }) => countDelayDays(stored, document),
  ]);

  const matchedIds = new Set<string>();
  const recordedDocuments = new Set<DocumentIdentity>();
  for (const { stored, document } of rankedPairs) {
    if (!matchedIds.has(stored.id) && !recordedDocuments.has(document)) {
      matchedIds.add(stored.id);
      recordedDocuments.add(document);
    }
  }
  return recordedDocuments;
}
