import { assertCanPublishFiles, assertCanViewProductMedia } from '../../access/products.js';
import { NotFoundError, UnprocessableError } from '../../http/errors.js';
import { getProduct } from './availability.js';
import { selectMediaFiles } from './fileQueries.js';
import { buildMediaPath } from './links.js';
import { selectBlocks } from './queries.js';

/** Returns `{ type, fileId }` for the cover and for each image or audio block. */
function listMediaReferences({ coverFileId, blocks = [] }) {
  return [{ type: 'image', fileId: coverFileId }, ...blocks].filter(
    ({ type, fileId }) => fileId && ['image', 'audio'].includes(type)
  );
}

function findReferencedFile(files, { type, fileId }) {
  return files.find(({ id, mediaType }) => id === fileId && mediaType === type);
}

/** Checks the files that `fields` adds. One that `previousFields` has may have been deleted since. */
export async function assertValidMedia(executor, { userId, fields, previousFields }) {
  const previousFileIds = listMediaReferences(previousFields).map(({ fileId }) => fileId);
  const references = listMediaReferences(fields).filter(
    ({ fileId }) => !previousFileIds.includes(fileId)
  );
  const fileIds = references.map(({ fileId }) => fileId);
  const coverFileIds = fields.coverFileId ? [fields.coverFileId] : [];
  await assertCanPublishFiles(executor, { userId, fileIds: [...coverFileIds, ...fileIds] });

  const files = await selectMediaFiles(executor, fileIds);
  const mismatch = references.find((reference) => !findReferencedFile(files, reference));
  if (mismatch) {
    const detail = `fileId=${mismatch.fileId} is not of type=${mismatch.type}`;
    throw new UnprocessableError('wrong_media_type', detail);
  }
}

/** Returns the page's blocks. One whose file still exists has `media`. */
export async function getPageBlocks(context, { product, userId }) {
  const blocks = await selectBlocks(context.database, product.id);
  const fileIds = listMediaReferences({ blocks }).map(({ fileId }) => fileId);
  const files = await selectMediaFiles(context.database, fileIds);
  return blocks.map((block) => {
    const file = findReferencedFile(files, block);
    if (!file) {
      return block;
    }
    const { id: fileId, name, durationMs, peaks, aspectRatio, hasProcessingFailed } = file;
    const path = buildMediaPath(context, { product, fileId, userId });
    return {
      ...block,
      media: {
        name: userId === product.ownerId ? name : undefined,
        durationMs,
        peaks,
        aspectRatio,
        hasProcessingFailed,
        path,
      },
    };
  });
}

export async function getPageMediaFile({ database, clock }, { userId, productId, fileId }) {
  await assertCanViewProductMedia(database, { userId, productId });
  const product = await getProduct(database, { productId, currentTime: clock.getCurrentTime() });
  const blocks = await selectBlocks(database, productId);
  const files = await selectMediaFiles(database, [fileId]);
  const references = listMediaReferences({ coverFileId: product.coverFileId, blocks });
  if (!references.some((reference) => findReferencedFile(files, reference))) {
    throw new NotFoundError(`The page of productId=${productId} has no fileId=${fileId}`);
  }
  return files[0];
}
