import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 60_000 });

// React's development build captures a stack trace and reads the clock for every element. Jest
// raises the limit to 100 frames, and the preset's mock of `performance.now` records each call.
Error.stackTraceLimit = 10;
performance.now = Date.now;

// An unused query is collected after 5 minutes, and that timer would keep the worker running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

// The server's responses update React at any time, so no `act` call can enclose them.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
