import { browserAudioContextFactory } from './preview/browserAudioContextFactory';
import { createBrowserFileStore } from './preview/browserFileStore';
import { createMemoryScratchFiles } from './preview/memoryScratchFiles';

export function createDevMediaServices({ isPreview }) {
  if (!isPreview) {
    return {};
  }
  return {
    deviceFileStore: createBrowserFileStore(),
    scratchFiles: createMemoryScratchFiles((bytes) => URL.createObjectURL(new Blob([bytes]))),
    audioContextFactory: browserAudioContextFactory,
  };
}
