import type { Details } from '@domkrat/core/api/envelope';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { CHECK_STATUS_LABELS } from '@domkrat/core/inspections/report';
import type { ActionDescriptions } from '../../../common/actionDescriptions';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { formatCheckCount } from './inspectionLabels';

function describeName({ name }: Details): string[] {
  return [String(name)];
}

function describeCheckCount({ name, check_count }: Details): string[] {
  return [`${String(name)}: ${formatCheckCount(Number(check_count))}`];
}

function describeCheck({ check_name, status, measurement_text, comment }: Details): string[] {
  const statusLabel = getEnumEntry(CHECK_STATUS_LABELS, String(status), null);
  return [
    String(check_name),
    joinDetails([statusLabel, String(measurement_text), String(comment)]),
  ];
}

export const inspectionActionDescriptions: ActionDescriptions = {
  'inspection.started': ['Начат осмотр', describeName],
  'inspection.removed': ['Удалён осмотр', describeName],
  'inspection.restored': ['Восстановлен осмотр', describeName],
  'inspection.check_changed': ['Отмечен пункт осмотра', describeCheck],
  'inspection.photo_removed': ['Удалено фото осмотра', ({ check_name }) => [String(check_name)]],
  'inspection.remaining_passed': ['Отмечено «Остальное в норме»', describeCheckCount],
  'inspection.pass_undone': ['Отменено «Остальное в норме»', describeCheckCount],
  'inspection_template.created': ['Добавлен шаблон осмотра', describeName],
  'inspection_template.updated': ['Изменён шаблон осмотра', describeName],
};
