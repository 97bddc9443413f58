import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 60_000 });

// The server's responses update React at any time, so no `act` call can enclose them.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
