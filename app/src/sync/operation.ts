import type { WriteRequest } from '@domkrat/core/api/buildRequest';
import type { Details } from '@domkrat/core/api/envelope';
import type { Tables, TablesDraft } from './tables';

export interface OperationDescription {
  title: string;
  /** The entered values, as `Телефон: +7 900 123-45-67`. */
  values: string[];
}

export interface OperationContext {
  editedAt: string;
  employeeId: string;
}

/** A kind of edit that works offline. Its `type` and payload are a stored format. */
export interface OperationDefinition<Payload> {
  type: string;
  /** The outbox adds `edited_at` to the body. */
  buildRequest(payload: Payload): WriteRequest;
  /** An operation whose request mentions one of these ids depends on this one. */
  listCreatedIds?(payload: Payload): string[];
  /** The text for the «Не отправлено» list. */
  describeEdit(payload: Payload, tables: Tables): OperationDescription;
  /** Predicts the server's result. It runs again on every new version of the cached rows. */
  applyEdit(draft: TablesDraft, payload: Payload, context: OperationContext): void;
}

/** An entry of the outbox, as it is stored. */
export interface Operation {
  /** Also the idempotency key. */
  id: string;
  sequence: number;
  type: string;
  payload: unknown;
  editedAt: string;
  request: WriteRequest;
  createdIds: string[];
  description: OperationDescription;
  /** An `accepted` operation stays applied until the cache reaches `acceptedRevision`. */
  status: 'pending' | 'accepted' | 'rejected';
  acceptedRevision?: number;
  serverErrorCount: number;
  /** `causeId` is the rejected operation: this one, or one that it depends on. */
  rejection?: { code: string; details: Details; causeId: string };
}

export function mentionsId(operation: Operation, id: string): boolean {
  return JSON.stringify(operation.request).includes(id);
}
