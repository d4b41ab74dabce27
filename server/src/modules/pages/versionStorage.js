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

/** Returns `{ version, createdAt, jsonBytes }` for each version from the last snapshot on. */
async function readVersionChain(executor, { pageId, version }) {
  const minVersion = getSnapshotVersion(version);
  const rows = await selectVersionData(executor, { pageId, minVersion, maxVersion: version });
  if (rows.at(-1)?.version !== version) {
    throw new NotFoundError(`pageId=${pageId} has no version=${version}`);
  }
  const chain = [];
  for (const { data, ...row } of rows) {
    const jsonBytes =
      row.version === minVersion
        ? new Uint8Array(inflateSync(data))
        : applyDelta(chain.at(-1).jsonBytes, new Uint8Array(data));
    chain.push({ ...row, jsonBytes });
  }
  return chain;
}

function parseContent(bytes) {
  return JSON.parse(new TextDecoder().decode(bytes));
}

/** Returns the content of a version. Version 0 is the empty page. */
export async function readVersionContent(executor, { pageId, version }) {
  if (version === 0) {
    return createContent({});
  }
  return parseContent((await readVersionChain(executor, { pageId, version })).at(-1).jsonBytes);
}

/** Yields versions 1 to `lastVersion` with their content, using one query for each snapshot. */
export async function* generateVersions(executor, { pageId, lastVersion }) {
  for (let firstVersion = 1; firstVersion <= lastVersion; firstVersion += SNAPSHOT_INTERVAL) {
    const version = Math.min(firstVersion + SNAPSHOT_INTERVAL - 1, lastVersion);
    for (const { jsonBytes, ...row } of await readVersionChain(executor, { pageId, version })) {
      yield { ...row, ...parseContent(jsonBytes) };
    }
  }
}
