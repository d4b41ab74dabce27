import { shallow } from 'zustand/shallow';
import { listClips } from '../../utils/mixing/mixContent';
import { getBarFrameCount, getBeatFrameCount } from '../../utils/mixing/units';
import { createMeters } from './meters';
import { createClickBuffer } from './metronome';
import { buildMixGraph } from './mixGraph';
import { createGain, getCurrentFrame, setParameter, startBuffer } from './nodes';
import { createSegmentScheduler } from './segmentScheduler';
import { readTrackBuffers } from './trackBuffers';

// The native library drops commands once 1,023 are waiting for its audio thread.
const TRACK_BATCH_SIZE = 4;

/**
 * @typedef {object} PlaybackInputs
 * @property {object} content The MixContent.
 * @property {Record<string, import('./pcmFiles').PcmSource>} sourcesByFileId
 * @property {{ startFrame: number, endFrame: number } | null} loop
 * @property {boolean} isMetronomeOn
 */

/** Everything that is rendered into a segment, as opposed to applied by the graph. */
function listSegmentInputs({ content, sourcesByFileId, loop }) {
  return [content.tempoBpm, content.beatsPerBar, sourcesByFileId, loop, ...listClips(content)];
}

/** Resolves to the `graph` and `meters` of a playback. It stops early when the context does. */
export async function buildLiveGraph(audio, { master, tracks }) {
  const meters = createMeters(audio);
  const options = { destination: audio.context.destination, createMeter: meters.createMeter };
  const graph = buildMixGraph(audio, { master, tracks: [] }, options);
  for (
    let count = 0;
    count < tracks.length && audio.context.state === 'running';
    count += TRACK_BATCH_SIZE
  ) {
    graph.applyContent({ master, tracks: tracks.slice(0, count + TRACK_BATCH_SIZE) });
    await audio.waitForRender();
  }
  return { graph, meters };
}

/**
 * Plays a mix through the result of buildLiveGraph. Closing the context ends it.
 *
 * @param {PlaybackInputs} initialInputs
 */
export function startPlayback(audio, initialInputs, { graph, meters, startFrame, hasCountIn }) {
  const { destination } = audio.context;
  let inputs = initialInputs;
  graph.applyContent(inputs.content);
  const metronome = createGain(audio);
  setParameter(audio, metronome.gain, Number(inputs.isMetronomeOn));
  metronome.connect(destination);

  function readBuffers(range) {
    const { content, sourcesByFileId } = inputs;
    return [
      ...readTrackBuffers(audio, { graph, tracks: content.tracks, sourcesByFileId }, range),
      { buffer: createClickBuffer(audio, content, range), destination: metronome },
    ];
  }
  const scheduler = createSegmentScheduler(audio, { readBuffers, getLoop: () => inputs.loop });

  function startAfterCountIn() {
    const frameCount = Math.round(getBarFrameCount(inputs.content));
    const range = { startFrame: startFrame - frameCount, frameCount };
    const buffer = createClickBuffer(audio, inputs.content, range);
    const contextFrame = scheduler.startAt(startFrame, frameCount);
    startBuffer(audio, { buffer, destination }, contextFrame - frameCount);
    return contextFrame;
  }
  const startContextFrame = hasCountIn ? startAfterCountIn() : scheduler.startAt(startFrame);
  const getFramesUntilStart = () => startContextFrame - getCurrentFrame(audio);

  return {
    meters,
    getFramesUntilStart,
    scheduleAhead: scheduler.scheduleAhead,
    getMixFrame: scheduler.getMixFrame,
    seekTo: (mixFrame) => scheduler.startAt(mixFrame),
    releaseBuffers: scheduler.clear,

    /** The number of count-in beats that have not ended. */
    getRemainingBeatCount() {
      const beatCount = Math.ceil(getFramesUntilStart() / getBeatFrameCount(inputs.content));
      return hasCountIn ? Math.max(0, Math.min(beatCount, inputs.content.beatsPerBar)) : 0;
    },

    applyInputs(nextInputs) {
      const areSegmentsStale = !shallow(listSegmentInputs(inputs), listSegmentInputs(nextInputs));
      inputs = nextInputs;
      graph.applyContent(inputs.content);
      setParameter(audio, metronome.gain, Number(inputs.isMetronomeOn));
      if (areSegmentsStale) {
        scheduler.discardUpcoming();
      }
    },
  };
}
