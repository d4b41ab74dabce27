import { configure } from '@testing-library/react-native';

// Screens wait for a real server, which shares the machine with the other test workers.
configure({ asyncUtilTimeout: 20_000 });

// React captures a stack for every element, which is slow at Jest's depth of 100.
Error.stackTraceLimit = 8;

// Responses and change events arrive at any moment, so React cannot expect each inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => jest.useRealTimers());
