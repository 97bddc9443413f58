import type { WriteRequest } from '@domkrat/core/api/buildRequest';
import type { Details } from '@domkrat/core/api/envelope';
import type { EditConflict } from '@domkrat/core/sync/conflicts';
import type { SyncedTableName } from '@domkrat/core/sync/syncedTables';
import type { RouteParams } from '../navigation/routeParams';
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

export type FormRoute = {
  [Name in keyof RouteParams]: [Name, RouteParams[Name]];
}[keyof RouteParams];

/** Lets the user correct a rejected operation. See `Outbox.setRepairedOperation`. */
interface OperationForm<Payload> {
  /** The screen that edits the record, or undefined when it can no longer be edited. */
  getRoute(payload: Payload, tables: Tables): FormRoute | undefined;
  /** For a form that edits no row: it calls `useRepairedPayload`, and its save replaces the payload. */
  readsPayload?: boolean;
  /**
   * Replaces the default, which merges a patch of the same row. Returns undefined for an unrelated
   * `edit`, and null when `edit` deletes the record that `payload` creates.
   */
  mergeEdit?(payload: Payload, edit: Operation): Payload | null | undefined;
  /** True when `edit`, which was not merged, is sent instead of the rejected operation. */
  isSupersededBy?(payload: Payload, edit: Operation): boolean;
}

/** The row that a patch changes. An edit conflict is described and restored through this patch. */
interface PatchTarget<Payload> {
  tableName: string;
  /** The fields of the payload that identify the row. */
  getRowKey(conflict: EditConflict): object;
  findRow(payload: Payload, tables: Tables): object | undefined;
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
  form?: OperationForm<Payload>;
  patchTarget?: PatchTarget<Payload>;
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

export function resetToPending(operation: Operation): Operation {
  return { ...operation, status: 'pending', serverErrorCount: 0, rejection: undefined };
}

export function definePatchTarget(tableName: SyncedTableName): PatchTarget<{ id: string }> {
  return {
    tableName,
    getRowKey: ({ row_id }) => ({ id: row_id }),
    findRow: ({ id }, tables) => tables[tableName].get(id),
  };
}

export function findDefinition(
  definitions: readonly OperationDefinition<unknown>[],
  operation: Operation,
): OperationDefinition<unknown> | undefined {
  return definitions.find(({ type }) => type === operation.type);
}

/** Returns the payload of `operation` if it has the type of `definition`. */
export function readPayload<Payload>(
  definition: OperationDefinition<Payload>,
  operation: Operation | null,
): Payload | undefined {
  return operation?.type === definition.type ? (operation.payload as Payload) : undefined;
}
