const EXTENSION_PATTERN = /\.[a-z][a-z\d]{1,7}$/i;
// What a file system or a file URI reserves, and the dot that would hide a file.
const RESERVED_NAME_PATTERN = /[/\\:*?"<>|%#[\]^\t\n\r]|^\./g;
// In code points. At four bytes each, this stays under the 255-byte limit of a file name.
const MAX_DISK_NAME_LENGTH = 63;
const TAKE_NAME_PATTERN = /^Take (\d{1,6})\b/;
const KINDS_BY_MEDIA_TYPE = { audio: 'stem', video: 'roll', image: 'other' };

/** Returns ".wav", or an empty string. */
export function getExtension(fileName) {
  return fileName.match(EXTENSION_PATTERN)?.[0] ?? '';
}

export function removeExtension(fileName) {
  return fileName.replace(EXTENSION_PATTERN, '') || fileName;
}

/** Limits a name to `maxLength` code points, keeping its extension. */
export function truncateFileName(fileName, maxLength) {
  const extension = getExtension(fileName);
  const characters = [...fileName.replace(EXTENSION_PATTERN, '')];
  return characters.slice(0, maxLength - extension.length).join('') + extension;
}

/** Returns a name under which the file can be saved on any system. */
export function sanitizeFileName(fileName) {
  return truncateFileName(fileName, MAX_DISK_NAME_LENGTH).replace(RESERVED_NAME_PATTERN, '_');
}

export function getNextTakeName(existingNames) {
  const takeNumbers = existingNames.map((name) => Number(name.match(TAKE_NAME_PATTERN)?.[1] ?? 0));
  return `Take ${Math.max(0, ...takeNumbers) + 1}`;
}

/** Returns the `mediaType` and default `kind` of a file that the user picked. */
export function classifyPickedFile({ name, mimeType }) {
  const mediaType = mimeType?.split('/')[0];
  if (KINDS_BY_MEDIA_TYPE[mediaType]) {
    return { mediaType, kind: KINDS_BY_MEDIA_TYPE[mediaType] };
  }
  return { mediaType: 'other', kind: /\.(md|txt|fountain)$/i.test(name) ? 'draft' : 'other' };
}

/** Converts a drive file or a pending upload to what the player takes. */
export function createFileTrack(file) {
  return {
    id: file.id,
    fileId: file.id,
    title: removeExtension(file.name),
    versionId: file.versionId,
    streamPath: file.streamPath,
    relativePath: file.relativePath,
    peaks: file.peaks,
    durationMs: file.durationMs,
    hasProcessingFailed: file.hasProcessingFailed,
  };
}

export function createVersionTrack({ id, name }, version) {
  return createFileTrack({ ...version, id, name });
}

export function isFolder(driveItem) {
  return 'folderCount' in driveItem;
}
