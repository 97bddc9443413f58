import { buildRequest } from '@domkrat/core/api/buildRequest';
import type { Employee } from '@domkrat/core/employees/schemas';
import { payrollEndpoints } from '@domkrat/core/payroll/endpoints';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import type { ReactNode } from 'react';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useSession } from '../../../session/SessionContext';
import { useOrganisation } from '../../../sync/useCache';
import { IconButton } from '../../../ui';
import { useSharePdf } from '../../documents/hooks/useSharePdf';
import { usePayslip } from '../hooks/usePayslip';
import { buildPayslipDocument } from '../model/payslipDocument';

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
  const { api } = useSession();
  const { runAction, isRunning } = useAsyncAction();

  async function sharePayslip(): Promise<void> {
    const completePayslip = payslip?.has_more_entries
      ? await runAction(() =>
          api.readData(
            buildRequest(payrollEndpoints.getPayslip, {
              params: { employee_id: employee.id },
              query: { period },
            }),
          ),
        )
      : payslip;

    if (completePayslip) {
      await sharePdf(buildPayslipDocument(completePayslip, employee, organisation));
    }
  }

  return (
    <IconButton
      icon={FilePdfIcon}
      label="Расчётный листок в PDF"
      isDisabled={!payslip || isRunning || isSharing}
      onPress={sharePayslip}
    />
  );
}
