import { inspectWavHeader } from './wavHeader';

/** The 4,096-byte header that iOS writes, with a filler chunk before the data chunk. */
function createPaddedHeader(sampleByteCount) {
  const header = Buffer.alloc(4096);
  header.write('RIFF');
  header.writeUInt32LE(4088 + sampleByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.write('FLLR', 36);
  header.writeUInt32LE(4044, 40);
  header.write('data', 4088);
  header.writeUInt32LE(sampleByteCount, 4092);
  return header;
}

test('writes the real sizes into an unfinished header', () => {
  const { repairedHeader } = inspectWavHeader(createPaddedHeader(0), 5096);

  expect(Buffer.from(repairedHeader)).toEqual(createPaddedHeader(1000));
});

test('leaves a finished header alone', () => {
  expect(inspectWavHeader(createPaddedHeader(1000), 5096)).toEqual({ sampleByteCount: 1000 });
});

test('returns null for bytes without a data chunk', () => {
  expect(inspectWavHeader(Buffer.from('RIFF'), 4)).toBeNull();
});
