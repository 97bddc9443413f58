import type { Item } from '@domkrat/core/stock/schemas';
import { useNavigation } from '@react-navigation/native';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useState, type ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { useHasPermission, useRow } from '../../../sync/useCache';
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
import { LotsSection } from '../components/LotsSection';
import { OpenContainerSection } from '../components/OpenContainerSection';
import { PriceHistorySection } from '../components/PriceHistorySection';
import { RecentMovementsSection } from '../components/RecentMovementsSection';
import { useItemArchiveAction } from '../hooks/useItemArchiveAction';
import { useItemPhotoWrites } from '../hooks/useItemWrites';
import { useRepairedAdjustment } from '../hooks/useStockRepair';

function ItemActions({ item }: { item: Item }): ReactNode {
  const navigation = useNavigation();
  const archiveAction = useItemArchiveAction(item);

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
  const { addPhotos, removePhoto } = useItemPhotoWrites(id);
  if (!canEdit && photos.length === 0) {
    return null;
  }

  return (
    <Section title="Фото">
      {canEdit ? (
        <PhotoStrip photoIds={photos} onAdd={addPhotos} onRemove={removePhoto} />
      ) : (
        <PhotoStrip photoIds={photos} />
      )}
    </Section>
  );
}

export function ItemCardScreen(): ReactNode {
  const item = useRow('items', useRouteParams('ItemCard').itemId);
  const canEdit = useHasPermission('stock.edit');
  const canViewCost = useHasPermission('cost.view');
  const [adjustmentKind, setAdjustmentKind] = useState<AdjustmentKind | null>(
    useRepairedAdjustment()?.kind ?? null,
  );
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
        <OpenContainerSection item={item} />
        {isOnServer && canViewCost && item.qty > 0 && <LotsSection item={item} />}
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
