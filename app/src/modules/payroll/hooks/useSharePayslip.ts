import type { Employee } from '@domkrat/core/employees/schemas';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useSession } from '../../../session/SessionContext';
import { useOrganisation } from '../../../sync/useCache';
import { useSharePdf } from '../../documents/hooks/useSharePdf';
import { buildPayslipDocument } from '../model/payslipDocument';
import { buildGetPayslipRequest } from '../services/payrollRequests';
import { usePayslip } from './usePayslip';

interface PayslipSharing {
  sharePayslip: () => Promise<void>;
  /** False until the payslip is loaded, and while it is being shared. */
  canShare: boolean;
}

export function useSharePayslip(employee: Employee, period: string): PayslipSharing {
  const organisation = useOrganisation();
  const { data: payslip } = usePayslip(employee.id, period);
  const { sharePdf, isSharing } = useSharePdf();
  const { api } = useSession();
  const { runAction, isRunning } = useAsyncAction();

  async function sharePayslip(): Promise<void> {
    const completePayslip = payslip?.has_more_entries
      ? await runAction(() => api.readData(buildGetPayslipRequest(employee.id, { period })))
      : payslip;

    if (completePayslip) {
      await sharePdf(buildPayslipDocument(completePayslip, employee, organisation));
    }
  }

  return { sharePayslip, canShare: payslip !== undefined && !isRunning && !isSharing };
}
