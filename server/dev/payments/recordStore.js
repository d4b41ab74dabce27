import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** JSON records in files, so that they outlive a restart. Synchronous, so updates do not interleave. */
export function createRecordStore(directory) {
  const getRecordPath = (key) => path.join(directory, `${hash('sha256', key)}.json`);
  return {
    readRecord(key) {
      const recordPath = getRecordPath(key);
      return existsSync(recordPath) ? JSON.parse(readFileSync(recordPath, 'utf8')) : undefined;
    },
    writeRecord(key, record) {
      mkdirSync(directory, { recursive: true });
      writeFileSync(getRecordPath(key), JSON.stringify(record));
      return record;
    },
  };
}
