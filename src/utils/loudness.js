/** Returns the volume, from 0 to 1, at which `version` is as loud as the quietest of `versions`. */
export function getMatchedVolume(version, versions) {
  if (!Number.isFinite(version.loudnessLufs)) {
    return 1;
  }
  const loudnessValues = versions.map(({ loudnessLufs }) => loudnessLufs).filter(Number.isFinite);
  const targetLufs = Math.min(version.loudnessLufs, ...loudnessValues);
  return 10 ** ((targetLufs - version.loudnessLufs) / 20);
}
