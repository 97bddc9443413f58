import { formatNumericDate } from '@domkrat/core/common/dateFormat';
import { formatReceiptQr, OPERATION_TYPES } from '@domkrat/core/fiscal/receiptQr';
import type { FiscalDetails } from '@domkrat/core/fiscal/schemas';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { CORNER_RADII, lightColors } from '../../../theme';
import { Card, Column, Divider, Text, ValueRow } from '../../../ui';

const QR_SIZE = 148;

export function FiscalDetailsCard({ details }: { details: FiscalDetails }): ReactNode {
  const [date = '', time = ''] = details.issued_at.split('T');
  const isSale = details.operation_type === OPERATION_TYPES.sale;

  return (
    <Card gap={12}>
      <Column gap={6} align="center">
        <View accessible role="img" aria-label="QR-код чека" style={styles.qrFrame}>
          <QRCode value={formatReceiptQr(details)} size={QR_SIZE} />
        </View>
        <Text variant="detail" color="secondary" align="center">
          Для приложения ФНС «Проверка чеков»
        </Text>
      </Column>
      <Divider />
      <Column gap={6}>
        <ValueRow label="Признак расчёта" value={isSale ? 'Приход' : 'Возврат прихода'} />
        <ValueRow label="Пробит" value={`${formatNumericDate(date)} ${time}`} />
        <ValueRow label="ФН" value={details.fn_number} />
        <ValueRow label="ФД" value={details.document_number} />
        <ValueRow label="ФП" value={details.fiscal_sign} />
        {!!details.registration_number && (
          <ValueRow label="РН ККТ" value={details.registration_number} />
        )}
        {!!details.shift_number && (
          <ValueRow label="Смена на кассе" value={`№ ${details.shift_number}`} />
        )}
        {!!details.receipt_number && (
          <ValueRow label="Чек за смену" value={`№ ${details.receipt_number}`} />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Scanners need dark modules on a light background in both themes.
  qrFrame: { padding: 12, borderRadius: CORNER_RADII.tile, backgroundColor: lightColors.surface },
});
