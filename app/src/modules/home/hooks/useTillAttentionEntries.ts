import { getLocalDate } from '@domkrat/core/common/localTime';
import { formatCount } from '@domkrat/core/common/numberFormat';
import { compact } from 'es-toolkit';
import { CashRegisterIcon } from 'phosphor-react-native/src/icons/CashRegister';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import { ReceiptXIcon } from 'phosphor-react-native/src/icons/ReceiptX';
import { useToday } from '../../../common/useNow';
import type { MenuEntry } from '../../../navigation/MenuSection';
import { useOrganisation, useRows } from '../../../sync/useCache';
import { useUnresolvedReceipts } from '../../fiscal/hooks/useUnresolvedReceipts';
import { useOpenShift } from '../../shifts/hooks/useOpenShift';
import { useUnconfirmedWrites } from '../../shifts/hooks/useUnconfirmedWrites';
import { listPrintingProblems } from '../../shifts/model/printingProblems';

/** Returns the problems that put money or a receipt at risk, the most urgent first. */
export function useTillAttentionEntries(): MenuEntry[] {
  const today = useToday();
  const { time_zone } = useOrganisation();
  const shift = useOpenShift();
  const [unconfirmedWrite] = useUnconfirmedWrites();
  const printingProblems = listPrintingProblems(useRows('cash_shifts'));
  const failedReceiptCount = useUnresolvedReceipts().filter(
    ({ status }) => status === 'failed',
  ).length;

  return compact<MenuEntry | false>([
    unconfirmedWrite !== undefined && {
      screen: 'Outbox',
      title: 'Проверьте, прошла ли операция',
      subtitle: unconfirmedWrite.description,
      icon: CloudWarningIcon,
      iconTone: 'error',
    },
    ...printingProblems.map(({ title, remedy }): MenuEntry => ({
      screen: 'Shift',
      title,
      subtitle: remedy,
      icon: PrinterIcon,
      iconTone: 'error',
      permission: 'till.operate',
    })),
    failedReceiptCount > 0 && {
      screen: 'UnresolvedReceipts',
      title: formatCount(failedReceiptCount, [
        'чек не пробит',
        'чека не пробиты',
        'чеков не пробиты',
      ]),
      icon: ReceiptXIcon,
      iconTone: 'error',
      permission: 'till.operate',
    },
    shift !== undefined &&
      getLocalDate(shift.opened_at, time_zone) < today && {
        screen: 'Shift',
        title: 'Прошлая смена не закрыта',
        icon: CashRegisterIcon,
        iconTone: 'warning',
        permission: 'till.operate',
      },
  ]);
}
