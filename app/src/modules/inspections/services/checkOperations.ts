import { buildRequest } from '@domkrat/core/api/buildRequest';
import { inspectionEndpoints } from '@domkrat/core/inspections/endpoints';
import { deriveRecommendationId } from '@domkrat/core/inspections/identifiers';
import { CHECK_STATUS_LABELS, describeFinding } from '@domkrat/core/inspections/report';
import type {
  Inspection,
  InspectionCheck,
  UpdateCheckInput,
} from '@domkrat/core/inspections/schemas';
import { formatOfferTotal } from '@domkrat/core/recommendations/alternatives';
import type { Offer } from '@domkrat/core/recommendations/schemas';
import { union, without } from 'es-toolkit';
import { describeFields } from '../../../sync/describeFields';
import {
  commonFieldFormats,
  createLabelFormatter,
  formatDecimal,
  type FieldFormats,
} from '../../../sync/fieldFormats';
import type { FormRoute, OperationDefinition } from '../../../sync/operation';
import type { Tables, TablesDraft } from '../../../sync/tables';
import { getLinesRoute } from '../../orders/model/orderFormRoutes';
import { createRecommendationOperation } from '../../recommendations/services/recommendationOperations';

/** An edit conflict names the check and its order, but not the inspection. */
interface CheckReference {
  id: string;
  orderId: string;
}

const CHECK_FIELD_FORMATS: FieldFormats = {
  ...commonFieldFormats,
  status: ['Состояние', createLabelFormatter(CHECK_STATUS_LABELS)],
  measurement: ['Замер', formatDecimal],
};

function findInspection({ id, orderId }: CheckReference, tables: Tables): Inspection | undefined {
  return Array.from(tables.inspections.values()).find(
    ({ order_id, checks }) => order_id === orderId && checks.some((check) => check.id === id),
  );
}

function findCheck(reference: CheckReference, tables: Tables): InspectionCheck | undefined {
  return findInspection(reference, tables)?.checks.find((check) => check.id === reference.id);
}

function getInspectionRoute(reference: CheckReference, tables: Tables): FormRoute | undefined {
  const inspection = findInspection(reference, tables);
  return inspection && !inspection.is_removed
    ? ['Inspection', { inspectionId: inspection.id }]
    : undefined;
}

function formatTitle(reference: CheckReference, tables: Tables): string {
  return `Осмотр: ${findCheck(reference, tables)?.name ?? 'пункт'}`;
}

function changeCheck(
  draft: TablesDraft,
  reference: CheckReference,
  buildChanges: (check: InspectionCheck) => Partial<InspectionCheck>,
): void {
  const inspection = findInspection(reference, draft.tables);
  if (inspection) {
    const checks = inspection.checks.map((check) =>
      check.id === reference.id ? { ...check, ...buildChanges(check) } : check,
    );
    draft.updateRow('inspections', inspection.id, { checks });
  }
}

export const updateCheckOperation: OperationDefinition<CheckReference & UpdateCheckInput> = {
  type: 'inspection_check.update',
  form: { getRoute: getInspectionRoute },
  patchTarget: {
    tableName: 'inspection_checks',
    getRowKey: ({ row_id, order_id }) => ({ id: row_id, orderId: order_id }),
    findRow: findCheck,
  },
  buildRequest: ({ id, changed_fields, base_revision }) =>
    buildRequest(inspectionEndpoints.updateCheck, {
      params: { id },
      body: { changed_fields, base_revision },
    }),
  describeEdit: (payload, tables) => ({
    title: formatTitle(payload, tables),
    values: describeFields(payload.changed_fields, CHECK_FIELD_FORMATS, tables),
  }),
  applyEdit: (draft, payload) => changeCheck(draft, payload, () => payload.changed_fields),
};

export const addCheckPhotosOperation: OperationDefinition<CheckReference & { photoIds: string[] }> =
  {
    type: 'inspection_check.add_photos',
    buildRequest: ({ id, photoIds }) =>
      buildRequest(inspectionEndpoints.addCheckPhotos, {
        params: { id },
        body: { photo_ids: photoIds },
      }),
    describeEdit: (payload, tables) => ({
      title: formatTitle(payload, tables),
      values: [`Новых фото: ${payload.photoIds.length}`],
    }),
    applyEdit: (draft, payload) =>
      changeCheck(draft, payload, ({ photos }) => ({ photos: union(photos, payload.photoIds) })),
  };

export const removeCheckPhotoOperation: OperationDefinition<CheckReference & { photoId: string }> =
  {
    type: 'inspection_check.remove_photo',
    buildRequest: ({ id, photoId }) =>
      buildRequest(inspectionEndpoints.removeCheckPhoto, {
        params: { id, photo_id: photoId },
        body: {},
      }),
    describeEdit: (payload, tables) => ({
      title: formatTitle(payload, tables),
      values: ['Удаление фото'],
    }),
    applyEdit: (draft, payload) =>
      changeCheck(draft, payload, ({ photos }) => ({ photos: without(photos, payload.photoId) })),
  };

export const recommendFindingOperation: OperationDefinition<CheckReference & { offer: Offer }> = {
  type: 'inspection_check.recommend',
  form: {
    getRoute: (payload, tables) =>
      getLinesRoute(payload, tables) && getInspectionRoute(payload, tables),
    readsPayload: true,
  },
  buildRequest: ({ id, offer }) =>
    buildRequest(inspectionEndpoints.recommendFinding, { params: { id }, body: { offer } }),
  listCreatedIds: ({ id }) => [deriveRecommendationId(id)],
  describeEdit: (payload, tables) => ({
    title: formatTitle(payload, tables),
    values: [`Рекомендация: ${payload.offer.name}, ${formatOfferTotal(payload.offer)}`],
  }),
  applyEdit(draft, payload, context) {
    const check = findCheck(payload, draft.tables);
    const recommendation = {
      id: deriveRecommendationId(payload.id),
      order_id: payload.orderId,
      offer: payload.offer,
      ...(check && { comment: describeFinding(check), photos: check.photos }),
    };

    createRecommendationOperation.applyEdit(draft, recommendation, context);
  },
};
