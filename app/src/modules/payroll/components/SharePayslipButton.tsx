import type { Employee } from '@domkrat/core/employees/schemas';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import type { ReactNode } from 'react';
import { useOrganisation } from '../../../sync/useCache';
import { IconButton } from '../../../ui';
import { useSharePdf } from '../../documents/hooks/useSharePdf';
import { usePayslip } from '../hooks/usePayslip';
import { buildPayslipDocument } from '../payslipDocument';

export function SharePayslipButton({
  employee,
  period,
}: {
  employee: Employee;
  period: string;
}): ReactNode {
  const organisation = useOrganisation();
  const { data: payslip } = usePayslip(employee.id, period);
  const { sharePdf, isSharing } = useSharePdf();

  return (
    <IconButton
      icon={FilePdfIcon}
      label="Расчётный листок в PDF"
      isDisabled={!payslip || isSharing}
      onPress={() => payslip && sharePdf(buildPayslipDocument(payslip, employee, organisation))}
    />
  );
}
