import { nativeAudioContextFactory } from './audioContextFactory';
import { deviceFileStore } from './deviceFileStore';
import { nativeScratchFiles } from './scratchFiles';

/** Creates the services for files and audio. */
export function createMediaServices() {
  return {
    deviceFileStore,
    scratchFiles: nativeScratchFiles,
    audioContextFactory: nativeAudioContextFactory,
  };
}
