import { formatQuantity } from '@domkrat/core/common/numberFormat';
import { calculateUncodedQty, countMissingCodes } from '@domkrat/core/marking/lineMarking';
import { getMarkingSerial } from '@domkrat/core/marking/markingCode';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useHasPermission } from '../../../../sync/useCache';
import { Badge, Button, Card, Icon, IconButton, Row, Text } from '../../../../ui';
import { describeMarking, type MarkedEntry, type MarkingEditor } from '../../model/markedLines';

interface Props {
  entry: MarkedEntry;
  editor: MarkingEditor;
  onExempt: () => void;
}

function ExemptionControl({ entry: { line, item }, editor, onExempt }: Props): ReactNode {
  const canExempt = useHasPermission('orders.manage');
  const isExempt = line.marking_exempt_qty > 0 && calculateUncodedQty(line) > 0;

  if (countMissingCodes(line, item) === 0) {
    return (
      canExempt &&
      isExempt && (
        <Button
          label="Снова требовать код"
          variant="outlined"
          size="small"
          onPress={() => editor.setExemption(line, null)}
        />
      )
    );
  }
  return canExempt ? (
    <Button label="Продать без кода" variant="outlined" size="small" onPress={onExempt} />
  ) : (
    <Text variant="detail" color="secondary">
      Продать без кода может администратор или директор.
    </Text>
  );
}

export function MarkedLineCard(props: Props): ReactNode {
  const { entry, editor } = props;
  const { line } = entry;

  return (
    <Card>
      <Text variant="rowTitle">{line.name}</Text>
      <Row wrap justify="space-between">
        <Text variant="detail" color="secondary">
          {formatQuantity(line.qty, line.unit)}
        </Text>
        <Badge {...describeMarking([entry])} />
      </Row>
      {line.marking_codes.map((code) => (
        <Row key={code}>
          <Icon icon={QrCodeIcon} size={20} color="secondary" />
          <Text fill selectable>
            {getMarkingSerial(code)}
          </Text>
          {line.returned_marking_codes.includes(code) && <Badge label="Возврат" tone="neutral" />}
          {editor.isEditable && (
            <IconButton
              icon={TrashIcon}
              label={`Убрать код ${getMarkingSerial(code)}`}
              onPress={() => editor.removeCode(line, code)}
            />
          )}
        </Row>
      ))}
      {editor.isEditable && <ExemptionControl {...props} />}
    </Card>
  );
}
