import { useState, type ReactNode } from 'react';
import { useHasPermission } from '../../../../sync/useCache';
import { Button } from '../../../../ui';
import type { OrderWithPlan } from '../../model/openPlans';
import { RescheduleSheet } from './RescheduleSheet';

/** Renders nothing without `till.operate`. */
export function RescheduleButton({ order }: { order: OrderWithPlan }): ReactNode {
  const canOperateTill = useHasPermission('till.operate');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    canOperateTill && (
      <>
        <Button
          label="Изменить график"
          variant="outlined"
          size="small"
          onPress={() => setIsSheetOpen(true)}
        />
        {isSheetOpen && <RescheduleSheet order={order} onClose={() => setIsSheetOpen(false)} />}
      </>
    )
  );
}
