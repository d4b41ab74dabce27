import { PEAK_FRAME_COUNT } from '../../constants/mixing';

// A PCM file holds each channel in turn as 32-bit floats, then one byte for each waveform peak.

const SAMPLE_BYTE_COUNT = 4;
const CHUNK_FRAME_COUNT = 1000 * PEAK_FRAME_COUNT;
// A waveform needs no exact peak, and a long source has 58 million samples.
const PEAK_SAMPLE_STRIDE = 5;

/**
 * @typedef {object} PcmSource
 * @property {number} frameCount
 * @property {number} channelCount
 * @property {Uint8Array} peaks The amplitude, from 0 to 255, of each PEAK_FRAME_COUNT frames.
 * @property {(channelIndex: number, startFrame: number, frameCount: number) => Float32Array} readSamples
 */

const getPeakCount = (frameCount) => Math.ceil(frameCount / PEAK_FRAME_COUNT);

function raisePeaks(peaks, samples, startFrame) {
  for (let index = 0; index < samples.length; index += PEAK_SAMPLE_STRIDE) {
    const peakIndex = Math.floor((startFrame + index) / PEAK_FRAME_COUNT);
    peaks[peakIndex] = Math.max(peaks[peakIndex], Math.abs(samples[index]) * 255);
  }
}

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));

/** @param {AudioBuffer} buffer */
export async function writePcmFile(scratchFiles, path, buffer) {
  const peaks = new Uint8ClampedArray(getPeakCount(buffer.length));
  let byteOffset = 0;
  scratchFiles.deleteFile(path);
  for (let channelIndex = 0; channelIndex < buffer.numberOfChannels; channelIndex += 1) {
    const channel = buffer.getChannelData(channelIndex);
    for (let startFrame = 0; startFrame < channel.length; startFrame += CHUNK_FRAME_COUNT) {
      const samples = channel.slice(startFrame, startFrame + CHUNK_FRAME_COUNT);
      raisePeaks(peaks, samples, startFrame);
      scratchFiles.writeBytes(path, byteOffset, new Uint8Array(samples.buffer));
      byteOffset += samples.byteLength;
      await yieldToEventLoop();
    }
  }
  scratchFiles.writeBytes(path, byteOffset, new Uint8Array(peaks.buffer));
}

/**
 * Returns null when the file is incomplete, or the system has purged it.
 *
 * @returns {PcmSource | null}
 */
export function openPcmFile(scratchFiles, path, { frameCount, channelCount }) {
  const peaksOffset = frameCount * channelCount * SAMPLE_BYTE_COUNT;
  if (scratchFiles.getFileSize(path) !== peaksOffset + getPeakCount(frameCount)) {
    return null;
  }
  return {
    frameCount,
    channelCount,
    peaks: scratchFiles.readBytes(path, peaksOffset, getPeakCount(frameCount)),
    readSamples(channelIndex, startFrame, sampleCount) {
      const byteOffset = (channelIndex * frameCount + startFrame) * SAMPLE_BYTE_COUNT;
      const bytes = scratchFiles.readBytes(path, byteOffset, sampleCount * SAMPLE_BYTE_COUNT);
      return new Float32Array(bytes.buffer, bytes.byteOffset, sampleCount);
    },
  };
}
