import type { Conflict, WriteResponse } from '@domkrat/core/api/envelope';
import { getCodeMessage } from '../api/getErrorMessage';
import { showToast } from '../stores/toastStore';
import { describeFields } from '../sync/describeFields';
import type { Tables } from '../sync/tables';

function reportConflict({ field, winning_value, is_applied }: Conflict, tables: Tables): void {
  const outcome = is_applied ? 'Сохранена ваша правка.' : 'Сохранена более поздняя правка коллеги.';
  const detail = [outcome, ...describeFields({ [field]: winning_value }, tables)].join(' ');

  showToast('warning', 'Это поле меняли на другом устройстве', detail);
}

/** Shows the warnings and conflicts of a saved write. */
export function reportWriteResponse(
  { warnings, conflicts }: WriteResponse<unknown>,
  tables: Tables,
): void {
  warnings.forEach((warning) => showToast('warning', getCodeMessage(warning)));
  conflicts.forEach((conflict) => reportConflict(conflict, tables));
}
