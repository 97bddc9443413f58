export interface TextSelection {
  start: number;
  end: number;
}

export interface EditorText {
  text: string;
  selection: TextSelection;
}

export type InlineFormat = 'bold' | 'italic';
export type LineFormat = 'heading' | 'bullets' | 'numbers' | 'callout';

const INLINE_MARKERS: Record<InlineFormat, string> = { bold: '**', italic: '_' };
const INLINE_PLACEHOLDER = 'текст';
const WORD_CHARACTER_PATTERN = /[0-9a-zа-яё]/i;

const LINE_PREFIXES: Record<LineFormat, { pattern: RegExp; build: (index: number) => string }> = {
  heading: { pattern: /^#+ /, build: () => '## ' },
  bullets: { pattern: /^[-*] /, build: () => '- ' },
  numbers: { pattern: /^\d+\. /, build: (index) => `${index + 1}. ` },
  callout: { pattern: /^> /, build: () => '> ' },
};
const LINE_PREFIX_PATTERN = /^(#+|[-*>]|\d+\.) /;

/** Replaces `range` and selects the replacement. */
function replaceRange(text: string, range: TextSelection, replacement: string): EditorText {
  return {
    text: text.slice(0, range.start) + replacement + text.slice(range.end),
    selection: { start: range.start, end: range.start + replacement.length },
  };
}

function expandSelection(
  { text, selection }: EditorText,
  isIncluded: (character: string) => boolean,
): TextSelection {
  let { start, end } = selection;
  while (start > 0 && isIncluded(text.charAt(start - 1))) start--;
  while (end < text.length && isIncluded(text.charAt(end))) end++;

  return { start, end };
}

/** A marker beside a space or before a list prefix is not formatting, so both stay outside it. */
function toggleMarker(line: string, marker: string): string {
  const content = line.replace(LINE_PREFIX_PATTERN, '').trim();
  if (content === '') return line;

  const isWrapped = content.startsWith(marker) && content.endsWith(marker);
  const replacement = isWrapped
    ? content.slice(marker.length, -marker.length)
    : marker + content + marker;
  const start = line.lastIndexOf(content);

  return replaceRange(line, { start, end: start + content.length }, replacement).text;
}

/** Without a selection it formats the word at the caret, or inserts a selected placeholder. */
export function toggleInlineFormat(editorText: EditorText, format: InlineFormat): EditorText {
  const { text, selection } = editorText;
  const marker = INLINE_MARKERS[format];
  const { start, end } =
    selection.start === selection.end
      ? expandSelection(editorText, (character) => WORD_CHARACTER_PATTERN.test(character))
      : selection;

  if (start === end) {
    const placeholderStart = start + marker.length;
    return {
      text: replaceRange(text, selection, marker + INLINE_PLACEHOLDER + marker).text,
      selection: { start: placeholderStart, end: placeholderStart + INLINE_PLACEHOLDER.length },
    };
  }

  const isBetweenMarkers = text.endsWith(marker, start) && text.startsWith(marker, end);
  const margin = isBetweenMarkers ? marker.length : 0;
  const range = { start: start - margin, end: end + margin };
  const lines = text.slice(range.start, range.end).split('\n');

  return replaceRange(text, range, lines.map((line) => toggleMarker(line, marker)).join('\n'));
}

/** Formats each line that the selection touches and moves the caret to the end of the last. */
export function toggleLineFormat(editorText: EditorText, format: LineFormat): EditorText {
  const { pattern, build } = LINE_PREFIXES[format];
  const range = expandSelection(editorText, (character) => character !== '\n');
  const lines = editorText.text.slice(range.start, range.end).split(/\n+/);
  const isFormatted = lines.every((line) => pattern.test(line));

  const replacement = lines
    .map((line) => line.replace(LINE_PREFIX_PATTERN, ''))
    .map((line, index) => (isFormatted ? line : build(index) + line))
    .join('\n');

  // Markdown makes a plain line that directly follows a list item or a callout a part of it.
  const [, nextLine = ''] = editorText.text.slice(range.end).split('\n');
  const needsBlankLine = !isFormatted && nextLine !== '' && !LINE_PREFIX_PATTERN.test(nextLine);
  const caretIndex = range.start + replacement.length;

  return {
    text: replaceRange(editorText.text, range, replacement + (needsBlankLine ? '\n' : '')).text,
    selection: { start: caretIndex, end: caretIndex },
  };
}
