import { act, renderAsync, screen } from '@testing-library/react-native';
import App from '../../App';
import NativeRichTextInput from '../../src/services/device/NativeRichTextInput';
import { inactivePushGateway } from '../../src/services/device/pushGateway';
import { createTestMediaServices } from './createTestMediaServices';
import { createFakeBilling } from './fakeBilling';
import { receiveLink } from './fakeLinking';
import { createFakeNetwork } from './fakeNetwork';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';

const APP_URL_PREFIX = 'roomtone://';

function createMemoryTokenStore(initialCredentials) {
  let credentials = initialCredentials;
  return {
    readCredentials: async () => credentials,
    async writeCredentials(nextCredentials) {
      credentials = nextCredentials;
    },
    async deleteCredentials() {
      credentials = null;
    },
  };
}

/** A phone whose storage outlives a launch. It is signed in as `user`, when one is given. */
export function createDevice(user, serviceOverrides) {
  const network = createFakeNetwork();
  const baseServices = {
    apiUrl: process.env.TEST_API_URL,
    appUrlPrefix: APP_URL_PREFIX,
    deviceName: 'Test phone',
    fetch: network.fetch,
    networkMonitor: network,
    keyValueStore: createMemoryKeyValueStore(),
    tokenStore: createMemoryTokenStore(user?.credentials ?? null),
    pushGateway: inactivePushGateway,
    RichTextInput: NativeRichTextInput,
    ...createTestMediaServices(network),
    ...serviceOverrides,
  };
  const services = { billing: createFakeBilling(baseServices), ...baseServices };

  return {
    services,
    network,
    /** Renders the app, opened at the deep link `path` when one is given. */
    async launchApp(path) {
      receiveLink(path ? APP_URL_PREFIX + path.slice(1) : null);
      await renderAsync(<App services={services} />);
    },
    quitApp: () => screen.unmountAsync(),
    setIsOnline: (isOnline) => act(async () => network.setIsOnline(isOnline)),
  };
}

/** Launches the app on a new device and returns the device. */
export async function launchApp(user, path) {
  const device = createDevice(user);
  await device.launchApp(path);
  return device;
}
