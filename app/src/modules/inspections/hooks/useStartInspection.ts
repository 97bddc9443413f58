import { deriveInspectionId } from '@domkrat/core/inspections/identifiers';
import type { InspectionTemplate } from '@domkrat/core/inspections/templateSchemas';
import { useNavigation } from '@react-navigation/native';
import { useOfflineWrite } from '../../../sync/useEnqueueOperation';
import { useRepairedPayload } from '../../../sync/useRepairedPayload';
import { startInspectionOperation } from '../services/inspectionOperations';

/** The returned function starts the inspection and opens it. */
export function useStartInspection(
  orderId: string,
): (template: InspectionTemplate) => Promise<void> {
  const navigation = useNavigation();
  const startInspection = useOfflineWrite(startInspectionOperation);

  return async ({ id, name, sections }) => {
    const payload = { order_id: orderId, template_id: id, name, sections };

    if (await startInspection(payload)) {
      navigation.navigate('Inspection', { inspectionId: deriveInspectionId(payload) });
    }
  };
}

/** Returns the template of the order's rejected start, while that start is under repair. */
export function useRepairedTemplateId(orderId: string): string | undefined {
  const start = useRepairedPayload(startInspectionOperation);
  return start?.order_id === orderId ? start.template_id : undefined;
}
