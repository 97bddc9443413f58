import type { Service } from '../catalogue/schemas';
import { getDefaultServiceQty } from '../catalogue/serviceQuantity';
import type { Offer } from '../recommendations/schemas';
import { deriveCheckId } from './identifiers';
import type { InspectionCheck } from './schemas';
import type { TemplateSection } from './templateSchemas';

export function isFinding({ status }: Pick<InspectionCheck, 'status'>): boolean {
  return status === 'warning' || status === 'critical';
}

export function isUnchecked({ status }: Pick<InspectionCheck, 'status'>): boolean {
  return status === 'unchecked';
}

/** Copies the checks of a template, all unchecked. */
export function buildChecks(
  inspectionId: string,
  sections: readonly TemplateSection[],
): InspectionCheck[] {
  return sections.flatMap((section) =>
    section.checks.map((check): InspectionCheck => ({
      ...check,
      id: deriveCheckId(inspectionId, check),
      section_name: section.name,
      status: 'unchecked',
      measurement: null,
      comment: '',
      photos: [],
    })),
  );
}

export function buildServiceOffer(
  service: Pick<Service, 'id' | 'name' | 'unit' | 'price' | 'labour_hours'>,
): Offer {
  const { id, name, unit, price } = service;
  const qty = getDefaultServiceQty(service);

  return { kind: 'service', name, unit, qty, price, item_id: null, service_id: id };
}
