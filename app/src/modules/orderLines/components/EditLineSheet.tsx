import type { ReactNode } from 'react';
import { useLineEditor, type LineSnapshot } from '../hooks/useLineEditor';
import { LineSheet } from './LineSheet';

export function EditLineSheet({
  line,
  revision,
  onClose,
}: LineSnapshot & { onClose: () => void }): ReactNode {
  const { saveLine, deleteLine } = useLineEditor({ line, revision }, onClose);

  return <LineSheet line={line} onSave={saveLine} onDelete={deleteLine} onClose={onClose} />;
}
