import { formatNumericDate } from '@domkrat/core/common/dateFormat';
import { IMPORT_ENTITY_LABELS, type ImportEntityType } from '@domkrat/core/imports/fields';
import { useToday } from '../../../common/useNow';
import { useShareWorkbook, type WorkbookSharing } from '../../documents/hooks/useShareWorkbook';
import { buildExportRecordsRequest } from '../services/importRequests';

export function useRecordExport(entityType: ImportEntityType): WorkbookSharing {
  const today = useToday();
  const fileName = `${IMPORT_ENTITY_LABELS[entityType]} ${formatNumericDate(today)}.xlsx`;

  return useShareWorkbook(buildExportRecordsRequest(entityType), fileName);
}
