const SAMPLE_COUNT = 3;

async function sampleClock(api) {
  const sentAtMs = Date.now();
  const { serverTime } = await api.get('/time');
  const roundTripMs = Date.now() - sentAtMs;
  return { roundTripMs, offsetMs: Date.parse(serverTime) - (sentAtMs + roundTripMs / 2) };
}

/**
 * Returns the server's time minus the device's, in milliseconds. The error is at most half a round
 * trip, so the fastest sample is used.
 */
export async function measureClockOffset(api) {
  let bestSample = { roundTripMs: Infinity };
  for (let index = 0; index < SAMPLE_COUNT; index += 1) {
    const sample = await sampleClock(api);
    if (sample.roundTripMs < bestSample.roundTripMs) {
      bestSample = sample;
    }
  }
  return Math.round(bestSample.offsetMs);
}
