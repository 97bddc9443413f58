import { noop } from 'es-toolkit';
import { createContext } from 'react';

interface ScreenFooter {
  /** The height that the footer covers above the open keyboard. */
  footerHeight: number;
  /** The footer stays beneath the keyboard during a search, which leaves room for the results. */
  setIsSearching: (isSearching: boolean) => void;
}

export const ScreenFooterContext = createContext<ScreenFooter>({
  footerHeight: 0,
  setIsSearching: noop,
});
