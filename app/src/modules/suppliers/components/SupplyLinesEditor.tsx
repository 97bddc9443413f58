import type { Item } from '@domkrat/core/stock/schemas';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { showToast } from '../../../stores/toastStore';
import { ErrorText, Section } from '../../../ui';
import { useSupplyLines, type SupplyForm } from '../hooks/useSupplyLines';
import { AddItemButtons } from './AddItemButtons';
import { ReorderButton } from './ReorderButton';
import { SupplyLineCard } from './SupplyLineCard';

export function SupplyLinesEditor({ form }: { form: SupplyForm }): ReactNode {
  const { control } = form;
  const { fields, addItem, addLines, removeLine } = useSupplyLines(form);
  const { errors } = useFormState({ control });
  const listError = errors.lines?.message ?? errors.lines?.root?.message;

  function pickItem(item: Item): void {
    if (fields.some((line) => line.item_id === item.id)) {
      showToast('info', 'Этот товар уже в списке');
    } else {
      addItem(item);
    }
  }

  return (
    <Section title="Товары">
      {fields.map((line, index) => (
        <SupplyLineCard
          key={line.id}
          control={control}
          index={index}
          line={line}
          onRemove={() => removeLine(index)}
        />
      ))}
      <AddItemButtons onPick={pickItem} onScan={addItem} />
      <ReorderButton addLines={addLines} />
      <ErrorText message={listError} />
    </Section>
  );
}
