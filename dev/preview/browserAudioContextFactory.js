import { SAMPLE_RATE } from '../../src/constants/mixing';

const createOfflineContext = (frameCount) => new OfflineAudioContext(2, frameCount, SAMPLE_RATE);

/** The AudioContextFactory of the preview, on the browser's own Web Audio. */
export const browserAudioContextFactory = {
  isAvailable: () => true,
  createOutput: () => ({
    context: new AudioContext({ sampleRate: SAMPLE_RATE }),
    GainNode,
    async waitForRender() {},
  }),
  createOfflineOutput: (frameCount) => ({ context: createOfflineContext(frameCount), GainNode }),
  async decodeFile(uri) {
    const response = await fetch(uri);
    return createOfflineContext(1).decodeAudioData(await response.arrayBuffer());
  },
};
