import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import type { MenuEntry } from '../../../navigation/MenuSection';
import { useRows } from '../../../sync/useCache';
import { useUnconfirmedWrites } from '../../shifts/hooks/useUnconfirmedWrites';
import { listPrintingProblems } from '../../shifts/model/printingProblems';

/** Returns the oldest unconfirmed write and what the register has failed to print. */
export function useTillAttentionEntries(): MenuEntry[] {
  const [unconfirmedWrite] = useUnconfirmedWrites();
  const entries = listPrintingProblems(useRows('cash_shifts')).map(
    ({ title, remedy }): MenuEntry => ({
      screen: 'Shift',
      title,
      subtitle: remedy,
      icon: PrinterIcon,
      iconTone: 'error',
      permission: 'till.operate',
    }),
  );

  if (unconfirmedWrite) {
    entries.unshift({
      screen: 'Outbox',
      title: 'Проверьте, прошла ли операция',
      subtitle: unconfirmedWrite.description,
      icon: CloudWarningIcon,
      iconTone: 'error',
    });
  }
  return entries;
}
