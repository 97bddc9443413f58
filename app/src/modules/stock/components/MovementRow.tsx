import { joinDetails } from '@domkrat/core/common/joinDetails';
import type { Unit } from '@domkrat/core/common/quantity';
import type { StockMovement } from '@domkrat/core/stock/schemas';
import { compact } from 'es-toolkit';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRow } from '../../../sync/useCache';
import { Icon, ListRow, Row, Text } from '../../../ui';
import { useOpenSourceDocument } from '../hooks/useOpenSourceDocument';
import { formatMovementTitle, formatQuantityChange } from '../model/stockLabels';

export function MovementRow({
  movement,
  unit,
}: {
  movement: StockMovement;
  unit: Unit;
}): ReactNode {
  const formatDateTime = useDateTimeFormatter();
  const author = useRow('employees', movement.created_by);
  const openSourceDocument = useOpenSourceDocument(movement);
  const timeAndAuthor = joinDetails([formatDateTime(movement.at), author?.name]);

  return (
    <ListRow
      title={formatMovementTitle(movement)}
      subtitle={compact([movement.comment, timeAndAuthor]).join('\n')}
      trailing={
        <Row gap={4}>
          <Text variant="amount" color={movement.qty > 0 ? 'success' : 'text'}>
            {formatQuantityChange(movement.qty, unit)}
          </Text>
          {openSourceDocument && <Icon icon={CaretRightIcon} size={16} color="secondary" />}
        </Row>
      }
      onPress={openSourceDocument}
    />
  );
}
