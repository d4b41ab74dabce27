import { configure } from '@testing-library/react-native';

// Screens wait for a real server, which shares the machine with the other test workers.
configure({ asyncUtilTimeout: 20_000 });

// Responses and change events arrive at any moment, so React cannot expect each inside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => jest.useRealTimers());
