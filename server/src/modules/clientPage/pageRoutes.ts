import { z } from 'zod';
import type { TenantWriteContext } from '../../context';
import type { WorkOrderRow } from '../../database/schema/orders';
import { ForbiddenError, NotFoundError, RequestError } from '../../errors';
import { definePublicRoute } from '../../http/defineRoute';
import { parseValue } from '../../http/requestInput';
import type { Route } from '../../http/route';
import { enforceLinkPostRate } from '../../limits/enforceLinkPostRate';
import { runTenantWrite } from '../../writes/runTenantWrite';
import { sendMediaFile } from '../media/mediaStorage';
import { findLinkedOrder } from '../orderLinks/orderLinks';
import { listOrderRecommendations } from '../recommendations/queries';
import { saveReview } from '../reviews/saveReview';
import {
  answerFormSchema,
  consentFormSchema,
  reviewFormSchema,
  saveClientAnswer,
  saveClientConsent,
} from './formWrites';
import { listPageInspections, listUploadedPhotoIds, loadPageData } from './pageData';
import { sendPage } from './sendPage';
import { EXPIRED_LINK_PAGE } from './views/document';
import { renderOrderPage } from './views/orderPage';

const reviewDraftSchema = z.object({ text: z.string() });

interface FormDeclaration<Form> {
  /** The last segment of the path, and the id of the section that the browser returns to. */
  name: string;
  summary: string;
  schema: z.ZodType<Form>;
  /** True for a submission that needs a link with `acceptsFeedback`. */
  isFeedback?: (form: Form) => boolean;
  write: (context: TenantWriteContext, order: WorkOrderRow, form: Form) => Promise<unknown>;
}

/** A saved form redirects to the page. A refused one renders the page with the reason. */
function defineFormRoute<Form>({
  name,
  summary,
  schema,
  isFeedback,
  write,
}: FormDeclaration<Form>): Route {
  return definePublicRoute({
    method: 'post',
    path: `/o/:token/${name}` as const,
    summary,
    envelope: 'none',
    bodyFormats: ['form'],
    async respond(services, { params, request, response }) {
      const link = await findLinkedOrder(services, params.token);
      if (!link) {
        sendPage(response, 404, EXPIRED_LINK_PAGE);
        return;
      }

      try {
        await enforceLinkPostRate(services, params.token);
        const form = parseValue(schema, request.body, 'body');
        if (isFeedback?.(form) && !link.acceptsFeedback) {
          throw new ForbiddenError('link_feedback_denied', `The link does not accept form ${name}`);
        }

        await runTenantWrite(services, link.order.org_id, (context) =>
          write(context, link.order, form),
        );
        response.redirect(303, `${link.pagePath}#${name}`);
      } catch (error) {
        if (!(error instanceof RequestError)) {
          throw error;
        }

        const reviewText = reviewDraftSchema.safeParse(request.body).data?.text;
        const page = renderOrderPage(await loadPageData(link), { code: error.code, reviewText });
        sendPage(response, error.status, page);
      }
    },
  });
}

export const pageRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/o/:token',
    summary: "Render the order's client page",
    envelope: 'none',
    async respond(services, { params, response }) {
      const link = await findLinkedOrder(services, params.token);

      if (link) {
        sendPage(response, 200, renderOrderPage(await loadPageData(link)));
      } else {
        sendPage(response, 404, EXPIRED_LINK_PAGE);
      }
    },
  }),

  definePublicRoute({
    method: 'get',
    path: '/o/:token/photos/:photo_id',
    summary: "Download a photo of one of the order's recommendations or inspections",
    envelope: 'none',
    async respond(services, { params, response }) {
      const link = await findLinkedOrder(services, params.token);
      if (!link) {
        sendPage(response, 404, EXPIRED_LINK_PAGE);
        return;
      }

      const recommendations = await listOrderRecommendations(link.context, link.order.id);
      const inspections = await listPageInspections(link);
      const photoIds = await listUploadedPhotoIds(link.context, recommendations, inspections);
      if (!photoIds.includes(params.photo_id)) {
        throw new NotFoundError('Photo', params.photo_id);
      }

      await sendMediaFile(link.context, response, params.photo_id, 'content');
    },
  }),

  defineFormRoute({
    name: 'answer',
    summary: 'Approve or decline a recommendation on the client page',
    schema: answerFormSchema,
    write: saveClientAnswer,
  }),

  defineFormRoute({
    name: 'review',
    summary: 'Rate the order on the client page',
    schema: reviewFormSchema,
    isFeedback: () => true,
    write: (context, order, form) =>
      saveReview(context, { ...form, order_id: order.id, source: 'client_page' }),
  }),

  defineFormRoute({
    name: 'consent',
    summary: 'Give or withdraw the marketing consent on the client page',
    schema: consentFormSchema,
    // Advertising must stop on request, so any link accepts a withdrawal.
    isFeedback: ({ consent }) => consent === 'given',
    write: saveClientConsent,
  }),
];
