export const PCM_SAMPLE_RATE = 24_000;
export const PCM_CHANNEL_COUNT = 2;

const BYTES_PER_SAMPLE = 2;
const BYTES_PER_MS = (PCM_SAMPLE_RATE * PCM_CHANNEL_COUNT * BYTES_PER_SAMPLE) / 1000;
const WINDOW_BYTE_COUNT = 10 * BYTES_PER_MS;
const PEAK_COUNT = 160;
// -30 dBFS. Quieter audio is not scaled to full height, so noise does not look like signal.
const MIN_FULL_SCALE_AMPLITUDE = 1036;

function findPeakAmplitude(bytes) {
  let amplitude = 0;
  for (let offset = 0; offset + BYTES_PER_SAMPLE <= bytes.length; offset += BYTES_PER_SAMPLE) {
    amplitude = Math.max(amplitude, Math.abs(bytes.readInt16LE(offset)));
  }
  return amplitude;
}

/** Averages the windows of each bar, because their maximum draws a mastered track as a block. */
function reduceToPeaks(amplitudes) {
  const peakCount = Math.min(PEAK_COUNT, amplitudes.length);
  const getStartIndex = (peakIndex) => Math.floor((peakIndex * amplitudes.length) / peakCount);
  const means = Array.from({ length: peakCount }, (_, peakIndex) => {
    const values = amplitudes.slice(getStartIndex(peakIndex), getStartIndex(peakIndex + 1));
    return values.reduce((sum, value) => sum + value, 0) / values.length;
  });
  const fullScale = Math.max(MIN_FULL_SCALE_AMPLITUDE, ...means);
  return means.map((mean) => Number((mean / fullScale).toFixed(2)));
}

/** Reads interleaved 16-bit little-endian PCM and returns its `durationMs` and `peaks`. */
export async function measureWaveform(pcmStream) {
  const amplitudes = [];
  let byteCount = 0;
  let unreadBytes = Buffer.alloc(0);
  for await (const chunk of pcmStream) {
    byteCount += chunk.length;
    unreadBytes = Buffer.concat([unreadBytes, chunk]);
    while (unreadBytes.length > WINDOW_BYTE_COUNT) {
      amplitudes.push(findPeakAmplitude(unreadBytes.subarray(0, WINDOW_BYTE_COUNT)));
      unreadBytes = unreadBytes.subarray(WINDOW_BYTE_COUNT);
    }
  }
  amplitudes.push(findPeakAmplitude(unreadBytes));
  return { durationMs: Math.round(byteCount / BYTES_PER_MS), peaks: reduceToPeaks(amplitudes) };
}
