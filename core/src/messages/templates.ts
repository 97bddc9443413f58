import { uniq } from 'es-toolkit';
import {
  PLACEHOLDER_TOKENS,
  TEMPLATE_NAMES,
  TEMPLATES,
  type Placeholder,
  type TemplateName,
} from './templateDefinitions';

export type PlaceholderValues = Partial<Record<Placeholder, string>>;

const TOKEN_PATTERN = /\{[^{}]*\}/g;
const COMMON_PLACEHOLDERS: Placeholder[] = ['client', 'shop', 'shop_phone', 'shop_address'];

export function listPlaceholders(template: TemplateName): Placeholder[] {
  return [...TEMPLATES[template].placeholders, ...COMMON_PLACEHOLDERS];
}

export function hasPlaceholder(text: string, placeholder: Placeholder): boolean {
  return text.toLowerCase().includes(PLACEHOLDER_TOKENS[placeholder]);
}

/** `template` can also be `reply`, or a name from a newer server. */
export function isAdvertisingTemplate(template: string): boolean {
  return TEMPLATE_NAMES.some((name) => name === template && TEMPLATES[name].isAdvertising);
}

export interface TemplateSettings {
  text: string;
  is_enabled: boolean;
}

/** A template that the organisation has never changed has no row and takes the defaults. */
export function getTemplateSettings(
  rows: readonly (TemplateSettings & { template: TemplateName })[],
  template: TemplateName,
): TemplateSettings {
  const defaults = { text: TEMPLATES[template].defaultText, is_enabled: true };
  return rows.find((row) => row.template === template) ?? defaults;
}

function listTokens(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? [];
}

function findPlaceholder(template: TemplateName, token: string): Placeholder | undefined {
  return listPlaceholders(template).find(
    (placeholder) => PLACEHOLDER_TOKENS[placeholder] === token.toLowerCase(),
  );
}

export function listUnknownTokens(template: TemplateName, text: string): string[] {
  return uniq(listTokens(text)).filter((token) => !findPlaceholder(template, token));
}

export function hasUnpairedBrace(text: string): boolean {
  return /[{}]/.test(text.replace(TOKEN_PATTERN, ''));
}

/** Replaces each placeholder of `template` in `text`. An unknown token stays as it is. */
export function renderTemplate(
  template: TemplateName,
  text: string,
  values: PlaceholderValues,
): string {
  return text.replace(TOKEN_PATTERN, (token) => {
    const placeholder = findPlaceholder(template, token);
    return placeholder ? (values[placeholder] ?? '') : token;
  });
}

/** Returns the values in the order of the default text, as WhatsApp's `{{1}}`, `{{2}}` and so on. */
export function listTemplateParameters(
  template: TemplateName,
  values: PlaceholderValues,
): string[] {
  return listTokens(TEMPLATES[template].defaultText).map((token) =>
    renderTemplate(template, token, values),
  );
}

/** Returns the body that Meta approves, with the variables that `listTemplateParameters` fills. */
export function buildWhatsAppBody(template: TemplateName): string {
  let variableNumber = 0;
  return TEMPLATES[template].defaultText.replace(TOKEN_PATTERN, () => `{{${++variableNumber}}}`);
}
