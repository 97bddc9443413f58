import { formatMoney } from '@domkrat/core/common/numberFormat';
import { formatPhone } from '@domkrat/core/common/phone';
import type { Supplier } from '@domkrat/core/suppliers/schemas';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import type { ReactNode } from 'react';
import { Button, CallButton, FigureCard, ListCard, ListRow, Row } from '../../../ui';

export function SupplierSummary({ supplier }: { supplier: Supplier }): ReactNode {
  const navigation = useNavigation();
  const { id: supplierId, debt, phone, tax_id, notes } = supplier;
  const details = compact([tax_id && `ИНН ${tax_id}`, notes]).join('\n');

  return (
    <>
      <FigureCard
        label={debt < 0 ? 'Аванс у поставщика' : 'Долг поставщику'}
        value={formatMoney(Math.abs(debt))}
      />
      {!!(phone ?? details) && (
        <ListCard>
          <ListRow
            title={phone ? formatPhone(phone) : 'Телефон не указан'}
            subtitle={details}
            trailing={!!phone && <CallButton phone={phone} />}
          />
        </ListCard>
      )}
      <Row>
        <Button
          fill
          label="Заказать"
          variant="outlined"
          icon={ClipboardTextIcon}
          onPress={() => navigation.navigate('SupplierOrderForm', { supplierId })}
        />
        <Button
          fill
          label="Приход"
          variant="outlined"
          icon={PackageIcon}
          onPress={() => navigation.navigate('GoodsReceipt', { supplierId })}
        />
      </Row>
    </>
  );
}
