import { subHours } from 'date-fns/subHours';
import { assertCanManageProduct } from '../../access/products.js';
import { addJob } from '../../database/jobs.js';
import { convertToSlug } from '../../formats/slugs.js';
import { assertTimeZone } from '../../formats/timeZones.js';
import { ConflictError, UnprocessableError } from '../../http/errors.js';
import { publishChange } from '../events/service.js';
import { openWallet } from '../wallet/service.js';
import { announceScheduleChange } from './announcements.js';
import {
  addAvailability,
  assertNotCancelled,
  getProduct,
  runWithProductLock,
} from './availability.js';
import { selectProductFiles } from './fileQueries.js';
import { addProductLinks } from './links.js';
import { assertValidMedia, getPageBlocks } from './pageMedia.js';
import * as queries from './queries.js';

// An event that has started stays under Upcoming while its door is open.
const UPCOMING_GRACE_HOURS = 12;
const DEFAULT_FIELDS = {
  status: 'draft',
  timeZone: 'UTC',
  venue: '',
  description: '',
  blocks: [],
  coverFileId: null,
  seats: null,
  paymentWindowDays: 7,
};

function assertFutureDate(date, currentTime) {
  if (date <= currentTime) {
    throw new UnprocessableError('date_in_past', `date=${date.toISOString()} is not in the future`);
  }
}

async function findFreeSlug(transaction, { ownerId, title, type }) {
  const prefix = convertToSlug(title) || type;
  const usedSlugs = new Set(await queries.selectSlugs(transaction, { ownerId, prefix }));
  let slug = prefix;
  for (let suffix = 2; usedSlugs.has(slug); suffix += 1) {
    slug = `${prefix}-${suffix}`;
  }
  return slug;
}

async function saveChanges(transaction, { id, ownerId }, changes) {
  await queries.updateProduct(transaction, id, changes);
  publishChange(transaction, { userIds: [ownerId], resource: 'products', id });
}

export async function listManagedProducts(context, options) {
  const currentTime = context.clock.getCurrentTime();
  const cutoffTime = subHours(currentTime, UPCOMING_GRACE_HOURS);
  const listOptions = { ...options, currentTime, cutoffTime };
  const list = await queries.selectManagedProducts(context.database, listOptions);
  const items = list.items.map((product) =>
    addProductLinks(context, addAvailability(product, currentTime), options.userId)
  );
  return { ...list, items };
}

/** Returns a product as its seller sees it, with its figures, blocks and files. */
export async function getManagedProduct(context, { userId, productId }) {
  const { database, clock } = context;
  await assertCanManageProduct(database, { userId, productId });
  const product = await getProduct(database, { productId, currentTime: clock.getCurrentTime() });
  return {
    ...addProductLinks(context, product, userId),
    ...(await queries.selectFigures(database, productId)),
    blocks: await getPageBlocks(context, { product, userId }),
    files: await selectProductFiles(database, productId),
  };
}

/** @param {object} [input.templateFields] The values of the fields that the input leaves out. */
export async function createProduct(context, { userId, templateFields = {}, ...fields }) {
  const { database, clock } = context;
  const date = new Date(fields.date);
  const product = { ...DEFAULT_FIELDS, ...templateFields, ...fields, date, ownerId: userId };
  assertFutureDate(date, clock.getCurrentTime());
  assertTimeZone(product.timeZone);
  await assertValidMedia(database, { userId, fields, previousFields: templateFields });

  const productId = await database.runTransaction(async (transaction) => {
    // The wallet's row lock also keeps two launches from choosing the same slug.
    const currency = await openWallet(transaction, context, { userId, currency: fields.currency });
    const slug = await findFreeSlug(transaction, product);
    publishChange(transaction, { userIds: [userId], resource: 'products' });
    const id = await queries.insertProduct(transaction, { ...product, currency, slug });
    if (product.status === 'live') {
      await addJob(transaction, 'announceLaunch', { productId: id });
    }
    return id;
  });
  return getManagedProduct(context, { userId, productId });
}

