import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import type { MenuAction } from '../ui';

interface ArchivePatch {
  id: string;
  changed_fields: { archived: boolean };
  base_revision: number;
}

/** Builds the menu action that archives `row`, or restores it when it is archived. */
export function buildArchiveAction(
  row: { id: string; archived: boolean; revision: number },
  savePatch: (patch: ArchivePatch) => unknown,
): MenuAction {
  return {
    label: row.archived ? 'Вернуть из архива' : 'Убрать в архив',
    icon: row.archived ? ArrowCounterClockwiseIcon : ArchiveIcon,
    onPress: () =>
      savePatch({
        id: row.id,
        changed_fields: { archived: !row.archived },
        base_revision: row.revision,
      }),
  };
}
