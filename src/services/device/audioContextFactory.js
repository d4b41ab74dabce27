import { TurboModuleRegistry } from 'react-native';
import { SAMPLE_RATE } from '../../constants/mixing';

/**
 * @typedef {{ context: BaseAudioContext, GainNode: typeof GainNode }} AudioOutput
 *
 * @typedef {object} AudioContextFactory Everything is stereo, at SAMPLE_RATE.
 * @property {() => boolean} isAvailable False in Expo Go, which lacks the native module.
 * @property {() => AudioOutput} createOutput
 * @property {(frameCount: number) => AudioOutput} createOfflineOutput
 * @property {(uri: string) => Promise<AudioBuffer>} decodeFile
 */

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
    return { context: new AudioContext({ sampleRate: SAMPLE_RATE }), GainNode };
  },

  createOfflineOutput(frameCount) {
    const { OfflineAudioContext, GainNode } = loadLibrary();
    return { context: new OfflineAudioContext(2, frameCount, SAMPLE_RATE), GainNode };
  },

  decodeFile: (uri) => loadLibrary().decodeAudioData(uri, SAMPLE_RATE),
};
