import type { WorkOrder } from '@domkrat/core/orders/schemas';
import type { ReactNode } from 'react';
import { getRoleLabel } from '../../../common/enumLabels';
import { sortByName } from '../../../common/sortByName';
import { useRows } from '../../../sync/useCache';
import { OptionSheet } from '../../../ui';
import { usePayFieldEditor } from '../hooks/usePayFieldEditor';

export function AdvisorSheet({
  order,
  onClose,
}: {
  order: WorkOrder;
  onClose: () => void;
}): ReactNode {
  const { saveFields } = usePayFieldEditor(order);
  const options = sortByName(useRows('employees'))
    .filter((employee) => employee.active)
    .map(({ id, name, role }) => ({ value: id, label: name, description: getRoleLabel(role) }));

  return (
    <OptionSheet
      title="Приёмщик"
      options={options}
      value={order.advisor_id ?? undefined}
      onSelect={(advisor_id) => saveFields({ advisor_id })}
      onClose={onClose}
    />
  );
}
