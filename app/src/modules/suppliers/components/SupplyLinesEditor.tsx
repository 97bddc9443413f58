import type { Item } from '@domkrat/core/stock/schemas';
import type { SupplyLine } from '@domkrat/core/suppliers/schemas';
import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { showToast } from '../../../stores/toastStore';
import { Button, ErrorText, Row, Section } from '../../../ui';
import { BarcodeScannerSheet } from '../../stock/components/BarcodeScannerSheet';
import { ItemPickerSheet } from '../../stock/components/ItemPickerSheet';
import { useSupplyLines, type SupplyForm } from '../hooks/useSupplyLines';
import { ReorderButton } from './ReorderButton';
import { SupplyLineCard } from './SupplyLineCard';

interface Props {
  form: SupplyForm;
  /** The lines that were filled in from an order. */
  expectedLines?: SupplyLine[];
  hasReorderButton?: boolean;
}

export function SupplyLinesEditor({
  form,
  expectedLines = [],
  hasReorderButton,
}: Props): ReactNode {
  const { control } = form;
  const { fields, addItem, addLines, removeLine } = useSupplyLines(form, expectedLines);
  const { errors } = useFormState({ control });
  const [openSheet, setOpenSheet] = useState<'picker' | 'scanner' | null>(null);
  const listError = errors.lines?.message ?? errors.lines?.root?.message;

  function pickItem(item: Item): void {
    if (fields.some((line) => line.item_id === item.id)) {
      showToast('info', 'Этот товар уже в списке');
    } else {
      addItem(item);
    }
    setOpenSheet(null);
  }

  return (
    <Section title="Товары">
      {fields.map((line, index) => (
        <SupplyLineCard
          key={line.id}
          control={control}
          index={index}
          itemId={line.item_id}
          onRemove={() => removeLine(index)}
        />
      ))}
      <Row>
        <Button
          fill
          label="Товар"
          accessibilityLabel="Добавить товар"
          variant="outlined"
          icon={PlusIcon}
          onPress={() => setOpenSheet('picker')}
        />
        <Button
          fill
          label="Сканер"
          variant="outlined"
          icon={BarcodeIcon}
          onPress={() => setOpenSheet('scanner')}
        />
      </Row>
      {hasReorderButton && <ReorderButton addLines={addLines} />}
      <ErrorText message={listError} />

      {openSheet === 'picker' && (
        <ItemPickerSheet onSelect={pickItem} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'scanner' && (
        <BarcodeScannerSheet onItemScanned={addItem} onClose={() => setOpenSheet(null)} />
      )}
    </Section>
  );
}
