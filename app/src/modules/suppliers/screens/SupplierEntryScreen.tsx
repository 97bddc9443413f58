import { formatFullDate } from '@domkrat/core/common/dateFormat';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { SupplierEntry } from '@domkrat/core/suppliers/schemas';
import { isSupplierEntryReversible } from '@domkrat/core/suppliers/supplierRules';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { getPaymentSourceLabel } from '../../../common/enumLabels';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import {
  Button,
  Card,
  FigureCard,
  Notice,
  QueryContent,
  ScrollContent,
  StackScreen,
  Text,
  ValueRow,
} from '../../../ui';
import { ReverseSupplierEntryButton } from '../components/ReverseSupplierEntryButton';
import { SupplyLinesSection } from '../components/SupplyLinesSection';
import { useSupplierEntryQuery } from '../hooks/useSupplierQueries';
import { describeDebt, getSupplierEntryTitle } from '../model/supplierLabels';

function EntryDetails({ entry }: { entry: SupplierEntry }): ReactNode {
  const navigation = useNavigation();
  const formatDateTime = useDateTimeFormatter();
  const author = useRow('employees', entry.created_by);

  return (
    <>
      {!!entry.reversed_at && (
        <Notice tone="warning" title={`Запись отменена ${formatDateTime(entry.reversed_at)}`} />
      )}
      <FigureCard
        label="Сумма"
        value={formatMoney(Math.abs(entry.amount))}
        caption={`После этой записи: ${describeDebt(entry.debt_after)}`}
      />
      <Card>
        {!!entry.invoice_no && <ValueRow label="Накладная" value={`№ ${entry.invoice_no}`} />}
        {!!entry.invoice_date && (
          <ValueRow label="Дата накладной" value={formatFullDate(entry.invoice_date)} />
        )}
        {entry.payment_source && (
          <ValueRow label="Откуда деньги" value={getPaymentSourceLabel(entry.payment_source)} />
        )}
        <ValueRow label="Когда" value={formatDateTime(entry.at)} />
        {author && <ValueRow label="Сотрудник" value={author.name} />}
        {!!entry.comment && <Text color="secondary">{entry.comment}</Text>}
      </Card>
      {entry.lines.length > 0 && <SupplyLinesSection lines={entry.lines} />}
      {entry.type === 'goods_receipt' && isSupplierEntryReversible(entry) && (
        <Button
          label="Исправить"
          variant="outlined"
          onPress={() => navigation.navigate('GoodsReceiptCorrection', { entryId: entry.id })}
        />
      )}
      <ReverseSupplierEntryButton entry={entry} />
    </>
  );
}

export function SupplierEntryScreen(): ReactNode {
  const { entryId } = useRouteParams('SupplierEntry');
  const query = useSupplierEntryQuery(entryId);
  const supplier = useRow('suppliers', query.data?.supplier_id);

  return (
    <StackScreen
      title={query.data ? getSupplierEntryTitle(query.data) : 'Расчёты с поставщиком'}
      subtitle={supplier?.name}
    >
      <ScrollContent>
        <QueryContent query={query}>{(entry) => <EntryDetails entry={entry} />}</QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
