import { deflateSync, inflateSync } from 'node:zlib';
import { applyDelta, createDelta } from 'fossil-delta';
import { createContent } from '../../formats/pageContent.js';
import { NotFoundError } from '../../http/errors.js';
import { selectVersionData } from './versionQueries.js';

// Stored rows depend on this value, so changing it needs a migration.
const SNAPSHOT_INTERVAL = 25;

function getSnapshotVersion(version) {
  return version - ((version - 1) % SNAPSHOT_INTERVAL);
}

/** Returns the `data` column of a version: a deflated snapshot, or a delta from `previousJson`. */
export function encodeVersion({ version, json, previousJson }) {
  const bytes = Buffer.from(json);
  return getSnapshotVersion(version) === version
    ? deflateSync(bytes)
    : Buffer.from(createDelta(new TextEncoder().encode(previousJson), bytes));
}

/** Returns the content of a version. Version 0 is the empty page. */
export async function readVersionContent(executor, { pageId, version }) {
  if (version === 0) {
    return createContent({});
  }
  const minVersion = getSnapshotVersion(version);
  const rows = await selectVersionData(executor, { pageId, minVersion, maxVersion: version });
  if (rows.at(-1)?.version !== version) {
    throw new NotFoundError(`pageId=${pageId} has no version=${version}`);
  }
  const [snapshot, ...deltas] = rows.map(
    ({ data }, index) => new Uint8Array(index === 0 ? inflateSync(data) : data)
  );
  const bytes = deltas.reduce((source, delta) => applyDelta(source, delta), snapshot);
  return JSON.parse(new TextDecoder().decode(bytes));
}
