import { MASTER_ID } from '../../constants/mixing';
import { getMixEndFrame, listAudibleTracks } from '../../utils/mixing/mixContent';
import { createChannelStrip, getTailFrameCount } from './channelStrip';

/** For how long a sample affects the output, through the slowest track and then the master. */
export function getMixTailFrameCount({ tracks, master }) {
  return Math.max(0, ...tracks.map(getTailFrameCount)) + getTailFrameCount(master);
}

/** The length of a mix including its echoes and reverb. */
export function getSoundingFrameCount(content) {
  return getMixEndFrame(content) + getMixTailFrameCount(content);
}

/**
 * Builds the graph of a mix, for playback and for export alike: one strip for each track, summed
 * into the master strip.
 *
 * @param {AudioNode} options.destination
 * @param {(channelId: string) => { input: AudioNode, output: AudioNode }} [options.createMeter]
 *   Returns nodes that pass the output of a strip through unchanged.
 */
export function buildMixGraph(audio, initialContent, { destination, createMeter }) {
  const stripsByTrackId = new Map();

  function addStrip(channelId, stripDestination) {
    const strip = createChannelStrip(audio);
    const meter = createMeter?.(channelId);
    strip.output.connect(meter?.input ?? stripDestination);
    meter?.output.connect(stripDestination);
    return { ...strip, output: (meter ?? strip).output };
  }

  const masterStrip = addStrip(MASTER_ID, destination);

  /** Changes only what differs, so it can run during playback. */
  function applyContent(content) {
    const audibleTracks = listAudibleTracks(content);
    masterStrip.applySettings(content.master);
    for (const track of content.tracks) {
      const strip = stripsByTrackId.get(track.id) ?? addStrip(track.id, masterStrip.input);
      stripsByTrackId.set(track.id, strip);
      strip.applySettings({ ...track, isAudible: audibleTracks.includes(track) });
    }
    for (const [trackId, strip] of stripsByTrackId) {
      if (!content.tracks.some(({ id }) => id === trackId)) {
        strip.output.disconnect();
        stripsByTrackId.delete(trackId);
      }
    }
  }

  applyContent(initialContent);
  return {
    applyContent,
    masterInput: masterStrip.input,
    getTrackInput: (trackId) => stripsByTrackId.get(trackId).input,
  };
}
