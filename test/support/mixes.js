import { buildClip, buildMixCreation, buildTrack } from '../../server/dev/mixes';
import { uploadFile } from './files';

/**
 * Creates a mix for a user of serverApi.js, with one track for each name. Returns it with its
 * `path`, which is both its API path and its deep link.
 *
 * @param {Record<string, object>} [options.filesByTrackName] The fields of each track's upload.
 */
export async function createMix(user, { filesByTrackName = { Piano: {} }, sessionId } = {}) {
  const tracks = [];
  for (const [name, fields] of Object.entries(filesByTrackName)) {
    const file = await uploadFile(user, {
      name: `${name}.wav`,
      ...(sessionId && { sessionId }),
      ...fields,
    });
    tracks.push(
      buildTrack({ name, colorIndex: tracks.length, clips: [buildClip({ fileId: file.id })] })
    );
  }
  const { path, body } = buildMixCreation({ tracks, sessionId });
  return { ...(await user.put(path, body)), path };
}
