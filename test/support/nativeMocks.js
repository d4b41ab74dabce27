import 'react-native-gesture-handler/jestSetup';
import './nativeMediaMocks';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native/Libraries/Modal/Modal', () => require('./FakeModal'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-linking', () => require('./fakeLinking').fakeLinking);

// FlashList mounts only what fits its measured size, and nothing has a size in Jest.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
  };
});

// The preset reports version 1000, on which @react-navigation/stack uses a deprecated API.
const { Platform, ReactNativeVersion } = require('react-native');
Platform.constants.reactNativeVersion = ReactNativeVersion;
