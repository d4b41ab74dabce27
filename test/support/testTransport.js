import { createTransport } from '../../src/services/mixing/transport';
import { convertToFrames } from './signals';
import { createTestAudioContextFactory } from './testAudioContextFactory';

const STEP_SECONDS = 0.05;

/** A transport on the test context. It needs Jest's fake timers. */
export function createTestTransport(initialInputs, { prepareOutput = async () => {} } = {}) {
  const audioContextFactory = createTestAudioContextFactory();
  const { liveRecorders } = audioContextFactory;
  let inputs = { loop: null, isMetronomeOn: false, ...initialInputs };
  const transport = createTransport({
    audioContextFactory,
    prepareOutput,
    getInputs: () => inputs,
    onError(error) {
      throw error;
    },
  });

  return {
    transport,
    liveRecorders,
    getContent: () => inputs.content,

    applyEdit(editContent, ...editArguments) {
      inputs = { ...inputs, content: editContent(inputs.content, ...editArguments) };
      transport.refreshInputs();
    },

    /** Advances the audio clock, and unless `isStalled` the JavaScript timers too. */
    advanceSeconds(seconds, { isStalled } = {}) {
      for (let stepIndex = 0; stepIndex < Math.round(seconds / STEP_SECONDS); stepIndex += 1) {
        liveRecorders.at(-1).advanceClock(convertToFrames(STEP_SECONDS));
        jest.advanceTimersByTime(isStalled ? 0 : STEP_SECONDS * 1000);
      }
    },
  };
}
