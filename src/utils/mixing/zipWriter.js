import { packFields } from './binaryFields';

const LOCAL_HEADER_SIGNATURE = { uint32: 0x04034b50 };
const DIRECTORY_HEADER_SIGNATURE = { uint32: 0x02014b50 };
const DIRECTORY_END_SIGNATURE = { uint32: 0x06054b50 };
const FORMAT_VERSION = { uint16: 20 };
const UTF8_NAME_FLAG = { uint16: 0x0800 };
const NO_COMPRESSION = { uint16: 0 };

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
    crc = crc & 1 ? 0xedb88320 ^ (crc >>> 1) : crc >>> 1;
  }
  return crc;
});

function updateCrc(previousCrc, bytes) {
  let crc = ~previousCrc;
  for (let index = 0; index < bytes.length; index += 1) {
    crc = CRC_TABLE[(crc ^ bytes[index]) & 0xff] ^ (crc >>> 8);
  }
  return ~crc;
}

/** The fields that the local header and the directory header of an entry share. */
function listEntryFields({ name, date, crc, byteCount }) {
  return [
    FORMAT_VERSION,
    UTF8_NAME_FLAG,
    NO_COMPRESSION,
    { uint16: (date.getHours() << 11) | (date.getMinutes() << 5) },
    { uint16: ((date.getFullYear() - 1980) << 9) | ((date.getMonth() + 1) << 5) | date.getDate() },
    { uint32: crc },
    { uint32: byteCount }, // Compressed size
    { uint32: byteCount },
    { uint16: packFields([name]).length },
    { uint16: 0 }, // Extra field length
  ];
}

function encodeLocalHeader(entry) {
  return packFields([LOCAL_HEADER_SIGNATURE, ...listEntryFields(entry), entry.name]);
}

function listDirectoryFields(entry) {
  return [
    DIRECTORY_HEADER_SIGNATURE,
    FORMAT_VERSION,
    ...listEntryFields(entry),
    { uint16: 0 }, // Comment length
    { uint16: 0 }, // Disk number
    { uint16: 0 }, // Internal attributes
    { uint32: 0 }, // External attributes
    { uint32: entry.headerOffset },
    entry.name,
  ];
}

/**
 * Streams an uncompressed zip of less than 4 GB to a file. JSZip holds a whole archive in memory,
 * and the stems of a mix can reach 3.8 GB.
 *
 * @param {(byteOffset: number, bytes: Uint8Array) => void} writeBytes
 */
export function createZipWriter(writeBytes) {
  const entries = [];
  let byteOffset = 0;

  function appendBytes(bytes) {
    writeBytes(byteOffset, bytes);
    byteOffset += bytes.length;
  }

  return {
    /** @param {(appendContent: (bytes: Uint8Array) => void) => Promise<void>} writeContent */
    async addEntry(name, writeContent) {
      const entry = { name, date: new Date(), crc: 0, byteCount: 0, headerOffset: byteOffset };
      appendBytes(encodeLocalHeader(entry));
      await writeContent((bytes) => {
        entry.crc = updateCrc(entry.crc, bytes);
        entry.byteCount += bytes.length;
        appendBytes(bytes);
      });
      // crc and byteCount are known only now.
      writeBytes(entry.headerOffset, encodeLocalHeader(entry));
      entries.push(entry);
    },

    writeDirectory() {
      const directoryOffset = byteOffset;
      appendBytes(packFields(entries.flatMap(listDirectoryFields)));
      appendBytes(
        packFields([
          DIRECTORY_END_SIGNATURE,
          { uint32: 0 }, // Disk numbers
          { uint16: entries.length }, // On this disk
          { uint16: entries.length },
          { uint32: byteOffset - directoryOffset },
          { uint32: directoryOffset },
          { uint16: 0 }, // Comment length
        ])
      );
    },
  };
}
