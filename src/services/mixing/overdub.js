import { createStore } from 'zustand';
import { MAX_MIX_FRAME_COUNT, MIN_CLIP_FRAME_COUNT } from '../../constants/mixing';
import { addTrack, assertCanAddTrack, assertWithinMix } from '../../utils/mixing/mixContent';
import { convertMsToFrames } from '../../utils/mixing/units';

/**
 * Records an ordinary take while the mix plays, and adds it as a track. The recorder starts first,
 * and the clip skips what it captured before the playhead's frame was heard.
 *
 * @param {() => Promise<void>} options.loadSources
 * @param {() => { sessionId?: string, hasCountIn: boolean, latencyMs: number }} options.getSettings
 */
export function createOverdub({ recorder, transport, editor, loadSources, getSettings, onError }) {
  const store = createStore(() => ({
    /** @type {'idle' | 'starting' | 'recording' | 'saving'} */
    phase: 'idle',
    startFrame: 0,
  }));
  /** @type {{ hasRecorder?: boolean, position?: { startFrame: number, offsetFrame: number } } | null} */
  let activeRun = null;

  function addTakeTrack({ fileId, name, durationMs }, position) {
    const frameCount = Math.min(
      convertMsToFrames(durationMs) - position.offsetFrame,
      MAX_MIX_FRAME_COUNT - position.startFrame
    );
    // A take that ended during the count-in goes only to the drive.
    if (frameCount >= MIN_CLIP_FRAME_COUNT) {
      editor.applyEdit(addTrack, { ...position, name, fileId, frameCount });
    }
    transport.seekTo(position.startFrame);
  }

  /** @param {object} [savedTake] A take that the recorder has already ended, after a call. */
  async function finishRun(savedTake) {
    if (!activeRun) {
      return;
    }
    const { hasRecorder, position } = activeRun;
    let take = savedTake;
    activeRun = null;
    store.setState({ phase: 'saving' });
    transport.pausePlayback();
    if (hasRecorder) {
      const unsubscribe = recorder.subscribeToTakes((stoppedTake) => {
        take = stoppedTake;
      });
      await recorder.stopRecording();
      unsubscribe();
    }
    if (take && position) {
      addTakeTrack(take, position);
    }
    store.setState({ phase: 'idle' });
  }

  /** Resolves to false when the run was cancelled, or the recorder or the output did not start. */
  async function startRun(run) {
    const { sessionId, hasCountIn, latencyMs } = getSettings();
    await loadSources();
    if (run !== activeRun) {
      return false;
    }
    run.hasRecorder = true;
    await recorder.startRecording({ sessionId });
    if (run !== activeRun || recorder.store.getState().phase !== 'recording') {
      return false;
    }
    await transport.playMix({ isOverdub: true, hasCountIn });
    const startFrame = transport.positionStore.getState().frame;
    if (run !== activeRun || transport.store.getState().status !== 'playing') {
      return false;
    }
    const leadInFrameCount =
      convertMsToFrames(recorder.readElapsedMs()) + transport.getFramesUntilStart();
    run.position = {
      startFrame,
      offsetFrame: Math.max(0, leadInFrameCount + convertMsToFrames(latencyMs)),
    };
    return true;
  }

  async function startRecording() {
    transport.pausePlayback();
    assertCanAddTrack(editor.store.getState().content);
    assertWithinMix(transport.positionStore.getState().frame + MIN_CLIP_FRAME_COUNT);
    const run = {};
    activeRun = run;
    store.setState({ phase: 'starting' });
    // A take that was started on another screen is saved first.
    await recorder.stopRecording();
    if (await startRun(run)) {
      store.setState({ phase: 'recording', startFrame: run.position.startFrame });
    } else if (run === activeRun) {
      await finishRun();
    }
  }

  const unsubscribeFunctions = [
    recorder.subscribeToTakes((take) => activeRun?.hasRecorder && finishRun(take)),
    transport.store.subscribe(
      ({ status }) => status === 'stopped' && activeRun?.position && finishRun()
    ),
  ];

  return {
    store,
    startRecording: () => store.getState().phase === 'idle' && startRecording().catch(onError),
    stopRecording: () => finishRun(),
    close: () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe()),
  };
}
