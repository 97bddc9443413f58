import type { Html } from '@domkrat/core/common/html';
import type { Response } from 'express';
import { CONTENT_SECURITY_POLICY } from './views/document';

export function sendPage(response: Response, status: number, page: Html): void {
  response
    .status(status)
    .set({ 'Content-Security-Policy': CONTENT_SECURITY_POLICY, 'X-Robots-Tag': 'noindex' })
    .send(page.markup);
}
