import { connectInSeries, createFilter, setParameter } from '../nodes';

const LOW_SHELF_HZ = 200;
const HIGH_SHELF_HZ = 4000;

export function createEq(audio) {
  const [low, mid, high] = ['lowshelf', 'peaking', 'highshelf'].map((type) =>
    createFilter(audio, type)
  );
  low.frequency.value = LOW_SHELF_HZ;
  high.frequency.value = HIGH_SHELF_HZ;
  connectInSeries(low, mid, high);

  return {
    input: low,
    output: high,
    applySettings({ lowDb, midDb, midHz, highDb }) {
      setParameter(audio, low.gain, lowDb);
      setParameter(audio, mid.gain, midDb);
      setParameter(audio, mid.frequency, midHz);
      setParameter(audio, high.gain, highDb);
    },
  };
}
