const UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];
const UNIT_FACTOR = 1024;
export const GIGABYTE = UNIT_FACTOR ** 3;

function getUnitIndex(byteCount) {
  return UNITS.findLastIndex((_unit, index) => index === 0 || byteCount >= UNIT_FACTOR ** index);
}

function formatInUnit(byteCount, unitIndex) {
  const value = byteCount / UNIT_FACTOR ** unitIndex;
  return String(Number(value.toFixed(value < 10 ? 1 : 0)));
}

/** Returns "3.1 MB", where 1 MB is 1,048,576 bytes. */
export function formatByteSize(byteCount) {
  const unitIndex = getUnitIndex(byteCount);
  return `${formatInUnit(byteCount, unitIndex)} ${UNITS[unitIndex]}`;
}

/** Returns the two parts of "182 of 500 MB", both in the unit of the quota. */
export function formatStorageUsage({ storageUsedBytes, storageQuotaBytes }) {
  return {
    usedText: formatInUnit(storageUsedBytes, getUnitIndex(storageQuotaBytes)),
    quotaText: formatByteSize(storageQuotaBytes),
  };
}
