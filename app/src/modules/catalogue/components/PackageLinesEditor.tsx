import type { PackageFields } from '@domkrat/core/catalogue/schemas';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { LineKind } from '@domkrat/core/orders/schemas';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactNode } from 'react';
import { Controller, useFieldArray, useFormState, useWatch, type Control } from 'react-hook-form';
import { Button, ErrorText, Notice, Row, Section } from '../../../ui';
import { useCatalogueTables } from '../hooks/useCatalogueTables';
import { calculatePackageTotal } from '../model/packageLines';
import { PackageLineCard } from './PackageLineCard';
import { PackageLinePicker } from './PackageLinePicker';

export function PackageLinesEditor({ control }: { control: Control<PackageFields> }): ReactNode {
  const tables = useCatalogueTables();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const lines = useWatch({ control, name: 'lines' });
  const { errors } = useFormState({ control });
  const [pickerKind, setPickerKind] = useState<LineKind | null>(null);

  const listError = errors.lines?.message ?? errors.lines?.root?.message;
  // A quantity that is being typed can be null or NaN.
  const total = calculatePackageTotal(
    lines.filter((line) => line.qty > 0),
    tables,
  );

  return (
    <Section title="Состав">
      {fields.map((line, index) => (
        <Controller
          key={line.id}
          control={control}
          name={`lines.${index}.qty`}
          render={({ field, fieldState }) => (
            <PackageLineCard
              line={{ ...line, qty: field.value }}
              qtyError={fieldState.error?.message}
              onQtyChange={field.onChange}
              onRemove={() => remove(index)}
            />
          )}
        />
      ))}
      <Row>
        <Button
          fill
          label="Работа"
          accessibilityLabel="Добавить работу"
          variant="outlined"
          icon={PlusIcon}
          onPress={() => setPickerKind('service')}
        />
        <Button
          fill
          label="Запчасть"
          accessibilityLabel="Добавить запчасть"
          variant="outlined"
          icon={PlusIcon}
          onPress={() => setPickerKind('goods')}
        />
      </Row>
      <ErrorText message={listError} />
      {lines.length > 0 && (
        <Notice tone="brand" title="По текущим ценам" value={formatMoney(total)} />
      )}
      {pickerKind && (
        <PackageLinePicker
          kind={pickerKind}
          existingLines={lines}
          onPick={(line) => append(line, { shouldFocus: false })}
          onClose={() => setPickerKind(null)}
        />
      )}
    </Section>
  );
}
