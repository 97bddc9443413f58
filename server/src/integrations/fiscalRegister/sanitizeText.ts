import { deburr } from 'es-toolkit';

/** Reduces `text` to characters of CP866, the encoding of the fiscal storage. */
export function sanitizeText(text: string, maxLength: number): string {
  return text
    .normalize('NFC')
    .replace(/[«»“”„]/g, '"')
    .replace(/[‘’]/g, "'")
    .replace(/[‐‑–—−]/g, '-')
    .replace(/×/g, 'x')
    .replace(/…/g, '...')
    .replace(/₽/g, 'руб.')
    .replace(/\p{Script=Latin}+/gu, deburr)
    .replace(/[^ -~А-яЁё№°]+/g, ' ')
    .replace(/ +/g, ' ')
    .trim()
    .slice(0, maxLength)
    .trimEnd();
}
