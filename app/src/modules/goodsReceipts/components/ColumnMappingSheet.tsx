import {
  noteColumnMappingSchema,
  type NoteColumnMapping,
} from '@domkrat/core/deliveryNotes/schemas';
import type { FileLayout } from '@domkrat/core/imports/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { Button, FormSelectField, SelectField, Sheet } from '../../../ui';
import type { NoteDrafts } from '../hooks/useNoteDrafts';
import { NoteErrorNotice } from './NoteErrorNotice';

interface Props {
  layout: FileLayout;
  noteDrafts: NoteDrafts;
  onClose: () => void;
}

export function ColumnMappingSheet({ layout, noteDrafts, onClose }: Props): ReactNode {
  const { sheet_name, sheet_names, columns, column_mapping } = layout;
  const { readFileAgain, isReading } = noteDrafts;
  const { control, handleSubmit } = useForm<NoteColumnMapping>({
    resolver: zodResolver(noteColumnMappingSchema),
    defaultValues: column_mapping,
  });

  const options = columns.flatMap(({ title, example }, index) =>
    example ? { value: index, label: title || `Столбец ${index + 1}`, description: example } : [],
  );
  const optionalOptions = [{ value: null, label: 'Нет в файле' }, ...options];
  const submitForm = useFormSubmit(
    handleSubmit,
    (mapping) => readFileAgain({ sheet_name, column_mapping: mapping }),
    onClose,
  );

  return (
    <Sheet
      title="Столбцы накладной"
      onClose={onClose}
      footer={<Button label="Прочитать" size="large" isLoading={isReading} onPress={submitForm} />}
    >
      <NoteErrorNotice noteDrafts={noteDrafts} />
      {sheet_names.length > 1 && (
        <SelectField
          label="Лист"
          options={sheet_names.map((name) => ({ value: name, label: name }))}
          value={sheet_name}
          onChange={(name) => void readFileAgain({ sheet_name: name, column_mapping: undefined })}
        />
      )}
      <FormSelectField control={control} name="name" label="Название" options={options} />
      <FormSelectField control={control} name="sku" label="Артикул" options={optionalOptions} />
      <FormSelectField control={control} name="qty" label="Количество" options={options} />
      <FormSelectField
        control={control}
        name="total"
        label="Сумма с НДС"
        options={optionalOptions}
      />
      <FormSelectField
        control={control}
        name="price"
        label="Цена с НДС"
        hint="Нужна, только если в файле нет суммы"
        options={optionalOptions}
      />
    </Sheet>
  );
}
