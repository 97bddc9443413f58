import { marketingEndpoints } from '@domkrat/core/marketing/endpoints';
import { getOrganisation } from '../../database/organisationQueries';
import { defineListRoute, defineReadRoute, defineWriteRoute } from '../../http/defineRoute';
import { updateOrganisation } from '../organisations/updateOrganisation';
import { getCampaignDetail, listCampaigns } from './campaignQueries';
import { getTyreSelection, getWinbackSelection, listWinbackClients } from './clientQueries';
import { createCampaign } from './createCampaign';

export const winbackRoutes = [
  defineListRoute({
    ...marketingEndpoints.listWinbackClients,
    summary: 'List the clients without a visit for winback_days',
    permission: 'marketing.manage',
    list: (context, { query }) => listWinbackClients(context, query),
  }),

  defineReadRoute({
    ...marketingEndpoints.getWinbackSelection,
    summary: 'Get the ids of the listed clients who may be messaged',
    permission: 'marketing.manage',
    read: getWinbackSelection,
  }),

  defineReadRoute({
    ...marketingEndpoints.getTyreSelection,
    summary: 'Get the ids of the clients who store tyres of a season and may be messaged',
    permission: 'marketing.manage',
    read: (context, { query }) => getTyreSelection(context, query.season),
  }),

  defineWriteRoute({
    ...marketingEndpoints.saveWinbackSettings,
    summary: 'Change winback_days',
    permission: 'marketing.manage',
    write: (context, { body }) => updateOrganisation(context, body),
    read: ({ database }, orgId) => getOrganisation(database, orgId),
  }),

  defineWriteRoute({
    ...marketingEndpoints.createCampaign,
    summary: 'Send the win-back message or the tyre invitation to the selected clients',
    permission: 'marketing.manage',
    write: (context, { body }) => createCampaign(context, body.client_ids, body.template),
    read: getCampaignDetail,
  }),

  defineListRoute({
    ...marketingEndpoints.listCampaigns,
    summary: 'List campaigns with their progress, newest first',
    permission: 'marketing.manage',
    list: (context, { query }) => listCampaigns(context, query),
  }),

  defineReadRoute({
    ...marketingEndpoints.getCampaignDetail,
    summary: "Get a campaign's progress and the clients that it did not reach",
    permission: 'marketing.manage',
    read: (context, { params }) => getCampaignDetail(context, params.id),
  }),
];
