import { buildRequest } from '@domkrat/core/api/buildRequest';
import { buildChecks } from '@domkrat/core/inspections/checks';
import { inspectionEndpoints } from '@domkrat/core/inspections/endpoints';
import { deriveInspectionId } from '@domkrat/core/inspections/identifiers';
import type { CheckStatus } from '@domkrat/core/inspections/schemas';
import type { TemplateFields } from '@domkrat/core/inspections/templateSchemas';
import { unionBy } from 'es-toolkit';
import { readPayload, type OperationDefinition } from '../../../sync/operation';
import type { TablesDraft } from '../../../sync/tables';
import { formatCheckCount } from '../model/inspectionLabels';
import {
  addCheckPhotosOperation,
  recommendFindingOperation,
  removeCheckPhotoOperation,
  updateCheckOperation,
} from './checkOperations';
import { createTemplateOperation, updateTemplateOperation } from './templateOperations';

interface CheckSelection {
  id: string;
  check_ids: string[];
}

function replaceStatus(
  draft: TablesDraft,
  { id, check_ids }: CheckSelection,
  oldStatus: CheckStatus,
  status: CheckStatus,
): void {
  const checks = draft.tables.inspections.get(id)?.checks ?? [];

  draft.updateRow('inspections', id, {
    checks: checks.map((check) =>
      check.status === oldStatus && check_ids.includes(check.id) ? { ...check, status } : check,
    ),
  });
}

export const startInspectionOperation: OperationDefinition<
  TemplateFields & { order_id: string; template_id: string }
> = {
  type: 'inspection.start',
  form: {
    getRoute: ({ order_id }, tables) =>
      tables.work_orders.has(order_id) ? ['Order', { orderId: order_id }] : undefined,
    readsPayload: true,
    mergeEdit({ order_id }, edit) {
      const start = readPayload(startInspectionOperation, edit);
      return start?.order_id === order_id ? start : undefined;
    },
  },
  buildRequest: ({ order_id, template_id, sections }) =>
    buildRequest(inspectionEndpoints.startInspection, {
      body: { order_id, template_id, sections },
    }),
  listCreatedIds(payload) {
    const id = deriveInspectionId(payload);
    return [id, ...buildChecks(id, payload.sections).map((check) => check.id)];
  },
  describeEdit: ({ name }) => ({ title: 'Новый осмотр', values: [name] }),
  applyEdit(draft, { sections, ...fields }, { editedAt, employeeId }) {
    const id = deriveInspectionId(fields);
    const inspection = draft.tables.inspections.get(id) ?? {
      ...fields,
      id,
      created_by: employeeId,
      created_at: editedAt,
      checks: [],
      revision: 0,
    };

    const checks = unionBy(inspection.checks, buildChecks(id, sections), (check) => check.id);
    draft.setRow('inspections', { ...inspection, is_removed: false, checks });
  },
};

export const removeInspectionOperation: OperationDefinition<{ id: string; name: string }> = {
  type: 'inspection.remove',
  buildRequest: ({ id }) =>
    buildRequest(inspectionEndpoints.removeInspection, { params: { id }, body: {} }),
  describeEdit: ({ name }) => ({ title: 'Удаление осмотра', values: [name] }),
  applyEdit: (draft, { id }) => draft.updateRow('inspections', id, { is_removed: true }),
};

export const passRemainingOperation: OperationDefinition<CheckSelection> = {
  type: 'inspection.pass_remaining',
  buildRequest: ({ id, ...body }) =>
    buildRequest(inspectionEndpoints.passRemainingChecks, { params: { id }, body }),
  describeEdit: ({ check_ids }) => ({
    title: 'Осмотр: остальное в норме',
    values: [formatCheckCount(check_ids.length)],
  }),
  applyEdit: (draft, selection) => replaceStatus(draft, selection, 'unchecked', 'passed'),
};

export const undoRemainingPassOperation: OperationDefinition<CheckSelection> = {
  type: 'inspection.undo_pass_remaining',
  buildRequest: ({ id, ...body }) =>
    buildRequest(inspectionEndpoints.undoRemainingPass, { params: { id }, body }),
  describeEdit: ({ check_ids }) => ({
    title: 'Осмотр: отмена отметок «в норме»',
    values: [formatCheckCount(check_ids.length)],
  }),
  applyEdit: (draft, selection) => replaceStatus(draft, selection, 'passed', 'unchecked'),
};

export const inspectionOperations = [
  startInspectionOperation,
  removeInspectionOperation,
  passRemainingOperation,
  undoRemainingPassOperation,
  updateCheckOperation,
  addCheckPhotosOperation,
  removeCheckPhotoOperation,
  recommendFindingOperation,
  createTemplateOperation,
  updateTemplateOperation,
];