function assertSeatsAndStatus(product, { seats, status }) {
  const takenCount = product.soldCount + product.reservedCount;
  if (seats && seats < takenCount) {
    const detail = `seats=${seats} is below takenCount=${takenCount}`;
    throw new ConflictError('seats_already_taken', detail, { takenCount });
  }
  const hasCustomers = takenCount + product.pendingApplicationCount > 0;
  if (status === 'draft' && hasCustomers) {
    throw new ConflictError(
      'launch_has_buyers',
      `productId=${product.id} has buyers or applicants`
    );
  }
}

function assertCanReschedule({ id, type, hasDatePassed, soldCount }) {
  // A later date would lock the files that buyers already have.
  if (type === 'preorder' && hasDatePassed && soldCount > 0) {
    throw new ConflictError('already_delivered', `productId=${id} is already released`);
  }
}

export async function updateProduct(context, { userId, productId, ...fields }) {
  await assertCanManageProduct(context.database, { userId, productId });
  await runWithProductLock(context, productId, async (transaction, { product, currentTime }) => {
    const date = new Date(fields.date ?? product.date);
    const isRescheduling = date.getTime() !== product.date.getTime();
    const isPublishing = product.status === 'draft' && fields.status === 'live';
    assertNotCancelled(product);
    assertTimeZone(fields.timeZone ?? product.timeZone);
    assertSeatsAndStatus(product, fields);
    if (isRescheduling || isPublishing) {
      assertCanReschedule(product);
      assertFutureDate(date, currentTime);
    }
    const previousFields = { blocks: await queries.selectBlocks(transaction, productId) };
    await assertValidMedia(transaction, { userId, fields, previousFields });

    const releasedAt = isRescheduling ? null : undefined;
    await saveChanges(transaction, product, { ...fields, date, releasedAt });
    if (isPublishing) {
      await addJob(transaction, 'announceLaunch', { productId });
    }
    await announceScheduleChange(transaction, {
      previousProduct: product,
      product: await getProduct(transaction, { productId, currentTime }),
    });
  });
  return getManagedProduct(context, { userId, productId });
}

/** Ends the orders and applications that are not paid yet, after the transaction commits. */
async function queueUnpaidRequestClosure(transaction, { id: productId, type, reservedCount }) {
  const isCamp = type === 'camp';
  if (isCamp || reservedCount > 0) {
    await addJob(transaction, 'failPendingOrders', { productId });
  }
  if (isCamp) {
    await addJob(transaction, 'closeApplications', { productId });
  }
}

/** Closes the product for good. Jobs then refund every buyer and tell every applicant. */
export async function cancelProduct(context, { userId, productId }) {
  await assertCanManageProduct(context.database, { userId, productId });
  await runWithProductLock(context, productId, async (transaction, { product, currentTime }) => {
    assertNotCancelled(product);
    if (!product.isEvent && product.hasDatePassed) {
      throw new ConflictError('already_delivered', `productId=${productId} is past its date`);
    }
    const status = product.isPublic ? 'closed' : 'draft';
    await saveChanges(transaction, product, { status, cancelledAt: currentTime });
    await addJob(transaction, 'refundProductOrders', { productId });
    await queueUnpaidRequestClosure(transaction, product);
  });
  return getManagedProduct(context, { userId, productId });
}

/** After a deletion, no ticket could be checked in and no preorder could get its files. */
async function hasUndeliveredOrders(executor, product) {
  if (product.soldCount === 0 || product.cancelledAt) {
    return false;
  }
  if (product.type === 'preorder') {
    return (await selectProductFiles(executor, product.id)).length === 0;
  }
  return product.isEvent && !product.hasDatePassed;
}

/** Takes the page down. Buyers keep what they bought. */
export async function deleteProduct(context, { userId, productId }) {
  await assertCanManageProduct(context.database, { userId, productId });
  await runWithProductLock(context, productId, async (transaction, { product, currentTime }) => {
    if (await hasUndeliveredOrders(transaction, product)) {
      throw new ConflictError(
        'launch_undelivered',
        `productId=${productId} has undelivered orders`
      );
    }
    await saveChanges(transaction, product, { status: 'closed', deletedAt: currentTime });
    await queueUnpaidRequestClosure(transaction, product);
  });
}
