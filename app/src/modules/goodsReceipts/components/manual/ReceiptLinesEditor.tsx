import type { Item } from '@domkrat/core/stock/schemas';
import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useHasPermission, useRow } from '../../../../sync/useCache';
import { Button, ErrorText, Row, Section } from '../../../../ui';
import { BarcodeScannerSheet } from '../../../stock/components/BarcodeScannerSheet';
import { ItemPickerSheet } from '../../../stock/components/ItemPickerSheet';
import {
  addScan,
  buildOrderedLines,
  findScannedLineIndex,
  type ManualLine,
  type ManualReceipt,
} from '../../model/manualReceipt';
import { NewItemSheet } from './NewItemSheet';
import { ReceiptLineCard } from './ReceiptLineCard';
import { SentOrderButtons } from './SentOrderButtons';

/** `lineIndex` is the line whose item is being replaced. */
type OpenSheet = { lineIndex?: number } & (
  { name: 'picker' | 'scanner' } | { name: 'newItem'; query: string }
);

function createLine({ id, cost }: Item): ManualLine {
  return { item_id: id, qty: 1, price: cost || null };
}

export function ReceiptLinesEditor(): ReactNode {
  const { control, getValues } = useFormContext<ManualReceipt>();
  const { fields, append, insert, update, remove, replace } = useFieldArray({
    control,
    name: 'lines',
  });
  const { errors } = useFormState({ control });
  const supplier = useRow('suppliers', useWatch({ control, name: 'supplier_id' }));
  const canCreateItems = useHasPermission('stock.edit');
  const [openSheet, setOpenSheet] = useState<OpenSheet>();

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  function applyPickedLine(pickedLine: ManualLine): void {
    const { item_id, new_item } = pickedLine;
    const index = openSheet?.lineIndex;

    if (index === undefined) {
      append(pickedLine, { shouldFocus: false });
    } else if (item_id !== getValues(`lines.${index}.item_id`)) {
      update(index, { ...getValues(`lines.${index}`), item_id, new_item, order_line_id: null });
    }
    closeSheet();
  }

  function copyLine(index: number): void {
    const { item_id, new_item } = getValues(`lines.${index}`);
    insert(index + 1, { item_id, new_item, qty: 1, price: null }, { shouldFocus: false });
  }

  function scanItem(item: Item): void {
    const index = findScannedLineIndex(getValues('lines'), item.id);
    if (index < 0) {
      append({ ...createLine(item), is_scanned: true }, { shouldFocus: false });
    } else {
      update(index, addScan(getValues(`lines.${index}`)));
    }
  }

  return (
    <Section title="Товары">
      {fields.map((line, index) => (
        <ReceiptLineCard
          key={line.id}
          line={line}
          index={index}
          onReplace={() => setOpenSheet({ name: 'picker', lineIndex: index })}
          onCopy={() => copyLine(index)}
          onRemove={() => remove(index)}
        />
      ))}
      <Row>
        <Button
          fill
          label="Товар"
          accessibilityLabel="Добавить товар"
          variant="outlined"
          icon={PlusIcon}
          onPress={() => setOpenSheet({ name: 'picker' })}
        />
        <Button
          fill
          label="Сканер"
          variant="outlined"
          icon={BarcodeIcon}
          onPress={() => setOpenSheet({ name: 'scanner' })}
        />
      </Row>
      {fields.length === 0 && supplier && (
        <SentOrderButtons
          supplierId={supplier.id}
          onSelect={(order) => replace(buildOrderedLines(order))}
        />
      )}
      <ErrorText message={errors.lines?.message ?? errors.lines?.root?.message} />

      {openSheet?.name === 'picker' && (
        <ItemPickerSheet
          onSelect={(item) => applyPickedLine(createLine(item))}
          onCreate={
            canCreateItems && ((query) => setOpenSheet({ ...openSheet, name: 'newItem', query }))
          }
          onClose={closeSheet}
        />
      )}
      {openSheet?.name === 'newItem' && (
        <NewItemSheet
          query={openSheet.query}
          onAdd={(item) =>
            applyPickedLine({ item_id: item.id, new_item: item, qty: 1, price: null })
          }
          onClose={closeSheet}
        />
      )}
      {openSheet?.name === 'scanner' && (
        <BarcodeScannerSheet onItemScanned={scanItem} onClose={closeSheet} />
      )}
    </Section>
  );
}
