import { formatByteSize, formatStorageUsage } from './byteSizes';

test.each([
  [0, '0 B'],
  [1536, '1.5 KB'],
  [3_250_586, '3.1 MB'],
  [524_288_000, '500 MB'],
])('formats %i bytes as %s', (byteCount, expected) => {
  expect(formatByteSize(byteCount)).toBe(expected);
});

test('gives the used space in the unit of the quota', () => {
  const usage = formatStorageUsage({ storageUsedBytes: 2 ** 29, storageQuotaBytes: 5 * 2 ** 30 });

  expect(usage).toEqual({ usedText: '0.5', quotaText: '5 GB' });
});
