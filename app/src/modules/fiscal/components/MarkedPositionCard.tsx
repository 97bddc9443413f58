import { formatQuantity } from '@domkrat/core/common/numberFormat';
import { isOriginalSale } from '@domkrat/core/fiscal/markedPositions';
import type { FiscalDocument, ReceiptPosition } from '@domkrat/core/fiscal/schemas';
import { getMarkingSerial } from '@domkrat/core/marking/markingCode';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { useState, type ReactNode } from 'react';
import { useHasPermission } from '../../../sync/useCache';
import { Badge, Button, Card, Column, IconTile, Row, Text } from '../../../ui';
import { RemoveCodeSheet, ReplaceCodeSheet } from './ReplaceCodeSheet';

interface Props {
  document: FiscalDocument;
  position: ReceiptPosition;
  code: string;
  isEditable: boolean;
}

export function MarkedPositionCard({ document, position, code, isEditable }: Props): ReactNode {
  const [openSheet, setOpenSheet] = useState<'replace' | 'remove' | null>(null);
  const canRemove = useHasPermission('orders.manage');
  const canReplace = isOriginalSale(document);
  const isRejected = document.rejected_marking_codes.includes(code);
  const sheetProps = {
    documentId: document.id,
    positionName: position.name,
    code,
    onClose: () => setOpenSheet(null),
  };

  return (
    <Card gap={12}>
      <Row gap={12}>
        <IconTile icon={QrCodeIcon} tone={isRejected ? 'error' : 'neutral'} size={40} />
        <Column fill gap={2}>
          <Text variant="rowTitle">{position.name}</Text>
          <Text variant="detail" color="secondary">
            {`${getMarkingSerial(code)} · ${formatQuantity(position.quantity, position.unit)}`}
          </Text>
        </Column>
        {isRejected && <Badge label="Не принят" tone="error" />}
      </Row>
      {isEditable && (
        <Row>
          {canReplace && (
            <Button
              fill
              label="Заменить код"
              size="small"
              onPress={() => setOpenSheet('replace')}
            />
          )}
          {canRemove && (
            <Button
              fill
              label="Без кода"
              variant="outlined"
              size="small"
              onPress={() => setOpenSheet('remove')}
            />
          )}
          {!canReplace && !canRemove && (
            <Text variant="detail" color="secondary">
              Пробить этот чек без кода может администратор или директор.
            </Text>
          )}
        </Row>
      )}
      {openSheet === 'replace' && <ReplaceCodeSheet {...sheetProps} />}
      {openSheet === 'remove' && <RemoveCodeSheet {...sheetProps} />}
    </Card>
  );
}
