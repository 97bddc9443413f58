import type { ReactNode } from 'react';
import { useRow } from '../../../sync/useCache';
import { useLineEditor, type LineSnapshot } from '../hooks/useLineEditor';
import { LineSheet } from './LineSheet';

export function EditLineSheet({
  line,
  revision,
  onClose,
}: LineSnapshot & { onClose: () => void }): ReactNode {
  const { saveLine, deleteLine } = useLineEditor({ line, revision }, onClose);
  const isWarranty = useRow('work_orders', line.order_id)?.kind === 'warranty';

  return (
    <LineSheet
      line={line}
      isWarranty={isWarranty}
      onSave={saveLine}
      onDelete={deleteLine}
      onClose={onClose}
    />
  );
}
