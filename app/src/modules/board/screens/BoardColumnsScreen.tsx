import { isMovablePosition } from '@domkrat/core/board/columnOrder';
import type { BoardColumn, SystemStatus } from '@domkrat/core/board/schemas';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { useState, type ReactNode } from 'react';
import { getEnumEntry } from '../../../common/getEnumEntry';
import {
  Column,
  FloatingButton,
  IconButton,
  ListCard,
  ListRow,
  Row,
  ScrollContent,
  StackScreen,
  Text,
} from '../../../ui';
import { ColumnFormSheet } from '../components/ColumnFormSheet';
import { DeleteColumnSheet } from '../components/DeleteColumnSheet';
import { useBoardColumns } from '../hooks/useBoardColumns';
import { useMoveColumnWrite } from '../hooks/useMoveColumnWrite';

const COLUMN_DESCRIPTIONS: Record<SystemStatus, string> = {
  intake: 'Всегда первый: новые заказы',
  in_progress: 'Основной этап',
  ready: 'Можно выдавать',
  handed_over: 'Всегда последний: заказ закрыт',
  custom: 'Ваш этап',
};

const REORDER_ACTIONS = [
  { offset: -1, icon: ArrowUpIcon, label: 'Выше' },
  { offset: 1, icon: ArrowDownIcon, label: 'Ниже' },
];

type OpenSheet = { name: 'form'; column?: BoardColumn } | { name: 'delete'; column: BoardColumn };

export function BoardColumnsScreen(): ReactNode {
  const columns = useBoardColumns();
  const { sendWrite: moveColumn, isSending } = useMoveColumnWrite();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  return (
    <StackScreen title="Этапы доски">
      <ScrollContent hasFloatingButton>
        <ListCard>
          {columns.map((column, index) => (
            <Row key={column.id}>
              <Column fill>
                <ListRow
                  title={column.title}
                  subtitle={getEnumEntry(COLUMN_DESCRIPTIONS, column.system_status, 'Этап')}
                  trailing={null}
                  onPress={() => setSheet({ name: 'form', column })}
                />
              </Column>
              {isMovablePosition(index, columns.length) &&
                REORDER_ACTIONS.map(({ offset, icon, label }) => (
                  <IconButton
                    key={label}
                    icon={icon}
                    label={`${label}: ${column.title}`}
                    isDisabled={isSending || !isMovablePosition(index + offset, columns.length)}
                    onPress={() => moveColumn({ id: column.id, position: index + offset })}
                  />
                ))}
            </Row>
          ))}
        </ListCard>
        <Text variant="detail" color="secondary">
          Нажмите на этап, чтобы переименовать его. Удалить можно только этап, который вы добавили
          сами.
        </Text>
      </ScrollContent>
      <FloatingButton
        label="Этап"
        accessibilityLabel="Добавить этап"
        onPress={() => setSheet({ name: 'form' })}
      />
      {sheet?.name === 'form' && (
        <ColumnFormSheet
          column={sheet.column}
          onDeletePress={(column) => setSheet({ name: 'delete', column })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.name === 'delete' && (
        <DeleteColumnSheet column={sheet.column} onClose={() => setSheet(null)} />
      )}
    </StackScreen>
  );
}
