import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

// The audio mode belongs to the whole process, so only this module sets it.

const PLAYBACK_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  shouldRouteThroughEarpiece: false,
  // Lock screen controls appear only for an app that does not mix with others.
  interruptionMode: 'doNotMix',
  allowsRecording: false,
  allowsBackgroundRecording: false,
};

let isRecordingMode = false;

/** Does nothing during a recording, which iOS would stop. */
export async function applyPlaybackMode() {
  if (!isRecordingMode) {
    await setAudioModeAsync(PLAYBACK_MODE);
  }
}

/** The mixing library leaves the iOS audio session alone, so it is activated here. */
export async function activateMixOutput() {
  await applyPlaybackMode();
  await setIsAudioActiveAsync(true);
}

export function enterRecordingMode({ allowsBackgroundRecording }) {
  isRecordingMode = true;
  return setAudioModeAsync({ ...PLAYBACK_MODE, allowsRecording: true, allowsBackgroundRecording });
}

export async function leaveRecordingMode() {
  isRecordingMode = false;
  await applyPlaybackMode().catch(() => {
    // iOS refuses the change during a call. The next playback applies the mode again.
  });
}
