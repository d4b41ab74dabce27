import path from 'node:path';
import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';

// In code points. At four bytes each, this leaves room for a suffix within a 255-byte file name.
const MAX_NAME_LENGTH = 56;
const RESERVED_CHARACTER_PATTERN = /[/\\:*?"<>|\p{Cc}]|^\.|[. ]$/gu;

function sanitizeSegment(segment) {
  const [, name, extension = ''] = segment
    .replace(RESERVED_CHARACTER_PATTERN, '_')
    .match(/^(.*?)(\.\w{1,10})?$/s);
  return [...name].slice(0, MAX_NAME_LENGTH).join('') + extension;
}

/** Numbers a path that is already taken, comparing as a case-insensitive file system does. */
function reserveUniquePath(usedPaths, pathSegments) {
  const { dir, name, ext } = path.posix.parse(pathSegments.map(sanitizeSegment).join('/'));
  let entryPath = `${dir}/${name}${ext}`;
  for (let copyNumber = 2; usedPaths.has(entryPath.toLowerCase()); copyNumber += 1) {
    entryPath = `${dir}/${name} (${copyNumber})${ext}`;
  }
  usedPaths.add(entryPath.toLowerCase());
  return entryPath;
}

/**
 * Returns a stream of a zip that reads one entry at a time.
 *
 * @param {object[]} entries
 * @param {string[]} entries[].pathSegments Directory names and a file name, which may be user text.
 * @param {() => Promise<string | AsyncIterable>} entries[].readContent
 * @param {number} [entries[].sizeBytes] Given for media, which is stored without compression.
 */
export function createZipArchive(entries) {
  const zipFile = new ZipFile();
  const { outputStream } = zipFile;
  const usedPaths = new Set();
  let entryStream;
  const abortArchive = (error) => outputStream.destroy(error);
  zipFile.on('error', abortArchive);
  outputStream.on('close', () => entryStream?.destroy());

  function startEntry(content, callback) {
    entryStream =
      content instanceof Readable ? content : Readable.from(content, { objectMode: false });
    if (outputStream.destroyed) {
      entryStream.destroy();
    } else {
      callback(null, entryStream.on('error', abortArchive));
    }
  }

  for (const { pathSegments, readContent, sizeBytes } of entries) {
    const options = { size: sizeBytes, compress: sizeBytes === undefined };
    zipFile.addReadStreamLazy(reserveUniquePath(usedPaths, pathSegments), options, (callback) =>
      readContent().then((content) => startEntry(content, callback), callback)
    );
  }
  zipFile.end();
  return outputStream;
}
