import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactNode } from 'react';
import { IconButton } from '../../../ui';
import { useReportExport } from '../hooks/useReportExport';

export function ExportButton({ range }: { range: DateRange }): ReactNode {
  const { shareWorkbook, isSharing } = useReportExport(range);

  return (
    <IconButton
      icon={ExportIcon}
      label="Выгрузить в Excel для бухгалтера"
      isDisabled={isSharing}
      onPress={shareWorkbook}
    />
  );
}
