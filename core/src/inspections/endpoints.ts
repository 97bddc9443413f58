import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import { deletionSchema } from '../orders/inputSchemas';
import { recommendationSchema } from '../recommendations/schemas';
import {
  addCheckPhotosSchema,
  checkSelectionSchema,
  inspectionSchema,
  inspectionSummarySchema,
  recommendFindingSchema,
  startInspectionSchema,
  updateCheckSchema,
} from './schemas';
import {
  createTemplateSchema,
  inspectionTemplateSchema,
  updateTemplateSchema,
} from './templateSchemas';

export const inspectionEndpoints = {
  createTemplate: {
    method: 'post',
    path: '/inspection-templates',
    envelope: 'write',
    body: createTemplateSchema,
    response: inspectionTemplateSchema,
  },
  updateTemplate: {
    method: 'patch',
    path: '/inspection-templates/:id',
    envelope: 'write',
    body: updateTemplateSchema,
    response: inspectionTemplateSchema,
  },
  startInspection: {
    method: 'post',
    path: '/inspections',
    envelope: 'write',
    body: startInspectionSchema,
    response: inspectionSchema,
  },
  getInspection: {
    method: 'get',
    path: '/inspections/:id',
    envelope: 'data',
    response: inspectionSchema,
  },
  removeInspection: {
    method: 'delete',
    path: '/inspections/:id',
    envelope: 'write',
    body: deletionSchema,
    response: inspectionSchema,
  },
  passRemainingChecks: {
    method: 'post',
    path: '/inspections/:id/pass-remaining',
    envelope: 'write',
    body: checkSelectionSchema,
    response: inspectionSchema,
  },
  undoRemainingPass: {
    method: 'post',
    path: '/inspections/:id/undo-pass-remaining',
    envelope: 'write',
    body: checkSelectionSchema,
    response: inspectionSchema,
  },
  listOrderInspections: {
    method: 'get',
    path: '/orders/:id/inspections',
    envelope: 'data',
    response: z.array(inspectionSummarySchema),
  },
  listVehicleInspections: {
    method: 'get',
    path: '/vehicles/:id/inspections',
    envelope: 'data',
    response: z.array(inspectionSummarySchema),
  },
  updateCheck: {
    method: 'patch',
    path: '/inspection-checks/:id',
    envelope: 'write',
    body: updateCheckSchema,
    response: inspectionSchema,
  },
  addCheckPhotos: {
    method: 'post',
    path: '/inspection-checks/:id/photos',
    envelope: 'write',
    body: addCheckPhotosSchema,
    response: inspectionSchema,
  },
  removeCheckPhoto: {
    method: 'delete',
    path: '/inspection-checks/:id/photos/:photo_id',
    envelope: 'write',
    body: deletionSchema,
    response: inspectionSummarySchema,
  },
  recommendFinding: {
    method: 'post',
    path: '/inspection-checks/:id/recommendation',
    envelope: 'write',
    body: recommendFindingSchema,
    response: recommendationSchema,
  },
} as const satisfies Endpoints;
