import { SAMPLE_RATE } from '../../constants/mixing';
import { createChannelSettings, listAudibleTracks } from '../../utils/mixing/mixContent';
import { buildMixGraph, getMixTailFrameCount } from './mixGraph';
import { createGain, releaseSource, startBuffer } from './nodes';
import { readTrackBuffers } from './trackBuffers';

// An offline context allocates its whole output and cannot be cancelled, so a mix takes several.
const WINDOW_FRAME_COUNT = 15 * SAMPLE_RATE;
// Filters and compressor envelopes have forgotten their initial state after this long.
const SETTLING_FRAME_COUNT = 2 * SAMPLE_RATE;
// The native convolver's output depends slightly on where a block starts, so all windows share a grid.
const RENDER_QUANTUM_SIZE = 128;
// A native context blocks after 1,023 graph changes until it renders. A full strip makes about 80.
const MAX_TRACKS_PER_CONTEXT = 8;
// The native destination rescales every block whose peak exceeds 1. A power of two loses no bits.
const HEADROOM_GAIN = 2 ** 12;

function createConnectedGain(audio, gain, destination) {
  const node = createGain(audio, gain);
  node.connect(destination);
  return node;
}

/** Renders `content`, with the result of an earlier pass added to its master input. */
async function renderPass({ audioContextFactory, sourcesByFileId }, content, { range, submix }) {
  const audio = audioContextFactory.createOfflineOutput(range.frameCount);
  const destination = createConnectedGain(audio, 1 / HEADROOM_GAIN, audio.context.destination);
  const graph = buildMixGraph(audio, content, { destination });
  const buffers = readTrackBuffers(
    audio,
    { graph, tracks: content.tracks, sourcesByFileId },
    range
  );
  if (submix) {
    const submixInput = createConnectedGain(audio, HEADROOM_GAIN, graph.masterInput);
    buffers.push({ buffer: submix, destination: submixInput });
  }
  const sources = buffers.map((buffer) => startBuffer(audio, buffer, 0));
  const result = await audio.context.startRendering();
  sources.forEach(releaseSource);
  return result;
}

async function renderWindow(options, content, window) {
  const tracks = listAudibleTracks(content);
  // Rendering starts early enough that the window has the tails of everything before it.
  const historyFrameCount = getMixTailFrameCount({ ...content, tracks }) + SETTLING_FRAME_COUNT;
  const preRollFrameCount = Math.min(
    window.startFrame,
    Math.ceil(historyFrameCount / RENDER_QUANTUM_SIZE) * RENDER_QUANTUM_SIZE
  );
  const range = {
    startFrame: window.startFrame - preRollFrameCount,
    frameCount: window.frameCount + preRollFrameCount,
  };
  let submix;
  do {
    const passTracks = tracks.splice(0, MAX_TRACKS_PER_CONTEXT);
    const master = tracks.length === 0 ? content.master : createChannelSettings();
    submix = await renderPass(options, { tracks: passTracks, master }, { range, submix });
  } while (tracks.length > 0 && !options.signal?.aborted);

  return [0, 1].map((channelIndex) => {
    const samples = submix.getChannelData(channelIndex).slice(preRollFrameCount);
    for (let frame = 0; frame < samples.length; frame += 1) {
      samples[frame] *= HEADROOM_GAIN;
    }
    return samples;
  });
}

/**
 * Renders the first `frameCount` frames of a mix, and stops early when `signal` is aborted.
 *
 * @param {(channels: Float32Array[]) => void} options.onWindow Gets each stereo part, in order.
 */
export async function renderMix(content, { frameCount, onWindow, ...options }) {
  for (let startFrame = 0; startFrame < frameCount; startFrame += WINDOW_FRAME_COUNT) {
    const window = {
      startFrame,
      frameCount: Math.min(WINDOW_FRAME_COUNT, frameCount - startFrame),
    };
    const channels = await renderWindow(options, content, window);
    if (options.signal?.aborted) {
      return;
    }
    onWindow(channels);
  }
}
