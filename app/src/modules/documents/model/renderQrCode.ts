import { html, type Html } from '@domkrat/core/common/html';
import { create as createQrCode } from 'qrcode';

export function renderQrCode(text: string): Html {
  const { size, data } = createQrCode(text).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );

  return html`<svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges">
    <path d="${squares.join('')}" />
  </svg>`;
}
