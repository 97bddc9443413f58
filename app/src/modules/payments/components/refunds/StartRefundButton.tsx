import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useHasPermission } from '../../../../sync/useCache';
import { Button } from '../../../../ui';

interface Props {
  orderId: string;
  /** Closes the sheet that holds the button, which would cover the refund screen. */
  onNavigate: () => void;
}

/** Renders nothing without `payments.refund`. */
export function StartRefundButton({ orderId, onNavigate }: Props): ReactNode {
  const navigation = useNavigation();
  const canRefund = useHasPermission('payments.refund');

  function openRefund(): void {
    onNavigate();
    navigation.navigate('Refund', { orderId });
  }

  return canRefund && <Button label="Оформить возврат" onPress={openRefund} />;
}
