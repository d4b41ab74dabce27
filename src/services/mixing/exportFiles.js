import { sanitizeFileName } from '../../utils/files';
import { createChannelSettings } from '../../utils/mixing/mixContent';
import { encodeWavHeader, encodeWavSamples, getWavDataSize } from '../../utils/mixing/wavEncoding';
import { createZipWriter } from '../../utils/mixing/zipWriter';
import { getSoundingFrameCount } from './mixGraph';
import { renderMix } from './offlineRendering';

const listStemTracks = ({ tracks }) => tracks.filter(({ clips }) => clips.length > 0);

function getStemName({ name }, index) {
  return sanitizeFileName(`${String(index + 1).padStart(2, '0')} ${name}.wav`);
}

async function writeMixdown(content, { writeBytes, writeWav }) {
  let byteOffset = 0;
  await writeWav(content, (bytes) => {
    writeBytes(byteOffset, bytes);
    byteOffset += bytes.length;
  });
}

/** A stem has its track's plugins, volume and pan, and ignores mute, solo and the master. */
async function writeStems(content, { writeBytes, writeWav, signal }) {
  const zipWriter = createZipWriter(writeBytes);
  for (const [index, track] of listStemTracks(content).entries()) {
    if (signal.aborted) {
      return;
    }
    const stemContent = { tracks: [{ ...track, isMuted: false }], master: createChannelSettings() };
    await zipWriter.addEntry(getStemName(track, index), (appendBytes) =>
      writeWav(stemContent, appendBytes)
    );
  }
  zipWriter.writeDirectory();
}

export const EXPORT_FORMATS = {
  mixdown: {
    nameSuffix: '.wav',
    mimeType: 'audio/wav',
    mediaType: 'audio',
    countWavFiles: () => 1,
    writeFile: writeMixdown,
  },
  stems: {
    nameSuffix: ' stems.zip',
    mimeType: 'application/zip',
    mediaType: 'other',
    countWavFiles: (content) => listStemTracks(content).length,
    writeFile: writeStems,
  },
};

export function getExportName(content, format) {
  return content.name + format.nameSuffix;
}

/** In bytes, without headers. */
export function getExportSize(content, format) {
  return format.countWavFiles(content) * getWavDataSize(getSoundingFrameCount(content));
}

/**
 * Renders a mix in one of EXPORT_FORMATS. The file is incomplete when `signal` was aborted.
 * Resolves to `{ hasClipped }`.
 *
 * @param {(byteOffset: number, bytes: Uint8Array) => void} options.writeBytes
 * @param {(fraction: number) => void} options.onProgress
 */
export async function writeExportFile(content, { format, writeBytes, onProgress, ...options }) {
  const frameCount = getSoundingFrameCount(content);
  const totalByteCount = getExportSize(content, format);
  let writtenByteCount = 0;
  let hasClipped = false;

  function writeWav(wavContent, appendBytes) {
    appendBytes(encodeWavHeader(frameCount));
    return renderMix(wavContent, {
      ...options,
      frameCount,
      onWindow(channels) {
        const samples = encodeWavSamples(channels);
        appendBytes(samples.bytes);
        hasClipped ||= samples.hasClipped;
        writtenByteCount += samples.bytes.length;
        onProgress(writtenByteCount / totalByteCount);
      },
    });
  }

  await format.writeFile(content, { writeBytes, writeWav, signal: options.signal });
  return { hasClipped };
}
