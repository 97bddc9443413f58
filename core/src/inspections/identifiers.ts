// Ids are derived, so that two offline phones create the same records rather than duplicates.
import { v5 as deriveUuid } from 'uuid';

const ID_NAMESPACE = '6f1d0c52-8b0e-4a57-9d43-2c7e5b19a6f4';

/** A check is identified by its name, also across templates. */
export function getCheckKey({ name }: { name: string }): string {
  return name.toLowerCase().replaceAll('ё', 'е');
}

export function deriveInspectionId(ids: { order_id: string; template_id: string }): string {
  return deriveUuid(`${ids.order_id}/inspection/${ids.template_id}`, ID_NAMESPACE);
}

export function deriveCheckId(inspectionId: string, check: { name: string }): string {
  return deriveUuid(`${inspectionId}/check/${getCheckKey(check)}`, ID_NAMESPACE);
}

export function deriveRecommendationId(checkId: string): string {
  return deriveUuid(`${checkId}/recommendation`, ID_NAMESPACE);
}
