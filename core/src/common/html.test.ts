import { describe, expect, it } from 'vitest';
import { html } from './html';

describe('html', () => {
  it('escapes an interpolated string once in a nested template', () => {
    const inner = html`<i>${'<b> & ₽'}</i>`;

    expect(html`<p>${inner}</p>`.markup).toBe('<p><i>&lt;b&gt; &amp; ₽</i></p>');
  });
});
