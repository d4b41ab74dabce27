export default {
  invalid_mix: 'This mix couldn’t be saved. Undo your last change and try again.',
  mix_too_long: 'A mix can be up to 10 minutes long.',
  too_many_tracks: 'A mix can have up to 32 tracks.',
  too_many_clips: 'A track can have up to 64 clips.',
  playhead_outside_clip: 'Move the playhead into the clip, then split.',
  source_too_long: 'A mix takes audio of up to 10 minutes.',
  source_multichannel: 'A mix takes mono and stereo audio.',
  source_undecodable: 'Couldn’t read this audio.',
  source_forbidden: 'This file isn’t shared with you.',
  source_missing: 'Deleted, or not uploaded yet.',
  source_offline: 'Not on this phone yet.',
  audio_output_failed: 'Couldn’t start the sound. Another app may be using it.',
};
