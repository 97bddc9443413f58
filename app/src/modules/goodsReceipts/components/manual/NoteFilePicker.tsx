import { FileArrowUpIcon } from 'phosphor-react-native/src/icons/FileArrowUp';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useRow } from '../../../../sync/useCache';
import { Button, Card, DraftNotice, Text } from '../../../../ui';
import type { NoteDrafts } from '../../hooks/useNoteDrafts';
import type { ReceiptHeading } from '../../model/receiptHeading';
import { ColumnMappingSheet } from '../ColumnMappingSheet';
import { NoteErrorNotice } from '../NoteErrorNotice';

export function NoteFilePicker({ noteDrafts }: { noteDrafts: NoteDrafts }): ReactNode {
  const { draft, layout, isReading, pickFile } = noteDrafts;
  const supplier = useRow(
    'suppliers',
    useWatch<ReceiptHeading, 'supplier_id'>({ name: 'supplier_id' }),
  );
  const [isMappingOpen, setIsMappingOpen] = useState(false);

  return (
    <>
      <DraftNotice offer={draft.offer} />
      <Card gap={10}>
        <Button
          label="Из файла"
          variant="outlined"
          icon={FileArrowUpIcon}
          isLoading={isReading}
          onPress={() => pickFile(supplier?.id)}
        />
        <Text variant="detail" color="secondary" align="center">
          Накладная или УПД в Excel, CSV или XML из ЭДО. Запчасти сами разложатся по заказам.
        </Text>
      </Card>
      <NoteErrorNotice noteDrafts={noteDrafts}>
        {layout && (
          <Button label="Выбрать столбцы" size="small" onPress={() => setIsMappingOpen(true)} />
        )}
      </NoteErrorNotice>

      {isMappingOpen && layout && (
        <ColumnMappingSheet
          key={layout.sheet_name}
          layout={layout}
          noteDrafts={noteDrafts}
          onClose={() => setIsMappingOpen(false)}
        />
      )}
    </>
  );
}
