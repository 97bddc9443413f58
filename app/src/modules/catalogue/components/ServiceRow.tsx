import type { Service } from '@domkrat/core/catalogue/schemas';
import { formatCount, formatMoney } from '@domkrat/core/common/numberFormat';
import { getUnitLabel } from '@domkrat/core/common/quantity';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListCard, ListRow } from '../../../ui';

const LABOUR_HOUR_FORMS = ['нормо-час', 'нормо-часа', 'нормо-часов'] as const;

export function ServiceRow({
  service,
  canEdit,
}: {
  service: Service;
  canEdit: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const { id, name, price, unit, labour_hours } = service;
  const unitSuffix = unit === 'piece' ? '' : `/${getUnitLabel(unit)}`;

  return (
    <ListCard>
      <ListRow
        title={name}
        subtitle={labour_hours > 0 ? formatCount(labour_hours, LABOUR_HOUR_FORMS) : undefined}
        value={formatMoney(price) + unitSuffix}
        onPress={canEdit ? () => navigation.navigate('ServiceForm', { serviceId: id }) : undefined}
      />
    </ListCard>
  );
}
