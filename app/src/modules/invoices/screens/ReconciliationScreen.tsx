import type { Reconciliation } from '@domkrat/core/balances/schemas';
import { formatDate } from '@domkrat/core/common/dateFormat';
import { formatMoney, formatSignedMoney } from '@domkrat/core/common/numberFormat';
import {
  formatDateRange,
  getLastCompleteRange,
  unlimitedDateRangeSchema,
} from '@domkrat/core/finance/dateRanges';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { ScalesIcon } from 'phosphor-react-native/src/icons/Scales';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useOrganisation, useRow } from '../../../sync/useCache';
import {
  Button,
  FigureCard,
  ListCard,
  ListRow,
  MissingRecordScreen,
  PickerField,
  QueryContent,
  StackScreen,
  StateMessage,
  VirtualList,
} from '../../../ui';
import { useSharePdf } from '../../documents/hooks/useSharePdf';
import { DateRangeSheet } from '../../finance/components/DateRangeSheet';
import { useReconciliation } from '../hooks/useAccountQueries';
import { getBalanceLabel } from '../model/accountLabels';
import { buildReconciliationDocument } from '../model/reconciliationDocument';

const TITLE = 'Акт сверки';

function StatementContent({
  statement,
  onChangePeriod,
}: {
  statement: Reconciliation;
  onChangePeriod: () => void;
}): ReactNode {
  const today = useToday();
  const { opening_balance, closing_balance } = statement;

  return (
    <VirtualList
      rows={statement.entries.map((entry, index) => ({ ...entry, id: String(index) }))}
      header={
        <>
          <PickerField
            label="Период"
            icon={CalendarDotsIcon}
            valueText={formatDateRange(statement, today)}
            onPress={onChangePeriod}
          />
          <FigureCard
            label={getBalanceLabel(closing_balance)}
            value={formatMoney(Math.abs(closing_balance))}
            caption={`${opening_balance < 0 ? 'Переплата' : 'Долг'} на начало периода: ${formatMoney(Math.abs(opening_balance))}`}
          />
        </>
      }
      renderRow={({ date, description, amount }) => (
        <ListCard>
          <ListRow
            title={description}
            subtitle={formatDate(date, today)}
            value={formatSignedMoney(amount)}
            valueColor={amount < 0 ? 'success' : 'text'}
          />
        </ListCard>
      )}
      emptyState={
        <StateMessage
          icon={ScalesIcon}
          title="За период операций нет"
          hint="Акт подтвердит остаток. Можно выбрать другой период."
        />
      }
    />
  );
}

export function ReconciliationScreen(): ReactNode {
  const { clientId } = useRouteParams('Reconciliation');
  const client = useRow('clients', clientId);
  const organisation = useOrganisation();
  const today = useToday();
  const [dateRange, setDateRange] = useState({
    ...getLastCompleteRange('month', today),
    end_date: today,
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useReconciliation(clientId, dateRange);
  const { sharePdf, isSharing } = useSharePdf();

  if (!client) {
    return <MissingRecordScreen title={TITLE} />;
  }
  return (
    <StackScreen
      title={TITLE}
      subtitle={client.name}
      footer={
        query.data && (
          <Button
            label="Отправить PDF"
            size="large"
            icon={FilePdfIcon}
            isLoading={isSharing}
            onPress={() => sharePdf(buildReconciliationDocument(organisation, client, query.data))}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(statement) => (
          <StatementContent statement={statement} onChangePeriod={() => setIsSheetOpen(true)} />
        )}
      </QueryContent>
      {isSheetOpen && (
        <DateRangeSheet
          schema={unlimitedDateRangeSchema}
          initialRange={dateRange}
          onSelect={setDateRange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </StackScreen>
  );
}
