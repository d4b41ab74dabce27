import { createStore } from 'zustand';
import { MAX_MIX_FRAME_COUNT } from '../../constants/mixing';
import { AppError } from '../../utils/errors';
import { getMixEndFrame } from '../../utils/mixing/mixContent';
import { clampValue } from '../../utils/mixing/units';
import { getSoundingFrameCount } from './mixGraph';
import { buildLiveGraph, startPlayback } from './playback';

const TICK_INTERVAL_MS = 33;

/**
 * Play, pause, stop and seek. Each playback has its own context, so that pausing frees every node.
 *
 * @param {() => import('./playback').PlaybackInputs} options.getInputs
 * @param {() => Promise<void>} options.prepareOutput Loads the sources and claims the speaker.
 */
export function createTransport({ audioContextFactory, getInputs, prepareOutput, onError }) {
  const store = createStore(() => ({
    /** @type {'stopped' | 'loading' | 'playing'} */
    status: 'stopped',
    hasClipped: false,
  }));
  const positionStore = createStore(() => ({ frame: 0, levels: {}, countInBeatCount: 0 }));
  /** `{ isOverdub }`, which gains `audio`, `liveGraph`, `playback` and `timer` while it starts. */
  let activeRun = null;
  let isScrubbing = false;

  // An overdub is one continuous take, so it ignores the loop and the end of the mix.
  const getRunInputs = ({ isOverdub }) => ({ ...getInputs(), ...(isOverdub && { loop: null }) });

  function pausePlayback() {
    if (!activeRun) {
      return;
    }
    const { audio, playback, timer } = activeRun;
    activeRun = null;
    clearInterval(timer);
    const frame = playback?.getMixFrame() ?? positionStore.getState().frame;
    playback?.releaseBuffers();
    audio?.context.close().catch(onError);
    positionStore.setState({ frame, levels: {}, countInBeatCount: 0 });
    store.setState({ status: 'stopped' });
  }

  /** Runs `callback` on the playback, if there is one, and pauses when that fails. */
  function updatePlayback(callback) {
    if (!activeRun?.playback) {
      return;
    }
    try {
      // A call or a change of output device stops the context.
      if (activeRun.audio.context.state === 'running') {
        callback(activeRun.playback, activeRun);
      } else {
        pausePlayback();
      }
    } catch (error) {
      pausePlayback();
      onError(error);
    }
  }

  function seekTo(requestedFrame) {
    const frame = clampValue(Math.round(requestedFrame), 0, MAX_MIX_FRAME_COUNT);
    if (!activeRun?.isOverdub) {
      updatePlayback((playback) => isScrubbing || playback.seekTo(frame));
      positionStore.setState({ frame });
    }
  }

  function stopPlayback() {
    pausePlayback();
    seekTo(getInputs().loop?.startFrame ?? 0);
  }

  function advancePlayback(playback, run) {
    playback.scheduleAhead();
    const frame = playback.getMixFrame();
    const levels = playback.meters.readLevels();
    const countInBeatCount = playback.getRemainingBeatCount();
    positionStore.setState({ levels, countInBeatCount, ...(!isScrubbing && { frame }) });
    if (!store.getState().hasClipped && playback.meters.isOverloaded()) {
      store.setState({ hasClipped: true });
    }
    const { content, loop } = getRunInputs(run);
    if (!loop && frame >= (run.isOverdub ? MAX_MIX_FRAME_COUNT : getSoundingFrameCount(content))) {
      stopPlayback();
    }
  }

  async function openOutput(run) {
    try {
      await prepareOutput();
      if (run === activeRun) {
        run.audio = audioContextFactory.createOutput();
        // The native library applies graph changes only while it runs, and blocks after 1,023.
        await run.audio.context.resume();
      }
      if (run === activeRun) {
        run.liveGraph = await buildLiveGraph(run.audio, getInputs().content);
      }
    } catch (cause) {
      throw new AppError(
        { code: 'audio_output_failed', detail: 'The context did not start' },
        { cause }
      );
    }
  }

  function beginPlayback(run, hasCountIn) {
    const inputs = getRunInputs(run);
    const { frame } = positionStore.getState();
    const isAtEnd = !run.isOverdub && !inputs.loop && frame >= getMixEndFrame(inputs.content);
    run.playback = startPlayback(run.audio, inputs, {
      ...run.liveGraph,
      startFrame: isAtEnd ? 0 : frame,
      hasCountIn,
    });
    run.timer = setInterval(() => updatePlayback(advancePlayback), TICK_INTERVAL_MS);
    store.setState({ status: 'playing' });
  }

  return {
    store,
    /** Changes 30 times a second. Subscribe to it outside React, or select a coarser value. */
    positionStore,
    /** Also cancels a playback that is still loading. */
    pausePlayback,
    stopPlayback,
    seekTo,

    /** Resolves once the mix plays, or when that was cancelled or has failed. */
    async playMix({ isOverdub = false, hasCountIn = false } = {}) {
      pausePlayback();
      const run = { isOverdub };
      activeRun = run;
      store.setState({ status: 'loading', hasClipped: false });
      try {
        await openOutput(run);
        if (run === activeRun) {
          beginPlayback(run, hasCountIn);
        }
      } catch (error) {
        if (run === activeRun) {
          pausePlayback();
          onError(error);
        }
      }
    },

    /** During a scrub, `seekTo` moves only the playhead. Playback follows when it ends. */
    setIsScrubbing(value) {
      isScrubbing = value && !activeRun?.isOverdub;
      seekTo(positionStore.getState().frame);
    },

    /** Call it whenever the result of `getInputs` changes. */
    refreshInputs: () => updatePlayback((playback, run) => playback.applyInputs(getRunInputs(run))),
    getFramesUntilStart: () => activeRun.playback.getFramesUntilStart(),
    resetClipIndicator: () => store.setState({ hasClipped: false }),
  };
}
