import type { Conflict, WriteResponse } from '@domkrat/core/api/envelope';
import { getCodeMessage } from '../api/getErrorMessage';
import type { ModuleManifest } from '../manifest/moduleManifest';
import { showToast } from '../stores/toastStore';
import { describeFields } from '../sync/describeFields';
import { commonFieldFormats, type FieldFormats } from '../sync/fieldFormats';
import type { Tables } from '../sync/tables';

function getFieldFormats(manifests: ModuleManifest[], tableName: string): FieldFormats {
  return (
    manifests.map(({ fieldFormats }) => fieldFormats?.[tableName]).find(Boolean) ??
    commonFieldFormats
  );
}

function reportConflict(
  { field, winning_value, is_applied }: Conflict,
  formats: FieldFormats,
  tables: Tables,
): void {
  const outcome = is_applied ? 'Сохранена ваша правка.' : 'Сохранена более поздняя правка коллеги.';
  const detail = [outcome, ...describeFields({ [field]: winning_value }, formats, tables)].join(
    ' ',
  );

  showToast('warning', 'Это поле меняли на другом устройстве', detail);
}

/** Shows the warnings and conflicts of a saved write. */
export function reportWriteResponse(
  { warnings, conflicts }: WriteResponse<unknown>,
  manifests: ModuleManifest[],
  tables: Tables,
): void {
  warnings.forEach((warning) => showToast('warning', getCodeMessage(warning)));
  conflicts.forEach((conflict) =>
    reportConflict(conflict, getFieldFormats(manifests, conflict.table), tables),
  );
}
