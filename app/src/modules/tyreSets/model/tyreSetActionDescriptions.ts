import type { Details } from '@domkrat/core/api/envelope';
import type { ActionDescriptions } from '../../../common/actionDescriptions';
import { readObject } from '../../../common/detailValues';
import { formatFieldValue } from '../../../sync/describeFields';
import type { Tables } from '../../../sync/tables';
import { tyreSetFieldFormats } from './fieldFormats';
import { formatSetNumber } from './tyreSetLabels';

function describeSet({ set_number }: Details): string[] {
  return [`Комплект ${formatSetNumber({ number: Number(set_number) })}`];
}

function describeChanges(details: Details, tables: Tables): string[] {
  const before = readObject(details.before);
  const changes = Object.entries(readObject(details.after)).map(([field, value]) => {
    const [label = 'Поле'] = tyreSetFieldFormats[field] ?? [];
    const valueTexts = [before[field], value].map((fieldValue) =>
      formatFieldValue(field, fieldValue, tyreSetFieldFormats, tables),
    );

    return field === 'photos' ? label : `${label}: ${valueTexts.join(' → ')}`;
  });

  return [...describeSet(details), ...changes];
}

export const tyreSetActionDescriptions: ActionDescriptions = {
  'tyre_set.accepted': ['Шины приняты на хранение', describeSet],
  'tyre_set.updated': ['Изменён комплект шин', describeChanges],
  'tyre_set.released': ['Шины выданы с хранения', describeSet],
  'tyre_set.cancelled': ['Отменён приём шин', describeSet],
  'tyre_set.restored': ['Шины возвращены на хранение', describeSet],
};
