import type { ShiftWithAmounts } from '@domkrat/core/shifts/shiftAccess';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import type { ReactNode } from 'react';
import { useIsOnline, useOrganisation, useTable } from '../../../sync/useCache';
import { Button } from '../../../ui';
import { useSharePdf } from '../../documents/hooks/useSharePdf';
import { buildZReportDocument } from '../model/zReportDocument';

export function ZReportButton({ shift }: { shift: ShiftWithAmounts }): ReactNode {
  const organisation = useOrganisation();
  const employees = useTable('employees');
  const { sharePdf, isSharing } = useSharePdf();
  // The PDF prints the fiscal document number, which the register returns after the shift closes.
  const isAwaitingRegister = useIsOnline() && shift.z_report?.status === 'pending';

  return (
    <Button
      label="Z-отчёт в PDF"
      icon={FilePdfIcon}
      variant="outlined"
      isLoading={isSharing || isAwaitingRegister}
      onPress={() => sharePdf(buildZReportDocument(shift, organisation, employees))}
    />
  );
}
