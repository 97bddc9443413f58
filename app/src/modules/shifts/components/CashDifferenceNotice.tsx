import { formatMoney } from '@domkrat/core/common/numberFormat';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { Notice } from '../../../ui';
import { describeCashDifference } from '../model/shiftLabels';

interface Props {
  /** Counted minus expected cash. */
  difference: number;
}

export function CashDifferenceNotice({ difference }: Props): ReactNode {
  const { label, tone } = describeCashDifference(difference);

  return (
    <Notice
      tone={tone}
      icon={difference === 0 ? CheckCircleIcon : WarningCircleIcon}
      title={label}
      value={difference === 0 ? undefined : formatMoney(Math.abs(difference))}
    />
  );
}
