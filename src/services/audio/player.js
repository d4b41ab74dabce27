import { createAudioPlayer } from 'expo-audio';
import { createStore } from 'zustand';
import { AppError } from '../../utils/errors';
import { applyPlaybackMode } from './audioMode';

const PLAYER_OPTIONS = { updateInterval: 100, keepAudioSessionActive: true };
// Within this distance of the end, playing starts again from the beginning.
const END_TOLERANCE_MS = 100;
const IDLE_STATE = {
  track: null,
  isPlaying: false,
  isLoading: false,
  isLooping: false,
  positionMs: 0,
  durationMs: 0,
};

/**
 * @typedef {object} Track
 * @property {string} id A UUID. The versions of a file share it.
 * @property {string} title
 * @property {string} [streamPath] A path that the API returned.
 * @property {string} [relativePath] A file on the device, instead of `streamPath`.
 * @property {number[]} [peaks]
 * @property {number} [durationMs]
 * @property {string} [fileId] The drive file that the mini player opens.
 * @property {string} [versionId]
 * @property {boolean} [hasProcessingFailed] The server could not decode it.
 * @property {number} [volume] From 0 to 1.
 * @property {Track} [nextTrack] Starts when this one ends.
 */

function buildLockScreenMetadata({ title }) {
  return { title, artist: 'Roomtone' };
}

/**
 * The app's one audio player.
 *
 * @param {{ getTrackUri: (track: Track) => string, onError: (error: AppError) => void }} options
 */
export function createPlayer({ getTrackUri, onError }) {
  const store = createStore(() => IDLE_STATE);
  let nativePlayer = null;
  let statusSubscription = null;
  let pendingSeekCount = 0;

  function releaseNativePlayer() {
    statusSubscription?.remove();
    nativePlayer?.pause();
    nativePlayer?.clearLockScreenControls();
    nativePlayer?.remove();
    nativePlayer?.release();
    nativePlayer = null;
    statusSubscription = null;
  }

  function stopPlayback() {
    releaseNativePlayer();
    store.setState(IDLE_STATE);
  }

  function handleFailure(cause) {
    const { track } = store.getState();
    const code = track.hasProcessingFailed ? 'media_undecodable' : 'playback_failed';
    stopPlayback();
    onError(new AppError({ code, detail: `Playing trackId=${track.id} failed` }, { cause }));
  }

  /** Brings a loaded native player to the store's position and playing state. */
  async function applyState({ shouldSeek }) {
    const targetPlayer = nativePlayer;
    if (!targetPlayer || store.getState().isLoading) {
      return;
    }
    pendingSeekCount += 1;
    try {
      if (shouldSeek) {
        await targetPlayer.seekTo(store.getState().positionMs / 1000, 0, 0);
      }
      await applyPlaybackMode();
      if (targetPlayer === nativePlayer && store.getState().isPlaying) {
        targetPlayer.play();
      }
    } catch (cause) {
      if (targetPlayer === nativePlayer) {
        handleFailure(cause);
      }
    }
    pendingSeekCount -= 1;
  }

  function handleStatus(status) {
    const { track, isLoading, isLooping, isPlaying, durationMs, positionMs } = store.getState();
    if (status.error) {
      handleFailure(status.error);
    } else if (isLoading && status.isLoaded) {
      const hasDuration = Number.isFinite(status.duration) && status.duration > 0;
      store.setState({
        isLoading: false,
        durationMs: hasDuration ? status.duration * 1000 : durationMs,
      });
      applyState({ shouldSeek: positionMs > 0 });
    } else if (status.didJustFinish && !isLooping && track.nextTrack) {
      continueWithTrack(track.nextTrack);
    } else if (status.didJustFinish && !isLooping) {
      pausePlayback();
      seekTo(0);
    } else if (!isLoading && pendingSeekCount === 0) {
      store.setState({
        isPlaying: status.isBuffering ? isPlaying : status.playing,
        positionMs: status.currentTime * 1000,
      });
    }
  }

  // Each track gets its own native player, so a late status event never describes another track.
  function loadTrack(track, state) {
    releaseNativePlayer();
    store.setState({ ...state, track, isLoading: true, durationMs: track.durationMs ?? 0 });
    nativePlayer = createAudioPlayer({ uri: getTrackUri(track) }, PLAYER_OPTIONS);
    statusSubscription = nativePlayer.addListener('playbackStatusUpdate', handleStatus);
    nativePlayer.volume = track.volume ?? 1;
    nativePlayer.loop = store.getState().isLooping;
    nativePlayer.setActiveForLockScreen(true, buildLockScreenMetadata(track));
    // A local file can be ready before the listener is added.
    if (nativePlayer.isLoaded) {
      handleStatus(nativePlayer.currentStatus);
    }
  }

  // Android refuses to start the playback service of a new native player from the background.
  function continueWithTrack(track) {
    store.setState({ track, isPlaying: true, positionMs: 0, durationMs: track.durationMs ?? 0 });
    nativePlayer.replace({ uri: getTrackUri(track) });
    nativePlayer.updateLockScreenMetadata(buildLockScreenMetadata(track));
    nativePlayer.play();
  }

  function pausePlayback() {
    store.setState({ isPlaying: false });
    nativePlayer?.pause();
  }

  function seekTo(positionMs) {
    store.setState({ positionMs });
    applyState({ shouldSeek: true });
  }

  const isLoaded = (track) => isTrackLoaded(store.getState(), track);

  return {
    /** A zustand store with the fields of IDLE_STATE. */
    store,
    pausePlayback,
    stopPlayback,

    /** Starts `track`, or resumes it when it is the loaded one. */
    playTrack(track) {
      if (!isLoaded(track)) {
        loadTrack(track, { ...IDLE_STATE, isPlaying: true });
        return;
      }
      const { positionMs, durationMs } = store.getState();
      const isAtEnd = durationMs > 0 && positionMs >= durationMs - END_TOLERANCE_MS;
      store.setState({ isPlaying: true, positionMs: isAtEnd ? 0 : positionMs });
      applyState({ shouldSeek: isAtEnd });
    },

    /** A track that is not the loaded one is loaded paused. */
    seekTrack(track, requestedMs) {
      const { durationMs } = isLoaded(track) ? store.getState() : track;
      const positionMs = Math.max(0, Math.min(requestedMs, durationMs || Infinity));
      if (isLoaded(track)) {
        seekTo(positionMs);
      } else {
        loadTrack(track, { ...IDLE_STATE, positionMs });
      }
    },

    /** Continues at the same position with another source, if a track with that id is loaded. */
    replaceSource(track) {
      if (store.getState().track?.id === track.id) {
        loadTrack(track);
      }
    },

    setVolume(volume) {
      if (nativePlayer) {
        nativePlayer.volume = volume;
      }
    },

    toggleLoop(track) {
      if (!isLoaded(track)) {
        loadTrack(track, IDLE_STATE);
      }
      const isLooping = !store.getState().isLooping;
      store.setState({ isLooping });
      nativePlayer.loop = isLooping;
    },
  };
}

export function isTrackLoaded(playerState, { id, versionId }) {
  return playerState.track?.id === id && playerState.track.versionId === versionId;
}
