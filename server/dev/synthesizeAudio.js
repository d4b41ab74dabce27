const WAV_HEADER_SIZE = 44;
const BEAT_SECONDS = 60 / 92;
// Semitones above the tonic, one chord for each bar of four beats.
const CHORDS = [
  [0, 3, 7],
  [-4, 0, 3],
  [3, 7, 10],
  [-2, 2, 5],
];
const MELODY_CHORD_INDEXES = [2, 1, 2, 0, 1, 2, 1];

const computeSine = (frequency, seconds) => Math.sin(2 * Math.PI * frequency * seconds);

function computeNote({ semitones, seconds, decayRate }) {
  const frequency = 220 * 2 ** (semitones / 12);
  const envelope = Math.min(seconds * 200, 1) * Math.exp(-seconds * decayRate);
  return envelope * (computeSine(frequency, seconds) + 0.3 * computeSine(2 * frequency, seconds));
}

// Each returns a sample, given the chord and the time since the last beat and half beat.
const INSTRUMENTS = {
  piano: ({ chord, halfBeatIndex, halfBeatSeconds }) =>
    computeNote({ semitones: chord[halfBeatIndex % 3], seconds: halfBeatSeconds, decayRate: 9 }),
  bass: ({ chord, beatSeconds }) =>
    computeNote({ semitones: chord[0] - 24, seconds: beatSeconds, decayRate: 5 }),
  melody: ({ chord, beatIndex, beatSeconds }) =>
    Math.sin((Math.PI * beatSeconds) / BEAT_SECONDS) *
    computeNote({
      semitones: chord[MELODY_CHORD_INDEXES[beatIndex % MELODY_CHORD_INDEXES.length]] + 12,
      seconds: beatSeconds,
      decayRate: 1,
    }),
  drums: ({ beatIndex, beatSeconds, halfBeatSeconds, noise }) =>
    Math.exp(-beatSeconds * 14) * (beatIndex % 2 ? noise : computeSine(58, beatSeconds)) +
    Math.exp(-halfBeatSeconds * 70) * noise * 0.25,
};

/** Encodes `getSample(seconds)`, from -1 to 1, as a mono 16-bit WAV file. */
export function encodeWav({ durationSeconds, sampleRate = 48_000 }, getSample) {
  const sampleCount = Math.round(durationSeconds * sampleRate);
  const bytes = Buffer.alloc(WAV_HEADER_SIZE + sampleCount * 2);
  bytes.write('RIFF', 0);
  bytes.writeUInt32LE(bytes.length - 8, 4);
  bytes.write('WAVEfmt ', 8);
  bytes.writeUInt32LE(16, 16); // Format chunk size
  bytes.writeUInt16LE(1, 20); // Linear PCM
  bytes.writeUInt16LE(1, 22); // Channel count
  bytes.writeUInt32LE(sampleRate, 24);
  bytes.writeUInt32LE(sampleRate * 2, 28); // Bytes per second
  bytes.writeUInt16LE(2, 32); // Bytes per frame
  bytes.writeUInt16LE(16, 34); // Bit depth
  bytes.write('data', 36);
  bytes.writeUInt32LE(sampleCount * 2, 40);
  for (let index = 0; index < sampleCount; index += 1) {
    const sample = Math.max(-1, Math.min(1, getSample(index / sampleRate)));
    bytes.writeInt16LE(Math.round(sample * 32_767), WAV_HEADER_SIZE + index * 2);
  }
  return bytes;
}

/**
 * Returns a WAV file of four chords at 92 BPM. Files with different `instruments` fit together as
 * stems. `variation` changes the dynamics, and so the waveform.
 *
 * @param {{ instruments?: (keyof typeof INSTRUMENTS)[] }} [options]
 */
export function synthesizeAudio({
  durationSeconds = 1,
  sampleRate,
  instruments = Object.keys(INSTRUMENTS),
  gain = 0.7,
  variation = 0,
} = {}) {
  return encodeWav({ durationSeconds, sampleRate }, (seconds) => {
    const beatIndex = Math.floor(seconds / BEAT_SECONDS);
    const position = {
      beatIndex,
      chord: CHORDS[Math.floor(beatIndex / 4) % CHORDS.length],
      beatSeconds: seconds % BEAT_SECONDS,
      halfBeatIndex: Math.floor((seconds * 2) / BEAT_SECONDS),
      halfBeatSeconds: seconds % (BEAT_SECONDS / 2),
      noise: (Math.sin(seconds * 1e6) * 43_758.5) % 1,
    };
    const sum = instruments.reduce((total, name) => total + INSTRUMENTS[name](position), 0);
    const dynamics = 0.68 + 0.32 * Math.sin(seconds * (0.45 + variation * 0.07) + variation);
    const fadeOut = Math.min(1, (durationSeconds - seconds) * 2);
    return (sum / Math.sqrt(instruments.length)) * dynamics * fadeOut * gain;
  });
}
