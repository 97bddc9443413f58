import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { useShareWorkbook, type WorkbookSharing } from '../../documents/hooks/useShareWorkbook';
import { buildExportReportRequest } from '../services/reportRequests';

export function useReportExport(range: DateRange): WorkbookSharing {
  return useShareWorkbook(
    buildExportReportRequest(range),
    `Финансы ${range.start_date} – ${range.end_date}.xlsx`,
  );
}
