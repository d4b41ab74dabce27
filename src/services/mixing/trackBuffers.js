import { SAMPLE_RATE } from '../../constants/mixing';
import { getFadeGain } from '../../utils/mixing/clips';

/** Returns the part of a clip that lies in the range and in its source, in frames of the clip. */
function findClipPart(clip, source, { startFrame, frameCount }) {
  const firstFrame = Math.max(0, startFrame - clip.startFrame);
  const endFrame = Math.min(
    startFrame + frameCount - clip.startFrame,
    clip.frameCount,
    (source?.frameCount ?? 0) - clip.offsetFrame
  );
  return { clip, source, firstFrame, endFrame };
}

function readFadedSamples({ clip, source, firstFrame, endFrame }, channelIndex) {
  const samples = source.readSamples(
    Math.min(channelIndex, source.channelCount - 1),
    clip.offsetFrame + firstFrame,
    endFrame - firstFrame
  );
  const fadeRanges = [
    [firstFrame, Math.min(endFrame, clip.fadeInFrameCount)],
    [Math.max(firstFrame, clip.frameCount - clip.fadeOutFrameCount), endFrame],
  ];
  for (const [fadeStartFrame, fadeEndFrame] of fadeRanges) {
    for (let frame = fadeStartFrame; frame < fadeEndFrame; frame += 1) {
      samples[frame - firstFrame] *= getFadeGain(clip, frame);
    }
  }
  return samples;
}

function addSamples(target, samples, offset) {
  for (let index = 0; index < samples.length; index += 1) {
    target[offset + index] += samples[index];
  }
}

function createTrackBuffer({ context }, parts, range) {
  const channelCount = Math.max(...parts.map(({ source }) => source.channelCount));
  const buffer = context.createBuffer(channelCount, range.frameCount, SAMPLE_RATE);
  for (let channelIndex = 0; channelIndex < channelCount; channelIndex += 1) {
    const target = buffer.getChannelData(channelIndex);
    parts.forEach((part, partIndex) => {
      const samples = readFadedSamples(part, channelIndex);
      const offset = part.clip.startFrame + part.firstFrame - range.startFrame;
      // Most ranges hold one clip, which needs no loop over its samples.
      if (partIndex === 0) {
        target.set(samples, offset);
      } else {
        addSamples(target, samples, offset);
      }
    });
  }
  return buffer;
}

/**
 * Reads a range of the mix from disk. Returns `{ buffer, destination }` for each track that has
 * audio in it, with its clips faded and summed. A clip whose source is not loaded is silent.
 *
 * @param {Record<string, import('./pcmFiles').PcmSource>} options.sourcesByFileId
 * @param {{ startFrame: number, frameCount: number }} range
 */
export function readTrackBuffers(audio, { graph, tracks, sourcesByFileId }, range) {
  return tracks.flatMap((track) => {
    const parts = track.clips
      .map((clip) => findClipPart(clip, sourcesByFileId[clip.fileId], range))
      .filter(({ firstFrame, endFrame }) => endFrame > firstFrame);
    const destination = graph.getTrackInput(track.id);
    return parts.length > 0 ? { buffer: createTrackBuffer(audio, parts, range), destination } : [];
  });
}
