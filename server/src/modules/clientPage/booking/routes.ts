import { definePublicRoute } from '../../../http/defineRoute';
import { enforceLinkPostRate } from '../../../limits/enforceLinkPostRate';
import { runTenantWrite } from '../../../writes/runTenantWrite';
import { getAddressKey } from '../../auth/requesters';
import { findBookingPage } from '../../onlineBooking/bookingPage';
import { cancelByVisitor, findLinkedRequest } from '../../onlineBooking/visitorLinks';
import { sendPage } from '../sendPage';
import { renderConsentPage } from './consentPage';
import { draftSchema, MISSING_WORK_MESSAGE } from './formInput';
import { listSelectedWork, renderFormPage, renderWorkPage } from './formPage';
import { renderRequestPage, UNAVAILABLE_PAGE } from './requestPage';
import { submitForm } from './submitForm';

export const bookingPageRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/book/:token',
    summary: 'Render the online booking page, with the free times for the `work` parameters',
    envelope: 'none',
    async respond(services, { params, request, response }) {
      const page = await findBookingPage(services, params.token);
      if (!page) {
        sendPage(response, 404, UNAVAILABLE_PAGE);
        return;
      }

      // The other fields are not read, so a link cannot prefill contacts or the consent.
      const draft = draftSchema.parse({ work: request.query.work, intent: request.query.intent });
      if (listSelectedWork(page, draft).length > 0) {
        sendPage(response, 200, await renderFormPage(page, { draft }));
      } else {
        const errors = draft.intent === 'refresh' ? { work: [MISSING_WORK_MESSAGE] } : {};
        sendPage(response, 200, await renderWorkPage(page, { draft, errors }));
      }
    },
  }),

  definePublicRoute({
    method: 'post',
    path: '/book/:token',
    summary: 'Request a booking on the online booking page',
    envelope: 'none',
    bodyFormats: ['form'],
    async respond(services, { params, request, response }) {
      const page = await findBookingPage(services, params.token);
      if (!page) {
        sendPage(response, 404, UNAVAILABLE_PAGE);
        return;
      }

      const draft = draftSchema.parse(request.body ?? {});
      const outcome = await submitForm(page, draft, getAddressKey(request.ip ?? ''));
      if ('requestPath' in outcome) {
        response.redirect(303, outcome.requestPath);
      } else {
        sendPage(response, outcome.status, await renderFormPage(page, outcome.state));
      }
    },
  }),

  definePublicRoute({
    method: 'get',
    path: '/book/:token/consent',
    summary: 'Render the consent to the processing of personal data',
    envelope: 'none',
    async respond(services, { params, response }) {
      const page = await findBookingPage(services, params.token);

      if (page) {
        sendPage(response, 200, renderConsentPage(page.context.organisation));
      } else {
        sendPage(response, 404, UNAVAILABLE_PAGE);
      }
    },
  }),

  definePublicRoute({
    method: 'get',
    path: '/visit/:token',
    summary: "Render the status of a visitor's request",
    envelope: 'none',
    async respond(services, { params, response }) {
      const link = await findLinkedRequest(services, params.token);

      if (link) {
        sendPage(response, 200, await renderRequestPage(link));
      } else {
        sendPage(response, 404, UNAVAILABLE_PAGE);
      }
    },
  }),

  definePublicRoute({
    method: 'post',
    path: '/visit/:token/cancel',
    summary: "Cancel a visitor's request or booking",
    envelope: 'none',
    bodyFormats: ['form'],
    async respond(services, { params, response }) {
      const link = await findLinkedRequest(services, params.token);
      if (!link) {
        sendPage(response, 404, UNAVAILABLE_PAGE);
        return;
      }

      await enforceLinkPostRate(services, params.token);
      await runTenantWrite(services, link.booking.org_id, (context) =>
        cancelByVisitor(context, link.booking.id),
      );
      response.redirect(303, link.path);
    },
  }),
];
