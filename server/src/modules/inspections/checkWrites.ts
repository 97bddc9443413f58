// A finished order still accepts these edits, because an offline phone can send them late.
import { isFinding, isUnchecked } from '@domkrat/core/inspections/checks';
import { deriveRecommendationId } from '@domkrat/core/inspections/identifiers';
import { describeFinding, formatMeasurement } from '@domkrat/core/inspections/report';
import type { UpdateCheckInput } from '@domkrat/core/inspections/schemas';
import { MAX_PHOTO_COUNT } from '@domkrat/core/media/schemas';
import { isEqual, union, without } from 'es-toolkit';
import type { WriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { findRowById, getRowById } from '../../database/rowsById';
import {
  inspectionChecks,
  inspections,
  type InspectionCheckRow,
  type InspectionRow,
} from '../../database/schema/inspections';
import { recommendations } from '../../database/schema/recommendations';
import { ValidationError } from '../../errors';
import { mergePatch } from '../../writes/mergePatch';
import { saveRecommendationChanges } from '../recommendations/recommendationWrites';
import { auditInspection, saveInspectionChange } from './inspectionEffects';

interface CheckWithInspection {
  check: InspectionCheckRow;
  inspection: InspectionRow;
}

export async function getCheckWithInspection(
  context: WriteContext,
  id: string,
): Promise<CheckWithInspection> {
  const check = await getRowById(context, inspectionChecks, id);
  return { check, inspection: await getRowById(context, inspections, check.inspection_id) };
}

/** The recommendation's comment and photos follow the check, unless they were edited separately. */
async function copyToRecommendation(
  context: WriteContext,
  before: InspectionCheckRow,
  after: InspectionCheckRow,
): Promise<void> {
  const recommendation = await findRowById(
    context,
    recommendations,
    deriveRecommendationId(after.id),
  );
  if (!recommendation) {
    return;
  }

  const { id, comment, photos } = recommendation;
  await saveRecommendationChanges(context, id, {
    comment: comment === describeFinding(before) ? describeFinding(after) : comment,
    photos: isEqual(photos, before.photos) ? after.photos : photos,
    is_urgent: after.status === 'critical',
  });
}

async function saveCheckChanges(
  context: WriteContext,
  { check, inspection }: CheckWithInspection,
  changes: Partial<Omit<InspectionCheckRow, 'sequence'>>,
): Promise<void> {
  await context.database
    .update(inspectionChecks)
    .set(changes)
    .where(matchRow(context, inspectionChecks, check.id));

  await copyToRecommendation(context, check, { ...check, ...changes });
  await saveInspectionChange(context, inspection);
}

/** Returns the inspection's id, as do the functions below. */
export async function updateCheck(
  context: WriteContext,
  id: string,
  patch: UpdateCheckInput,
): Promise<string> {
  const { check, inspection } = await getCheckWithInspection(context, id);

  const changes = mergePatch(
    context,
    'inspection_checks',
    { ...check, order_id: inspection.order_id },
    patch,
  );
  await saveCheckChanges(context, { check, inspection }, changes);

  // A first pass is routine. The order's history lists findings and corrections.
  const changedCheck = { ...check, ...changes };
  if (isFinding(changedCheck) || !isUnchecked(check)) {
    auditInspection(context, 'check_changed', inspection, {
      check_name: check.name,
      status: changedCheck.status,
      measurement_text: formatMeasurement(changedCheck) ?? '',
      comment: changedCheck.comment,
    });
  }
  return inspection.id;
}

/** Photos are added and removed by id, so the photos of two phones both stay. */
export async function addCheckPhotos(
  context: WriteContext,
  id: string,
  photoIds: string[],
): Promise<string> {
  const { check, inspection } = await getCheckWithInspection(context, id);

  const photos = union(check.photos, photoIds);
  if (photos.length > MAX_PHOTO_COUNT) {
    throw new ValidationError(
      'too_many_check_photos',
      `Photo count ${photos.length} exceeds ${MAX_PHOTO_COUNT}`,
    );
  }

  await saveCheckChanges(context, { check, inspection }, { photos });
  return inspection.id;
}

export async function removeCheckPhoto(
  context: WriteContext,
  id: string,
  photoId: string,
): Promise<string> {
  const { check, inspection } = await getCheckWithInspection(context, id);

  if (check.photos.includes(photoId)) {
    await saveCheckChanges(
      context,
      { check, inspection },
      { photos: without(check.photos, photoId) },
    );
    auditInspection(context, 'photo_removed', inspection, { check_name: check.name });
  }
  return inspection.id;
}
