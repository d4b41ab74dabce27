import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { updateChannel } from '../../src/utils/mixing/mixContent';
import { launchApp } from './devices';
import { fakeAudio } from './fakeExpoAudio';
import { pressButton } from './interactions';
import { createMix } from './mixes';
import { renderAudioGraph } from './renderAudioGraph';
import { createUser } from './serverApi';
import { createSession } from './sessions';
import { measurePeak, convertToFrames } from './signals';

async function openMix(user, mix) {
  const device = await launchApp(user, mix.path);
  await screen.findByRole('button', { name: 'Play' });
  await waitFor(() => expect(screen.queryAllByLabelText(/^Loading /).length).toBe(0));
  return { user, mix, device };
}

export async function openNewMix(options) {
  const user = await createUser();
  return openMix(user, await createMix(user, options));
}

export async function openSessionMixAsMember() {
  const [owner, member] = await Promise.all([createUser(), createUser()]);
  const session = await createSession(owner, {
    members: [{ userId: member.id, role: 'Producer' }],
  });
  const mix = await createMix(owner, { sessionId: session.id });
  return { ...(await openMix(member, mix)), owner, session };
}

export function expectSavedContent({ user, mix }, expected) {
  return waitFor(async () => expect((await user.get(mix.path)).content).toMatchObject(expected));
}

export function saveTrackChanges(user, { path, content: baseContent }, changes) {
  const content = updateChannel(baseContent, baseContent.tracks[0].id, changes);
  return user.put(path, { mutationId: crypto.randomUUID(), baseContent, content });
}

export async function dragSlider(label, ...values) {
  const slider = await screen.findByLabelText(label);
  await fireEventAsync(slider, 'slidingStart');
  for (const value of values) {
    await fireEventAsync(slider, 'valueChange', value);
  }
  await fireEventAsync(slider, 'slidingComplete', values.at(-1));
}

/** Presses Play and resolves to the peak of the first half second. */
export async function playAndMeasure(device) {
  await pressButton('Play');
  await screen.findByRole('button', { name: 'Pause' });
  const recorder = device.services.audioContextFactory.liveRecorders.at(-1);
  return measurePeak((await renderAudioGraph(recorder, convertToFrames(0.5))).getChannelData(0));
}

export async function startOverdub(durationMs) {
  await pressButton('Record a take');
  await screen.findByText(/^(Recording|Starting in \d)$/);
  fakeAudio.recorder.captureAudio(durationMs);
}

export async function relaunchOffline({ device, mix }) {
  await device.quitApp();
  await device.setIsOnline(false);
  await device.launchApp(mix.path);
}

export function moveOneBeatLater() {
  const event = { nativeEvent: { actionName: 'increment' } };
  return fireEventAsync(screen.getByLabelText('Playhead'), 'accessibilityAction', event);
}
