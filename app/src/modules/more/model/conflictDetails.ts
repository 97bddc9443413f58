import { joinDetails } from '@domkrat/core/common/joinDetails';
import type { EditConflict } from '@domkrat/core/sync/conflicts';
import { difference, intersection } from 'es-toolkit';
import { omitUnchangedFields } from '../../../sync/corrections';
import { describeFields } from '../../../sync/describeFields';
import { commonFieldFormats } from '../../../sync/fieldFormats';
import type { OperationDefinition, OperationDescription } from '../../../sync/operation';
import type { Tables } from '../../../sync/tables';

export interface ConflictDetails {
  id: string;
  /** The record and, for a line, its name. */
  subject: string;
  outcome: string;
  /** The fields with their values, as `Заметка: …`. */
  savedValues: string[];
  replacedValues: string[];
  isLoser: boolean;
  /** True once the row has the losing values again. */
  isRestored: boolean;
  /** The edit that restores the losing values. Only their author has it. */
  restoration?: { definition: OperationDefinition<unknown>; payload: unknown };
}

interface ConflictContext {
  employeeId: string;
  tables: Tables;
  operationDefinitions: readonly OperationDefinition<unknown>[];
}

function describeOutcome(
  { winner_id, loser_id }: EditConflict,
  { employeeId, tables }: ConflictContext,
): string {
  const otherAuthorId = loser_id === employeeId ? winner_id : loser_id;
  const otherAuthor = otherAuthorId !== employeeId && tables.employees.get(otherAuthorId ?? '');
  const source = otherAuthor ? `коллеги (${otherAuthor.name})` : 'с другого устройства';

  return loser_id === employeeId
    ? `Сохранена более поздняя правка ${source}`
    : `Ваша правка заменила правку ${source}`;
}

export function describeConflict(
  conflict: EditConflict,
  context: ConflictContext,
): ConflictDetails {
  const { employeeId, tables, operationDefinitions } = context;
  const definition = operationDefinitions.find(
    ({ patchTarget }) => patchTarget?.tableName === conflict.table_name,
  );

  function buildPayload(changed_fields: object): unknown {
    const rowKey = definition?.patchTarget?.getRowKey(conflict);
    return { ...rowKey, changed_fields, base_revision: conflict.revision };
  }

  function describeValues(values: object): OperationDescription {
    return (
      definition?.describeEdit(buildPayload(values), tables) ?? {
        title: conflict.row_name ?? 'Запись',
        values: describeFields(values, commonFieldFormats, tables),
      }
    );
  }

  const { winning_values, losing_values } = conflict;
  const saved = describeValues(winning_values);
  const replaced = describeValues(losing_values);
  const payload = buildPayload(losing_values);
  const row = definition?.patchTarget?.findRow(payload, tables);
  const isLoser = conflict.loser_id === employeeId;
  const isEditable = !definition?.form || definition.form.getRoute(payload, tables);

  return {
    id: conflict.id,
    subject: joinDetails([saved.title, ...intersection(saved.values, replaced.values)]),
    outcome: describeOutcome(conflict, context),
    savedValues: difference(saved.values, replaced.values),
    replacedValues: difference(replaced.values, saved.values),
    isLoser,
    isRestored: Object.keys(omitUnchangedFields(losing_values, row)).length === 0,
    restoration: definition && isLoser && isEditable ? { definition, payload } : undefined,
  };
}
