import { randomUUID } from 'node:crypto';
import type {
  CreateTemplateInput,
  TemplateSection,
  UpdateTemplateInput,
} from '@domkrat/core/inspections/templateSchemas';
import { compact } from 'es-toolkit';
import type { TenantContext, TenantWriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { insertRows } from '../../database/insertRows';
import { getRowById, listRowsByIds } from '../../database/rowsById';
import { catalogueServices } from '../../database/schema/catalogue';
import { inspectionTemplates } from '../../database/schema/inspections';
import { NotFoundError } from '../../errors';
import { mergePatch } from '../../writes/mergePatch';
import { DEFAULT_TEMPLATES } from './defaultTemplates';

export async function assertServicesExist(
  context: TenantContext,
  sections: TemplateSection[] = [],
): Promise<void> {
  const serviceIds = compact(
    sections.flatMap(({ checks }) => checks.map((check) => check.service_id)),
  );
  const services = await listRowsByIds(context, catalogueServices, serviceIds);

  const missingId = serviceIds.find((id) => !services.some((service) => service.id === id));
  if (missingId) {
    throw new NotFoundError('Service', missingId);
  }
}

export function insertDefaultInspectionTemplates(context: TenantWriteContext): Promise<void> {
  return insertRows(context, inspectionTemplates, DEFAULT_TEMPLATES);
}

export async function createTemplate(
  context: TenantWriteContext,
  { id = randomUUID(), name, sections }: CreateTemplateInput,
): Promise<string> {
  await assertServicesExist(context, sections);

  await insertRows(context, inspectionTemplates, [{ id, name, sections }]);
  context.auditEvents.push({
    action: 'inspection_template.created',
    entity_id: id,
    details: { name },
  });
  return id;
}

/** `sections` merges as one field. Inspections that have started keep their own copy. */
export async function updateTemplate(
  context: TenantWriteContext,
  id: string,
  patch: UpdateTemplateInput,
): Promise<string> {
  const template = await getRowById(context, inspectionTemplates, id);
  const changes = mergePatch(context, 'inspection_templates', template, patch);
  await assertServicesExist(context, changes.sections);

  await context.database
    .update(inspectionTemplates)
    .set(changes)
    .where(matchRow(context, inspectionTemplates, id));
  context.auditEvents.push({
    action: 'inspection_template.updated',
    entity_id: id,
    details: { name: changes.name ?? template.name },
  });
  return id;
}
