import type { ShiftWithAmounts } from '@domkrat/core/shifts/shiftAccess';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import type { ReactNode } from 'react';
import { useOrganisation, useTable } from '../../../sync/useCache';
import { Button } from '../../../ui';
import { useSharePdf } from '../../documents/hooks/useSharePdf';
import { buildZReportDocument } from '../model/zReportDocument';

export function ZReportButton({ shift }: { shift: ShiftWithAmounts }): ReactNode {
  const organisation = useOrganisation();
  const employees = useTable('employees');
  const { sharePdf, isSharing } = useSharePdf();

  return (
    <Button
      label="Z-отчёт в PDF"
      icon={FilePdfIcon}
      variant="outlined"
      isLoading={isSharing}
      onPress={() => sharePdf(buildZReportDocument(shift, organisation, employees))}
    />
  );
}
