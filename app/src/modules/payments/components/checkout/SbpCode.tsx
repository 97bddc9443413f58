import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useOrganisation } from '../../../../sync/useCache';
import { Column, Text } from '../../../../ui';

const CONFIRMATION_HINT = 'Подтвердите оплату, когда банк сообщит о поступлении.';

export function SbpCode(): ReactNode {
  const { sbp_link } = useOrganisation();

  if (!sbp_link) {
    return (
      <Text variant="detail" color="secondary">
        QR-код появится здесь, когда директор добавит ссылку СБП в настройках. {CONFIRMATION_HINT}
      </Text>
    );
  }

  return (
    <Column gap={8} align="center">
      <View accessible role="img" aria-label="QR-код СБП">
        <QRCode value={sbp_link} size={176} quietZone={12} />
      </View>
      <Text variant="detail" color="secondary" align="center">
        Клиент сканирует код и вводит сумму. {CONFIRMATION_HINT}
      </Text>
    </Column>
  );
}
