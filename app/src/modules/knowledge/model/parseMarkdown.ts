import {
  Lexer,
  Tokenizer,
  type MarkedToken,
  type Token,
  type Tokens,
  type TokensList,
} from 'marked';

const LINK_SCHEME_PATTERN = /^(https?|tel|mailto):/i;
const ALPHANUMERIC_PATTERN = /[\p{L}\d]/u;
const MAX_NESTING_DEPTH = 16;

/** Keeps technical notation as typed: `М12*1.5` is a size and `~0.5` is an approximate value. */
class NotationTokenizer extends Tokenizer {
  override emStrong(
    source: string,
    maskedSource: string,
    previousCharacter = '',
  ): Tokens.Em | Tokens.Strong | undefined {
    const token = super.emStrong(source, maskedSource, previousCharacter);
    if (token?.type !== 'em') {
      return token;
    }

    const adjacentCharacters = previousCharacter + source.charAt(token.raw.length);
    return ALPHANUMERIC_PATTERN.test(adjacentCharacters) ? undefined : token;
  }

  override del(
    source: string,
    maskedSource: string,
    previousCharacter?: string,
  ): Tokens.Del | undefined {
    return source.startsWith('~~') ? super.del(source, maskedSource, previousCharacter) : undefined;
  }
}

/** The lexer and the views recurse into nested quotes, lists and emphasis. */
class DepthLimitedLexer extends Lexer {
  private depth = 0;

  private runNested(readTokens: () => Token[]): Token[] {
    this.depth += 1;
    if (this.depth > MAX_NESTING_DEPTH) {
      throw new RangeError(`Nesting depth exceeds ${MAX_NESTING_DEPTH}`);
    }

    const tokens = readTokens();
    this.depth -= 1;
    return tokens;
  }

  override blockTokens(source: string, tokens?: Token[], isClipped?: boolean): TokensList {
    return this.runNested(() => super.blockTokens(source, tokens, isClipped)) as TokensList;
  }

  override inlineTokens(source: string, tokens?: Token[]): Token[] {
    return this.runNested(() => super.inlineTokens(source, tokens));
  }
}

/** No extension is registered, so the lexer produces only its built-in tokens. */
export function narrowTokens(tokens: Token[] = []): MarkedToken[] {
  return tokens as MarkedToken[];
}

/**
 * Every line break is kept, as an author who does not know Markdown expects. Text that is nested
 * too deeply becomes one plain paragraph.
 */
export function parseMarkdown(markdown: string): MarkedToken[] {
  try {
    const options = { gfm: true, breaks: true, tokenizer: new NotationTokenizer() };
    return narrowTokens(new DepthLimitedLexer(options).lex(markdown));
  } catch {
    const content = { raw: markdown, text: markdown };
    return [{ type: 'paragraph', ...content, tokens: [{ type: 'text', ...content }] }];
  }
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
