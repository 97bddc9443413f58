import { render, screen, userEvent } from '@testing-library/react-native';
import { DeviceContext } from '../../../../device/DeviceContext';
import { MarkdownView } from './MarkdownView';

function renderMarkdown(markdown: string) {
  const openUrl = jest.fn().mockResolvedValue(undefined);
  render(
    <DeviceContext value={{ openUrl }}>
      <MarkdownView markdown={markdown} />
    </DeviceContext>,
  );
  return { openUrl };
}

describe('MarkdownView', () => {
  it.each([
    ['a paragraph', 'не **выше** 5'],
    ['a nested list', '1. Ключ\n   - не **выше** 5'],
    ['a task list', '- [x] не **выше** 5'],
    ['a callout', '> не **выше** 5'],
    ['a table', '| Момент |\n|---|\n| не **выше** 5 |'],
  ])('renders bold text in %s', (_description, markdown) => {
    renderMarkdown(markdown);

    expect(screen.getByText('выше')).toHaveStyle({ fontWeight: '700' });
  });

  it.each(['М12*1.5 и М14*1.5', '5*114.3 и 4*100', '~0.5~0.7', 'ABS_FL и ABS_FR', '2*(3+4)*5'])(
    'shows %s as typed',
    (markdown) => {
      renderMarkdown(markdown);

      expect(screen.getByText(markdown)).toBeOnTheScreen();
    },
  );

  it.each(['не *выше* 5', 'не _выше_ 5'])('renders italic text in %s', (markdown) => {
    renderMarkdown(markdown);

    expect(screen.getByText('выше')).toHaveStyle({ fontStyle: 'italic' });
  });

  it('shows HTML and special characters as typed', () => {
    renderMarkdown('Зазор < 2 мм & <b>"люфт"</b>');

    expect(screen.getByText('Зазор < 2 мм & <b>"люфт"</b>')).toBeOnTheScreen();
  });

  it.each([
    ['quotes', '>'.repeat(10_000)],
    ['lists', `${'1. '.repeat(3000)}ключ`],
    ['emphasis', `${'*'.repeat(200)}ключ${'*'.repeat(200)}`],
  ])('shows deeply nested %s as typed', (_description, markdown) => {
    renderMarkdown(markdown);

    expect(screen.getByText(markdown)).toBeOnTheScreen();
  });

  it('opens a web link', async () => {
    const { openUrl } = renderMarkdown('[Каталог](https://example.ru)');

    await userEvent.press(screen.getByRole('link'));

    expect(openUrl).toHaveBeenCalledWith('https://example.ru');
  });

  it('renders a link with another scheme as plain text', () => {
    renderMarkdown('[Заказ](domkrat://new-order)');

    expect(screen.queryByRole('link')).toBeNull();
  });
});
