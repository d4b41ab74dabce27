import { randomUUID } from 'expo-crypto';
import {
  MASTER_ID,
  MAX_CLIP_COUNT,
  MAX_MIX_FRAME_COUNT,
  MAX_TRACK_COUNT,
  MIN_CLIP_FRAME_COUNT,
} from '../../constants/mixing';
import { PLUGINS } from '../../constants/mixPlugins';
import { moveItem, removeItem, updateItem } from '../arrays';
import { AppError } from '../errors';
import { fitFades, getClipEndFrame, trimClipEnd, trimClipStart } from './clips';

// Each edit takes a MixContent and returns a new one, or throws an AppError that names a limit.

export function createChannelSettings() {
  const plugins = PLUGINS.map(({ type, presets }) => [
    type,
    { isEnabled: false, ...Object.values(presets)[0] },
  ]);
  return { volumeDb: 0, plugins: Object.fromEntries(plugins) };
}

export function createMixContent(name) {
  return { name, tempoBpm: 120, beatsPerBar: 4, tracks: [], master: createChannelSettings() };
}

export const listClips = ({ tracks }) => tracks.flatMap((track) => track.clips);
export const listFileIds = (content) => [...new Set(listClips(content).map((clip) => clip.fileId))];
export const getMixEndFrame = (content) => Math.max(0, ...listClips(content).map(getClipEndFrame));

/** A muted track is silent even while it is soloed. */
export function listAudibleTracks({ tracks }) {
  const hasSolo = tracks.some((track) => track.isSoloed);
  return tracks.filter((track) => !track.isMuted && (track.isSoloed || !hasSolo));
}

export function findChannel({ master, tracks }, channelId) {
  return channelId === MASTER_ID ? master : tracks.find(({ id }) => id === channelId);
}

export function updateChannel(content, channelId, changes) {
  return channelId === MASTER_ID
    ? { ...content, master: { ...content.master, ...changes } }
    : { ...content, tracks: updateItem(content.tracks, channelId, changes) };
}

export function updatePlugin(content, { channelId, type }, changes) {
  const { plugins } = findChannel(content, channelId);
  return updateChannel(content, channelId, {
    plugins: { ...plugins, [type]: { ...plugins[type], ...changes } },
  });
}

export function assertCanAddTrack({ tracks }) {
  if (tracks.length >= MAX_TRACK_COUNT) {
    throw new AppError({ code: 'too_many_tracks', detail: `trackCount=${tracks.length}` });
  }
}

export function assertWithinMix(endFrame) {
  if (endFrame > MAX_MIX_FRAME_COUNT) {
    throw new AppError({ code: 'mix_too_long', detail: `endFrame=${endFrame}` });
  }
}

/** Adds a track with one clip. `clipFields` has at least `fileId` and `frameCount`. */
export function addTrack(content, { name, ...clipFields }) {
  const fades = { fadeInFrameCount: 0, fadeOutFrameCount: 0 };
  const clip = { id: randomUUID(), startFrame: 0, offsetFrame: 0, ...fades, ...clipFields };
  assertCanAddTrack(content);
  assertWithinMix(getClipEndFrame(clip));
  const track = {
    ...createChannelSettings(),
    id: randomUUID(),
    name,
    colorIndex: ((content.tracks.at(-1)?.colorIndex ?? -1) + 1) % MAX_TRACK_COUNT,
    pan: 0,
    isMuted: false,
    isSoloed: false,
    clips: [clip],
  };
  return { ...content, tracks: [...content.tracks, track] };
}

export function removeTrack(content, trackId) {
  return { ...content, tracks: removeItem(content.tracks, trackId) };
}

export function moveTrack(content, trackId, indexDelta) {
  const fromIndex = content.tracks.findIndex(({ id }) => id === trackId);
  const toIndex = fromIndex + indexDelta;
  return fromIndex < 0
    ? content
    : { ...content, tracks: moveItem(content.tracks, { fromIndex, toIndex }) };
}

function replaceClip(content, clipId, getReplacements) {
  const track = content.tracks.find(({ clips }) => clips.some(({ id }) => id === clipId));
  // A collaborator may have deleted the clip.
  if (!track) {
    return content;
  }
  const clips = track.clips.flatMap((clip) => (clip.id === clipId ? getReplacements(clip) : clip));
  if (clips.length > MAX_CLIP_COUNT) {
    throw new AppError({ code: 'too_many_clips', detail: `clipCount=${clips.length}` });
  }
  return updateChannel(content, track.id, { clips });
}

export function updateClip(content, clipId, changes) {
  return replaceClip(content, clipId, (clip) => [fitFades({ ...clip, ...changes })]);
}

export function removeClip(content, clipId) {
  return replaceClip(content, clipId, () => []);
}

/** The copy starts where the clip ends. */
export function duplicateClip(content, clipId) {
  return replaceClip(content, clipId, (clip) => {
    const copy = { ...clip, id: randomUUID(), startFrame: getClipEndFrame(clip) };
    assertWithinMix(getClipEndFrame(copy));
    return [clip, copy];
  });
}

export function splitClip(content, clipId, frame) {
  return replaceClip(content, clipId, (clip) => {
    if (Math.min(frame - clip.startFrame, getClipEndFrame(clip) - frame) < MIN_CLIP_FRAME_COUNT) {
      throw new AppError({ code: 'playhead_outside_clip', detail: `frame=${frame}` });
    }
    return [
      trimClipEnd({ ...clip, fadeOutFrameCount: 0 }, frame),
      trimClipStart({ ...clip, id: randomUUID(), fadeInFrameCount: 0 }, frame),
    ];
  });
}
