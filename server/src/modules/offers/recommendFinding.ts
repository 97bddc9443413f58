import { buildServiceOffer, isFinding } from '@domkrat/core/inspections/checks';
import { deriveRecommendationId } from '@domkrat/core/inspections/identifiers';
import { describeFinding } from '@domkrat/core/inspections/report';
import type { InspectionCheck, RecommendFindingInput } from '@domkrat/core/inspections/schemas';
import type { Offer } from '@domkrat/core/recommendations/schemas';
import { isEqual } from 'es-toolkit';
import type { WriteContext } from '../../context';
import { findRowById, getRowById } from '../../database/rowsById';
import { catalogueServices } from '../../database/schema/catalogue';
import { recommendations } from '../../database/schema/recommendations';
import { ConflictError, ValidationError } from '../../errors';
import { getCheckWithInspection } from '../inspections/checkWrites';
import { auditRecommendation } from '../recommendations/auditRecommendation';
import { saveRecommendationChanges } from '../recommendations/recommendationWrites';
import { assertOfferPermitted } from './assertOfferPermitted';
import { createRecommendation } from './createRecommendation';

async function buildDefaultOffer(context: WriteContext, check: InspectionCheck): Promise<Offer> {
  const service =
    check.service_id && (await getRowById(context, catalogueServices, check.service_id));
  if (!service || service.archived) {
    throw new ValidationError(
      'check_without_service',
      `Check ${check.id} has no active service, so offer is required`,
    );
  }
  return buildServiceOffer(service);
}

/** A finding has one recommendation: a repeat returns it, or reopens it after its removal. */
export async function recommendFinding(
  context: WriteContext,
  checkId: string,
  input: RecommendFindingInput,
): Promise<string> {
  const { check, inspection } = await getCheckWithInspection(context, checkId);
  if (!isFinding(check)) {
    throw new ConflictError(
      'check_without_finding',
      `Check ${check.id} has status ${check.status}`,
    );
  }

  const id = deriveRecommendationId(check.id);
  const offer = input.offer ?? (await buildDefaultOffer(context, check));
  const fields = {
    order_id: inspection.order_id,
    offer,
    comment: describeFinding(check),
    photos: check.photos,
    is_urgent: check.status === 'critical',
  };

  const recommendation = await findRowById(context, recommendations, id);
  if (!recommendation) {
    return createRecommendation(context, { ...fields, id, edited_at: input.edited_at });
  }

  if (recommendation.status === 'removed') {
    await assertOfferPermitted(context, inspection.order_id, offer);
    await saveRecommendationChanges(context, id, {
      ...fields,
      status: 'pending',
      created_by: context.employee.id,
      answered_at: null,
      answered_by_client_id: null,
      answer_recorded_by: null,
    });
    auditRecommendation(context, 'created', { ...fields, id });
  } else if (!isEqual(offer, recommendation.offer)) {
    context.warnings.push({ code: 'finding_already_recommended', details: { name: check.name } });
  }
  return id;
}
