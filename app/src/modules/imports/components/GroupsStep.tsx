import type { RowGroup } from '@domkrat/core/imports/schemas';
import { useState, type ReactNode } from 'react';
import { Button, ListCard, ListRow, StackScreen, Text, VirtualList } from '../../../ui';
import type { FileImport, ImportAttempt } from '../hooks/useFileImport';
import { describeGroup } from '../model/importLabels';
import { GroupSheet } from './GroupSheet';
import { ImportErrorNotice } from './ImportErrorNotice';

interface Props {
  fileImport: FileImport;
  attempt: ImportAttempt;
  groups: RowGroup[];
}

export function GroupsStep({
  fileImport: { error, previewFile },
  attempt,
  groups,
}: Props): ReactNode {
  const [overrides, setOverrides] = useState(attempt.options.group_overrides ?? {});
  const [editedGroup, setEditedGroup] = useState<RowGroup | null>(null);

  return (
    <StackScreen
      title="Группы в файле"
      subtitle={attempt.file.name}
      footer={
        <Button
          label="Проверить"
          size="large"
          onPress={() => previewFile(attempt, { group_overrides: overrides })}
        />
      }
    >
      <VirtualList
        rows={groups.map((group) => ({
          ...group,
          ...overrides[group.row_number],
          id: String(group.row_number),
        }))}
        header={
          <>
            <ImportErrorNotice error={error} />
            <Text color="secondary">
              Группа станет категорией новых товаров под ней. Нажмите на строку, чтобы переименовать
              её или отметить как товар.
            </Text>
          </>
        }
        renderRow={(group) => (
          <ListCard>
            <ListRow
              title={group.name}
              subtitle={describeGroup(group)}
              onPress={() => setEditedGroup(group)}
            />
          </ListCard>
        )}
        emptyState={null}
      />

      {editedGroup && (
        <GroupSheet
          group={editedGroup}
          onSave={(override) => {
            setOverrides({ ...overrides, [editedGroup.row_number]: override });
            setEditedGroup(null);
          }}
          onClose={() => setEditedGroup(null)}
        />
      )}
    </StackScreen>
  );
}
