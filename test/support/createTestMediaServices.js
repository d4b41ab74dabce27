import { createFakeDeviceFileStore } from './fakeDeviceFileStore';

export function createTestMediaServices(network) {
  return { deviceFileStore: createFakeDeviceFileStore(network) };
}
