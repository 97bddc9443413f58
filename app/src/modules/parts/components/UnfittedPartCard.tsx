import { joinDetails } from '@domkrat/core/common/joinDetails';
import { divideAmount } from '@domkrat/core/common/money';
import { formatMoney, formatQuantity } from '@domkrat/core/common/numberFormat';
import type { UnfittedPart } from '@domkrat/core/parts/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { useRow } from '../../../sync/useCache';
import { Button, Card, Column, Row, Text } from '../../../ui';
import { useKeepPartWrite } from '../hooks/useUnfittedParts';

export function UnfittedPartCard({ part }: { part: UnfittedPart }): ReactNode {
  const { item_id, qty, value, goods_receipt_line_id } = part;
  const navigation = useNavigation();
  const { name = 'Запчасть', unit = 'piece' } = useRow('items', item_id) ?? {};
  const supplier = useRow('suppliers', part.supplier_id);
  const formatDateTime = useDateTimeFormatter();
  const { sendWrite, isSending } = useKeepPartWrite();

  async function keepPart(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Оставить на складе?',
      message: `«${name}» уйдёт из этого списка. Вернуть запчасть можно будет из карточки поставщика.`,
      confirmLabel: 'Оставить на складе',
    });
    if (isConfirmed) await sendWrite(part.id);
  }

  function openReturnForm(): void {
    const line = { item_id, qty, price: divideAmount(value, qty), goods_receipt_line_id };
    navigation.navigate('SupplierReturn', { supplierId: part.supplier_id, line });
  }

  return (
    <Card gap={12}>
      <Row gap={12} align="flex-start">
        <Column fill gap={2}>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="detail" color="secondary">
            {joinDetails([formatQuantity(qty, unit), supplier?.name])}
          </Text>
          <Text variant="detail" color="secondary">
            Пришло {formatDateTime(part.received_at)}
          </Text>
        </Column>
        <Text variant="amount">{formatMoney(value)}</Text>
      </Row>
      <Row>
        <Button
          fill
          label="Оставить себе"
          variant="outlined"
          size="small"
          isLoading={isSending}
          onPress={keepPart}
        />
        <Button fill label="Вернуть" size="small" onPress={openReturnForm} />
      </Row>
    </Card>
  );
}
