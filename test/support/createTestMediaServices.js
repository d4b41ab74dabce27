import { randomUUID } from 'node:crypto';
import { createMemoryScratchFiles } from '../../dev/preview/memoryScratchFiles';
import { createFakeDeviceFileStore } from './fakeDeviceFileStore';
import { fakeFileSystem } from './fakeFileSystem';
import { createTestAudioContextFactory } from './testAudioContextFactory';

function createCacheUri(bytes) {
  const uri = `file:///cache/${randomUUID()}`;
  fakeFileSystem.bytesByUri.set(uri, bytes);
  return uri;
}

export function createTestMediaServices(network) {
  return {
    deviceFileStore: createFakeDeviceFileStore(network),
    scratchFiles: createMemoryScratchFiles(createCacheUri),
    audioContextFactory: createTestAudioContextFactory(),
  };
}
