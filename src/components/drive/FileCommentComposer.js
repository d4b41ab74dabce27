import { useState } from 'react';
import { useAddFileComment } from '../../api/fileComments';
import { formatDuration } from '../../utils/dates';
import Composer from '../ui/Composer';

/** A comment is pinned to where playback was when typing began, not when it is sent. */
export default function FileCommentComposer({ fileId, versionId, positionMs }) {
  const addComment = useAddFileComment(fileId);
  const [pinnedTimeMs, setPinnedTimeMs] = useState(undefined);
  const timeMs = pinnedTimeMs ?? positionMs;
  const prompt = timeMs === undefined ? 'Add a comment' : `Comment at ${formatDuration(timeMs)}`;

  async function sendComment(text) {
    await addComment({ text, timeMs, versionId });
    setPinnedTimeMs(undefined);
  }

  return (
    <Composer
      accessibilityLabel="Comment"
      label={pinnedTimeMs === undefined ? undefined : prompt}
      placeholder={prompt}
      onChange={({ nativeEvent }) => setPinnedTimeMs(nativeEvent.text === '' ? undefined : timeMs)}
      onSend={sendComment}
    />
  );
}
