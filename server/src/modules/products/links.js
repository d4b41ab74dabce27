import { createSignedPath } from '../../http/signedPaths.js';

/** A published page's media needs no signature, so link previews and caches can use it. */
export function buildMediaPath(context, { product, fileId, userId }) {
  const path = `/products/${product.id}/media/${fileId}`;
  return product.isPublic ? path : createSignedPath(context, { path, userId });
}

export function buildLaunchPath({ seller, slug }) {
  return `/@${seller.handle}/${slug}`;
}

/** Adds `publicUrl`, and the `coverPath` that `userId` can load. */
export function addProductLinks(context, product, userId) {
  const fileId = product.coverFileId;
  return {
    ...product,
    publicUrl: context.settings.publicUrl + buildLaunchPath(product),
    coverPath: fileId && buildMediaPath(context, { product, fileId, userId }),
  };
}
