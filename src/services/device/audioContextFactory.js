import { TurboModuleRegistry } from 'react-native';
import { SAMPLE_RATE } from '../../constants/mixing';

/**
 * @typedef {{ context: BaseAudioContext, GainNode: typeof GainNode }} AudioOutput
 *
 * @typedef {object} AudioContextFactory Everything is stereo, at SAMPLE_RATE.
 * @property {() => boolean} isAvailable False in Expo Go, which lacks the native module.
 * @property {() => AudioOutput & { waitForRender: () => Promise<void> }} createOutput
 * @property {(frameCount: number) => AudioOutput} createOfflineOutput
 * @property {(uri: string) => Promise<AudioBuffer>} decodeFile
 */

const RENDER_POLL_INTERVAL_MS = 5;

/** Resolves once the audio thread has taken the commands sent so far, or has stopped. */
async function waitForRender(context) {
  const startTime = context.currentTime;
  while (context.state === 'running' && context.currentTime === startTime) {
    await new Promise((resolve) => setTimeout(resolve, RENDER_POLL_INTERVAL_MS));
  }
}

function loadLibrary() {
  // Required on first use, because the import throws where the native module is missing.
  const library = require('react-native-audio-api');
  // audio/audioMode.js owns the iOS audio session.
  library.AudioManager.disableSessionManagement();
  return library;
}

/** @type {AudioContextFactory} */
export const nativeAudioContextFactory = {
  isAvailable: () => Boolean(TurboModuleRegistry.get('AudioAPIModule')),

  createOutput() {
    const { AudioContext, GainNode } = loadLibrary();
    const context = new AudioContext({ sampleRate: SAMPLE_RATE });
    return { context, GainNode, waitForRender: () => waitForRender(context) };
  },

  createOfflineOutput(frameCount) {
    const { OfflineAudioContext, GainNode } = loadLibrary();
    return { context: new OfflineAudioContext(2, frameCount, SAMPLE_RATE), GainNode };
  },

  decodeFile: (uri) => loadLibrary().decodeAudioData(uri, SAMPLE_RATE),
};
