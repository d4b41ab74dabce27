import {
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  // eslint-disable-next-line import/named -- The rule reads the web build, which lacks it.
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { Platform } from 'react-native';
import { enterRecordingMode } from './audioMode';

const SILENCE_DECIBELS = -55;

// WAV and ADTS stay playable when a crash truncates them. M4A does not.
export const RECORDING_OPTIONS = {
  directory: 'document',
  isMeteringEnabled: true,
  extension: '.wav',
  sampleRate: 48_000,
  numberOfChannels: 1,
  bitRate: 256_000,
  ios: {
    outputFormat: IOSOutputFormat.LINEARPCM,
    audioQuality: AudioQuality.MAX,
    linearPCMBitDepth: 16,
    linearPCMIsBigEndian: false,
    linearPCMIsFloat: false,
  },
  android: { extension: '.aac', outputFormat: 'aac_adts', audioEncoder: 'aac' },
};

export async function isMicrophoneDenied() {
  const { granted, canAskAgain } = await getRecordingPermissionsAsync();
  return !granted && !canAskAgain;
}

export async function requestMicrophoneAccess() {
  return (await requestRecordingPermissionsAsync()).granted;
}

/** Converts a metering value in dBFS to a level from 0 to 1. */
export function convertToLevel(decibels = SILENCE_DECIBELS) {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

/** Opens a new file for recording. Resolves to whether it can go on with the screen locked. */
export async function prepareRecording(nativeRecorder) {
  async function prepareInMode(allowsBackgroundRecording) {
    await enterRecordingMode({ allowsBackgroundRecording });
    // Without options, iOS would record over the previous take's file.
    await nativeRecorder.prepareToRecordAsync(RECORDING_OPTIONS);
    return allowsBackgroundRecording;
  }

  if (Platform.OS !== 'android') {
    return prepareInMode(true);
  }
  // Android records in the background only under a notification, which the user may refuse.
  try {
    await requestNotificationPermissionsAsync();
    return await prepareInMode(true);
  } catch {
    return prepareInMode(false);
  }
}
