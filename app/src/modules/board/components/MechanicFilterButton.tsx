import { FunnelIcon } from 'phosphor-react-native/src/icons/Funnel';
import { useState, type ReactNode } from 'react';
import { sortByName } from '../../../common/sortByName';
import { useCurrentEmployee, useRows } from '../../../sync/useCache';
import { IconButton, OptionSheet } from '../../../ui';

interface Props {
  /** Null shows the orders of every mechanic. */
  mechanicId: string | null;
  onChange: (mechanicId: string | null) => void;
}

export function MechanicFilterButton({ mechanicId, onChange }: Props): ReactNode {
  const currentEmployee = useCurrentEmployee();
  const employees = useRows('employees');
  const [isOpen, setIsOpen] = useState(false);

  const mechanicOptions = sortByName(employees)
    .filter(({ active, role }) => active && role === 'mechanic')
    .map(({ id, name }) => ({
      value: id,
      label: id === currentEmployee.id ? 'Мои заказы' : name,
      description: 'И заказы без механика',
    }));

  return (
    <>
      <IconButton
        icon={FunnelIcon}
        label="Фильтр по механику"
        tone={mechanicId ? 'brand' : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Чьи заказы показать"
          options={[{ value: null, label: 'Все заказы' }, ...mechanicOptions]}
          value={mechanicId}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
