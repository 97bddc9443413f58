import { formatCount, formatMoney } from '@domkrat/core/common/numberFormat';
import { sortBy, sumBy } from 'es-toolkit';
import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import { useState, type ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import {
  Button,
  FigureCard,
  OptionSheet,
  StackScreen,
  StateMessage,
  VirtualList,
} from '../../../ui';
import { UnconfirmedWriteNotice } from '../../../ui/UnconfirmedWriteNotice';
import { StatementTransferRow } from '../components/StatementTransferRow';
import { useStatementImport, type StatementRow } from '../hooks/useStatementImport';

const TRANSFER_FORMS = ['перевод', 'перевода', 'переводов'] as const;

function CompanySheet({
  row,
  onSelect,
  onClose,
}: {
  row: StatementRow;
  onSelect: (clientId: string | null) => void;
  onClose: () => void;
}): ReactNode {
  const companies = useRows('clients').filter(({ kind }) => kind === 'company');
  const options = sortBy(companies, ['name']).map(({ id, name, tax_id }) => ({
    value: id,
    label: name,
    description: tax_id && `ИНН ${tax_id}`,
  }));

  return (
    <OptionSheet
      title="Чей это перевод?"
      options={[{ value: null, label: 'Не вносить' }, ...options]}
      value={row.client_id}
      onSelect={(clientId) => clientId !== row.client_id && onSelect(clientId)}
      onClose={onClose}
    />
  );
}

export function BankStatementScreen(): ReactNode {
  const {
    rows,
    pendingRows,
    isBusy,
    transferWrite,
    pickFile,
    reloadFile,
    assignClient,
    recordTransfers,
  } = useStatementImport();
  const [editedRow, setEditedRow] = useState<StatementRow | null>(null);
  const unconfirmedWrite = isBusy ? undefined : transferWrite.unconfirmedWrite;

  const footer =
    pendingRows.length > 0 ? (
      <Button
        label={`Внести ${formatCount(pendingRows.length, TRANSFER_FORMS)}`}
        size="large"
        isLoading={isBusy}
        isDisabled={unconfirmedWrite !== undefined}
        onPress={recordTransfers}
      />
    ) : (
      <Button label="Выбрать файл" size="large" isLoading={isBusy} onPress={pickFile} />
    );
  return (
    <StackScreen title="Выписка банка" footer={footer}>
      <VirtualList
        rows={rows ?? []}
        header={
          <>
            {unconfirmedWrite && (
              <UnconfirmedWriteNotice
                write={unconfirmedWrite}
                onConfirmed={() => void reloadFile()}
              />
            )}
            {!!rows?.length && (
              <FigureCard
                label="Новые переводы"
                value={formatMoney(sumBy(pendingRows, ({ amount }) => amount))}
                caption="Оплаты картой, по СБП и от частных лиц проходят через кассу и отсюда не вносятся"
              />
            )}
          </>
        }
        renderRow={(row) => (
          <StatementTransferRow
            row={row}
            onSelectClient={isBusy ? undefined : () => setEditedRow(row)}
          />
        )}
        emptyState={
          rows ? (
            <StateMessage
              icon={BankIcon}
              title="Поступлений на ваш счёт нет"
              hint="Проверьте период выписки и расчётный счёт в настройках."
            />
          ) : (
            <StateMessage
              icon={BankIcon}
              title="Загрузите выписку"
              hint="Выгрузите её из банка в формате 1С. Переводы сами найдут клиентов и счета, а уже внесённые не повторятся."
            />
          )
        }
      />
      {editedRow && (
        <CompanySheet
          row={editedRow}
          onSelect={(clientId) => assignClient(editedRow.id, clientId)}
          onClose={() => setEditedRow(null)}
        />
      )}
    </StackScreen>
  );
}
