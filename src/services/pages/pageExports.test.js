import { createPdfFile } from './pageExports';

const mockBytesByUri = new Map();

jest.mock('expo-print', () => ({
  async printToFileAsync() {
    const uri = 'file:///cache/Print/output.pdf';
    mockBytesByUri.set(uri, Uint8Array.of(1, 2, 3));
    return { uri };
  },
}));

jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { bytes: async () => mockBytesByUri.get(uri), delete: () => mockBytesByUri.delete(uri) };
  },
}));

test('returns the bytes of a PDF and leaves no file in the cache', async () => {
  const file = await createPdfFile({}, { title: 'Low Tide', kind: 'blank', blocks: [] });

  expect(file).toMatchObject({ name: 'Low Tide.pdf', bytes: Uint8Array.of(1, 2, 3) });
  expect(mockBytesByUri.size).toBe(0);
});
