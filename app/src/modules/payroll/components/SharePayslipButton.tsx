import type { Employee } from '@domkrat/core/employees/schemas';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import type { ReactNode } from 'react';
import { IconButton } from '../../../ui';
import { useSharePayslip } from '../hooks/useSharePayslip';

export function SharePayslipButton({
  employee,
  period,
}: {
  employee: Employee;
  period: string;
}): ReactNode {
  const { sharePayslip, canShare } = useSharePayslip(employee, period);

  return (
    <IconButton
      icon={FilePdfIcon}
      label="Расчётный листок в PDF"
      isDisabled={!canShare}
      onPress={sharePayslip}
    />
  );
}
