import { pageQuerySchema } from '@domkrat/core/api/envelope';
import {
  campaignDetailSchema,
  campaignSchema,
  createCampaignSchema,
  winbackClientSchema,
  winbackSelectionSchema,
  winbackSettingsSchema,
} from '@domkrat/core/marketing/winbackSchemas';
import { defineListRoute, defineReadRoute, defineWriteRoute } from '../../../http/defineRoute';
import { getOrganisation } from '../../../database/organisationQueries';
import { updateOrganisation } from '../../organisations/updateOrganisation';
import { getCampaignDetail, listCampaigns } from './campaignQueries';
import { getWinbackSelection, listWinbackClients } from './clientQueries';
import { createCampaign } from './createCampaign';

export const winbackRoutes = [
  defineListRoute({
    path: '/winback/clients',
    summary: 'List the clients without a visit for winback_days',
    permission: 'marketing.manage',
    query: pageQuerySchema,
    response: winbackClientSchema,
    list: (context, { query }) => listWinbackClients(context, query),
  }),

  defineReadRoute({
    path: '/winback/selection',
    summary: 'Get the ids of the listed clients who may be messaged',
    permission: 'marketing.manage',
    response: winbackSelectionSchema,
    read: getWinbackSelection,
  }),

  defineWriteRoute({
    method: 'put',
    path: '/winback/settings',
    summary: 'Change winback_days',
    permission: 'marketing.manage',
    body: winbackSettingsSchema,
    response: winbackSettingsSchema,
    write: (context, { body }) => updateOrganisation(context, body),
    read: ({ database }, orgId) => getOrganisation(database, orgId),
  }),

  defineWriteRoute({
    method: 'post',
    path: '/winback/campaigns',
    summary: 'Send the win-back message to the selected clients',
    permission: 'marketing.manage',
    body: createCampaignSchema,
    response: campaignDetailSchema,
    write: (context, { body }) => createCampaign(context, body.client_ids),
    read: getCampaignDetail,
  }),

  defineListRoute({
    path: '/winback/campaigns',
    summary: 'List campaigns with their progress, newest first',
    permission: 'marketing.manage',
    query: pageQuerySchema,
    response: campaignSchema,
    list: (context, { query }) => listCampaigns(context, query),
  }),

  defineReadRoute({
    path: '/winback/campaigns/:id',
    summary: "Get a campaign's progress and the clients that it did not reach",
    permission: 'marketing.manage',
    response: campaignDetailSchema,
    read: (context, { params }) => getCampaignDetail(context, params.id),
  }),
];
