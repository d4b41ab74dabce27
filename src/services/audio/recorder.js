import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { AppError } from '../../utils/errors';
import { playHaptic } from '../device/haptics';
import { leaveRecordingMode } from './audioMode';
import {
  convertToLevel,
  isMicrophoneDenied,
  prepareRecording,
  requestMicrophoneAccess,
} from './microphone';

const POLL_INTERVAL_MS = 100;
const RECENT_LEVEL_COUNT = 80;
const PEAK_COUNT = 80;
const MAX_MARKER_COUNT = 200;
// At or below this level every sample is zero, which a live microphone never delivers.
const DIGITAL_SILENCE_DB = -120;
const SILENCE_WARNING_DELAY_MS = 2000;
const IDLE_STATE = {
  /** @type {'idle' | 'starting' | 'recording' | 'paused' | 'saving'} */
  phase: 'idle',
  elapsedMs: 0,
  recentLevels: Array(RECENT_LEVEL_COUNT).fill(0),
  markersMs: [],
  canRecordInBackground: true,
  isInputSilent: false,
};

/** The waveform of a take until the server has computed one. */
function samplePeaks(levels) {
  const step = Math.ceil(levels.length / PEAK_COUNT);
  return levels.filter((_level, index) => index % step === 0).map((level) => level ** 2);
}

/**
 * Records one take at a time. It outlives screens, so leaving one does not end a take.
 *
 * @param {import('expo-audio').AudioRecorder} options.nativeRecorder
 */
export function createRecorder({ nativeRecorder, takeJournal, player, onError }) {
  const store = createStore(() => ({
    ...IDLE_STATE,
    isDenied: false,
    interruptedTakeName: null,
    visiblePanelCount: 0,
  }));
  const listeners = new Set();
  let take = null;
  let levels = [];
  let lastSignalMs = 0;
  let pollTimer;
  // The promise of the latest start or save.
  let pendingTransition;

  const hasPhase = (...phases) => phases.includes(store.getState().phase);

  async function resetRecorder() {
    await leaveRecordingMode();
    store.setState(IDLE_STATE);
  }

  // A recorder that the system has stopped reports a duration of 0.
  const getElapsedMs = ({ durationMillis }) =>
    Math.max(store.getState().elapsedMs, Math.round(durationMillis));

  async function saveTake({ wasInterrupted }) {
    clearInterval(pollTimer);
    const durationMs = getElapsedMs(nativeRecorder.getStatus());
    store.setState({ phase: 'saving' });
    // What has been written is kept even when the recorder fails to stop cleanly.
    await Promise.allSettled([nativeRecorder.stop()]);
    try {
      const uri = take.relativePath ? undefined : nativeRecorder.uri;
      const name = await takeJournal.commitTake({
        ...take,
        uri,
        durationMs,
        peaks: samplePeaks(levels),
      });
      store.setState({ interruptedTakeName: wasInterrupted ? name : null });
      playHaptic('success');
      listeners.forEach((listener) =>
        listener({ fileId: take.id, name, durationMs, wasInterrupted })
      );
    } catch (error) {
      onError(error);
    }
    await resetRecorder();
  }

  // expo-audio has no interruption event.
  function pollRecorder() {
    if (hasPhase('paused')) {
      // iOS resumes every recorder after a call, including one that the user paused.
      if (nativeRecorder.isRecording) {
        nativeRecorder.pause();
      }
    } else if (nativeRecorder.isRecording) {
      const status = nativeRecorder.getStatus();
      const level = convertToLevel(status.metering);
      levels.push(level);
      const recentLevels = [...store.getState().recentLevels.slice(1), level];
      const elapsedMs = getElapsedMs(status);
      // Android goes on recording zeros while a call or its privacy switch has the microphone.
      if (status.metering > DIGITAL_SILENCE_DB) {
        lastSignalMs = elapsedMs;
      }
      const isInputSilent = elapsedMs - lastSignalMs > SILENCE_WARNING_DELAY_MS;
      store.setState({ elapsedMs, recentLevels, isInputSilent });
    } else {
      pendingTransition = saveTake({ wasInterrupted: true });
    }
  }

  async function beginTake({ sessionId }) {
    store.setState({ phase: 'starting', interruptedTakeName: null });
    if (!(await requestMicrophoneAccess())) {
      store.setState({ phase: 'idle', isDenied: true });
      return;
    }
    player.pausePlayback();
    // iOS plays no haptics while recording.
    playHaptic('impact');
    const canRecordInBackground = await prepareRecording(nativeRecorder);
    take = await takeJournal.openTake({ id: randomUUID(), sessionId, uri: nativeRecorder.uri });
    nativeRecorder.record();
    levels = [];
    lastSignalMs = 0;
    store.setState({ phase: 'recording', canRecordInBackground });
    pollTimer = setInterval(pollRecorder, POLL_INTERVAL_MS);
  }

  function resumeTake() {
    try {
      nativeRecorder.record();
      store.setState({ phase: 'recording' });
    } catch {
      pendingTransition = saveTake({ wasInterrupted: true });
    }
  }

  async function handleStartFailure(cause) {
    // Android refuses to prepare a recorder that is still prepared.
    await Promise.allSettled([nativeRecorder.stop()]);
    await resetRecorder();
    const problem = { code: 'recording_failed', detail: 'The recorder did not start' };
    onError(cause instanceof AppError ? cause : new AppError(problem, { cause }));
  }

  return {
    store,

    startRecording({ sessionId } = {}) {
      if (hasPhase('idle')) {
        pendingTransition = beginTake({ sessionId }).catch(handleStartFailure);
      }
      return pendingTransition;
    },

    /** Resolves once the take is in the upload queue, or its failure has been reported. */
    async stopRecording() {
      await pendingTransition;
      if (hasPhase('recording', 'paused')) {
        pendingTransition = saveTake({ wasInterrupted: false });
      }
      await pendingTransition;
    },

    /** The length of the take at this moment. The store's `elapsedMs` is up to one poll old. */
    readElapsedMs: () => getElapsedMs(nativeRecorder.getStatus()),

    togglePause() {
      if (hasPhase('recording')) {
        nativeRecorder.pause();
        store.setState({ phase: 'paused' });
      } else if (hasPhase('paused')) {
        resumeTake();
      }
    },

    addMarker() {
      const { markersMs, elapsedMs } = store.getState();
      if (markersMs.length === MAX_MARKER_COUNT) {
        onError(
          new AppError({ code: 'too_many_markers', detail: `markerCount=${MAX_MARKER_COUNT}` })
        );
        return;
      }
      take = { ...take, markersMs: [...new Set([...markersMs, elapsedMs])] };
      store.setState({ markersMs: take.markersMs });
      takeJournal.writeTake(take).catch(onError);
    },

    /** Notes that the recorder's controls are on screen, until the returned function is called. */
    registerVisiblePanel() {
      const addToCount = (delta) =>
        store.setState((state) => ({ visiblePanelCount: state.visiblePanelCount + delta }));
      addToCount(1);
      return () => addToCount(-1);
    },

    async refreshPermission() {
      store.setState({ isDenied: await isMicrophoneDenied() });
    },

    /** `listener` gets the `fileId`, `name`, `durationMs` and `wasInterrupted` of each saved take. */
    subscribeToTakes(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    /** A take in progress stays in the journal, and is recovered when the account opens again. */
    close() {
      clearInterval(pollTimer);
      if (!hasPhase('idle')) {
        leaveRecordingMode();
      }
    },
  };
}
