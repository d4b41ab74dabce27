import { SAMPLE_RATE } from '../../constants/mixing';
import { packFields } from './binaryFields';

const CHANNEL_COUNT = 2;
const FRAME_BYTE_COUNT = 4;
const MAX_SAMPLE_VALUE = 32_767;

export const getWavDataSize = (frameCount) => frameCount * FRAME_BYTE_COUNT;

/** The header of a 16-bit stereo file. */
export function encodeWavHeader(frameCount) {
  const dataSize = getWavDataSize(frameCount);
  return packFields([
    'RIFF',
    { uint32: 36 + dataSize },
    'WAVEfmt ',
    { uint32: 16 }, // Format chunk size
    { uint16: 1 }, // Linear PCM
    { uint16: CHANNEL_COUNT },
    { uint32: SAMPLE_RATE },
    { uint32: SAMPLE_RATE * FRAME_BYTE_COUNT },
    { uint16: FRAME_BYTE_COUNT },
    { uint16: 16 }, // Bit depth
    'data',
    { uint32: dataSize },
  ]);
}

/** Returns interleaved little-endian `bytes`. `hasClipped` is true when a sample was out of range. */
export function encodeWavSamples(channels) {
  const samples = new Int16Array(channels[0].length * CHANNEL_COUNT);
  let hasClipped = false;
  channels.forEach((channel, channelIndex) => {
    for (let frame = 0; frame < channel.length; frame += 1) {
      let sample = channel[frame];
      if (sample > 1 || sample < -1) {
        sample = Math.sign(sample);
        hasClipped = true;
      }
      samples[frame * CHANNEL_COUNT + channelIndex] = Math.round(sample * MAX_SAMPLE_VALUE);
    }
  });
  return { bytes: new Uint8Array(samples.buffer), hasClipped };
}
