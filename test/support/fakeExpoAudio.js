import { randomUUID } from 'node:crypto';
import { useState } from 'react';
import { synthesizeAudio } from '../../server/dev/synthesizeAudio';
import { fakeFileSystem } from './fakeFileSystem';

/** What a test observes and controls. `recorder` and `players` are those of the last launch. */
export const fakeAudio = { recorder: null, players: [], mode: null, isMicrophoneGranted: true };

const synthesizeTake = (durationMs) =>
  synthesizeAudio({ durationSeconds: durationMs / 1000, sampleRate: 8000, instruments: ['bass'] });

function createFakeRecorder() {
  let durationMs = 0;
  const recorder = {
    uri: null,
    isRecording: false,
    metering: -12,
    getStatus: () => ({ durationMillis: durationMs, metering: recorder.metering }),

    /** Adds audio to the file. As on iOS, its header claims no samples until `stop`. */
    captureAudio(addedMs) {
      durationMs += addedMs;
      const bytes = synthesizeTake(durationMs);
      bytes.set(synthesizeTake(0));
      fakeFileSystem.bytesByUri.set(recorder.uri, bytes);
    },

    async prepareToRecordAsync({ directory }) {
      const directoryUri = directory === 'document' ? fakeFileSystem.documentUri : 'file:///cache/';
      recorder.uri = `${directoryUri}ExpoAudio/${randomUUID()}.wav`;
      durationMs = 0;
      recorder.captureAudio(0);
    },
    record() {
      recorder.isRecording = fakeAudio.mode.allowsRecording;
    },
    pause() {
      recorder.isRecording = false;
    },
    async stop() {
      recorder.isRecording = false;
      fakeFileSystem.bytesByUri.set(recorder.uri, synthesizeTake(durationMs));
    },
  };
  Object.assign(fakeAudio, { recorder, players: [] });
  return recorder;
}

function createAudioPlayer({ uri }) {
  let statusListener;
  const player = {
    uri,
    playing: false,
    currentTime: 0,
    /** Applies `changes`, such as `{ currentTime: 12 }`, and reports them to the app. */
    emitStatus(changes) {
      const { playing, currentTime } = Object.assign(player, changes);
      statusListener?.({ isLoaded: true, playing, currentTime, ...changes });
    },
    addListener(_eventName, listener) {
      statusListener = listener;
      Promise.resolve().then(() => player.emitStatus());
      return {
        remove() {
          statusListener = null;
        },
      };
    },
    play: () => player.emitStatus({ playing: true }),
    pause: () => player.emitStatus({ playing: false }),
    seekTo: async (currentTime) => player.emitStatus({ currentTime }),
    replace: (source) => Object.assign(player, source, { playing: false, currentTime: 0 }),
    setActiveForLockScreen() {},
    updateLockScreenMetadata() {},
    clearLockScreenControls() {},
    remove() {},
    release() {
      player.isReleased = true;
    },
  };
  fakeAudio.players.push(player);
  return player;
}

const getMicrophonePermission = async () => ({
  granted: fakeAudio.isMicrophoneGranted,
  canAskAgain: false,
});

export const expoAudioMock = {
  AudioQuality: {},
  IOSOutputFormat: {},
  createAudioPlayer,
  useAudioRecorder: () => useState(createFakeRecorder)[0],
  getRecordingPermissionsAsync: getMicrophonePermission,
  requestRecordingPermissionsAsync: getMicrophonePermission,
  requestNotificationPermissionsAsync: async () => ({ granted: true }),
  async setIsAudioActiveAsync() {},
  async setAudioModeAsync(mode) {
    fakeAudio.mode = mode;
  },
};
