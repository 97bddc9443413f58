import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useHasPermission } from '../../../sync/useCache';
import { Button, Section } from '../../../ui';

export function ClientVehiclesSection({
  clientId,
  children,
}: {
  clientId: string;
  children: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  const canCreate = useHasPermission(['clients.edit', 'orders.edit']);

  return (
    <Section
      title="Автомобили"
      action={
        canCreate && (
          <Button
            label="+ Добавить"
            accessibilityLabel="Добавить автомобиль"
            variant="text"
            size="small"
            onPress={() => navigation.navigate('VehicleForm', { clientId })}
          />
        )
      }
    >
      {children}
    </Section>
  );
}
