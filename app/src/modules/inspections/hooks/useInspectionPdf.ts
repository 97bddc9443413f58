import type { Inspection } from '@domkrat/core/inspections/schemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { uniq } from 'es-toolkit';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { showToast } from '../../../stores/toastStore';
import { useTable } from '../../../sync/useCache';
import { useSharePdf } from '../../documents/hooks/useSharePdf';
import { usePrintablePhotos } from '../../media/hooks/usePrintablePhotos';
import { useOrderDocumentData } from '../../orderDocuments/hooks/useOrderDocumentData';
import { buildInspectionDocument } from '../model/inspectionDocument';

interface InspectionPdf {
  shareReport: () => Promise<unknown>;
  isAvailable: boolean;
  isSharing: boolean;
}

export function useInspectionPdf(inspection: Inspection, order: WorkOrder): InspectionPdf {
  const orderData = useOrderDocumentData(order);
  const recommendations = useTable('recommendations');
  const loadPhotos = usePrintablePhotos();
  const { sharePdf } = useSharePdf();
  const { runAction, isRunning } = useAsyncAction();

  async function shareReport(): Promise<void> {
    if (!orderData) {
      return;
    }

    const photoIds = uniq(inspection.checks.flatMap((check) => check.photos));
    const photoUris = await loadPhotos(photoIds);
    if (photoUris.size < photoIds.length) {
      showToast(
        'warning',
        'В PDF вошли не все фото',
        'Повторите, когда они загрузятся и будет связь.',
      );
    }
    await sharePdf(
      buildInspectionDocument({ ...orderData, inspection, recommendations, photoUris }),
    );
  }

  return {
    shareReport: () => runAction(shareReport),
    isAvailable: orderData !== null,
    isSharing: isRunning,
  };
}
