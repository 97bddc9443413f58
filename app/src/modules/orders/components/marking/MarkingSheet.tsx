import { parseMarkingCode } from '@domkrat/core/marking/markingCode';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import { sortBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { getCodeMessage } from '../../../../api/getErrorMessage';
import { Button, Sheet } from '../../../../ui';
import { ReasonSheet } from '../../../fiscal/components/ReasonSheet';
import { BarcodeScanner } from '../../../stock/components/BarcodeScanner';
import { RefusedCodeNotice } from '../../../stock/components/RefusedCodeNotice';
import { signalScan } from '../../../stock/components/signalScan';
import { useMarkingCodeCheck } from '../../../stock/hooks/useMarkingCodeCheck';
import type { Scan } from '../../../stock/model/barcodes';
import {
  hasRoomForCode,
  isMarkingComplete,
  selectEntryForCode,
  type MarkingEditor,
} from '../../model/markedLines';
import { MarkedLineCard } from './MarkedLineCard';

const EXEMPTION_REASONS = ['Код не читается', 'Выпущен до маркировки'];
const FULL_LINE_MESSAGE =
  'У каждой штуки уже есть код. Чтобы заменить штуку, сначала уберите её код.';

interface Props {
  editor: MarkingEditor;
  /** Replaces «Готово» with a button that is enabled once every unit has its code. */
  onContinue?: () => void;
  onClose: () => void;
}

/** Scans and removes the codes of the units that are already listed. It never changes a quantity. */
export function MarkingSheet({ editor, onContinue, onClose }: Props): ReactNode {
  const { order, entries } = editor;
  const checkCode = useMarkingCodeCheck();
  const [refusal, setRefusal] = useState<string | null>(null);
  const [exemptedLine, setExemptedLine] = useState<OrderLine | null>(null);
  // The lines that need attention at first stay on top, so that no card moves under the finger.
  const [completeLineIds] = useState(() =>
    entries.filter((entry) => isMarkingComplete([entry])).map(({ line }) => line.id),
  );
  const sortedEntries = sortBy(entries, [({ line }) => Number(completeLineIds.includes(line.id))]);

  /** Returns the message that refuses the scan. */
  function attachScan({ markingCode }: Scan): string | null {
    const parsedCode = parseMarkingCode(markingCode ?? '');
    const entry = parsedCode && selectEntryForCode(entries, parsedCode.gtin);
    if (!parsedCode || !entry) {
      return getCodeMessage({ code: 'marking_code_malformed' });
    }

    const { line, item } = entry;
    const message = checkCode({ item, unit: line.unit, order }, parsedCode.code);
    if (message !== null || !hasRoomForCode(line)) {
      return message ?? FULL_LINE_MESSAGE;
    }

    signalScan(line.name);
    editor.attachCode(line, parsedCode.code);
    return null;
  }

  const footer = onContinue ? (
    <Button
      label="К оплате"
      size="large"
      isDisabled={!isMarkingComplete(entries)}
      onPress={onContinue}
    />
  ) : (
    <Button label="Готово" size="large" onPress={onClose} />
  );

  return (
    <Sheet title="Коды маркировки" footer={footer} onClose={onClose}>
      {editor.isEditable && (
        <BarcodeScanner isActive={!exemptedLine} onScan={(scan) => setRefusal(attachScan(scan))} />
      )}
      <RefusedCodeNotice message={refusal} />
      {sortedEntries.map((entry) => (
        <MarkedLineCard
          key={entry.line.id}
          entry={entry}
          editor={editor}
          onExempt={() => setExemptedLine(entry.line)}
        />
      ))}
      {exemptedLine && (
        <ReasonSheet
          title="Продажа без кода"
          message={`«${exemptedLine.name}» попадёт в чек без кода маркировки. Причина останется в журнале.`}
          commonReasons={EXEMPTION_REASONS}
          submitLabel="Разрешить без кода"
          saveReason={(reason) => editor.setExemption(exemptedLine, reason)}
          onClose={() => setExemptedLine(null)}
        />
      )}
    </Sheet>
  );
}
