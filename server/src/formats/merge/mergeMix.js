import { mergeFields, mergeLists, mergeValue } from './mergeItems.js';

// The same limits as MixContent in openapi/modules/mixes.yaml.
const MAX_TRACK_COUNT = 32;
const MAX_CLIP_COUNT = 64;

function mergePlugins(sides, onConflict) {
  const mergersByType = new Map(Object.keys(sides.submitted).map((type) => [type, mergeFields]));
  return mergeFields(sides, onConflict, mergersByType);
}

// A clip merges as one value, because its start, offset, length and fades depend on each other.
const CHANNEL_MERGERS = new Map([
  ['plugins', mergePlugins],
  ['clips', (sides, onConflict) => mergeLists(sides, onConflict, { mergeItem: mergeValue })],
]);

const mergeChannel = (sides, onConflict) => mergeFields(sides, onConflict, CHANNEL_MERGERS);

const MIX_MERGERS = new Map([
  ['master', mergeChannel],
  ['tracks', (sides, onConflict) => mergeLists(sides, onConflict, { mergeItem: mergeChannel })],
]);

function isWithinLimits({ tracks }) {
  return (
    tracks.length <= MAX_TRACK_COUNT && tracks.every(({ clips }) => clips.length <= MAX_CLIP_COUNT)
  );
}

/**
 * Merges `{ base, current, submitted }` mix contents. `hasConflict` is true when `content` lacks
 * an edit that `current` has.
 */
export function mergeMix(sides) {
  let hasConflict = false;
  function markConflict() {
    hasConflict = true;
  }
  const content = mergeFields(sides, markConflict, MIX_MERGERS);
  return isWithinLimits(content)
    ? { content, hasConflict }
    : { content: sides.submitted, hasConflict: true };
}
