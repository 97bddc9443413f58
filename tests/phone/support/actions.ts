import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

export async function pressText(text: string | RegExp) {
  fireEvent.press(await screen.findByText(text));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Delivers a link to the running app, as a widget or a shortcut does. */
export function openLink(linkPath: string) {
  const listeners = jest
    .mocked(Linking.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener({ url: `domkrat://${linkPath}` })));
}

/** Gives a size to every view that waits for one. The test renderer computes no layout. */
export function reportLayouts() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 360, height: 600 } };
  const views = screen.UNSAFE_root.findAll((node) => node.type === 'View' && node.props.onLayout);
  act(() => views.forEach((view) => view.props.onLayout({ nativeEvent })));
}

/** A phone cannot render a string outside Text, although a browser can. */
export function listStringsOutsideText() {
  function listStrings(node) {
    if (typeof node === 'string') return [node];
    return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStrings);
  }

  return [screen.toJSON()].flat().flatMap(listStrings);
}
