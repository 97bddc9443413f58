import type { Item } from '@domkrat/core/stock/schemas';
import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import type { ReactNode } from 'react';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { useHasPermission } from '../../../sync/useCache';
import { Button, Notice } from '../../../ui';
import { useUpdateItem } from '../hooks/useItemWrites';
import { ItemPickerSheet } from './ItemPickerSheet';
import { QuickItemSheet } from './QuickItemSheet';

export type BarcodeSheetName = 'create' | 'assign';

interface Props {
  barcode: string;
  openSheet: BarcodeSheetName | null;
  onSheetChange: (sheet: BarcodeSheetName | null) => void;
  /** Receives the new or existing item that now has the barcode. */
  onResolved: (item: Item) => void;
}

function confirmReplacement({ name, barcode }: Item): Promise<boolean> {
  return requestConfirmation({
    title: 'Заменить штрихкод?',
    message: `У товара «${name}» уже записан штрихкод ${barcode}.`,
    confirmLabel: 'Заменить',
  });
}

export function UnknownBarcodeNotice({
  barcode,
  openSheet,
  onSheetChange,
  onResolved,
}: Props): ReactNode {
  const canEdit = useHasPermission('stock.edit');
  const updateItem = useUpdateItem();

  async function assignBarcode(item: Item): Promise<void> {
    if (item.barcode && !(await confirmReplacement(item))) return;

    const patch = { id: item.id, changed_fields: { barcode }, base_revision: item.revision };
    if (await updateItem(patch)) {
      onResolved({ ...item, barcode });
    }
  }

  function closeSheet(): void {
    onSheetChange(null);
  }

  const advice = canEdit ? '' : ' Найдите товар по названию или обратитесь к администратору.';

  return (
    <Notice
      tone="warning"
      icon={BarcodeIcon}
      title="Товар не найден"
      message={`Штрихкода ${barcode} нет на складе.${advice}`}
    >
      {canEdit && (
        <>
          <Button label="Создать товар" size="small" onPress={() => onSheetChange('create')} />
          <Button
            label="Привязать к товару"
            variant="outlined"
            size="small"
            onPress={() => onSheetChange('assign')}
          />
        </>
      )}
      {openSheet === 'create' && (
        <QuickItemSheet barcode={barcode} onCreated={onResolved} onClose={closeSheet} />
      )}
      {openSheet === 'assign' && <ItemPickerSheet onSelect={assignBarcode} onClose={closeSheet} />}
    </Notice>
  );
}
