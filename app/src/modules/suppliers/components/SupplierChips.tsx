import { orderBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useIsOnline } from '../../../sync/useCache';
import { Chip, FieldFrame, OptionSheet, Row } from '../../../ui';
import { useSuppliers } from '../hooks/useSuppliers';
import { SupplierFormSheet } from './SupplierFormSheet';

const MAX_CHIP_COUNT = 5;

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Selects a recently used supplier in one tap, and any other from a sheet. */
export function SupplierChips<Values extends FieldValues, Output>({
  control,
  name,
}: Props<Values, Output>): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const { activeSuppliers } = useSuppliers();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'list' | 'form' | null>(null);
  // Each delivery and payment gives its supplier a new revision.
  const recentSuppliers = orderBy(activeSuppliers, ['revision'], ['desc']).slice(0, MAX_CHIP_COUNT);
  const chipSuppliers = activeSuppliers.filter(
    (supplier) => supplier.id === value || recentSuppliers.includes(supplier),
  );

  function selectNewSupplier(supplierId: string): void {
    onChange(supplierId);
    setOpenSheet(null);
  }

  return (
    <FieldFrame label="Поставщик" error={fieldState.error?.message}>
      <Row wrap>
        {chipSuppliers.map((supplier) => (
          <Chip
            key={supplier.id}
            label={supplier.name}
            isSelected={supplier.id === value}
            onPress={() => onChange(supplier.id)}
          />
        ))}
        {chipSuppliers.length < activeSuppliers.length && (
          <Chip label="Другой" onPress={() => setOpenSheet('list')} />
        )}
        {isOnline && <Chip label="+ Новый" onPress={() => setOpenSheet('form')} />}
      </Row>
      {openSheet === 'list' && (
        <OptionSheet
          title="Поставщик"
          options={activeSuppliers.map((supplier) => ({
            value: supplier.id,
            label: supplier.name,
          }))}
          value={value}
          onSelect={onChange}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'form' && (
        <SupplierFormSheet onSaved={selectNewSupplier} onClose={() => setOpenSheet(null)} />
      )}
    </FieldFrame>
  );
}
