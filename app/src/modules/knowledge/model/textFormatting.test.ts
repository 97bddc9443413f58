import { toggleInlineFormat, toggleLineFormat } from './textFormatting';

/** Square brackets mark the selection. */
function parseSelection(markedText: string) {
  return {
    text: markedText.replace(/[[\]]/g, ''),
    selection: { start: markedText.indexOf('['), end: markedText.indexOf(']') - 1 },
  };
}

function markSelection({ text, selection: { start, end } }) {
  return `${text.slice(0, start)}[${text.slice(start, end)}]${text.slice(end)}`;
}

describe('toggleInlineFormat', () => {
  it.each([
    ['wraps the selection', 'не [выше] 5', 'не [**выше**] 5'],
    ['keeps selected spaces outside the markers', 'не [выше ]5', 'не [**выше** ]5'],
    ['wraps the word at the caret', 'не вы[]ше 5', 'не [**выше**] 5'],
    ['inserts a placeholder outside a word', 'не []', 'не **[текст]**'],
    ['removes selected markers', 'не [**выше**] 5', 'не [выше] 5'],
    ['removes the markers around the selection', 'не **[выше]** 5', 'не [выше] 5'],
    ['wraps each list item separately', '[- ключ\n- щуп]', '[- **ключ**\n- **щуп**]'],
  ])('%s', (_description, input, expected) => {
    expect(markSelection(toggleInlineFormat(parseSelection(input), 'bold'))).toBe(expected);
  });
});

describe('toggleLineFormat', () => {
  it.each([
    ['starts a list in an empty text', '[]', '1. []'],
    ['numbers each selected line', 'кл[юч\nщу]п', '1. ключ\n2. щуп[]'],
    ['replaces another prefix', '- ключ[]', '1. ключ[]'],
    ['removes its own prefix', '1. ключ[]', 'ключ[]'],
    ['separates the next plain line from the list', 'ключ[]\nЗатем', '1. ключ[]\n\nЗатем'],
  ])('%s', (_description, input, expected) => {
    expect(markSelection(toggleLineFormat(parseSelection(input), 'numbers'))).toBe(expected);
  });
});
