import { createHash } from 'node:crypto';
import { html, type Html } from '@domkrat/core/common/html';
import { FORM_STYLES } from '../booking/formStyles';
import { PAGE_STYLES } from './styles';

function renderStyleElement(styles: string): Html {
  return { markup: `<style>${styles}</style>` };
}

function buildHashSource(styles: string): string {
  return `'sha256-${createHash('sha256').update(styles).digest('base64')}'`;
}

/** Omits `upgrade-insecure-requests`, which would break photos and forms over plain HTTP. */
export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src ${[PAGE_STYLES, FORM_STYLES].map(buildHashSource).join(' ')}`,
  "img-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** `additionalStyles` apply only when `CONTENT_SECURITY_POLICY` holds their hash. */
export function renderDocument(
  title: string,
  header: Html,
  content: Html,
  additionalStyles?: string,
): Html {
  return html`<!doctype html>
    <html lang="ru">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#022f33" />
        <title>${title}</title>
        ${renderStyleElement(PAGE_STYLES)}
        ${additionalStyles && renderStyleElement(additionalStyles)}
      </head>
      <body>
        <header><div class="content">${header}</div></header>
        <main class="content">${content}</main>
      </body>
    </html>`;
}

/** The same for an expired and an unknown token, so that it reveals nothing about an order. */
export const EXPIRED_LINK_PAGE = renderDocument(
  'Ссылка больше не действует',
  html`<p class="detail">Страница заказа</p>
    <h1>Ссылка больше не действует</h1>`,
  html`<section class="card stack">
    <h2>Попросите в автосервисе новую</h2>
    <p>Срок действия ссылки ограничен, чтобы данные заказа не увидели посторонние.</p>
    <p class="detail">Если вы получили её недавно, проверьте, что адрес скопирован целиком.</p>
  </section>`,
);
