const CHUNK_HEADER_SIZE = 8;
const FIRST_CHUNK_OFFSET = 12;

function findDataChunkOffset(bytes, view) {
  let offset = FIRST_CHUNK_OFFSET;
  while (offset + CHUNK_HEADER_SIZE <= bytes.length) {
    if (String.fromCharCode(...bytes.subarray(offset, offset + 4)) === 'data') {
      return offset;
    }
    const chunkSize = view.getUint32(offset + 4, true);
    offset += CHUNK_HEADER_SIZE + chunkSize + (chunkSize % 2);
  }
  return null;
}

/**
 * A recorder writes the sizes in a WAV header when it stops, so after a crash they claim that the
 * file is empty. Returns `sampleByteCount`, and a `repairedHeader` when the sizes are wrong.
 * Returns null when `leadingBytes` holds no data chunk.
 */
export function inspectWavHeader(leadingBytes, fileSizeBytes) {
  const bytes = Uint8Array.from(leadingBytes);
  const view = new DataView(bytes.buffer);
  const dataChunkOffset = findDataChunkOffset(bytes, view);
  if (dataChunkOffset === null) {
    return null;
  }
  const headerSize = dataChunkOffset + CHUNK_HEADER_SIZE;
  const sampleByteCount = fileSizeBytes - headerSize;
  const riffSize = fileSizeBytes - CHUNK_HEADER_SIZE;
  if (view.getUint32(4, true) === riffSize) {
    return { sampleByteCount };
  }
  view.setUint32(4, riffSize, true);
  view.setUint32(dataChunkOffset + 4, sampleByteCount, true);
  return { sampleByteCount, repairedHeader: bytes.slice(0, headerSize) };
}
