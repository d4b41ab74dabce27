import { assertCanManageProduct, assertCanPublishFiles } from '../../access/products.js';
import { ConflictError, NotFoundError } from '../../http/errors.js';
import { publishChange } from '../events/service.js';
import { notifyUsers } from '../notifications/service.js';
import { queueBuyerNotice } from './announcements.js';
import { assertProductType, runWithProductLock } from './availability.js';
import * as fileQueries from './fileQueries.js';
import { markReleased, selectDuePreorders } from './queries.js';

export { retainProductFiles } from './fileQueries.js';

const MAX_FILE_COUNT = 100;

export async function addPreorderFile(context, { userId, productId, fileId }) {
  await assertCanManageProduct(context.database, { userId, productId });
  await assertCanPublishFiles(context.database, { userId, fileIds: [fileId] });
  await runWithProductLock(context, productId, async (transaction, { product }) => {
    assertProductType(product, ['preorder']);
    if ((await fileQueries.selectProductFiles(transaction, productId)).length >= MAX_FILE_COUNT) {
      const detail = `productId=${productId} has ${MAX_FILE_COUNT} files`;
      throw new ConflictError('preorder_full', detail, { maxFileCount: MAX_FILE_COUNT });
    }
    const isNew = await fileQueries.insertProductFile(transaction, { productId, fileId });
    if (product.soldCount > 0) {
      await fileQueries.retainProductFiles(transaction, { productId });
    }
    if (isNew && product.hasDatePassed) {
      const subject = `“${product.title}” has a new file`;
      await queueBuyerNotice(transaction, { productId, subject, text: `${subject}.` });
    }
    publishChange(transaction, { userIds: [userId], resource: 'products', id: productId });
  });
}

/** Before the release a file can be replaced by another. After it, earlier buyers keep it. */
export async function removePreorderFile(context, { userId, productId, productFileId }) {
  await assertCanManageProduct(context.database, { userId, productId });
  await runWithProductLock(context, productId, async (transaction, { product, currentTime }) => {
    const files = await fileQueries.selectProductFiles(transaction, productId);
    if (!files.some((file) => file.id === productFileId)) {
      throw new NotFoundError(`productId=${productId} has no productFileId=${productFileId}`);
    }
    if (product.soldCount > 0 && product.hasDatePassed) {
      await fileQueries.markProductFileRemoved(transaction, { productFileId, currentTime });
    } else if (product.soldCount > 0 && files.length === 1) {
      throw new ConflictError(
        'last_preorder_file',
        `productId=${productId} is sold and has 1 file`
      );
    } else {
      await fileQueries.deleteProductFile(transaction, productFileId);
    }
    publishChange(transaction, { userIds: [userId], resource: 'products', id: productId });
  });
}

async function releasePreorder(transaction, { productId, currentTime }) {
  const preorder = await markReleased(transaction, { productId, currentTime });
  if (!preorder || preorder.soldCount === 0) {
    return;
  }
  // Buyers get the version of each file that is current on the release date.
  await fileQueries.retainProductFiles(transaction, { productId, shouldOverwrite: true });
  if ((await fileQueries.selectProductFiles(transaction, productId)).length === 0) {
    await notifyUsers(transaction, {
      userIds: [preorder.ownerId],
      text: `“${preorder.title}” is due and has no files. Add them for your buyers.`,
      linkPath: `/launches/${productId}`,
    });
    return;
  }
  const subject = `“${preorder.title}” is out`;
  const text = `${subject}. It’s yours to play and download.`;
  await queueBuyerNotice(transaction, { productId, subject, text });
}

export async function releaseDuePreorders({ database, clock }) {
  const currentTime = clock.getCurrentTime();
  for (const { id: productId } of await selectDuePreorders(database, currentTime)) {
    await database.runTransaction((transaction) =>
      releasePreorder(transaction, { productId, currentTime })
    );
  }
}
