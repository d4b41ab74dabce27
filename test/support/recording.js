import { screen } from '@testing-library/react-native';
import { fakeAudio } from './fakeExpoAudio';
import { pressButton } from './interactions';

/** Waits until the recorder runs, then gives it `durationMs` of audio. */
export async function captureAudio(durationMs) {
  await screen.findByRole('button', { name: 'Stop recording' });
  fakeAudio.recorder.captureAudio(durationMs);
}

export async function startTake(durationMs) {
  await pressButton('Record a take');
  await captureAudio(durationMs);
}

export async function recordTake(durationMs) {
  await startTake(durationMs);
  await pressButton('Stop recording');
}
