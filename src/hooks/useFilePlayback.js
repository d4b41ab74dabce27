import { useRef, useState } from 'react';
import { useFileVersions } from '../api/files';
import { useMedia } from '../contexts/MediaProviders';
import { createVersionTrack } from '../utils/files';
import { getMatchedVolume } from '../utils/loudness';
import { usePositionMs } from './usePlayback';

/** The state of a file's screen: the version that is shown, and the position in it. */
export function useFilePlayback(file, initialVersionId) {
  const { player } = useMedia();
  const videoRef = useRef(null);
  const [versionId, setVersionId] = useState(
    () => initialVersionId ?? player.store.getState().track?.versionId
  );
  const [isLoudnessMatched, setIsLoudnessMatched] = useState(true);
  const [videoPositionMs, setVideoPositionMs] = useState(0);
  const hasHistory = Boolean(file.canSeeHistory) && file.versionCount > 1;
  const versionsQuery = useFileVersions(file.id, { enabled: hasHistory });
  const versions = hasHistory ? (versionsQuery.data ?? []) : [];
  const version = versions.find(({ id }) => id === versionId) ?? file;

  const createTrack = (trackVersion) => ({
    ...createVersionTrack(file, trackVersion),
    volume: isLoudnessMatched ? getMatchedVolume(trackVersion, versions) : 1,
  });
  const track = createTrack(version);
  const audioPositionMs = usePositionMs(track);

  return {
    version,
    versions,
    track,
    isLoudnessMatched,
    setIsLoudnessMatched,
    videoProps: { ref: videoRef, onPositionChange: setVideoPositionMs },
    /** Undefined for a file that has no timeline. */
    positionMs: { audio: audioPositionMs, video: videoPositionMs }[version.mediaType],

    selectVersion(nextVersionId) {
      const nextVersion = versions.find(({ id }) => id === nextVersionId);
      setVersionId(nextVersionId);
      if (nextVersion.mediaType === 'audio') {
        player.replaceSource(createTrack(nextVersion));
      }
    },

    playFrom(positionMs) {
      if (version.mediaType === 'audio') {
        player.seekTrack(track, positionMs);
        player.playTrack(track);
      } else {
        videoRef.current?.playFrom(positionMs);
      }
    },
  };
}
