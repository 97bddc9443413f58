import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { calculateSupplyTotal } from '@domkrat/core/suppliers/supplyTotal';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { getEnumEntry } from '../../../../common/getEnumEntry';
import { useToday } from '../../../../common/useNow';
import { Button, ChipGroup, Column, FigureCard, Notice, Section } from '../../../../ui';
import { formatLineCount } from '../../../suppliers/model/supplierLabels';
import type { NoteDrafts } from '../../hooks/useNoteDrafts';
import { listReceivedLines, type NoteDraft } from '../../model/noteDraft';
import { describeTotalCheck, formatNoteTitle, NOTE_WARNINGS } from '../../model/noteLabels';
import { NEW_SUPPLIER } from '../../model/receiptHeading';
import { NoteErrorNotice } from '../NoteErrorNotice';

interface Props {
  note: NoteDraft;
  noteDrafts: NoteDrafts;
  onEditHeading: () => void;
}

export function NoteSummary({ note, noteDrafts, onEditHeading }: Props): ReactNode {
  const { heading, posted_entry_id: entryId, supplier_tax_id } = note;
  const { notes, selectNote } = noteDrafts;
  const navigation = useNavigation();
  const today = useToday();
  const totalCheck = describeTotalCheck(note);
  const printedSupplier = joinDetails([
    heading.new_supplier_name,
    supplier_tax_id && `ИНН ${supplier_tax_id}`,
  ]);

  return (
    <Column gap={12}>
      {notes.length > 1 && (
        <Section title="Документы файла принимаются по одному">
          <ChipGroup
            layout="wrap"
            options={notes.map((option) => ({
              value: option.index,
              label: formatNoteTitle(option, today),
            }))}
            value={note.index}
            onChange={selectNote}
          />
        </Section>
      )}
      <FigureCard
        label={formatLineCount(listReceivedLines(note).length)}
        value={formatMoney(calculateSupplyTotal(note.lines))}
        caption={totalCheck.text}
        captionColor={totalCheck.color}
      />
      <NoteErrorNotice noteDrafts={noteDrafts} />
      {!!entryId && (
        <Notice tone="error" title="Эту накладную уже принимали">
          <Button
            label="Открыть приход"
            size="small"
            variant="outlined"
            onPress={() => navigation.navigate('SupplierEntry', { entryId })}
          />
        </Notice>
      )}
      {heading.supplier_id === '' && (
        <Notice tone="warning" title="Поставщик не найден" message={printedSupplier}>
          <Button label="Выбрать поставщика" size="small" onPress={onEditHeading} />
        </Notice>
      )}
      {heading.supplier_id === NEW_SUPPLIER && (
        <Notice tone="neutral" title="Добавим нового поставщика" message={printedSupplier}>
          <Button label="Изменить" size="small" variant="outlined" onPress={onEditHeading} />
        </Notice>
      )}
      {note.warnings.map((warning) => (
        <Notice
          key={warning}
          tone="warning"
          message={getEnumEntry(NOTE_WARNINGS, warning, 'Сверьте строки с накладной.')}
        />
      ))}
    </Column>
  );
}
