import { Lexer, type MarkedToken, type Token } from 'marked';

const LINK_SCHEME_PATTERN = /^(https?|tel|mailto):/i;

/** No extension is registered, so the lexer produces only its built-in tokens. */
export function narrowTokens(tokens: Token[] = []): MarkedToken[] {
  return tokens as MarkedToken[];
}

/** Every line break is kept, as an author who does not know Markdown expects. */
export function parseMarkdown(markdown: string): MarkedToken[] {
  return narrowTokens(Lexer.lex(markdown, { gfm: true, breaks: true }));
}

export function isOpenableLink(href: string): boolean {
  return LINK_SCHEME_PATTERN.test(href);
}

function getPlainText(token: MarkedToken): string {
  if (token.type === 'list') {
    return token.items.map((item) => getPlainText(item).trim().replace(/[.;]$/, '')).join(' · ');
  }
  if ('tokens' in token && token.tokens) {
    return narrowTokens(token.tokens).map(getPlainText).join('');
  }
  return 'text' in token ? token.text : ' ';
}

/** Returns the first block that is not a heading, without its formatting. */
export function getExcerpt(markdown: string): string {
  const blockTexts = parseMarkdown(markdown)
    .filter((token) => token.type !== 'heading')
    .map((token) => getPlainText(token).trim());

  return blockTexts.find((text) => text !== '') ?? '';
}
