import { SAMPLE_RATE } from '../../src/constants/mixing';
import { createGraphRecorder } from './audioGraphRecorder';
import { fakeFileSystem } from './fakeFileSystem';
import { copyAudioBuffer, loadWebAudio, renderAudioGraph } from './renderAudioGraph';

/** An AudioContextFactory whose live contexts have a clock that only a test advances. */
export function createTestAudioContextFactory() {
  const liveRecorders = [];
  return {
    /** The graph recorder of each playback so far. */
    liveRecorders,
    isAvailable: () => true,

    createOutput() {
      liveRecorders.push(createGraphRecorder());
      return liveRecorders.at(-1).audio;
    },

    createOfflineOutput(frameCount) {
      const recorder = createGraphRecorder();
      const startRendering = () => renderAudioGraph(recorder, frameCount);
      return { ...recorder.audio, context: { ...recorder.audio.context, startRendering } };
    },

    async decodeFile(uri) {
      const context = new (loadWebAudio().OfflineAudioContext)(2, 1, SAMPLE_RATE);
      const bytes = fakeFileSystem.bytesByUri.get(uri);
      const arrayBuffer = new ArrayBuffer(bytes.length);
      new Uint8Array(arrayBuffer).set(bytes);
      return copyAudioBuffer(await context.decodeAudioData(arrayBuffer));
    },
  };
}
