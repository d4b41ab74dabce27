/** Returns "0:42" or "1:24:08". Templates and browser scripts both use it. */
export function formatDuration(durationMs) {
  const minutesAndSeconds = new Date(durationMs).toISOString().slice(14, 19);
  const hourCount = Math.floor(durationMs / 3_600_000);
  return hourCount > 0 ? `${hourCount}:${minutesAndSeconds}` : minutesAndSeconds.replace(/^0/, '');
}
