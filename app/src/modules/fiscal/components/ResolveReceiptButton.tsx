import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCurrentEmployee } from '../../../sync/useCache';
import { Button } from '../../../ui';

/** Shown only to a director. */
export function ResolveReceiptButton({ documentId }: { documentId: string }): ReactNode {
  const navigation = useNavigation();
  const isDirector = useCurrentEmployee().role === 'director';

  return (
    isDirector && (
      <Button
        label="Пробит вручную"
        variant="text"
        size="small"
        fill
        onPress={() => navigation.navigate('ResolveReceipt', { documentId })}
      />
    )
  );
}
