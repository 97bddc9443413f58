import type { ImportResult } from '@domkrat/core/imports/schemas';
import { compact } from 'es-toolkit';
import { FolderIcon } from 'phosphor-react-native/src/icons/Folder';
import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import type { ReactNode } from 'react';
import { Button, Column, ListCard, ListRow, Notice, Row, StackScreen, Text } from '../../../ui';
import type { FileImport, ImportAttempt } from '../hooks/useFileImport';
import { formatRecordCount, listIgnoredColumns, summarizeGroups } from '../model/importLabels';
import { ImportErrorNotice } from './ImportErrorNotice';
import { LayoutNotices } from './LayoutNotices';
import { OrderRemovalNotice } from './OrderRemovalNotice';
import { ResultList } from './ResultList';

interface Props {
  fileImport: FileImport;
  attempt: ImportAttempt;
  result: ImportResult;
}

function describeLayout(result: ImportResult): string {
  const ignoredColumns = listIgnoredColumns(result);

  return compact([
    result.sheet_names.length > 1 && `Читаем только лист «${result.sheet_name}»`,
    ignoredColumns.length > 0
      ? `Не загружаем: ${ignoredColumns.join(', ')}`
      : 'Все столбцы распознаны',
  ]).join('\n');
}

export function PreviewStep({ fileImport, attempt, result }: Props): ReactNode {
  const { error, pickFile, previewFile, commitImport, removeOrders, openStep } = fileImport;
  const entityType = attempt.options.entity_type;
  const changedCount = result.created_count + result.updated_count;

  const footer =
    changedCount > 0 ? (
      <Column gap={8}>
        {result.rejected_count > 0 && (
          <Text variant="detail" color="secondary" align="center">
            Строки с ошибками будут пропущены
          </Text>
        )}
        <Button
          label={`Загрузить ${formatRecordCount(entityType, changedCount)}`}
          size="large"
          onPress={() => commitImport(attempt)}
        />
      </Column>
    ) : (
      <Button label="Выбрать другой файл" size="large" onPress={() => pickFile(entityType)} />
    );

  const header = (
    <>
      <ImportErrorNotice error={error} />
      <LayoutNotices attempt={attempt} layout={result} />
      {entityType === 'orders' && (
        <OrderRemovalNotice
          orderCount={result.unchanged_count}
          removeOrders={() => removeOrders(attempt)}
        />
      )}
      {result.row_errors.some(({ code }) => code === 'ambiguous_number') && (
        <Notice
          tone="warning"
          title="Чем в файле отделены дроби?"
          message="Числа вроде 1,500 и 1.500 могут означать и полтора, и полторы тысячи."
        >
          <Row>
            <Button
              fill
              label="Запятой"
              variant="outlined"
              onPress={() => previewFile(attempt, { decimal_separator: ',' })}
            />
            <Button
              fill
              label="Точкой"
              variant="outlined"
              onPress={() => previewFile(attempt, { decimal_separator: '.' })}
            />
          </Row>
        </Notice>
      )}
      <ListCard>
        <ListRow
          icon={TableIcon}
          title="Столбцы"
          subtitle={describeLayout(result)}
          onPress={() => openStep({ name: 'mapping', attempt, layout: result })}
        />
        {result.groups.length > 0 && (
          <ListRow
            icon={FolderIcon}
            title="Группы"
            subtitle={summarizeGroups(result.groups)}
            onPress={() => openStep({ name: 'groups', attempt, result })}
          />
        )}
      </ListCard>
    </>
  );

  return (
    <StackScreen title="Проверка файла" subtitle={attempt.file.name} footer={footer}>
      <ResultList entityType={entityType} result={result} header={header} />
    </StackScreen>
  );
}
