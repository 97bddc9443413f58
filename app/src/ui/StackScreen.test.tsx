import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SearchField } from './fields/SearchField';
import { FormScrollView } from './FormScrollView';
import { StackScreen } from './StackScreen';
import { Text } from './Text';
import { VirtualList } from './VirtualList';

jest.mock('./SyncStatusStrip', () => ({ SyncStatusStrip: () => null }));
jest.mock('./useRefreshControl', () => ({ useRefreshControl: () => undefined }));

const searchField = <SearchField placeholder="Поиск" value="" onChange={noop} />;

function ScreenWithFooter({ children }) {
  return (
    <NavigationContainer>
      <StackScreen title="Заказ" footer={<Text>Готово</Text>}>
        {children}
      </StackScreen>
    </NavigationContainer>
  );
}

function isFooterAboveKeyboard() {
  return screen.root.find(({ props }) => 'offset' in props).props.enabled;
}

beforeEach(() => {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((selectValue) => selectValue({ isVisible: true, height: 290 }));
});

describe('StackScreen with the keyboard open', () => {
  it('ends a list with the height of the keyboard', async () => {
    render(<VirtualList rows={[{ id: '1' }]} renderRow={() => <Text>Фильтр</Text>} />, {
      wrapper: ScreenWithFooter,
    });

    expect(await screen.findByTestId('keyboard-spacer')).toHaveStyle({ height: 290 });
  });

  it('leaves the footer beneath the keyboard during a search', () => {
    render(searchField, { wrapper: ScreenWithFooter });

    fireEvent(screen.getByLabelText('Поиск'), 'focus');

    expect(isFooterAboveKeyboard()).toBe(false);
  });

  it('raises the footer when the focused search field unmounts', () => {
    render(searchField, { wrapper: ScreenWithFooter });
    fireEvent(screen.getByLabelText('Поиск'), 'focus');

    screen.rerender(<Text>Toyota Camry</Text>);

    expect(isFooterAboveKeyboard()).toBe(true);
  });

  it("offsets a form's focused field by the measured footer", () => {
    render(<FormScrollView testID="form" />, { wrapper: ScreenWithFooter });

    fireEvent(screen.getByText('Готово'), 'layout', { nativeEvent: { layout: { height: 136 } } });

    expect(screen.getByTestId('form')).toHaveProp('bottomOffset', 200);
  });
});
