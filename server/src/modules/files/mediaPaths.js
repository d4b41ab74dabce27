import { createSignedPath } from '../../http/signedPaths.js';

/** `downloadPath` is signed, so it already has a query. */
export function buildVariantPaths(downloadPath, variants) {
  return {
    downloadPath,
    streamPath: variants.stream ? `${downloadPath}&variant=stream` : downloadPath,
    previewPath: variants.preview ? `${downloadPath}&variant=preview` : null,
  };
}

/**
 * Replaces the storage details of a file or version row with signed paths. A path names the
 * version and the variant, so its bytes never change under a player that requests ranges.
 */
export function addMediaPaths(context, { userId, fileId }, row) {
  const { variants, storedObjectId: _storedObjectId, ...fields } = row;
  const signedPath = createSignedPath(context, { path: `/files/${fileId}`, userId });
  const downloadPath = `${signedPath}&versionId=${row.versionId}`;
  return { ...fields, ...buildVariantPaths(downloadPath, variants) };
}
