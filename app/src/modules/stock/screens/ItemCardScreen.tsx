import { formatQuantity } from '@domkrat/core/common/numberFormat';
import type { Item } from '@domkrat/core/stock/schemas';
import { useNavigation } from '@react-navigation/native';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useState, type ReactNode } from 'react';
import { buildArchiveAction } from '../../../common/buildArchiveAction';
import { useRouteParams } from '../../../navigation/routeParams';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { useHasPermission, useRow } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import {
  ActionMenu,
  Button,
  IconButton,
  MissingRecordScreen,
  Notice,
  Row,
  ScrollContent,
  Section,
  StackScreen,
} from '../../../ui';
import { PhotoStrip } from '../../media/components/PhotoStrip';
import { AdjustmentSheet, type AdjustmentKind } from '../components/AdjustmentSheet';
import { ItemSummary } from '../components/ItemSummary';
import { PriceHistorySection } from '../components/PriceHistorySection';
import { RecentMovementsSection } from '../components/RecentMovementsSection';
import {
  addItemPhotosOperation,
  removeItemPhotoOperation,
  updateItemOperation,
} from '../services/stockOperations';

function confirmArchiving({ qty, unit }: Item): Promise<boolean> {
  const stockText = qty === 0 ? '' : `На складе числится ${formatQuantity(qty, unit)}. `;

  return requestConfirmation({
    title: 'Убрать товар в архив?',
    message: `${stockText}Товар исчезнет из поиска, а его история сохранится.`,
    confirmLabel: 'Убрать в архив',
  });
}

function ItemActions({ item }: { item: Item }): ReactNode {
  const navigation = useNavigation();
  const enqueueOperation = useEnqueueOperation();

  const archiveAction = buildArchiveAction(item, async (patch) => {
    if (item.archived || (await confirmArchiving(item))) {
      await enqueueOperation(updateItemOperation, patch);
    }
  });

  return (
    <>
      <IconButton
        icon={PencilSimpleIcon}
        label="Изменить товар"
        onPress={() => navigation.navigate('ItemForm', { itemId: item.id })}
      />
      <ActionMenu actions={[archiveAction]} />
    </>
  );
}

function PhotoSection({
  item: { id, photos },
  canEdit,
}: {
  item: Item;
  canEdit: boolean;
}): ReactNode {
  const enqueueOperation = useEnqueueOperation();
  if (!canEdit && photos.length === 0) {
    return null;
  }

  return (
    <Section title="Фото">
      {canEdit ? (
        <PhotoStrip
          photoIds={photos}
          onAdd={(photo_ids) => enqueueOperation(addItemPhotosOperation, { id, photo_ids })}
          onRemove={(photo_id) => enqueueOperation(removeItemPhotoOperation, { id, photo_id })}
        />
      ) : (
        <PhotoStrip photoIds={photos} />
      )}
    </Section>
  );
}

export function ItemCardScreen(): ReactNode {
  const item = useRow('items', useRouteParams('ItemCard').itemId);
  const canEdit = useHasPermission('stock.edit');
  const [adjustmentKind, setAdjustmentKind] = useState<AdjustmentKind | null>(null);
  if (!item) {
    return <MissingRecordScreen title="Товар" />;
  }

  const isOnServer = item.revision > 0;

  return (
    <StackScreen
      title="Товар"
      actions={canEdit && <ItemActions item={item} />}
      footer={
        canEdit && (
          <Row>
            <Button
              fill
              label="Списание"
              variant="outlined"
              onPress={() => setAdjustmentKind('write_off')}
            />
            <Button
              fill
              label="Корректировка"
              variant="outlined"
              onPress={() => setAdjustmentKind('adjustment')}
            />
          </Row>
        )
      }
    >
      <ScrollContent>
        {item.archived && <Notice tone="neutral" icon={ArchiveIcon} title="Товар в архиве" />}
        <ItemSummary item={item} />
        <PhotoSection item={item} canEdit={canEdit} />
        {isOnServer ? (
          <>
            <RecentMovementsSection item={item} />
            <PriceHistorySection itemId={item.id} />
          </>
        ) : (
          <Notice tone="neutral" message="История появится, когда товар попадёт на сервер." />
        )}
      </ScrollContent>
      {adjustmentKind && (
        <AdjustmentSheet
          item={item}
          kind={adjustmentKind}
          onClose={() => setAdjustmentKind(null)}
        />
      )}
    </StackScreen>
  );
}
