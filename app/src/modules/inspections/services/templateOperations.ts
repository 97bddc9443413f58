import { buildRequest } from '@domkrat/core/api/buildRequest';
import { inspectionEndpoints } from '@domkrat/core/inspections/endpoints';
import type {
  TemplateFields,
  UpdateTemplateInput,
} from '@domkrat/core/inspections/templateSchemas';
import { describeFields } from '../../../sync/describeFields';
import { commonFieldFormats } from '../../../sync/fieldFormats';
import { definePatchTarget, type OperationDefinition } from '../../../sync/operation';
import type { Tables } from '../../../sync/tables';

function describeTemplateFields(fields: Partial<TemplateFields>, tables: Tables): string[] {
  const sectionDescriptions = (fields.sections ?? []).map(
    ({ name, checks }) => `${name}: ${checks.map((check) => check.name).join(', ')}`,
  );
  return [...describeFields(fields, commonFieldFormats, tables), ...sectionDescriptions];
}

export const createTemplateOperation: OperationDefinition<TemplateFields & { id: string }> = {
  type: 'inspection_template.create',
  form: { getRoute: ({ id }) => ['InspectionTemplateForm', { templateId: id }] },
  buildRequest: (body) => buildRequest(inspectionEndpoints.createTemplate, { body }),
  listCreatedIds: ({ id }) => [id],
  describeEdit: (fields, tables) => ({
    title: 'Новый шаблон осмотра',
    values: describeTemplateFields(fields, tables),
  }),
  applyEdit: (draft, fields) =>
    draft.setRow('inspection_templates', { ...fields, archived: false, revision: 0 }),
};

export const updateTemplateOperation: OperationDefinition<UpdateTemplateInput & { id: string }> = {
  type: 'inspection_template.update',
  form: { getRoute: ({ id }) => ['InspectionTemplateForm', { templateId: id }] },
  patchTarget: definePatchTarget('inspection_templates'),
  buildRequest: ({ id, ...body }) =>
    buildRequest(inspectionEndpoints.updateTemplate, { params: { id }, body }),
  describeEdit: ({ id, changed_fields }, tables) => ({
    title: `Шаблон «${tables.inspection_templates.get(id)?.name ?? ''}»`,
    values: describeTemplateFields(changed_fields, tables),
  }),
  applyEdit: (draft, { id, changed_fields }) =>
    draft.updateRow('inspection_templates', id, changed_fields),
};
