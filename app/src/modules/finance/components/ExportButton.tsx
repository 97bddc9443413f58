import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactNode } from 'react';
import { IconButton } from '../../../ui';
import { useShareWorkbook } from '../../documents/hooks/useShareWorkbook';

export function ExportButton({ range }: { range: DateRange }): ReactNode {
  const { shareWorkbook, isSharing } = useShareWorkbook();
  const fileName = `Финансы ${range.start_date} – ${range.end_date}.xlsx`;

  return (
    <IconButton
      icon={ExportIcon}
      label="Выгрузить в Excel для бухгалтера"
      isDisabled={isSharing}
      onPress={() => shareWorkbook('/reports/export', fileName, range)}
    />
  );
}
